import { applySteps, playMatch, playShootOut, toEpochMs } from '../../tests/helpers/matchFixtures';
import { addGoal } from './score';
import {
  deleteShootOut,
  getAttemptRemainingMs,
  getAttemptTeam,
  getShootOut,
  getShootOutWinner,
  isShootOutInProgress,
  isSuddenDeath,
  recordAttempt,
  startAttemptTimer,
  startShootOut,
  undoAttempt,
} from './shootOut';
import { endMatch } from './transitions';
import { VARIANT_RULES } from './variants';

const FORMAT = { firstTeam: 'away', attemptsPerTeam: 3, attemptSeconds: 6 };

describe('setting up', () => {
  test.each([
    ['outdoor', 5, 8],
    ['indoor', 3, 6],
  ])('the %s format is %i attempts of %i s', (variant, shootOutAttempts, shootOutSeconds) => {
    expect(VARIANT_RULES[variant]).toMatchObject({ shootOutAttempts, shootOutSeconds });
  });

  test.each([
    ['during the match', playMatch()],
    [
      'after a win',
      playMatch([
        [10, addGoal, { team: 'home' }],
        [20, endMatch],
      ]),
    ],
    ['after the first attempt', playShootOut('1')],
  ])('is refused %s', (_, match) => {
    expect(startShootOut(match, FORMAT)).toBe(match);
  });

  test('can be changed before the first attempt', () => {
    expect(startShootOut(playShootOut(''), FORMAT).shootOut).toMatchObject(FORMAT);
  });
});

test.each([
  [0, 'home'],
  [1, 'away'],
  [8, 'home'],
  [9, 'away'],
  [10, 'away'],
  [11, 'home'],
  [12, 'away'],
  [19, 'home'],
  [20, 'home'],
  [21, 'away'],
])(
  'with five a side and home first, attempt index %i is taken by %s',
  (attemptIndex, expectedTeam) => {
    expect(getAttemptTeam({ firstTeam: 'home', attemptsPerTeam: 5 }, attemptIndex)).toBe(
      expectedTeam,
    );
  },
);

test.each([
  ['3–0 after three each', '10 10 10', 'home'],
  ['3–0 with the third reply to come', '10 10 1', null],
  ['3–1 after three each', '11 10 10', null],
  ['4–1 with two replies to come', '11 10 10 1', 'home'],
  ['4–5 after five each', '11 11 11 11 01', 'away'],
  ['level after five each', '11 11 11 11 11', null],
  ['a sudden-death goal before its reply', '11 11 11 11 11 1', null],
  ['a sudden-death miss before its reply', '11 11 11 11 11 0', null],
  ['a level sudden-death pair', '11 11 11 11 11 00', null],
  ['a sudden-death goal and a missed reply', '11 11 11 11 11 10', 'away'],
  ['a sudden-death miss and a scored reply', '11 11 11 11 11 11 01', 'home'],
])('decides %s (%s) for %p', (_, outcomes, expectedWinner) => {
  expect(getShootOutWinner(playShootOut(outcomes).shootOut)).toBe(expectedWinner);
});

test.each([
  ['11 11 1', false],
  ['11 11 11', true],
])('with three a side, sudden death after %s is %p', (outcomes, expectedIsSuddenDeath) => {
  expect(isSuddenDeath(playShootOut(outcomes, FORMAT).shootOut)).toBe(expectedIsSuddenDeath);
});

test('takes no attempt once it is decided', () => {
  const match = playShootOut('10 10 10');

  expect(recordAttempt(match, { isScored: true })).toBe(match);
});

test('continues when the deciding attempt is undone', () => {
  const match = undoAttempt(playShootOut('10 10 10'));

  expect(match.shootOut.attempts).toEqual([true, false, true, false, true]);
  expect(isShootOutInProgress(match)).toBe(true);
});

test('leaves a plain draw when deleted', () => {
  expect(getShootOut(deleteShootOut(playShootOut('10')))).toBeNull();
});

describe('the attempt timer', () => {
  const match = applySteps(playShootOut(''), [[300, startAttemptTimer]]);

  test.each([
    [300, 8000],
    [303, 5000],
    [310, 0],
  ])('started at second 300 reads at second %i: %i ms', (seconds, expectedMs) => {
    expect(getAttemptRemainingMs(match.shootOut, toEpochMs(seconds))).toBe(expectedMs);
  });

  test('resets for the next attempt', () => {
    const { shootOut } = recordAttempt(match, { isScored: false });

    expect(getAttemptRemainingMs(shootOut, toEpochMs(305))).toBe(8000);
  });
});
