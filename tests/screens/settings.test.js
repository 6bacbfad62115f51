import { screen } from '@testing-library/react-native';

import { darkTheme, lightTheme } from '../../src/theme/themes';
import { buildTestMatch, DAY_MS } from '../helpers/appScenarios';
import { advanceTime, launchApp, restartApp } from '../helpers/launchApp';
import { getFieldValues } from '../helpers/screenReadings';
import { chooseOption, getControl, press, pressEach, queryControl } from '../helpers/userActions';

async function openSettings(launchOptions) {
  const services = await launchApp(launchOptions);
  await press('Settings');
  return services;
}

test('prefills a new match from the default country and variant', async () => {
  await openSettings();

  await chooseOption(/^Default country/, 'Germany');
  await chooseOption(/^Default variant/, 'Indoor');
  await pressEach(['Back', 'New match']);

  expect(getControl('Rules')).toHaveAccessibilityValue({ text: 'Germany' });
  expect(getControl('Indoor', 'radio')).toBeChecked();
  expect(getFieldValues(['Periods', 'Minutes', 'Half-time'])).toEqual(['4', '15', '5']);
});

describe('alerts', () => {
  test.each([
    ['Alert sound', true],
    ['Vibration', true],
    ['Clock still paused', true],
    ['One minute left', false],
    ['Break over', true],
  ])(
    'switches "%s" from its default %s and keeps it after a restart',
    async (title, isDefaultOn) => {
      const name = new RegExp(`^${title}`);
      const services = await openSettings();

      await press(name, 'switch');
      await restartApp(services);
      await press('Settings');

      expect(screen.getByRole('switch', { name, checked: !isDefaultOn })).toBeOnTheScreen();
    },
  );

  test.each([
    ['Alert sound', { sound: false, vibration: true }],
    ['Vibration', { sound: true, vibration: false }],
  ])('plays the test alert with "%s" off', async (name, expectedSignal) => {
    const { alarm } = await openSettings();
    await press(name, 'switch');

    await press(/^Test alert/);

    expect(alarm.playedSignals).toEqual([{ alertType: 'period_end', ...expectedSignal }]);
    expect(screen.getByText('This is the signal for the end of a period.')).toBeOnTheScreen();
  });

  test('reminds a running match of its last minute once that is switched on', async () => {
    await openSettings({ matches: [buildTestMatch({ playedMinutes: 13.95 })] });

    await press('One minute left', 'switch');
    await advanceTime(3000);

    expect(screen.getAllByText('One minute left')).toHaveLength(2);
    expect(screen.getByText('Riverside v Northgate')).toBeOnTheScreen();
  });
});

describe('appearance', () => {
  test.each([
    ['Dark', 'dark', darkTheme],
    ['Light', 'light', lightTheme],
  ])('applies %s to the screens and the system views', async (label, appearance, { colors }) => {
    const { systemUi } = await openSettings();

    await chooseOption('Appearance · System', label);

    expect(getControl('Display', 'heading')).toHaveStyle({ color: colors.primary });
    expect(systemUi).toMatchObject({ appearance, backgroundColor: colors.background });
  });

  test('follows the system again', async () => {
    const { systemUi } = await openSettings();
    await chooseOption('Appearance · System', 'Dark');

    await chooseOption('Appearance · Dark', 'System');

    expect(systemUi.appearance).toBe('system');
  });
});

describe('app icon', () => {
  test.each([
    ['Green turf', 'green'],
    ['Indoor', 'indoor'],
    ['Night', 'night'],
  ])('changes to %s', async (label, expectedIconName) => {
    const { appIcon } = await openSettings();

    await chooseOption('App icon · Blue turf', label);

    expect(appIcon.iconName).toBe(expectedIconName);
    expect(getControl(`App icon · ${label}`)).toBeOnTheScreen();
  });

  test('returns to the default', async () => {
    const { appIcon } = await openSettings();
    await chooseOption(/^App icon/, 'Night');

    await chooseOption(/^App icon/, 'Blue turf');

    expect(appIcon.iconName).toBe('default');
  });

  test('says so and keeps the icon when the device refuses', async () => {
    const { appIcon } = await openSettings();
    appIcon.isRefusing = true;

    await chooseOption(/^App icon/, 'Night');

    expect(screen.getByText('Your phone did not change the icon.')).toBeOnTheScreen();
    expect(getControl('App icon · Blue turf')).toBeOnTheScreen();
  });

  test('asks for a restart when the device needs one', async () => {
    const { appIcon } = await openSettings();
    jest.spyOn(appIcon, 'setIcon').mockRejectedValue({ code: 'restart_needed' });

    await chooseOption(/^App icon/, 'Night');

    expect(screen.getByText(/^Close and reopen Pushback/)).toBeOnTheScreen();
  });
});

describe('subscription', () => {
  test('shows the end date after subscribing', async () => {
    await openSettings();
    expect(screen.getByText(/^Not subscribed/)).toBeOnTheScreen();

    await pressEach(['Subscribe', 'Purchase']);
    await advanceTime(500);

    expect(screen.getByText(/^Active until .*Jan 1[01], 2028$/)).toBeOnTheScreen();
    expect(queryControl('Subscribe')).toBeNull();
  });

  test('says that there is nothing to restore', async () => {
    await openSettings();

    await press('Restore');

    expect(screen.getByText('There is nothing to restore.')).toBeOnTheScreen();
  });

  test('asks to go online when the store has not confirmed it for over 7 days', async () => {
    const services = await launchApp({ isSubscriber: true });
    services.billing.failureCode = 'unavailable';

    await restartApp(services, { closedMs: 8 * DAY_MS });
    await press('Settings');

    expect(screen.getByText(/^Go online so that the store can confirm/)).toBeOnTheScreen();
  });
});

test('shows the version and the privacy statement under About', async () => {
  await openSettings();

  await press('About');

  expect(screen.getByText(/^Version \d+\.\d+\.\d+$/)).toBeOnTheScreen();
  expect(screen.getByText(/^Pushback collects no data/)).toBeOnTheScreen();
});
