import { screen } from '@testing-library/react-native';

import { buildTestMatch } from '../helpers/appScenarios';
import { advanceTime, launchApp } from '../helpers/launchApp';
import { getAlarmTypes, getClockText, getLiveScore } from '../helpers/screenReadings';
import { getControl, press, queryControl } from '../helpers/userActions';

jest.mock('../../src/screens/RulesScreen/RulesScreen', () => ({
  RulesScreen() {
    throw new Error('Injected rendering error');
  },
}));

async function crashWithMatch(options) {
  const services = await launchApp({ matches: [buildTestMatch(options)] });
  // React logs the error that a boundary has caught.
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  await press('Rules');
  consoleError.mockRestore();
  return services;
}

test('reopens the running match with its score and true time', async () => {
  await crashWithMatch({ playedMinutes: 5, incidents: [{ minute: 2, team: 'home' }] });
  expect(getControl('Something went wrong', 'heading')).toBeOnTheScreen();
  await advanceTime(20_000);

  await press('Back to the match');

  expect(getClockText()).toBe('09:40');
  expect(getLiveScore()).toBe('1–0');
});

test('keeps the list behind the reopened match', async () => {
  await crashWithMatch({ playedMinutes: 5 });
  await press('Back to the match');

  await press('Back');

  expect(getControl('New match')).toBeOnTheScreen();
});

test('still raises the alarm when time is up', async () => {
  const { alarm } = await crashWithMatch({ playedMinutes: 14.95 });

  await advanceTime(3000);

  expect(screen.getByText('Time! End of 1st quarter')).toBeOnTheScreen();
  expect(getAlarmTypes(alarm)).toEqual(['period_end']);
});

test('offers only the list when every match is finished', async () => {
  await crashWithMatch();
  expect(queryControl('Back to the match')).toBeNull();

  await press('Go to matches');

  expect(getControl(/^Riverside 0–0 Northgate/)).toBeOnTheScreen();
});
