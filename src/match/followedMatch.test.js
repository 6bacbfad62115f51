import { buildDetails } from '../../dev/buildMatch';
import { applySteps, toEpochMs } from '../../tests/helpers/matchFixtures';
import { createMatch } from './details';
import { findFollowedMatch } from './followedMatch';
import { pauseClock, startClock } from './transitions';

function createMatchAt(matchId, seconds, steps = []) {
  return applySteps(
    createMatch({ matchId, details: buildDetails(), nowMs: toEpochMs(seconds) }),
    steps,
  );
}

test('follows nothing without an unfinished match', () => {
  expect(findFollowedMatch([])).toBeNull();
});

test.each([
  ['the match created last', [], [], 'second'],
  ['the match started last', [[40, startClock]], [[30, startClock]], 'first'],
  [
    'the match resumed last',
    [
      [20, startClock],
      [25, pauseClock],
      [50, startClock],
    ],
    [[30, startClock]],
    'first',
  ],
  ['a running match before a newer ready one', [[5, startClock]], [], 'first'],
  [
    'the same match after it is paused',
    [
      [5, startClock],
      [20, pauseClock],
    ],
    [],
    'first',
  ],
  [
    'a match created after the other was paused',
    [
      [5, startClock],
      [8, pauseClock],
    ],
    [],
    'second',
  ],
])('follows %s', (_, firstSteps, secondSteps, expectedId) => {
  const matches = [createMatchAt('first', 0, firstSteps), createMatchAt('second', 10, secondSteps)];

  expect(findFollowedMatch(matches).id).toBe(expectedId);
  expect(findFollowedMatch([...matches].reverse()).id).toBe(expectedId);
});
