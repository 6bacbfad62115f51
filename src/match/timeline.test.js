import { addDefaultCard, playMatch } from '../../tests/helpers/matchFixtures';
import { adjustClock } from './clockCorrections';
import { editEvent } from './eventEditing';
import { addGoal, correctScore } from './score';
import { getTimeline } from './timeline';
import { startClock } from './transitions';

test('groups goals, cards and adjustments by period with the running score', () => {
  const match = playMatch([
    [10, addGoal, { team: 'home' }],
    [20, addDefaultCard],
    [900, startClock],
    [910, adjustClock, { adjustmentMs: 1000 }],
    [920, addGoal, { team: 'away' }],
  ]);

  expect(getTimeline(match)).toMatchObject([
    { period: 1, entries: [{ score: { home: 1, away: 0 } }, { card: { colour: 'green' } }] },
    {
      period: 2,
      entries: [{ event: { type: 'clock_adjustment' } }, { score: { home: 1, away: 1 } }],
    },
  ]);
});

test('omits a cancelled goal and its correction', () => {
  const match = playMatch([
    [10, addGoal, { team: 'home' }],
    [20, correctScore, { team: 'home', delta: -1 }],
  ]);

  expect(getTimeline(match)).toEqual([{ period: 1, entries: [] }]);
});

test('recalculates the running score after a goal is moved', () => {
  const match = playMatch([
    [300, addGoal, { team: 'home' }],
    [600, addGoal, { eventId: 'goal', team: 'away' }],
    [610, editEvent, { eventId: 'goal', matchMinute: 1, playerNumber: null }],
  ]);

  expect(getTimeline(match)[0].entries.map((entry) => entry.score)).toEqual([
    { home: 0, away: 1 },
    { home: 1, away: 1 },
  ]);
});
