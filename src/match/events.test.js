import { addDefaultCard, playMatch } from '../../tests/helpers/matchFixtures';
import { adjustClock } from './clockCorrections';
import { editEvent } from './eventEditing';
import { deleteEvent, findUndoableEvent, getLogEntries } from './events';
import { addGoal, correctScore, getScore } from './score';
import { pauseClock, startClock } from './transitions';

describe('log order', () => {
  function getGoalIds(match) {
    return getLogEntries(match)
      .filter(({ event }) => event.type === 'goal')
      .map(({ event }) => event.id);
  }

  test('follows the minute after an edit', () => {
    const match = playMatch([
      [300, addGoal, { eventId: 'first', team: 'home' }],
      [600, addGoal, { eventId: 'second', team: 'home' }],
      [610, editEvent, { eventId: 'second', matchMinute: 2, playerNumber: null }],
    ]);

    expect(getGoalIds(match)).toEqual(['second', 'first']);
  });

  test('follows insertion within a minute, whatever the wall time', () => {
    const match = playMatch([
      [30, pauseClock],
      [500, addGoal, { eventId: 'first', team: 'home' }],
      [100, addGoal, { eventId: 'second', team: 'away' }],
    ]);

    expect(getGoalIds(match)).toEqual(['first', 'second']);
  });

  test('puts the period before the minute', () => {
    const match = playMatch(
      [
        [1050, startClock],
        [1060, addGoal, { eventId: 'first', team: 'home' }],
        [2100, startClock],
        [2110, addGoal, { eventId: 'second', team: 'home' }],
        [2120, editEvent, { eventId: 'second', matchMinute: 18, playerNumber: null }],
      ],
      { periodSeconds: 1050 },
    );

    expect(getGoalIds(match)).toEqual(['second', 'first']);
  });
});

describe('deleting', () => {
  test('removes the card of a card event', () => {
    const match = playMatch([
      [10, addDefaultCard, { eventId: 'card' }],
      [20, deleteEvent, { eventId: 'card' }],
    ]);

    expect(match.cards).toEqual([]);
  });

  test('leaves the clock alone when the row is a period end', () => {
    const match = playMatch([[900]]);

    const editedMatch = deleteEvent(match, { eventId: match.events[1].id });

    expect(editedMatch).toEqual({ ...match, events: [match.events[0]] });
  });

  test('ignores an unknown id', () => {
    const match = playMatch();

    expect(deleteEvent(match, { eventId: 'unknown' })).toBe(match);
  });
});

describe('undo', () => {
  const goalStep = [10, addGoal, { team: 'home' }];

  test('after a goal leaves 0–0 and no log row', () => {
    const match = playMatch([goalStep]);

    const undoneMatch = deleteEvent(match, {
      eventId: findUndoableEvent(match, { includeCards: true }).id,
    });

    expect(getScore(undoneMatch)).toEqual({ home: 0, away: 0 });
    expect(undoneMatch.events).toMatchObject([{ type: 'period_start' }]);
  });

  test.each([
    ['correction', [20, correctScore, { team: 'home', delta: -1 }]],
    ['card', [20, addDefaultCard]],
  ])('takes a %s that was recorded last', (expectedType, step) => {
    expect(findUndoableEvent(playMatch([goalStep, step]), { includeCards: true }).type).toBe(
      expectedType,
    );
  });

  test('leaves cards alone after a lapse', () => {
    const match = playMatch([goalStep, [20, addDefaultCard]]);

    expect(findUndoableEvent(match, { includeCards: false }).type).toBe('goal');
  });

  test('never takes a period row or a clock adjustment', () => {
    const match = playMatch([[10, adjustClock, { adjustmentMs: 1000 }], [900]]);

    expect(findUndoableEvent(match, { includeCards: true })).toBeUndefined();
  });
});
