import { getLocales } from 'expo-localization';

import { START_MS } from '../../tests/helpers/matchFixtures';
import { parseDecimal } from '../match/textInput';
import {
  formatAdjustment,
  formatClock,
  formatCountdown,
  formatDate,
  formatDayAndTime,
  formatMonth,
  formatNumber,
  formatStopwatch,
  formatTemperature,
  getDefaultTemperatureUnit,
} from './formatting';
import { i18n } from './i18n';

jest.mock('expo-localization', () => ({
  getLocales: jest.fn(() => [{ languageCode: 'en', regionCode: 'GB' }]),
}));

beforeEach(() => i18n.changeLanguage('en-GB'));

test.each([
  [900_000, '15:00'],
  [899_001, '15:00'],
  [899_000, '14:59'],
  [1, '00:01'],
  [0, '00:00'],
  [3_600_000, '60:00'],
])('the clock shows %i ms as %s', (durationMs, expectedText) => {
  expect(formatClock(durationMs)).toBe(expectedText);
});

test('a card countdown has no leading zero', () => {
  expect(formatCountdown(49_001)).toBe('0:50');
});

test('time that counts up is rounded down', () => {
  expect(formatStopwatch(18_999)).toBe('0:18');
});

test.each([
  [40_000, '+0:40'],
  [-60_000, '−1:00'],
])('an adjustment of %i ms shows as %s', (adjustmentMs, expectedText) => {
  expect(formatAdjustment(adjustmentMs)).toBe(expectedText);
});

test.each([
  [0, 'C', '0\u00a0°C'],
  [-5, 'C', '−5\u00a0°C'],
  [12.5, 'C', '12.5\u00a0°C'],
  [140, 'F', '140\u00a0°F'],
])('a temperature of %d in °%s shows as %s', (temperature, tempUnit, expectedText) => {
  expect(formatTemperature({ temperature, tempUnit })).toBe(expectedText);
});

test.each([
  ['fahrenheit', 'F'],
  ['celsius', 'C'],
  [null, 'C'],
])('a device unit of %p defaults to °%s', (temperatureUnit, expectedUnit) => {
  getLocales.mockReturnValueOnce([{ temperatureUnit }]);

  expect(getDefaultTemperatureUnit()).toBe(expectedUnit);
});

test.each([
  ['en-GB', '17.5'],
  ['nl-NL', '17,5'],
  ['de-DE', '17,5'],
])('%s writes a decimal as %s', async (locale, expectedText) => {
  await i18n.changeLanguage(locale);

  expect(formatNumber(17.5)).toBe(expectedText);
});

test.each(['en-IN', 'nl-BE', 'de-CH', 'fr-FR', 'es-AR', 'en-SE', 'fr-MA'])(
  'a number formatted in %s is parsed back',
  async (locale) => {
    await i18n.changeLanguage(locale);

    expect(parseDecimal(formatNumber(-12.5))).toBe(-12.5);
  },
);

// The punctuation and the spaces of a date differ between ICU versions.
test.each([
  ['en-GB', /^Sun,? 10 Jan 2027$/],
  ['en-US', /^Sun,? Jan 10, 2027$/],
])('%s writes the date in its own order', async (locale, expectedPattern) => {
  await i18n.changeLanguage(locale);

  expect(formatDate(START_MS)).toMatch(expectedPattern);
});

test('a list row shows the day and the time', () => {
  expect(formatDayAndTime(START_MS)).toBe('10 Jan, 14:30');
});

test('a list section shows the month and the year', () => {
  expect(formatMonth(START_MS)).toBe('January 2027');
});
