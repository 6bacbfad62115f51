import { screen } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';

import { buildTestMatch, waitInBackground } from '../helpers/appScenarios';
import { launchApp, restartApp } from '../helpers/launchApp';
import { chooseOption, getControl, press } from '../helpers/userActions';

jest.mock('expo-localization', () => ({
  getLocales: jest.fn(() => [{ languageCode: 'en', regionCode: 'GB' }]),
}));

function setDeviceLocale(languageTag, temperatureUnit = 'celsius') {
  const [languageCode, regionCode] = languageTag.split('-');
  getLocales.mockReturnValue([{ languageTag, languageCode, regionCode, temperatureUnit }]);
}

beforeEach(() => setDeviceLocale('en-GB'));

describe('the device', () => {
  test.each([
    ['de-DE', 'Noch keine Spiele'],
    ['ja-JP', 'No matches yet'],
  ])('in %s shows "%s"', async (languageTag, expectedTitle) => {
    setDeviceLocale(languageTag);

    await launchApp();

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  test('changes the language while the app is in the background', async () => {
    await launchApp();

    setDeviceLocale('de-DE');
    await waitInBackground(1000);

    expect(screen.getByText('Noch keine Spiele')).toBeOnTheScreen();
  });

  test.each([
    ['en-GB', 'celsius', 'England', '°C'],
    ['en-US', 'fahrenheit', 'International (FIH)', '°F'],
  ])('in %s and %s starts a match in %s and %s', async (tag, unit, country, expectedUnit) => {
    setDeviceLocale(tag, unit);
    await launchApp();

    await press('New match');

    expect(getControl('Rules')).toHaveAccessibilityValue({ text: country });
    expect(screen.getByText(expectedUnit)).toBeOnTheScreen();
  });

  test('in de-DE writes decimals with a comma', async () => {
    setDeviceLocale('de-DE');
    await launchApp({ matches: [buildTestMatch({ details: { presetId: 'nl-outdoor-club' } })] });

    await press(/^Riverside 0–0/);

    expect(screen.getByText(/^4 × 17,5/)).toBeOnTheScreen();
  });
});

describe('the setting', () => {
  async function switchToGerman(launchOptions) {
    const services = await launchApp(launchOptions);
    await press('Settings');
    await chooseOption('Language · System', 'Deutsch');
    return services;
  }

  test('translates the open screen at once', async () => {
    await switchToGerman();

    expect(getControl('Einstellungen', 'heading')).toBeOnTheScreen();
    expect(getControl('Signalton', 'switch')).toBeOnTheScreen();
  });

  test('translates the list that was open underneath', async () => {
    await switchToGerman({ matches: [buildTestMatch({ playedMinutes: 0 })] });

    await press('Zurück');

    expect(screen.getByText('Heute')).toBeOnTheScreen();
    expect(screen.getByText('Bereit')).toBeOnTheScreen();
  });

  test('overrides the device after a restart', async () => {
    const services = await switchToGerman();

    await restartApp(services);

    expect(screen.getByText('Noch keine Spiele')).toBeOnTheScreen();
  });

  test('follows the device again', async () => {
    await switchToGerman();

    await chooseOption('Sprache · Deutsch', 'System');

    expect(getControl('Settings', 'heading')).toBeOnTheScreen();
  });
});
