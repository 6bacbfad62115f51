// Hermes has no Intl.PluralRules, which i18next needs when it initializes.
import 'intl-pluralrules';

import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { LANGUAGE_NAMES } from './languages';
import { de } from './locales/de';
import { en } from './locales/en';
import { es } from './locales/es';
import { fr } from './locales/fr';
import { nl } from './locales/nl';

/**
 * Returns a locale such as 'nl-BE': the language of `languageSetting`, or for 'system' the first
 * supported language of the device, in the device's region.
 */
function resolveLocale(languageSetting) {
  const deviceLocales = getLocales();
  const deviceLanguage = deviceLocales
    .map((locale) => locale.languageCode)
    .find((languageCode) => languageCode in LANGUAGE_NAMES);
  const language = languageSetting === 'system' ? (deviceLanguage ?? 'en') : languageSetting;
  const { regionCode } = deviceLocales[0];
  return regionCode ? `${language}-${regionCode}` : language;
}

/** `i18n.language` is the full locale, which also formats dates and numbers. */
export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: {
    en: { translation: en },
    nl: { translation: nl },
    de: { translation: de },
    fr: { translation: fr },
    es: { translation: es },
  },
  lng: resolveLocale('system'),
  fallbackLng: 'en',
  // React renders text as text, and the report escapes its own HTML.
  interpolation: { escapeValue: false },
});

export function applyLanguage(languageSetting) {
  const locale = resolveLocale(languageSetting);
  if (locale !== i18n.language) {
    i18n.changeLanguage(locale);
  }
}
