import { createStepsToPeriod, playMatch, toEpochMs } from '../../tests/helpers/matchFixtures';
import {
  getBreakMs,
  getBreakRemainingMs,
  getElapsedMs,
  getRemainingMs,
  getTotalPlayedMs,
} from './clock';
import { endPeriod, pauseClock, startClock } from './transitions';

test('counts down from the timestamps', () => {
  expect(getRemainingMs(playMatch(), toEpochMs(360))).toBe(540_000);
});

test('stands still while paused', () => {
  expect(getRemainingMs(playMatch([[300, pauseClock]]), toEpochMs(5000))).toBe(600_000);
});

test('adds twenty runs of 10.9 s up to exactly 218 s', () => {
  const steps = Array.from({ length: 20 }, (_, index) => [
    [index * 20, startClock],
    [index * 20 + 10.9, pauseClock],
  ]).flat();

  expect(getElapsedMs(playMatch(steps), toEpochMs(400))).toBe(218_000);
});

test('never shows more than the period length', () => {
  expect(getRemainingMs(playMatch(), toEpochMs(-3600))).toBe(900_000);
});

test('never shows less than zero', () => {
  expect(getRemainingMs(playMatch(), toEpochMs(1000))).toBe(0);
});

test('totals only the time really played in each period', () => {
  const match = playMatch([
    [60, endPeriod, { period: 1 }],
    [200, startClock],
  ]);

  expect(getTotalPlayedMs(match, toEpochMs(230))).toBe(90_000);
});

test.each([
  [4, 1, 120_000],
  [4, 2, 600_000],
  [4, 3, 120_000],
  [2, 1, 600_000],
  [3, 1, 120_000],
  [3, 2, 120_000],
  [8, 4, 600_000],
])('with %i periods, the break after period %i lasts %i ms', (periodCount, period, expectedMs) => {
  expect(getBreakMs(playMatch(createStepsToPeriod(period), { periodCount }))).toBe(expectedMs);
});

test('counts the break down from the true end of the period', () => {
  expect(getBreakRemainingMs(playMatch([[930]]), toEpochMs(930))).toBe(90_000);
});

test('counts on past the end of a break that overruns', () => {
  expect(getBreakRemainingMs(playMatch([[1035]]), toEpochMs(1035))).toBe(-15_000);
});
