import { playMatch, playShootOut } from '../../tests/helpers/matchFixtures';
import { addGoal } from '../match/score';
import { describeConditions, describeFixture, describeResult, describeRuleset } from './matchText';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en', regionCode: 'GB' }],
}));

test.each(['<b>A&B</b>', '<!--', 'A$&B', '{{count}}', '$t(key)', '$t(common.ok)'])(
  'the fixture shows %s as typed',
  (name) => {
    expect(describeFixture({ homeName: name, awayName: name })).toBe(`${name} v ${name}`);
  },
);

test('the fixture shows the name of its own placeholder as typed', () => {
  expect(describeFixture({ homeName: '{{awayName}}', awayName: 'Northgate' })).toBe(
    '{{awayName}} v Northgate',
  );
});

test('the result gives the teams and the score', () => {
  expect(describeResult(playMatch([[10, addGoal, { team: 'away' }]]))).toBe(
    'Riverside 0–1 Northgate',
  );
});

test('the result adds a decided shoot-out in brackets', () => {
  expect(describeResult(playShootOut('11 10 10 00'))).toBe(
    'Riverside 2–2 Northgate (3–1 shoot-out)',
  );
});

test('the conditions include a temperature of 0', () => {
  const match = playMatch([], { location: 'Pitch 2', temperature: 0 });

  expect(describeConditions(match)).toMatch(/10 Jan 2027 · Pitch 2 · 0\u00a0°C · Outdoor$/);
});

test('the conditions omit a blank location and temperature', () => {
  expect(describeConditions(playMatch())).toMatch(/10 Jan 2027 · Outdoor$/);
});

test.each([
  ['nl-outdoor-club', 'Netherlands · Club'],
  ['eng-indoor', 'England'],
  ['fih-outdoor', 'International (FIH)'],
  [null, 'Custom'],
  ['removed-preset', 'Custom'],
])('the ruleset of preset %p is "%s"', (presetId, expectedText) => {
  expect(describeRuleset({ presetId })).toBe(expectedText);
});
