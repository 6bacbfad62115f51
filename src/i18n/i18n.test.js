import { getLocales } from 'expo-localization';

import { applyLanguage, i18n } from './i18n';

jest.mock('expo-localization', () => ({
  getLocales: jest.fn(() => [{ languageCode: 'en', regionCode: 'GB' }]),
}));

test.each([
  ['system', ['nl-BE'], 'nl-BE'],
  ['system', ['ja-JP', 'de-DE'], 'de-JP'],
  ['system', ['hi-IN'], 'en-IN'],
  ['system', ['fr'], 'fr'],
  ['es', ['en-GB'], 'es-GB'],
])('setting "%s" on a device with %j gives %s', (languageSetting, languageTags, expectedLocale) => {
  getLocales.mockReturnValue(
    languageTags.map((tag) => {
      const [languageCode, regionCode = null] = tag.split('-');
      return { languageCode, regionCode };
    }),
  );

  applyLanguage(languageSetting);

  expect(i18n.language).toBe(expectedLocale);
});
