import { playMatch, toEpochMs } from '../../tests/helpers/matchFixtures';
import { getRemainingMs } from './clock';
import { getCornerRemainingMs, startCornerTimer, stopCornerTimer } from './penaltyCorner';
import { endMatch, pauseClock } from './transitions';

test.each([
  ['nl-outdoor', 40_000],
  ['nl-indoor', 30_000],
])('under %s the timer starts at %i ms', (presetId, expectedMs) => {
  expect(
    getCornerRemainingMs(playMatch([[100, startCornerTimer]], { presetId }), toEpochMs(100)),
  ).toBe(expectedMs);
});

test('keeps counting while the match clock is paused', () => {
  const match = playMatch([
    [100, startCornerTimer],
    [105, pauseClock],
  ]);

  expect(getCornerRemainingMs(match, toEpochMs(125))).toBe(15_000);
});

test('keeps counting after the period has run out', () => {
  expect(getCornerRemainingMs(playMatch([[890, startCornerTimer], [910]]), toEpochMs(910))).toBe(
    20_000,
  );
});

test('keeps counting after full time', () => {
  const match = playMatch([[890, startCornerTimer], [910]], { presetId: null, periodCount: 1 });

  expect(match.state).toBe('finished');
  expect(getCornerRemainingMs(match, toEpochMs(910))).toBe(20_000);
});

test('leaves the match clock running', () => {
  expect(getRemainingMs(playMatch([[100, startCornerTimer]]), toEpochMs(120))).toBe(780_000);
});

test('stays at 0 once it has run out', () => {
  expect(getCornerRemainingMs(playMatch([[100, startCornerTimer]]), toEpochMs(200))).toBe(0);
});

test.each([
  ['its own button', stopCornerTimer],
  ['End match', endMatch],
])('is stopped by %s', (_, rule) => {
  expect(
    getCornerRemainingMs(
      playMatch([
        [100, startCornerTimer],
        [105, rule],
      ]),
      toEpochMs(105),
    ),
  ).toBe(0);
});
