import { clampCardStarts } from './cards';
import { getElapsedMs, getPeriodMs, hasPeriodRunOut, isPeriodInProgress, isRunning } from './clock';
import { SECOND_MS } from './constants';
import { isFinished } from './details';
import { appendEvent, deleteEvent, getPeriodEventId } from './events';
import { clampToRange } from './numbers';
import { getShootOut } from './shootOut';

/** Limits `adjustmentMs` of play so that the clock stays between 00:01 and the period length. */
export function clampAdjustmentMs(match, adjustmentMs, nowMs) {
  const elapsedMs = getElapsedMs(match, nowMs);
  const maxElapsedMs = Math.max(getPeriodMs(match) - SECOND_MS, elapsedMs);
  return clampToRange(elapsedMs + adjustmentMs, 0, maxElapsedMs) - elapsedMs;
}

/** Adds `adjustmentMs` to the time played in this period; a negative value winds the clock back. */
export function adjustClock(match, command) {
  const { eventId, nowMs } = command;
  const adjustmentMs = clampAdjustmentMs(match, command.adjustmentMs, nowMs);
  if (!isPeriodInProgress(match) || adjustmentMs === 0) {
    return match;
  }
  const adjustedMatch = {
    ...match,
    periodElapsedMs: getElapsedMs(match, nowMs) + adjustmentMs,
    runningSince: isRunning(match) ? nowMs : null,
  };
  const fields = { id: eventId, type: 'clock_adjustment', adjustmentMs };
  return appendEvent(clampCardStarts(adjustedMatch, nowMs), fields, nowMs);
}

/** Returns the state that Reopen leads to, or null when there is nothing to reopen. */
export function getReopenedState(match) {
  if (match.state === 'break') {
    return 'paused';
  }
  return isFinished(match) && getShootOut(match) === null ? match.stateBeforeFinish : null;
}

/**
 * Reverses the last End period or End match. A period reopens paused where it ended, or at 00:01
 * if it ran out, so that the time lost to a forgotten Pause can be put back.
 */
export function reopenPeriod(match, { nowMs }) {
  const state = getReopenedState(match);
  if (state === null) {
    return match;
  }
  const reopenedMatch = {
    ...match,
    state,
    finishedAt: null,
    stateBeforeFinish: null,
    shootOut: null,
  };
  if (state !== 'paused') {
    return reopenedMatch;
  }
  const periodElapsedMs = match.periodElapsedMs - (hasPeriodRunOut(match) ? SECOND_MS : 0);
  const pausedMatch = { ...reopenedMatch, periodElapsedMs, stoppedAtMs: nowMs };
  const eventId = getPeriodEventId('period_end', match.currentPeriod);
  return deleteEvent(clampCardStarts(pausedMatch, nowMs), { eventId });
}
