import {
  addDefaultCard,
  createReadyMatch,
  playMatch,
  playShootOut,
  toEpochMs,
} from '../../tests/helpers/matchFixtures';
import { assertBackupSize, parseBackup, serializeBackup } from './backup';
import { pauseClock } from './transitions';

const matches = [
  createReadyMatch({ homeName: '🏑 भारत', temperature: 0, notes: 'Line 1\nLine 2' }),
  {
    ...playMatch([
      [10, addDefaultCard],
      [20, pauseClock],
    ]),
    id: 'match-2',
  },
  { ...playShootOut('10 10 10'), id: 'match-3' },
];
const backupText = serializeBackup(matches, toEpochMs(300));

function editBackup(changes) {
  return JSON.stringify({ ...JSON.parse(backupText), ...changes });
}

function matchRefusal(code, details = {}) {
  return expect.objectContaining({ code, details });
}

describe('accepted files', () => {
  const indentedText = JSON.stringify(JSON.parse(backupText), null, 4);

  test.each([
    ['as exported', backupText],
    ['with a byte-order mark', `\ufeff${backupText}`],
    ['indented with spaces', indentedText],
    ['indented with tabs', JSON.stringify(JSON.parse(backupText), null, '\t')],
    ['with CRLF line ends', `${indentedText}\n`.replaceAll('\n', '\r\n')],
  ])('a file %s gives equal matches', (_, text) => {
    expect(parseBackup(text)).toEqual(matches);
  });

  test('a running match comes in paused at its reading when exported', () => {
    const text = serializeBackup([playMatch()], toEpochMs(300));

    expect(parseBackup(text)).toMatchObject([
      { state: 'paused', periodElapsedMs: 300_000, runningSince: null },
    ]);
  });

  test('a period that had run out when exported comes in as a break', () => {
    expect(parseBackup(serializeBackup([playMatch()], toEpochMs(1000)))).toMatchObject([
      { state: 'break' },
    ]);
  });

  test('an entitlement in the file is not carried', () => {
    expect(parseBackup(editBackup({ entitlement: { active: true } }))).toEqual(matches);
  });

  test('a file of 50 MB is within the limit', () => {
    expect(() => assertBackupSize(50_000_000)).not.toThrow();
  });
});

describe('refused files', () => {
  test('a file above 50 MB is too large', () => {
    expect(() => assertBackupSize(50_000_001)).toThrow(matchRefusal('too_large'));
  });

  test.each([40, 500, -1])('a file cut at index %i is truncated', (endIndex) => {
    expect(() => parseBackup(backupText.slice(0, endIndex))).toThrow(matchRefusal('truncated'));
  });

  test.each(['', '%PDF-1.7', 'null', '[]', '{"matches":[]}', '{"format":"other"}'])(
    '"%s" is unrecognized',
    (text) => {
      expect(() => parseBackup(text)).toThrow(matchRefusal('unrecognized'));
    },
  );

  test('a newer version is reported before its content is checked', () => {
    expect(() => parseBackup(editBackup({ schemaVersion: 2, matches: null }))).toThrow(
      matchRefusal('newer_version'),
    );
  });

  test.each([
    ['schemaVersion', 0],
    ['schemaVersion', '1'],
    ['exportedAtMs', null],
    ['matches', {}],
  ])('a header whose %s is %j names that field', (field, value) => {
    expect(() => parseBackup(editBackup({ [field]: value }))).toThrow(
      matchRefusal('invalid_header', { field }),
    );
  });

  test.each([
    ['an invalid field', { ...matches[1], periodCount: 9 }, 'periodCount'],
    ['a missing card', { ...matches[1], cards: [] }, 'cards'],
    ['a repeated id', matches[0], 'id'],
    ['no content', null, 'id'],
    [
      'more data than a storage row holds',
      { ...matches[1], padding: 'a'.repeat(2_000_000) },
      'events',
    ],
  ])('a second match with %s makes the whole file inconsistent', (_, match, field) => {
    expect(() => parseBackup(editBackup({ matches: [matches[0], match] }))).toThrow(
      matchRefusal('inconsistent', { matchNumber: 2, field }),
    );
  });
});
