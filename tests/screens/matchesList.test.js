import { screen } from '@testing-library/react-native';

import { buildTestMatch, DAY_MS } from '../helpers/appScenarios';
import { advanceTime, launchApp, restartApp, START_MS } from '../helpers/launchApp';
import { getMatchRowLabels } from '../helpers/screenReadings';
import {
  chooseMenuItem,
  getControl,
  openMatch,
  performAccessibilityAction,
  press,
  queryControl,
  swipeBall,
  swipeRow,
  typeText,
} from '../helpers/userActions';

function buildPastMatch(homeName, ageDays) {
  const nowMs = START_MS - ageDays * DAY_MS;
  return buildTestMatch({ id: `age-${ageDays}`, nowMs, playedMinutes: 0, details: { homeName } });
}

function launchWithThreeMatches() {
  const matches = [
    buildPastMatch('Oakfield', 3),
    buildPastMatch('Córdoba', 25),
    buildPastMatch('Harbour', 0),
  ];
  return launchApp({ matches });
}

function getListedResults() {
  return getMatchRowLabels().map((label) => label.split(' · ')[0]);
}

describe('rows', () => {
  test('lists the newest match first', async () => {
    await launchWithThreeMatches();

    expect(getListedResults()).toEqual([
      'Harbour 0–0 Northgate',
      'Oakfield 0–0 Northgate',
      'Córdoba 0–0 Northgate',
    ]);
  });

  test('groups the matches under today and their months', async () => {
    await launchWithThreeMatches();

    const headings = screen.getAllByRole('heading').map((heading) => heading.children.join(''));

    expect(headings).toEqual(['Pushback', 'Today', 'January 2027', 'December 2026']);
  });

  test.each([
    ['Ready', { playedMinutes: 0 }],
    ['Q2 · 10:00', { playedMinutes: 20 }],
    ['Paused', { playedMinutes: 5, isPaused: true }],
    ['Break', { playedMinutes: 15 }],
    ['Half-time', { playedMinutes: 30 }],
    ['Finished', {}],
    ['Shoot-out', { shootOutAttempts: [true] }],
  ])('shows the badge "%s"', async (expectedBadge, options) => {
    await launchApp({ matches: [buildTestMatch(options)] });

    expect(screen.getByText(expectedBadge)).toBeOnTheScreen();
  });

  test('counts down in the badge of a running match', async () => {
    await launchApp({ matches: [buildTestMatch({ playedMinutes: 5 })] });

    await advanceTime(2000);

    expect(screen.getByText('Q1 · 09:58')).toBeOnTheScreen();
  });

  test('shows the date and the variant', async () => {
    await launchApp({ matches: [buildTestMatch({ details: { presetId: 'nl-indoor' } })] });

    expect(screen.getByText(/^Jan 1[01], \d+:\d\d\s[AP]M · Indoor$/)).toBeOnTheScreen();
  });

  test('shows a decided shoot-out in brackets', async () => {
    const shootOutAttempts = [true, true, true, false, true, false, false, false];
    await launchApp({ matches: [buildTestMatch({ shootOutAttempts })] });

    expect(screen.getByText('0 (3)')).toBeOnTheScreen();
    expect(screen.getByText('0 (1)')).toBeOnTheScreen();
  });

  test('shows a new goal after going back from Live match', async () => {
    await launchApp({ matches: [buildTestMatch({ playedMinutes: 5 })] });
    await openMatch();
    await swipeBall('away');

    await press('Back');

    expect(getListedResults()).toEqual(['Riverside 0–1 Northgate']);
  });

  test('renders only the first rows of 2,000 matches', async () => {
    const matches = Array.from({ length: 2000 }, (_, index) => buildPastMatch('Harbour', index));

    await launchApp({ matches });
    await advanceTime(1000);

    expect(getMatchRowLabels()).toHaveLength(8);
  });
});

describe('search', () => {
  test.each([
    ['oak', ['Oakfield 0–0 Northgate']],
    [' CORDOBA ', ['Córdoba 0–0 Northgate']],
    ['north', ['Harbour 0–0 Northgate', 'Oakfield 0–0 Northgate', 'Córdoba 0–0 Northgate']],
  ])('finds the teams that contain "%s"', async (query, expectedResults) => {
    await launchWithThreeMatches();
    await press('Search by team');

    await typeText('Search by team', query);

    expect(getListedResults()).toEqual(expectedResults);
  });

  test('says that no team name contains the query', async () => {
    await launchWithThreeMatches();
    await press('Search by team');

    await typeText('Search by team', 'Ajax');

    expect(screen.getByText('No team name contains “Ajax”. Try fewer letters.')).toBeOnTheScreen();
  });

  test('lists every match again once closed', async () => {
    await launchWithThreeMatches();
    await press('Search by team');
    await typeText('Search by team', 'oak');

    await press('Close search');

    expect(getMatchRowLabels()).toHaveLength(3);
  });
});

describe('delete', () => {
  test('keeps the match when the confirmation is cancelled', async () => {
    await launchApp({ matches: [buildTestMatch()] });
    await swipeRow('match');

    await press('Cancel');

    expect(getListedResults()).toEqual(['Riverside 0–0 Northgate']);
    expect(screen.queryByText('Delete this match?')).not.toBeOnTheScreen();
  });

  test.each([-40, 130])('asks nothing after a swipe of %i points', async (translationX) => {
    await launchApp({ matches: [buildTestMatch()] });

    await swipeRow('match', translationX);

    expect(queryControl('Delete this match?', 'heading')).toBeNull();
  });

  test('removes only the swiped match, also after a restart', async () => {
    const services = await launchWithThreeMatches();
    await swipeRow('age-3');

    await press('Delete');
    await restartApp(services);

    expect(getListedResults()).toEqual(['Harbour 0–0 Northgate', 'Córdoba 0–0 Northgate']);
  });

  test('offers a screen reader an action in place of the swipe', async () => {
    await launchApp({ matches: [buildTestMatch()] });

    await performAccessibilityAction(/^Riverside 0–0 Northgate/, 'delete');
    await press('Delete');

    expect(screen.getByText('No matches yet')).toBeOnTheScreen();
  });

  test('returns to the list when a match is deleted from its own menu', async () => {
    await launchApp({ matches: [buildTestMatch({ playedMinutes: 5 })] });
    await openMatch();

    await chooseMenuItem('Delete match');
    await press('Delete');

    expect(getControl('No matches yet', 'heading')).toBeOnTheScreen();
  });
});
