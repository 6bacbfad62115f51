import {
  addDefaultCard,
  applySteps,
  createStepsToPeriod,
  playMatch,
  toEpochMs,
} from '../../tests/helpers/matchFixtures';
import { getCardRemainingMs } from './cards';
import { editEvent } from './eventEditing';
import { findEvent } from './events';
import { addGoal } from './score';

describe('a goal in minute 10, with the clock in minute 42', () => {
  const match = playMatch([
    [590, addGoal, { eventId: 'goal', team: 'home' }],
    ...createStepsToPeriod(3),
  ]);

  function editGoal(fields) {
    const command = { eventId: 'goal', matchMinute: 10, playerNumber: null, ...fields };
    return applySteps(match, [[2500, editEvent, command]]);
  }

  test('moves to period 3 when given minute 40', () => {
    expect(findEvent(editGoal({ matchMinute: 40 }), 'goal')).toMatchObject({
      period: 3,
      matchMinute: 40,
    });
  });

  test('refuses player number 100', () => {
    expect(editGoal({ playerNumber: 100 })).toBe(match);
  });

  test('accepts the current minute', () => {
    expect(findEvent(editGoal({ matchMinute: 42 }), 'goal').matchMinute).toBe(42);
  });

  test.each([43, -1])('refuses minute %i', (matchMinute) => {
    expect(editGoal({ matchMinute })).toBe(match);
  });

  test('takes a player number', () => {
    expect(findEvent(editGoal({ playerNumber: 0 }), 'goal').playerNumber).toBe(0);
  });
});

test.each([
  [1, 1],
  [2, 2],
  [3, 1],
])('minute 18 of 4 × 17.5 moves a goal from period %i to period %i', (period, expectedPeriod) => {
  const seconds = (period - 1) * 1050 + 300;
  const match = playMatch(
    [
      ...createStepsToPeriod(period, 1050),
      [seconds, addGoal, { eventId: 'goal', team: 'home' }],
      [seconds + 750, editEvent, { eventId: 'goal', matchMinute: 18, playerNumber: null }],
    ],
    { periodSeconds: 1050 },
  );

  expect(findEvent(match, 'goal')).toMatchObject({ period: expectedPeriod, matchMinute: 18 });
});

test('editing a period row changes the log only', () => {
  const match = playMatch([[900]]);
  const [startEvent, endEvent] = match.events;

  const editedMatch = applySteps(match, [
    [910, editEvent, { eventId: endEvent.id, matchMinute: 12 }],
  ]);

  expect(editedMatch).toEqual({ ...match, events: [startEvent, { ...endEvent, matchMinute: 12 }] });
});

describe('a 5-minute card with 120 s served', () => {
  function getRemainingMsAfterEdit(fields) {
    const match = playMatch([
      [300, addDefaultCard, { eventId: 'card', colour: 'yellow', durationSeconds: 300 }],
      [
        420,
        editEvent,
        { eventId: 'card', matchMinute: 5, playerNumber: 7, durationSeconds: 300, ...fields },
      ],
    ]);
    return getCardRemainingMs(match, match.cards[0], toEpochMs(420));
  }

  test('has 480 s left when changed to 10 minutes', () => {
    expect(getRemainingMsAfterEdit({ durationSeconds: 600 })).toBe(480_000);
  });

  test('keeps its countdown when its minute is changed', () => {
    expect(getRemainingMsAfterEdit({ matchMinute: 1 })).toBe(180_000);
  });
});
