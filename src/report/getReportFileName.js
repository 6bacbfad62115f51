import { DateTime } from 'luxon';

import { describeFixture } from '../i18n/matchText';
import { getMatchDateMs } from '../match/details';

// A file name holds 255 bytes. This leaves 55 for the date, the word between the teams and ".pdf".
const MAX_TEAM_NAME_BYTES = 100;
// Reserved in paths, in Android's shared storage or in file URIs.
const RESERVED_CHARACTERS = /[/\\:*?"<>|%#]/g;
// Control characters, and the bidirectional controls that would reorder the extension.
const CONTROL_CHARACTERS = /[\u0000-\u001f\u007f-\u009f\u202a-\u202e\u2066-\u2069]/g;
// With the u flag, this range matches only a surrogate that has no pair.
const LONE_SURROGATES = /[\ud800-\udfff]/gu;

// iOS decomposes file names, which makes a Hangul syllable up to three times as long.
function countStoredBytes(text) {
  return new TextEncoder().encode(text.normalize('NFD')).length;
}

function sanitizeTeamName(name) {
  const characters = [
    ...name
      .replace(RESERVED_CHARACTERS, '-')
      .replace(LONE_SURROGATES, '')
      .replace(CONTROL_CHARACTERS, ' '),
  ];
  while (countStoredBytes(characters.join('')) > MAX_TEAM_NAME_BYTES) {
    characters.pop();
  }
  return characters.join('').trim();
}

/** Returns a file name such as "2027-01-10 Riverside v Northgate.pdf". */
export function getReportFileName(match) {
  const date = DateTime.fromMillis(getMatchDateMs(match)).toISODate();
  const fixture = describeFixture({
    homeName: sanitizeTeamName(match.homeName),
    awayName: sanitizeTeamName(match.awayName),
  });
  return `${date} ${fixture}.pdf`;
}
