import { addDefaultCard, playMatch } from '../../tests/helpers/matchFixtures';
import { adjustClock } from '../match/clockCorrections';
import { editEvent } from '../match/eventEditing';
import { getLogEntries } from '../match/events';
import { addGoal, correctScore } from '../match/score';
import { describeEntry } from './eventText';

const goalStep = [90, addGoal, { eventId: 'goal', team: 'home' }];

test.each([
  ['Start of 1st quarter · minute 0', []],
  ['End of 1st quarter · minute 15', [[900]]],
  ['Goal · Riverside · minute 2', [goalStep]],
  [
    'Goal · Riverside · #0 · minute 2',
    [goalStep, [100, editEvent, { eventId: 'goal', matchMinute: 2, playerNumber: 0 }]],
  ],
  ['Correction +1 · Northgate · minute 2', [[90, correctScore, { team: 'away', delta: 1 }]]],
  [
    'Correction −1 · Riverside · minute 2',
    [goalStep, [100, correctScore, { team: 'home', delta: -1 }]],
  ],
  ['Green card · Riverside · #7 · 2 min · minute 2', [[90, addDefaultCard]]],
  [
    'Red card · Riverside · Staff · minute 2',
    [[90, addDefaultCard, { colour: 'red', playerNumber: null }]],
  ],
  ['Clock adjusted · +0:40 of play · minute 3', [[90, adjustClock, { adjustmentMs: 40_000 }]]],
])('describes an entry as "%s"', (expectedText, steps) => {
  const match = playMatch(steps);

  expect(describeEntry(match, getLogEntries(match).at(-1))).toBe(expectedText);
});
