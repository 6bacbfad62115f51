import {
  addDefaultCard,
  createReadyMatch,
  createStepsToPeriod,
  getEventsOfType,
  playMatch,
} from '../../tests/helpers/matchFixtures';
import { addGoal, correctScore } from './score';
import { getCardCounts, getGoalsPerPeriod } from './statistics';
import { endMatch, startClock } from './transitions';

describe('the bronze medal match of Paris 2024', () => {
  const match = playMatch(
    [
      [900, startClock],
      [1050, addGoal, { team: 'away' }],
      [1785, addGoal, { team: 'home' }],
      [1800, startClock],
      [1950, addGoal, { team: 'home' }],
      [2700, startClock],
      [3600],
    ],
    { homeName: 'India', awayName: 'Spain' },
  );

  test('has goals in minutes 18, 30 and 33', () => {
    expect(getEventsOfType(match, 'goal').map((goal) => goal.matchMinute)).toEqual([18, 30, 33]);
  });

  test('counts the goals per period', () => {
    expect(getGoalsPerPeriod(match, 'home')).toEqual([0, 1, 1, 0]);
    expect(getGoalsPerPeriod(match, 'away')).toEqual([0, 1, 0, 0]);
  });
});

test('counts a "−" in the period of its goal', () => {
  const match = playMatch([
    [10, addGoal, { team: 'home' }],
    ...createStepsToPeriod(3),
    [1900, correctScore, { team: 'home', delta: -1 }],
    [2700, startClock],
  ]);

  expect(getGoalsPerPeriod(match, 'home')).toEqual([0, 0, 0, 0]);
});

test('gives null for the periods that were not played', () => {
  const match = playMatch([
    [900, startClock],
    [1200, endMatch],
  ]);

  expect(getGoalsPerPeriod(match, 'home')).toEqual([0, 0, null, null]);
});

test('gives null for every period of a match that never started', () => {
  expect(getGoalsPerPeriod(createReadyMatch(), 'home')).toEqual([null, null, null, null]);
});

test('counts cards per colour and team', () => {
  const match = playMatch([
    [10, addDefaultCard],
    [20, addDefaultCard],
    [30, addDefaultCard, { colour: 'red' }],
    [40, addDefaultCard, { team: 'away', colour: 'yellow' }],
  ]);

  expect(getCardCounts(match, 'home')).toEqual({ green: 2, yellow: 0, red: 1 });
  expect(getCardCounts(match, 'away')).toEqual({ green: 0, yellow: 1, red: 0 });
});
