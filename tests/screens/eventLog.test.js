import { screen } from '@testing-library/react-native';

import { launchIntoLiveMatch } from '../helpers/appScenarios';
import { getClockText, getEventLabels } from '../helpers/screenReadings';
import { getControl, press, pressEach, typeText } from '../helpers/userActions';

const GOAL = 'Goal · Riverside · minute 10';
const IN_THIRD_QUARTER = { playedMinutes: 42, incidents: [{ minute: 10, team: 'home' }] };

async function openEventLog(options = IN_THIRD_QUARTER) {
  await launchIntoLiveMatch(options);
  await press('Event log');
}

test('explains an empty log', async () => {
  await openEventLog({ playedMinutes: 0 });

  expect(screen.getByText('Nothing to show yet')).toBeOnTheScreen();
});

test('lists periods, goals and cards in the order of play', async () => {
  await openEventLog({
    playedMinutes: 20,
    incidents: [
      { minute: 8.4, team: 'away', card: 'green', playerNumber: 7 },
      { minute: 17.5, team: 'home', playerNumber: 10 },
    ],
  });

  expect(getEventLabels()).toEqual([
    'Start of 1st quarter · minute 0',
    'Green card · Northgate · #7 · 2 min · minute 9',
    'End of 1st quarter · minute 15',
    'Start of 2nd quarter · minute 15',
    'Goal · Riverside · #10 · minute 18',
  ]);
});

describe('editing', () => {
  test('moves a goal from minute 10 to the 3rd quarter with minute 40', async () => {
    await openEventLog();
    await press(GOAL);

    await typeText('Minute', '40');
    await press('Save');

    expect(getEventLabels().slice(-2)).toEqual([
      'Start of 3rd quarter · minute 30',
      'Goal · Riverside · minute 40',
    ]);
  });

  test('names the scorer', async () => {
    await openEventLog();
    await press(GOAL);

    await typeText('Player number', '07');
    await press('Save');

    expect(getEventLabels()).toContain('Goal · Riverside · #7 · minute 10');
  });

  test.each([
    ['Minute', '43', 'Enter a minute that has been played: 0–42.'],
    ['Minute', '', 'Enter a minute that has been played: 0–42.'],
    ['Player number', '100', 'Enter a whole number, 0–99.'],
    ['Player number', '-1', 'Enter a whole number, 0–99.'],
    ['Player number', '7.5', 'Enter a whole number, 0–99.'],
  ])('refuses %s "%s"', async (label, text, expectedError) => {
    await openEventLog();
    await press(GOAL);

    await typeText(label, text);
    await press('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
    await press('Cancel');
    expect(getEventLabels()).toContain(GOAL);
  });

  test('changes nothing when cancelled', async () => {
    await openEventLog();
    await press(GOAL);
    await typeText('Minute', '12');

    await press('Cancel');

    expect(getEventLabels()).toContain(GOAL);
  });
});

describe('deleting', () => {
  test('recalculates the score', async () => {
    await openEventLog();

    await pressEach([GOAL, 'Delete', 'Delete']);

    expect(getEventLabels()).not.toContain(GOAL);
    expect(screen.getByLabelText('Riverside 0–0 Northgate')).toBeOnTheScreen();
  });

  test('keeps the event when the confirmation is cancelled', async () => {
    await openEventLog();

    await pressEach([GOAL, 'Delete', 'Cancel']);

    expect(getControl(GOAL)).toBeOnTheScreen();
  });

  test('takes the "−" with the goal that it cancelled, and says so first', async () => {
    await launchIntoLiveMatch({ playedMinutes: 12, incidents: [{ minute: 10, team: 'home' }] });
    await pressEach(['Remove a goal from Riverside', 'Event log', `${GOAL} · Cancelled`, 'Delete']);
    expect(
      screen.getByText(/The correction that cancels it will be deleted too/),
    ).toBeOnTheScreen();

    await press('Delete');

    expect(getEventLabels()).toEqual(['Start of 1st quarter · minute 0']);
  });

  test('leaves the clock alone when a period row is deleted', async () => {
    await openEventLog();

    await pressEach(['Start of 3rd quarter · minute 30', 'Delete', 'Delete', 'Back']);

    expect(getClockText()).toBe('03:00');
    expect(screen.getByText('3rd quarter')).toBeOnTheScreen();
  });
});
