import { i18n } from '../i18n/i18n';
import { COUNTRIES, INTERNATIONAL } from '../match/countries';
import { Flag } from './Flag';

export function getCountryName(country) {
  return i18n.t(`countries.${country}`);
}

/** Returns the countries in the alphabetical order of the current language, then International. */
export function getSortedCountries() {
  const compareNames = (first, second) =>
    getCountryName(first).localeCompare(getCountryName(second), i18n.language);
  return [...[...COUNTRIES].sort(compareNames), INTERNATIONAL];
}

/** Returns the options of a ChoiceDialog of countries. */
export function getCountryOptions() {
  return getSortedCountries().map((country) => ({
    value: country,
    label: getCountryName(country),
    picture: <Flag country={country} />,
  }));
}
