import {
  applySteps,
  createReadyMatch,
  createStepsToPeriod,
  playMatch,
} from '../../tests/helpers/matchFixtures';
import { deleteEvent } from './events';
import { addGoal, correctScore, getScore } from './score';
import { endMatch, endPeriod, pauseClock } from './transitions';

const HOME_MINUS = { team: 'home', delta: -1 };

test('a goal counts for its team in the current minute', () => {
  const match = playMatch([[90, addGoal, { team: 'home' }]]);

  expect(getScore(match)).toEqual({ home: 1, away: 0 });
  expect(match.events.at(-1)).toMatchObject({
    type: 'goal',
    period: 1,
    matchMinute: 2,
    playerNumber: null,
  });
});

test('a repeated goal command counts once', () => {
  const step = [90, addGoal, { eventId: 'goal', team: 'home' }];

  expect(getScore(playMatch([step, step])).home).toBe(1);
});

test('"−" cancels the latest uncancelled goal of its team', () => {
  const match = playMatch([
    [10, addGoal, { eventId: 'first', team: 'home' }],
    [20, correctScore, { eventId: 'second', team: 'home', delta: 1 }],
    [30, addGoal, { team: 'away' }],
    [40, correctScore, HOME_MINUS],
    [50, correctScore, HOME_MINUS],
  ]);

  expect(match.events.slice(-2)).toMatchObject([
    { cancelledEventId: 'second' },
    { cancelledEventId: 'first' },
  ]);
  expect(getScore(match)).toEqual({ home: 0, away: 1 });
});

test('"−" at 0 changes nothing', () => {
  const match = playMatch([[10, addGoal, { team: 'away' }]]);

  expect(applySteps(match, [[20, correctScore, HOME_MINUS]])).toBe(match);
});

test('goal, "−", deleting the goal and a new goal give 1', () => {
  const match = playMatch([
    [10, addGoal, { eventId: 'goal', team: 'home' }],
    [20, correctScore, HOME_MINUS],
    [30, deleteEvent, { eventId: 'goal' }],
    [40, addGoal, { team: 'home' }],
  ]);

  expect(getScore(match).home).toBe(1);
});

test('deleting a "−" restores its goal', () => {
  const match = playMatch([
    [10, addGoal, { team: 'home' }],
    [20, correctScore, { ...HOME_MINUS, eventId: 'minus' }],
    [30, deleteEvent, { eventId: 'minus' }],
  ]);

  expect(getScore(match).home).toBe(1);
});

test.each([
  ['ready', createReadyMatch()],
  ['running', playMatch()],
  ['paused', playMatch([[10, pauseClock]])],
  ['break', playMatch([[10, endPeriod, { period: 1 }]])],
  ['finished', playMatch([[10, endMatch]])],
])('a correction works in the %s state', (state, initialMatch) => {
  const match = applySteps(initialMatch, [[20, correctScore, { team: 'away', delta: 1 }]]);

  expect(getScore(match)).toEqual({ home: 0, away: 1 });
  expect(match.state).toBe(state);
});

test('a goal in a break belongs to the period just ended', () => {
  expect(playMatch([[930, addGoal, { team: 'home' }]]).events.at(-1)).toMatchObject({
    period: 1,
    matchMinute: 15,
  });
});

test('a goal after full time at 1–1 gives 2–1 in minute 60 and stays finished', () => {
  const match = playMatch([
    [10, addGoal, { team: 'home' }],
    [20, addGoal, { team: 'away' }],
    ...createStepsToPeriod(4),
    [3640, addGoal, { team: 'home' }],
  ]);

  expect(getScore(match)).toEqual({ home: 2, away: 1 });
  expect(match.events.at(-1)).toMatchObject({ period: 4, matchMinute: 60 });
  expect(match.state).toBe('finished');
});
