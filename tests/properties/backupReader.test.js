import * as fc from 'fast-check';

import { describeAlert } from '../../src/i18n/alertText';
import { describeEntry } from '../../src/i18n/eventText';
import { describeConditions, describeResult, describeRuleset } from '../../src/i18n/matchText';
import { describeFormat, getStageName } from '../../src/i18n/periodText';
import { getImpliedAlerts } from '../../src/match/alerts';
import { BackupError, parseBackup } from '../../src/match/backup';
import { adjustClock, reopenPeriod } from '../../src/match/clockCorrections';
import { TEAMS } from '../../src/match/constants';
import { deleteEvent, getLogEntries } from '../../src/match/events';
import { findInvalidField } from '../../src/match/integrity/findInvalidField';
import { addGoal, correctScore, getScore } from '../../src/match/score';
import { recordAttempt } from '../../src/match/shootOut';
import { getCardCounts, getGoalsPerPeriod } from '../../src/match/statistics';
import { getTimeline } from '../../src/match/timeline';
import { endMatch, startClock, synchronizeClock } from '../../src/match/transitions';
import { buildCompanionState } from '../../src/redux/companion/buildCompanionState';
import {
  EXPORTED_AT_MS,
  mutatedJsonArbitrary,
  mutatedTextArbitrary,
  VALID_BACKUP_TEXT,
} from './backupArbitraries';
import { getPropertyOptions, PROPERTY_TIMEOUT_MS } from './propertyOptions';

const REMINDERS = { remindPaused: true, remindOneMinuteLeft: true, remindBreakOver: true };
const nowMs = EXPORTED_AT_MS + 60_000;
const UNCHANGED_TEXTS = parseBackup(VALID_BACKUP_TEXT).map((match) => JSON.stringify(match));

jest.setTimeout(PROPERTY_TIMEOUT_MS);

/** Returns the accepted matches that differ from the valid file's; none for a refused file. */
function readChangedMatches(text) {
  try {
    return parseBackup(text).filter((match) => !UNCHANGED_TEXTS.includes(JSON.stringify(match)));
  } catch (error) {
    if (error instanceof BackupError) {
      return [];
    }
    throw error;
  }
}

/** Returns `match` and the result of each kind of rule on it. */
function applyRules(match) {
  const command = { eventId: 'new-event', team: 'away', nowMs };
  return [
    match,
    startClock(match, command),
    synchronizeClock(startClock(match, command), nowMs + 3_600_000),
    adjustClock(match, { ...command, adjustmentMs: -600_000 }),
    reopenPeriod(match, command),
    reopenPeriod(endMatch(match, command), command),
    addGoal(match, command),
    correctScore(match, { ...command, delta: -1 }),
    deleteEvent(match, { eventId: match.events[1]?.id }),
    recordAttempt(match, { isScored: true }),
  ];
}

function describeMatch(match) {
  return [
    [describeResult, describeConditions, describeRuleset, describeFormat, getStageName].map(
      (describePart) => describePart(match),
    ),
    TEAMS.map((team) => [getGoalsPerPeriod(match, team), getCardCounts(match, team)]),
    getTimeline(match),
    getLogEntries(match).map((entry) => describeEntry(match, entry)),
    getImpliedAlerts(match, REMINDERS).map((alert) => describeAlert(match, alert)),
    buildCompanionState({ match, isSubscriber: true, nowMs }),
  ];
}

describe.each([
  ['fields', mutatedJsonArbitrary],
  ['characters', mutatedTextArbitrary],
])('a backup with mutated %s', (_, textArbitrary) => {
  test('is refused with a BackupError, or gives matches that the app can use', () => {
    const property = fc.property(textArbitrary, (text) => {
      for (const match of new Set(readChangedMatches(text).flatMap(applyRules))) {
        expect(findInvalidField(match)).toBeNull();
        expect(Math.min(...Object.values(getScore(match)))).toBeGreaterThanOrEqual(0);
        expect(() => describeMatch(match)).not.toThrow();
      }
    });

    fc.assert(property, getPropertyOptions(400));
  });

  test('is accepted often enough to exercise the rules', () => {
    const texts = fc.sample(textArbitrary, { numRuns: 400, seed: 2024 });

    const acceptedTexts = texts.filter((text) => readChangedMatches(text).length > 0);

    expect(acceptedTexts.length).toBeGreaterThan(10);
  });
});

test('refuses a backup that is cut off anywhere', () => {
  const property = fc.property(fc.nat(VALID_BACKUP_TEXT.length - 1), (length) => {
    expect(() => parseBackup(VALID_BACKUP_TEXT.slice(0, length))).toThrow(BackupError);
  });

  fc.assert(property, getPropertyOptions(100));
});
