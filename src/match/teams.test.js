import { playMatch } from '../../tests/helpers/matchFixtures';
import { addGoal, getScore } from './score';
import { getDisplayedTeams, swapSides } from './teams';

test('swapping sides shows the away team on the left', () => {
  expect(getDisplayedTeams(swapSides(playMatch()))).toEqual(['away', 'home']);
});

test('swapping twice shows the home team on the left again', () => {
  expect(getDisplayedTeams(swapSides(swapSides(playMatch())))).toEqual(['home', 'away']);
});

test('a home goal still counts for home after a swap', () => {
  expect(
    getScore(
      playMatch([
        [10, swapSides],
        [20, addGoal, { team: 'home' }],
      ]),
    ),
  ).toEqual({ home: 1, away: 0 });
});
