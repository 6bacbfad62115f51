import { screen } from '@testing-library/react-native';

import { launchIntoLiveMatch, launchIntoMatch } from '../helpers/appScenarios';
import { advanceTime } from '../helpers/launchApp';
import { getEventLabels, getFinalScore, getLabels } from '../helpers/screenReadings';
import { hangCalls } from '../helpers/serviceFaults';
import {
  chooseMenuItem,
  doubleTap,
  getControl,
  press,
  pressEach,
  typeText,
} from '../helpers/userActions';

const BRONZE_MEDAL_MATCH = {
  details: { homeName: 'India', awayName: 'Spain', location: 'Paris', temperature: 24 },
  incidents: [
    { minute: 17.5, team: 'away' },
    { minute: 29.75, team: 'home' },
    { minute: 32.5, team: 'home' },
  ],
};
const ONE_ALL = {
  incidents: [
    { minute: 10, team: 'home' },
    { minute: 20, team: 'away' },
  ],
};

/** Returns each team's row of the statistics: its goals per period, then its cards per colour. */
function getStatisticsRows() {
  return getLabels(/, Green card: /).map((label) =>
    label.split(', ').map((cell) => cell.split(': ').at(-1)),
  );
}

describe('content', () => {
  test('shows the score and the timeline', async () => {
    await launchIntoMatch(BRONZE_MEDAL_MATCH);

    expect(getFinalScore()).toBe('2–1');
    expect(getEventLabels()).toEqual([
      'Goal · Spain · minute 18',
      'Goal · India · minute 30',
      'Goal · India · minute 33',
    ]);
  });

  test('shows the running score beside each goal', async () => {
    await launchIntoMatch(BRONZE_MEDAL_MATCH);

    expect(getControl('Goal · Spain · minute 18')).toHaveTextContent(/0–1/);
    expect(getControl('Goal · India · minute 30')).toHaveTextContent(/1–1/);
  });

  test('counts the goals per period and the cards per colour', async () => {
    const card = { minute: 50, team: 'away', card: 'yellow', playerNumber: 7 };
    const incidents = [...BRONZE_MEDAL_MATCH.incidents, card];

    await launchIntoMatch({ ...BRONZE_MEDAL_MATCH, incidents });

    expect(getStatisticsRows()).toEqual([
      ['India', '0', '1', '1', '0', '0', '0', '0'],
      ['Spain', '0', '1', '0', '0', '0', '1', '0'],
    ]);
  });

  test('shows "–" for the periods that were not played', async () => {
    await launchIntoLiveMatch({ playedMinutes: 20 });

    await chooseMenuItem('End match');
    await press('End match');

    expect(screen.getByLabelText(/^Riverside, .* 3rd quarter: not played/)).toHaveTextContent(
      'Riverside00––000',
    );
  });

  test('shows the details', async () => {
    await launchIntoMatch({
      details: { location: 'Pitch 2', temperature: 12, notes: 'Watered at half-time.' },
    });

    expect(screen.getByText(/2027 · Pitch 2 · 12\s°C · Outdoor$/)).toBeOnTheScreen();
    expect(screen.getByText('Netherlands · Top league')).toBeOnTheScreen();
    expect(screen.getByText('4 × 15 min')).toBeOnTheScreen();
    expect(screen.getByText('Watered at half-time.')).toBeOnTheScreen();
  });
});

describe('corrections', () => {
  test('counts a goal after time in minute 60, and stays finished', async () => {
    await launchIntoMatch(ONE_ALL);

    await pressEach(['Goal after time', 'Riverside']);

    expect(getFinalScore()).toBe('2–1');
    expect(getEventLabels().at(-1)).toBe('Goal · Riverside · minute 60');
  });

  test('corrects the score', async () => {
    await launchIntoMatch(ONE_ALL);

    await pressEach([
      'Correct score',
      'Remove a goal from Riverside',
      'Add a goal to Northgate',
      'Done',
    ]);

    expect(getFinalScore()).toBe('0–2');
  });

  test('edits a goal from the timeline', async () => {
    await launchIntoMatch(ONE_ALL);
    await press('Goal · Riverside · minute 10');

    await typeText('Minute', '40');
    await press('Save');

    expect(getStatisticsRows()[0]).toEqual(['Riverside', '0', '0', '1', '0', '0', '0', '0']);
  });
});

describe('sharing', () => {
  test('shares the result as text without a subscription', async () => {
    const { sharing } = await launchIntoMatch(BRONZE_MEDAL_MATCH);

    await chooseMenuItem('Share result as text');

    expect(sharing.sharedItems).toEqual([
      { type: 'text', text: expect.stringMatching(/^India 2–1 Spain\n.*2027 · Paris · 24\s°C/) },
    ]);
  });

  test('says so when the share sheet rejects the text', async () => {
    const { sharing } = await launchIntoMatch();
    sharing.isFailing = true;

    await chooseMenuItem('Share result as text');

    expect(screen.getByText('Could not open the share sheet.')).toBeOnTheScreen();
  });

  test('opens the Paywall in place of the report for a free user', async () => {
    const { sharing } = await launchIntoMatch();

    await press('Export report');

    expect(getControl('Pushback Pro', 'heading')).toBeOnTheScreen();
    expect(sharing.sharedItems).toEqual([]);
  });

  test('says so when the report cannot be created', async () => {
    const { sharing } = await launchIntoMatch({ isSubscriber: true });
    sharing.isFailing = true;

    await press('Export report');

    expect(screen.getByText(/^The report could not be created/)).toBeOnTheScreen();
    expect(getControl('Export report')).not.toBeBusy();
  });

  test('exports one report on a double tap', async () => {
    const { sharing } = await launchIntoMatch({ isSubscriber: true });

    await doubleTap('Export report');

    expect(sharing.sharedItems).toHaveLength(1);
  });

  test('frees Export report 45 s after the share sheet hangs', async () => {
    const { sharing } = await launchIntoMatch({ isSubscriber: true });
    const sharePdf = hangCalls(sharing, 'sharePdf');
    await press('Export report');
    expect(getControl('Export report')).toBeBusy();

    await advanceTime(45_000);

    expect(screen.getByText('If the share sheet did not open, try again.')).toBeOnTheScreen();
    await press('Export report');
    expect(sharePdf).toHaveBeenCalledTimes(2);
  });
});

test('keeps showing a penalty corner timer that outlasts the match', async () => {
  await launchIntoMatch({ playedMinutes: 59.75 });
  await press('Corner');

  await advanceTime(20_000);

  expect(getFinalScore()).toBe('0–0');
  expect(screen.getByText('Corner 0:20')).toBeOnTheScreen();
});
