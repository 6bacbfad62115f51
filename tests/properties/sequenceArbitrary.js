import * as fc from 'fast-check';

const team = fc.constantFrom('home', 'away');
const playerNumber = fc.constantFrom(null, 0, 7, 99);
const cardSeconds = fc.constantFrom(60, 60, 90, 120, 900);
// The minute as a percentage of the minutes played; null is a minute that has not been reached.
const minutePercent = fc.constantFrom(0, 30, 70, 100, 100, null);

// Round values land exactly on deadlines, and their neighbours 1 ms to either side.
const durationMs = fc.oneof(
  fc.integer({ min: 1, max: 70_000 }),
  fc.constantFrom(1, 999, 1000, 10_000, 30_000, 59_999, 60_000, 60_001),
  fc.constantFrom(60_000, 90_000, 120_000, 180_000, 1_050_000, 10_800_000),
);
const offsetMs = fc.tuple(durationMs, fc.constantFrom(1, -1)).map(([ms, sign]) => ms * sign);

const format = fc.record({
  variant: fc.constantFrom('outdoor', 'indoor'),
  periodCount: fc.constantFrom(1, 2, 3, 4, 4, 4, 8, 8),
  periodSeconds: fc.constantFrom(60, 60, 90, 120, 150, 1050),
  breakSeconds: fc.constantFrom(0, 30, 120),
  halfTimeBreakSeconds: fc.constantFrom(0, 60),
});

function defineStep(weight, type, fields = {}) {
  return { weight, arbitrary: fc.record({ type: fc.constant(type), ...fields }) };
}

function defineMatchStep(weight, type, fields = {}) {
  const matchId = fc.constantFrom('first', 'first', 'first', 'first', 'second');
  return defineStep(weight, type, { matchId, ...fields });
}

const STEP_DEFINITIONS = [
  defineMatchStep(3, 'create', { format }),
  defineMatchStep(1, 'delete'),
  defineMatchStep(2, 'updateDetails', { format }),
  defineMatchStep(1, 'swapSides'),
  defineMatchStep(24, 'start'),
  defineMatchStep(5, 'pause'),
  defineMatchStep(5, 'adjustClock', { offsetMs }),
  defineMatchStep(5, 'endPeriod', { isStale: fc.constantFrom(false, false, false, true) }),
  defineMatchStep(1, 'endMatch'),
  defineMatchStep(4, 'reopen'),
  defineMatchStep(4, 'goal', { team }),
  defineMatchStep(4, 'correctScore', { team, delta: fc.constantFrom(1, -1, -1) }),
  defineMatchStep(8, 'addCard', {
    team,
    colour: fc.constantFrom('green', 'green', 'yellow', 'red'),
    playerNumber,
    cardSeconds,
    minutePercent,
  }),
  defineMatchStep(4, 'editEvent', {
    eventIndex: fc.nat(20),
    playerNumber,
    cardSeconds,
    minutePercent,
  }),
  defineMatchStep(3, 'deleteEvent', { eventIndex: fc.nat(20) }),
  defineMatchStep(2, 'undo'),
  defineMatchStep(2, 'startCorner'),
  defineMatchStep(1, 'stopCorner'),
  defineMatchStep(1, 'startShootOut', { team, attemptsPerTeam: fc.constantFrom(1, 3) }),
  defineMatchStep(2, 'startAttemptTimer'),
  defineMatchStep(5, 'recordAttempts', {
    outcomes: fc.array(fc.boolean(), { minLength: 1, maxLength: 4 }),
  }),
  defineMatchStep(1, 'undoAttempt'),
  defineMatchStep(1, 'deleteShootOut'),
  defineMatchStep(8, 'sendWatchCommand', {
    commandType: fc.constantFrom('start', 'start', 'pause', 'goal', 'reset'),
    team,
    isRepeated: fc.boolean(),
  }),
  defineStep(26, 'wait', { durationMs }),
  defineStep(3, 'background'),
  defineStep(4, 'foreground'),
  defineStep(3, 'changeDeviceTime', { offsetMs, leavesApp: fc.boolean() }),
  defineStep(4, 'restart'),
  defineStep(2, 'toggleSetting', {
    name: fc.constantFrom('remindPaused', 'remindOneMinuteLeft', 'remindBreakOver', 'sound'),
  }),
  defineStep(1, 'toggleSubscription'),
];

// Single steps rarely line up to a late period or a shoot-out, so these groups lead there.
function createPeriodSteps(waitMs) {
  return [
    { type: 'start', matchId: 'first' },
    { type: 'wait', durationMs: waitMs },
    { type: 'endPeriod', matchId: 'first', isStale: false },
    { type: 'start', matchId: 'first' },
  ];
}

function createShootOutSteps(firstTeam) {
  return [
    { type: 'endMatch', matchId: 'first' },
    { type: 'startShootOut', matchId: 'first', team: firstTeam, attemptsPerTeam: 1 },
    { type: 'startAttemptTimer', matchId: 'first' },
  ];
}

const stepGroup = fc.oneof(
  { weight: 90, arbitrary: fc.oneof(...STEP_DEFINITIONS).map((step) => [step]) },
  { weight: 6, arbitrary: durationMs.map(createPeriodSteps) },
  { weight: 1, arbitrary: team.map(createShootOutSteps) },
);

/** A list of steps that begins by creating a match. */
export const sequenceArbitrary = fc
  .tuple(format, fc.array(stepGroup, { maxLength: 45, size: 'max' }))
  .map(([firstFormat, stepGroups]) => [
    { type: 'create', matchId: 'first', format: firstFormat },
    ...stepGroups.flat(),
  ]);
