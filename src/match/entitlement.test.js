import { isEntitled } from './entitlement';

test.each([
  [true, 0, true],
  [true, 604_800_000, true],
  [true, 604_800_001, false],
  [false, 0, false],
])('active=%p, checked %i ms ago, gives entitled=%p', (active, ageMs, expectedIsEntitled) => {
  expect(isEntitled({ active, checkedAt: 1000 }, 1000 + ageMs)).toBe(expectedIsEntitled);
});
