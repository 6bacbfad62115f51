import { act, screen } from '@testing-library/react-native';

import { launchIntoLiveMatch, launchIntoMatch, waitInBackground } from '../helpers/appScenarios';
import { advanceTime, launchApp } from '../helpers/launchApp';
import {
  activateWithScreenReader,
  chooseMenuItem,
  chooseOption,
  fillTeamNames,
  press,
  pressEach,
  queryControl,
  swipeBall,
  typeText,
} from '../helpers/userActions';

test('runs a whole match without a gesture, and announces its goals and period ends', async () => {
  const { screenReader } = await launchApp();
  await press('New match');
  await fillTeamNames();
  await chooseOption('Rules', 'Custom');
  await typeText('Periods', '2');
  await typeText('Minutes', '1');
  await pressEach(['Save', 'Start 1st half']);

  await activateWithScreenReader('Score for Riverside');
  await waitInBackground(58_000);
  await advanceTime(4000);
  await pressEach(['OK', 'Start 2nd half']);
  await activateWithScreenReader('Score for Northgate');
  await activateWithScreenReader('Score for Northgate');
  await waitInBackground(58_000);
  await advanceTime(2000);

  expect(screen.getByLabelText('Riverside 1–2 Northgate')).toBeOnTheScreen();
  expect(screenReader.announcements).toEqual([
    'Goal for Riverside. Riverside 1–0 Northgate',
    'Time! End of 1st half. Riverside v Northgate',
    'Goal for Northgate. Riverside 1–1 Northgate',
    'Goal for Northgate. Riverside 1–2 Northgate',
    'Time! End of match. Riverside v Northgate',
  ]);
});

test('announces no tick, and keeps the countdowns out of live regions', async () => {
  const { screenReader } = await launchIntoLiveMatch({
    incidents: [{ minute: 4, team: 'away', card: 'yellow' }],
  });

  await advanceTime(5000);

  const liveRegions = screen.UNSAFE_root.findAll(
    ({ props }) => (props['aria-live'] ?? props.accessibilityLiveRegion ?? 'none') !== 'none',
  );
  expect(screenReader.announcements).toEqual([]);
  expect(liveRegions).toHaveLength(0);
});

test('announces a goal from the watch', async () => {
  const { companion, screenReader } = await launchIntoLiveMatch({ isSubscriber: true });

  await act(async () => {
    companion.injectCommand({ id: 'command', matchId: 'match', type: 'goal', team: 'away' });
  });
  await advanceTime(0);

  expect(screenReader.announcements).toEqual(['Goal for Northgate. Riverside 0–1 Northgate']);
});

test('announces the score after "−" without calling it a goal', async () => {
  const { screenReader } = await launchIntoLiveMatch({ incidents: [{ minute: 2, team: 'home' }] });

  await press('Remove a goal from Riverside');

  expect(screenReader.announcements).toEqual(['Riverside 0–0 Northgate']);
});

test('announces what Undo undid', async () => {
  const { screenReader } = await launchIntoLiveMatch();
  await swipeBall('home');

  await press('Undo');

  expect(screenReader.announcements).toContain('Undone: Goal · Riverside · minute 5');
});

test('announces whose turn it is in a shoot-out', async () => {
  const { screenReader } = await launchIntoMatch({ shootOutAttempts: [] });

  await pressEach(['Continue shoot-out', 'Scored']);

  expect(screenReader.announcements).toEqual([
    'Riverside. Attempt 1 of 5',
    'Northgate. Attempt 1 of 5',
  ]);
});

test('unlocks the touch lock without holding', async () => {
  await launchIntoLiveMatch();
  await chooseMenuItem('Touch lock');

  await activateWithScreenReader('Unlock');

  expect(queryControl('Unlock')).toBeNull();
});

test('announces the error of a field', async () => {
  const { screenReader } = await launchApp();
  await press('New match');
  await typeText('Home team', 'Riverside');

  await press('Save');

  expect(screenReader.announcements).toEqual(['Enter a team name of 1–30 characters.']);
});

test('hides the screen behind a dialog from screen readers', async () => {
  await launchIntoLiveMatch();

  await press('End period');

  expect(queryControl('Pause')).not.toBeOnTheScreen();
});
