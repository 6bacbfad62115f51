import fs from 'node:fs';
import path from 'node:path';

import { i18n } from './i18n';
import { LANGUAGE_NAMES } from './languages';

const SOURCE_DIRECTORY = path.join(__dirname, '..');
const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
// Captures the first argument of t(), so that both branches of a conditional key are checked.
const TRANSLATION_CALL = /\bt\(((?:[^(),]|\([^()]*\))*)/g;
const KEY_LITERAL = /'(\w+(?:\.[\w-]+)+)'/g;

function flattenEntries(resource, prefix = '') {
  return Object.entries(resource).flatMap(([name, value]) =>
    typeof value === 'object'
      ? flattenEntries(value, `${prefix}${name}.`)
      : [[`${prefix}${name}`, value]],
  );
}

function getTextsByKey(language) {
  return Object.fromEntries(flattenEntries(i18n.getResourceBundle(language, 'translation')));
}

const englishTexts = getTextsByKey('en');

/** Returns the English keys, with each plural key in every plural category of `language`. */
function listExpectedKeys(language) {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const keys = Object.keys(englishTexts).flatMap((key) =>
    PLURAL_SUFFIX.test(key)
      ? pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`))
      : key,
  );
  return [...new Set(keys)];
}

function listPlaceholders(text) {
  return (text.match(/{{.*?}}/g) ?? []).sort();
}

function listLiteralKeys() {
  return fs
    .readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((fileName) => fileName.endsWith('.js') && !fileName.endsWith('.test.js'))
    .map((fileName) => fs.readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8'))
    .flatMap((source) => [...source.matchAll(TRANSLATION_CALL)])
    .flatMap(([, firstArgument]) => [...firstArgument.matchAll(KEY_LITERAL)])
    .map(([, key]) => key);
}

describe.each(Object.keys(LANGUAGE_NAMES))('the "%s" locale', (language) => {
  const texts = getTextsByKey(language);
  const keys = Object.keys(texts);
  const expectedKeys = listExpectedKeys(language);

  test('has every English key, in each of its plural categories', () => {
    expect(expectedKeys.filter((key) => !keys.includes(key))).toEqual([]);
  });

  test('has no extra key', () => {
    expect(keys.filter((key) => !expectedKeys.includes(key))).toEqual([]);
  });

  test('uses the same placeholders and formats as English', () => {
    const sharedKeys = keys.filter((key) => expectedKeys.includes(key));
    const placeholders = sharedKeys.map((key) => [key, listPlaceholders(texts[key])]);
    const expectedPlaceholders = sharedKeys.map((key) => [
      key,
      listPlaceholders(englishTexts[key.replace(PLURAL_SUFFIX, '_other')]),
    ]);

    expect(Object.fromEntries(placeholders)).toEqual(Object.fromEntries(expectedPlaceholders));
  });

  test('has no empty text', () => {
    expect(keys.filter((key) => texts[key].trim() === '')).toEqual([]);
  });
});

test('English defines every literal key that the sources pass to t()', () => {
  const literalKeys = listLiteralKeys();
  // A count makes exists() resolve plural keys too.
  const missingKeys = literalKeys.filter((key) => !i18n.exists(key, { lng: 'en', count: 1 }));

  expect(literalKeys).toContain('common.cancel');
  expect(missingKeys).toEqual([]);
});
