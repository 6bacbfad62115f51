import { applySteps, playMatch, playShootOut } from '../../tests/helpers/matchFixtures';
import { getResult } from './result';
import { addGoal, correctScore } from './score';
import { endMatch } from './transitions';

test.each([
  [
    'a win',
    [
      [10, addGoal, { team: 'away' }],
      [20, endMatch],
    ],
    'away',
  ],
  ['a draw', [[20, endMatch]], null],
  ['a lead in an unfinished match', [[10, addGoal, { team: 'away' }]], null],
])('names the winner, if any, of %s', (_, steps, expectedWinner) => {
  expect(getResult(playMatch(steps)).winner).toBe(expectedWinner);
});

test('keeps the shoot-out out of the match score', () => {
  expect(getResult(playShootOut('11 10 10 00'))).toEqual({
    score: { home: 2, away: 2 },
    shootOutScore: { home: 3, away: 1 },
    winner: 'home',
  });
});

test('has no shoot-out score until the shoot-out is decided', () => {
  expect(getResult(playShootOut('11 10 10'))).toMatchObject({ shootOutScore: null, winner: null });
});

test('ignores the shoot-out once a correction undoes the draw', () => {
  const match = applySteps(playShootOut('10 10 10'), [
    [300, correctScore, { team: 'away', delta: 1 }],
  ]);

  expect(getResult(match)).toEqual({
    score: { home: 2, away: 3 },
    shootOutScore: null,
    winner: 'away',
  });
});
