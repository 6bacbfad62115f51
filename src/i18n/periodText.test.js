import { playMatch } from '../../tests/helpers/matchFixtures';
import { startClock } from '../match/transitions';
import { describeFormat, getPeriodText, getStageName } from './periodText';

test.each([
  [4, 2, 'name', '2nd quarter'],
  [4, 4, 'short', 'Q4'],
  [4, 3, 'start', 'Start 3rd quarter'],
  [4, 1, 'started', 'Start of 1st quarter'],
  [4, 2, 'ended', 'End of 2nd quarter'],
  [2, 1, 'name', '1st half'],
  [2, 2, 'short', 'H2'],
  [1, 1, 'name', 'Period 1'],
  [3, 3, 'ended', 'End of period 3'],
  [8, 8, 'short', 'P8'],
])(
  'of %i periods, period %i in the form "%s" is "%s"',
  (periodCount, period, form, expectedText) => {
    expect(getPeriodText({ periodCount }, period, form)).toBe(expectedText);
  },
);

test.each([
  ['1st quarter', []],
  ['Break', [[900]]],
  ['Half-time', [[900, startClock], [1800]]],
])('names the stage "%s"', (expectedName, steps) => {
  expect(getStageName(playMatch(steps))).toBe(expectedName);
});

test('describes a format with half minutes', () => {
  expect(describeFormat({ periodCount: 4, periodSeconds: 1050 })).toBe('4 × 17.5 min');
});
