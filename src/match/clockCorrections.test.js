import {
  addDefaultCard,
  applySteps,
  createReadyMatch,
  getEventsOfType,
  playMatch,
  playShootOut,
  toEpochMs,
} from '../../tests/helpers/matchFixtures';
import { getCardRemainingMs } from './cards';
import { getRemainingMs } from './clock';
import { adjustClock, reopenPeriod } from './clockCorrections';
import { correctScore } from './score';
import { endMatch, endPeriod, pauseClock, startClock } from './transitions';

/** Returns the milliseconds left on the clock and on the first card. */
function getReadings(match, seconds) {
  const nowMs = toEpochMs(seconds);
  return {
    clockMs: getRemainingMs(match, nowMs),
    cardMs: getCardRemainingMs(match, match.cards[0], nowMs),
  };
}

describe('adjusting the clock at 10:00 with a card at 1:30', () => {
  const runningMatch = playMatch([[270, addDefaultCard]]);
  const pausedMatch = applySteps(runningMatch, [[300, pauseClock]]);

  function applyAdjustment(match, adjustmentMs) {
    return applySteps(match, [[300, adjustClock, { adjustmentMs }]]);
  }

  test.each([
    ['running', runningMatch],
    ['paused', pausedMatch],
  ])('by 40 s of play while %s gives 09:20 and 0:50', (state, initialMatch) => {
    const match = applyAdjustment(initialMatch, 40_000);

    expect(getReadings(match, 300)).toEqual({ clockMs: 560_000, cardMs: 50_000 });
    expect(match.state).toBe(state);
  });

  test('back past the start of the card leaves it at its full duration', () => {
    expect(getReadings(applyAdjustment(runningMatch, -60_000), 300)).toEqual({
      clockMs: 660_000,
      cardMs: 120_000,
    });
  });

  test('back past the start of the card lets it count down at once', () => {
    expect(getReadings(applyAdjustment(runningMatch, -60_000), 301).cardMs).toBe(119_000);
  });

  test.each([
    [900_000, 1000],
    [-900_000, 900_000],
  ])('by %i ms stops at %i ms on the clock', (adjustmentMs, expectedMs) => {
    expect(getReadings(applyAdjustment(runningMatch, adjustmentMs), 300).clockMs).toBe(expectedMs);
  });

  test('logs the adjustment that was really applied', () => {
    expect(applyAdjustment(runningMatch, -900_000).events.at(-1)).toMatchObject({
      type: 'clock_adjustment',
      adjustmentMs: -300_000,
    });
  });
});

test.each([
  ['before the start', createReadyMatch()],
  ['in a break', playMatch([[10, endPeriod, { period: 1 }]])],
  ['after the match', playMatch([[10, endMatch]])],
  ['with half a second left', playMatch([[899.5, pauseClock]])],
])('adding play %s changes nothing', (_, match) => {
  expect(applySteps(match, [[1000, adjustClock, { adjustmentMs: 10_000 }]])).toBe(match);
});

describe('reopening', () => {
  describe.each([
    ['End period', endPeriod],
    ['End match', endMatch],
  ])('after %s at 06:12 with a card at 0:40', (_, rule) => {
    const match = playMatch([
      [448, addDefaultCard],
      [528, rule, { period: 1 }],
      [600, reopenPeriod],
    ]);

    test('is paused at 06:12 with the card at 0:40', () => {
      expect(match).toMatchObject({ state: 'paused', finishedAt: null });
      expect(getReadings(match, 700)).toEqual({ clockMs: 372_000, cardMs: 40_000 });
    });

    test('removes the end from the log', () => {
      expect(getEventsOfType(match, 'period_end')).toEqual([]);
    });
  });

  test('a period that ran out pauses it at 00:01', () => {
    expect(playMatch([[950, reopenPeriod]])).toMatchObject({
      state: 'paused',
      periodElapsedMs: 899_000,
    });
  });

  test('a match that was ended in a break returns to the break', () => {
    expect(
      playMatch([
        [910, endMatch],
        [920, reopenPeriod],
      ]),
    ).toEqual(playMatch([[900]]));
  });

  test('a match that was ended before its start makes it ready', () => {
    expect(
      applySteps(createReadyMatch(), [
        [10, endMatch],
        [20, reopenPeriod],
      ]),
    ).toEqual(createReadyMatch());
  });

  test.each([
    [
      'after the next Start',
      playMatch([
        [100, endPeriod, { period: 1 }],
        [200, startClock],
      ]),
    ],
    ['once a shoot-out has begun', playShootOut('1')],
  ])('%s changes nothing', (_, match) => {
    expect(applySteps(match, [[300, reopenPeriod]])).toBe(match);
  });

  test('reopens a match whose shoot-out a correction has made void', () => {
    const match = applySteps(playShootOut('10'), [
      [300, correctScore, { team: 'away', delta: 1 }],
      [310, reopenPeriod],
    ]);

    expect(match).toMatchObject({ state: 'paused', shootOut: null });
  });
});
