import {
  createReadyMatch,
  createStepsToPeriod,
  playMatch,
  toEpochMs,
} from '../../tests/helpers/matchFixtures';
import { getMatchMinute, getPeriodOfMinute } from './matchMinute';
import { endPeriod, pauseClock, startClock } from './transitions';

test.each([
  [900, 1, 60, 1],
  [900, 1, 60.001, 2],
  [900, 2, 396, 22],
  [900, 4, 2000, 60],
  [1050, 1, 1050, 18],
  [1050, 2, 31, 19],
  [1050, 2, 1050, 35],
  [1050, 3, 1, 36],
  [1050, 4, 1050, 70],
])(
  'with %i s periods, period %i after %d s is minute %i',
  (periodSeconds, period, playedSeconds, expectedMinute) => {
    const match = playMatch(createStepsToPeriod(period, periodSeconds), { periodSeconds });
    const nowMs = toEpochMs((period - 1) * periodSeconds + playedSeconds);

    expect(getMatchMinute(match, nowMs)).toBe(expectedMinute);
  },
);

test('counts a period that was ended early as a whole one', () => {
  const match = playMatch([
    [100, endPeriod, { period: 1 }],
    [200, startClock],
  ]);

  expect(getMatchMinute(match, toEpochMs(230))).toBe(16);
});

test('stays at minute 22 while paused with 6:36 played in the 2nd quarter', () => {
  const match = playMatch([
    [900, startClock],
    [1296, pauseClock],
  ]);

  expect(getMatchMinute(match, toEpochMs(5000))).toBe(22);
});

test.each([
  [900, 0, 2, 1],
  [900, 15, 2, 1],
  [900, 16, 1, 2],
  [900, 40, 1, 3],
  [1050, 18, 1, 1],
  [1050, 18, 2, 2],
  [1050, 18, 3, 1],
  [1050, 35, 3, 2],
])(
  'with %i s periods, minute %i of an event from period %i is in period %i',
  (periodSeconds, minute, period, expectedPeriod) => {
    expect(getPeriodOfMinute(createReadyMatch({ periodSeconds }), minute, period)).toBe(
      expectedPeriod,
    );
  },
);
