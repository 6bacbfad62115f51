import { LIMITS, TEAMS } from '../constants';
import { getShootOutWinner } from '../shootOut';
import { findInvalidClockField } from './clockChecks';
import { findInvalidDetail } from './detailChecks';
import { findInvalidLogField } from './logChecks';
import { isBoolean, isInteger, isObject, isOptionalTimestamp } from './valueChecks';

// Every stored match passes these checks at each launch, so they are plain comparisons: a yup
// schema takes many times as long as parsing the match.

// Far beyond any real shoot-out. It bounds the quadratic check below.
const MAX_ATTEMPT_COUNT = 1000;

function hasAttemptAfterDecision(shootOut) {
  const { attempts } = shootOut;
  return attempts.some(
    (_, index) => getShootOutWinner({ ...shootOut, attempts: attempts.slice(0, index) }) !== null,
  );
}

function isValidShootOut(shootOut) {
  return (
    isObject(shootOut) &&
    TEAMS.includes(shootOut.firstTeam) &&
    isInteger(shootOut.attemptsPerTeam, LIMITS.shootOutAttempts) &&
    isInteger(shootOut.attemptSeconds, LIMITS.shootOutSeconds) &&
    isOptionalTimestamp(shootOut.attemptEndsAtMs) &&
    Array.isArray(shootOut.attempts) &&
    shootOut.attempts.length <= MAX_ATTEMPT_COUNT &&
    shootOut.attempts.every(isBoolean) &&
    !hasAttemptAfterDecision(shootOut)
  );
}

function findInvalidShootOut({ shootOut, state }) {
  const isValid = shootOut === null || (state === 'finished' && isValidShootOut(shootOut));
  return isValid ? null : 'shootOut';
}

/** Returns the path of the first invalid or inconsistent field of parsed JSON, or null. */
export function findInvalidField(match) {
  if (!isObject(match)) {
    return 'id';
  }
  return (
    findInvalidDetail(match) ??
    findInvalidClockField(match) ??
    findInvalidLogField(match) ??
    findInvalidShootOut(match)
  );
}
