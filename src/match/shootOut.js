import { SECOND_MS, TEAMS } from './constants';
import { isFinished } from './details';
import { clampToRange } from './numbers';
import { getScore } from './score';
import { getOpponent } from './teams';

export function isDrawn(match) {
  const { home, away } = getScore(match);
  return isFinished(match) && home === away;
}

/** Teams alternate within a series, and the team that went second starts the next series. */
export function getAttemptTeam({ firstTeam, attemptsPerTeam }, attemptIndex) {
  const seriesIndex = Math.floor(attemptIndex / (2 * attemptsPerTeam));
  return (seriesIndex + attemptIndex) % 2 === 0 ? firstTeam : getOpponent(firstTeam);
}

/** Returns the outcomes of a team's attempts in order: true for scored, false for missed. */
export function getTeamAttempts(shootOut, team) {
  return shootOut.attempts.filter((_, index) => getAttemptTeam(shootOut, index) === team);
}

export function getShootOutScore(shootOut) {
  const countGoals = (team) => getTeamAttempts(shootOut, team).filter(Boolean).length;
  return { home: countGoals('home'), away: countGoals('away') };
}

export function isSuddenDeath({ attempts, attemptsPerTeam }) {
  return attempts.length >= 2 * attemptsPerTeam;
}

/** Returns the team that can no longer be caught, or null. */
export function getShootOutWinner(shootOut) {
  const score = getShootOutScore(shootOut);
  // In sudden death each team is owed as many attempts as pairs have begun.
  const owedCount = Math.max(shootOut.attemptsPerTeam, Math.ceil(shootOut.attempts.length / 2));
  const getMaxScore = (team) => score[team] + owedCount - getTeamAttempts(shootOut, team).length;
  return TEAMS.find((team) => score[team] > getMaxScore(getOpponent(team))) ?? null;
}

/** Returns the match's shoot-out, or null if there is none or a correction has undone the draw. */
export function getShootOut(match) {
  return match.shootOut !== null && isDrawn(match) ? match.shootOut : null;
}

export function isShootOutInProgress(match) {
  const shootOut = getShootOut(match);
  return shootOut !== null && getShootOutWinner(shootOut) === null;
}

export function isAttemptTimerSet({ shootOut }) {
  return shootOut !== null && shootOut.attemptEndsAtMs !== null;
}

/** Returns the time left in the attempt, which is its full length until the timer starts. */
export function getAttemptRemainingMs({ attemptEndsAtMs, attemptSeconds }, nowMs) {
  const attemptMs = attemptSeconds * SECOND_MS;
  return attemptEndsAtMs === null ? attemptMs : clampToRange(attemptEndsAtMs - nowMs, 0, attemptMs);
}

function updateShootOut(match, changes) {
  return { ...match, shootOut: { ...match.shootOut, attemptEndsAtMs: null, ...changes } };
}

/** Starts a shoot-out after a draw, or changes its format before the first attempt. */
export function startShootOut(match, { firstTeam, attemptsPerTeam, attemptSeconds }) {
  if (!isDrawn(match) || match.shootOut?.attempts.length > 0) {
    return match;
  }
  return updateShootOut(match, { firstTeam, attemptsPerTeam, attemptSeconds, attempts: [] });
}

export function startAttemptTimer(match, { nowMs }) {
  if (!isShootOutInProgress(match)) {
    return match;
  }
  const attemptEndsAtMs = nowMs + match.shootOut.attemptSeconds * SECOND_MS;
  return updateShootOut(match, { attemptEndsAtMs });
}

export function recordAttempt(match, { isScored }) {
  if (!isShootOutInProgress(match)) {
    return match;
  }
  return updateShootOut(match, { attempts: [...match.shootOut.attempts, isScored] });
}

export function undoAttempt(match) {
  if (!match.shootOut?.attempts.length) {
    return match;
  }
  return updateShootOut(match, { attempts: match.shootOut.attempts.slice(0, -1) });
}

export function deleteShootOut(match) {
  return match.shootOut === null ? match : { ...match, shootOut: null };
}
