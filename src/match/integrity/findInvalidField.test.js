import {
  addDefaultCard,
  applySteps,
  createReadyMatch,
  createStepsToPeriod,
  playMatch,
  playShootOut,
} from '../../../tests/helpers/matchFixtures';
import { adjustClock, reopenPeriod } from '../clockCorrections';
import { addGoal, correctScore } from '../score';
import { endMatch, pauseClock, startClock } from '../transitions';
import { findInvalidField } from './findInvalidField';

// Its events are: period start, goal, the "−" that cancels it, card, clock adjustment.
const runningMatch = playMatch([
  [10, addGoal, { team: 'home' }],
  [20, correctScore, { team: 'home', delta: -1 }],
  [30, addDefaultCard],
  [40, adjustClock, { adjustmentMs: 1000 }],
]);

test.each([
  ['ready', createReadyMatch()],
  ['running', runningMatch],
  ['paused', playMatch([[10, pauseClock]])],
  ['in a break', playMatch([[900]])],
  ['played to the end', playMatch([...createStepsToPeriod(4), [3600]])],
  ['ended in a break', playMatch([[910, endMatch]])],
  ['ended before its start', applySteps(createReadyMatch(), [[10, endMatch]])],
  [
    'reopened',
    playMatch([
      [900, addDefaultCard],
      [910, reopenPeriod],
    ]),
  ],
  [
    'wound back past its events',
    applySteps(runningMatch, [[50, adjustClock, { adjustmentMs: -60_000 }]]),
  ],
  ['decided by a shoot-out', playShootOut('10 10 10')],
])('accepts a stored match that is %s', (_, match) => {
  expect(findInvalidField(JSON.parse(JSON.stringify(match)))).toBeNull();
});

test.each([[null], ['match'], [7], [[]], [{}]])('refuses %j as a match', (value) => {
  expect(findInvalidField(value)).toBe('id');
});

test.each(Object.keys(runningMatch))('refuses a match without %s', (field) => {
  expect(findInvalidField({ ...runningMatch, [field]: undefined })).toBe(field);
});

test.each([
  ['id', 'a/b'],
  ['homeName', ''],
  ['awayName', 'a'.repeat(31)],
  ['homeColour', 'gold'],
  ['variant', 'beach'],
  ['periodCount', 9],
  ['periodCount', '4'],
  ['periodSeconds', 0],
  ['periodSeconds', 1038],
  ['periodSeconds', 3630],
  ['breakSeconds', 1860],
  ['halfTimeBreakSeconds', -60],
  ['greenSeconds', 0],
  ['yellowSeconds', 960],
  ['location', 7],
  ['tempUnit', 'K'],
  ['temperature', 61],
  ['temperature', '12'],
  ['state', 'stopped'],
  ['stateBeforeFinish', 'paused'],
  ['currentPeriod', 5],
  ['periodElapsedMs', 900_001],
  ['earlierPeriodsPlayedMs', [900_000]],
  ['runningSince', null],
  ['stoppedAtMs', 0],
  ['startedAtMs', null],
  ['finishedAt', 0],
  ['createdAt', 1e20],
  ['shootOut', playShootOut('').shootOut],
])('refuses a running match whose %s is %j', (field, value) => {
  expect(findInvalidField({ ...runningMatch, [field]: value })).toBe(field);
});

test('refuses a break after the last period', () => {
  expect(findInvalidField({ ...playMatch([[900]]), periodCount: 1 })).toBe('currentPeriod');
});

test.each([
  [0, { type: 'timeout' }],
  [0, { team: 'home' }],
  [1, { id: runningMatch.events[0].id }],
  [1, { team: null }],
  [1, { delta: 2 }],
  [1, { period: 2 }],
  [1, { matchMinute: 16 }],
  [1, { playerNumber: 100 }],
  [2, { cancelledEventId: 'unknown' }],
  [2, { team: 'away' }],
  [3, { delta: 1 }],
  [4, { adjustmentMs: '1000' }],
])('refuses event %i with %j', (eventIndex, changes) => {
  const events = runningMatch.events.map((event, index) =>
    index === eventIndex ? { ...event, ...changes } : event,
  );

  expect(findInvalidField({ ...runningMatch, events })).toBe(`events[${eventIndex}]`);
});

test('refuses a goal that is cancelled twice', () => {
  const events = [...runningMatch.events, { ...runningMatch.events[2], id: 'duplicate' }];

  expect(findInvalidField({ ...runningMatch, events })).toBe('events[5]');
});

test.each([
  { eventId: 'unknown' },
  { team: 'away' },
  { colour: 'blue' },
  { colour: 'red' },
  { durationSeconds: null },
  { durationSeconds: 960 },
  { playerNumber: -1 },
  { startPlayedMs: 900_001 },
])('refuses a card with %j', (changes) => {
  expect(
    findInvalidField({ ...runningMatch, cards: [{ ...runningMatch.cards[0], ...changes }] }),
  ).toBe('cards[0]');
});

test('refuses a card event without its card', () => {
  expect(findInvalidField({ ...runningMatch, cards: [] })).toBe('cards');
});

test.each([
  { firstTeam: 'both' },
  { attemptsPerTeam: 0 },
  { attemptSeconds: null },
  { attempts: [1] },
])('refuses a shoot-out with %j', (changes) => {
  const match = playShootOut('10');

  expect(findInvalidField({ ...match, shootOut: { ...match.shootOut, ...changes } })).toBe(
    'shootOut',
  );
});

test.each([
  ['homeName', { homeName: '  ' }],
  ['awayName', { awayName: 'Riverside' }],
])('refuses a %s that does not identify its team', (expectedField, changes) => {
  expect(findInvalidField({ ...playMatch(), ...changes })).toBe(expectedField);
});

test("refuses an event whose minute is outside the event's period", () => {
  const match = playMatch([[900, startClock]]);
  const events = [{ ...match.events[0], matchMinute: 20 }, ...match.events.slice(1)];

  expect(findInvalidField({ ...match, events })).toBe('events[0]');
});

test('refuses a shoot-out that continues after it was decided', () => {
  const match = playShootOut('10 10 10');
  const shootOut = { ...match.shootOut, attempts: [...match.shootOut.attempts, false] };

  expect(findInvalidField({ ...match, shootOut })).toBe('shootOut');
});
