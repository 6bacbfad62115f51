import * as fc from 'fast-check';

import { buildMatch } from '../../dev/buildMatch';
import { serializeBackup } from '../../src/match/backup';
import { adjustClock } from '../../src/match/clockCorrections';
import { startCornerTimer } from '../../src/match/penaltyCorner';
import { correctScore } from '../../src/match/score';

export const EXPORTED_AT_MS = Date.UTC(2026, 2, 28, 14);

function buildValidMatches(nowMs) {
  const incidents = [
    { minute: 5, team: 'home', playerNumber: 9 },
    { minute: 12, team: 'away', card: 'red' },
    { minute: 14, team: 'away', card: 'yellow', playerNumber: 7 },
    { minute: 15, team: 'away' },
  ];
  const details = { location: 'Utrecht', temperature: 12.5, notes: 'Wet' };
  let runningMatch = buildMatch({ id: 'running', nowMs, details, incidents, playedMinutes: 17 });
  runningMatch = correctScore(runningMatch, { eventId: 'minus', team: 'home', delta: -1, nowMs });
  runningMatch = adjustClock(runningMatch, { eventId: 'adjustment', adjustmentMs: 1000, nowMs });
  return [
    startCornerTimer(runningMatch, { nowMs }),
    buildMatch({ id: 'ready', nowMs, playedMinutes: 0 }),
    buildMatch({ id: 'break', nowMs, incidents, playedMinutes: 15 }),
    buildMatch({ id: 'drawn', nowMs, incidents, shootOutAttempts: [true, false, true] }),
  ];
}

export const VALID_BACKUP_TEXT = serializeBackup(buildValidMatches(EXPORTED_AT_MS), EXPORTED_AT_MS);

/** Returns `[parent, key]` for every value nested in `parent`. */
function listFields(parent) {
  return Object.entries(parent).flatMap(([key, value]) => [
    [parent, key],
    ...(typeof value === 'object' && value !== null ? listFields(value) : []),
  ]);
}

function applyMutation(backup, { type, fieldIndex, otherIndex, value, offset }) {
  const fields = listFields(backup);
  const [parent, key] = fields[fieldIndex % fields.length];
  if (type === 'replace') {
    parent[key] = value;
  } else if (type === 'offset') {
    parent[key] = typeof parent[key] === 'number' ? parent[key] + offset : !parent[key];
  } else if (type === 'copy') {
    // The value of a field with the same name is the most likely to pass validation.
    const peerFields = fields.filter(([, peerKey]) => peerKey === key);
    const [peerParent] = peerFields[otherIndex % peerFields.length];
    parent[key] = JSON.parse(JSON.stringify(peerParent[key]));
  } else if (Array.isArray(parent)) {
    parent.splice(Number(key), 1);
  } else {
    delete parent[key];
  }
}

const index = fc.noBias(fc.nat(1_000_000));

const mutation = fc.record({
  type: fc.constantFrom('replace', 'offset', 'copy', 'delete'),
  fieldIndex: index,
  otherIndex: index,
  offset: fc.constantFrom(1, -1, 0.5, 30, -30, 60_000, -3_600_000, 1e12, 2e14),
  value: fc.oneof(
    fc.constantFrom(null, 0, -1, 1e21, '', [], {}, 'constructor', '__proto__', 'period_end-2'),
    fc.jsonValue({ maxDepth: 1 }),
  ),
});

/** A valid backup with up to three fields changed. It is still JSON. */
export const mutatedJsonArbitrary = fc
  .array(mutation, { minLength: 1, maxLength: 3 })
  .map((mutations) =>
    mutations.reduce((text, nextMutation) => {
      const backup = JSON.parse(text);
      applyMutation(backup, nextMutation);
      return JSON.stringify(backup);
    }, VALID_BACKUP_TEXT),
  );

/** A valid backup with a run of characters replaced. */
export const mutatedTextArbitrary = fc
  .tuple(index, fc.constantFrom(0, 1, 1, 5, 100), fc.string({ maxLength: 2 }))
  .map(([offset, removedCount, insertedText]) => {
    const start = offset % VALID_BACKUP_TEXT.length;
    const end = start + removedCount;
    return VALID_BACKUP_TEXT.slice(0, start) + insertedText + VALID_BACKUP_TEXT.slice(end);
  });
