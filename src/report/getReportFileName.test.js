import { Buffer } from 'node:buffer';

import { applySteps, createReadyMatch, playMatch } from '../../tests/helpers/matchFixtures';
import { startClock } from '../match/transitions';
import { getReportFileName } from './getReportFileName';

test('names the file after the date and the teams', () => {
  expect(getReportFileName(playMatch())).toBe('2027-01-10 Riverside v Northgate.pdf');
});

test('uses the day on which the match started', () => {
  const match = applySteps(createReadyMatch(), [[86_400, startClock]]);

  expect(getReportFileName(match)).toBe('2027-01-11 Riverside v Northgate.pdf');
});

test.each([
  ['A/B', 'A-B'],
  ['../A', '..-A'],
  ['a\\b:c*d?e"f<g>h|i%j#k', 'a-b-c-d-e-f-g-h-i-j-k'],
  ['A\nB\u0000C\u202eD', 'A B C D'],
  ['A\ud83cB', 'AB'],
])('replaces the unsafe characters of %j', (homeName, expectedName) => {
  const match = playMatch([], { homeName });

  expect(getReportFileName(match)).toBe(`2027-01-10 ${expectedName} v Northgate.pdf`);
});

test.each(["'s-Hertogenbosch", 'A$&B', '{{count}}', '$t(key)', 'भारत', '🏑 Köln'])(
  'keeps %s as typed',
  (homeName) => {
    const match = playMatch([], { homeName });

    expect(getReportFileName(match)).toBe(`2027-01-10 ${homeName} v Northgate.pdf`);
  },
);

test.each([
  ['🏑', '🥅'],
  ['한', '국'],
  ['भ', 'त'],
])('fits two names of 30 × %s and %s in 255 bytes', (homeCharacter, awayCharacter) => {
  const match = playMatch([], {
    homeName: homeCharacter.repeat(30),
    awayName: awayCharacter.repeat(30),
  });

  const fileName = getReportFileName(match);

  expect(Buffer.byteLength(fileName.normalize('NFD'))).toBeLessThanOrEqual(255);
  expect(fileName).toMatch(
    new RegExp(`^2027-01-10 ${homeCharacter}+ v ${awayCharacter}+\\.pdf$`, 'u'),
  );
});
