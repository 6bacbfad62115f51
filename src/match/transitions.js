import { clampCardStarts } from './cards';
import {
  getElapsedMs,
  getPeriodEndsAtMs,
  isLastPeriod,
  isPeriodInProgress,
  isRunning,
} from './clock';
import { isFinished } from './details';
import { appendEvent, getPeriodEventId } from './events';
import { stopCornerTimer } from './penaltyCorner';

// Each transition returns the same match when the command does not fit the state.

function logPeriodEvent(match, type, nowMs) {
  return appendEvent(match, { id: getPeriodEventId(type, match.currentPeriod), type }, nowMs);
}

function runClock(match, nowMs) {
  return {
    // A pause by a time change can leave the clock before a card's start.
    ...clampCardStarts(match, nowMs),
    state: 'running',
    runningSince: nowMs,
    stoppedAtMs: null,
    isPausedByTimeChange: false,
    activatedAtMs: nowMs,
    startedAtMs: match.startedAtMs ?? nowMs,
  };
}

function stopClock(match, state, nowMs) {
  return {
    ...match,
    state,
    periodElapsedMs: getElapsedMs(match, nowMs),
    runningSince: null,
    stoppedAtMs: nowMs,
    isPausedByTimeChange: false,
  };
}

function advancePeriod(match) {
  return {
    ...match,
    currentPeriod: match.currentPeriod + 1,
    periodElapsedMs: 0,
    earlierPeriodsPlayedMs: [...match.earlierPeriodsPlayedMs, match.periodElapsedMs],
  };
}

function closePeriod(match, nowMs) {
  return logPeriodEvent(stopClock(match, 'break', nowMs), 'period_end', nowMs);
}

/** Starts the first or next period, or resumes a paused one. */
export function startClock(match, { nowMs }) {
  switch (match.state) {
    case 'ready':
      return logPeriodEvent(runClock(match, nowMs), 'period_start', nowMs);
    case 'break':
      return logPeriodEvent(runClock(advancePeriod(match), nowMs), 'period_start', nowMs);
    case 'paused':
      return runClock(match, nowMs);
    default:
      return match;
  }
}

export function pauseClock(match, { nowMs }) {
  return isRunning(match) ? stopClock(match, 'paused', nowMs) : match;
}

function finishMatch(match, nowMs) {
  return {
    ...(isPeriodInProgress(match) ? closePeriod(match, nowMs) : match),
    state: 'finished',
    finishedAt: nowMs,
    stateBeforeFinish: isPeriodInProgress(match) ? 'paused' : match.state,
    // A penalty corner is played out after time, so its timer outlasts the last period.
    cornerEndsAtMs: match.cornerEndsAtMs > nowMs ? match.cornerEndsAtMs : null,
  };
}

export function endMatch(match, { nowMs }) {
  return isFinished(match) ? match : stopCornerTimer(finishMatch(match, nowMs));
}

/** Ends `period` if it is the one in progress, so a late confirmation never ends the next one. */
export function endPeriod(match, { period, nowMs }) {
  if (!isPeriodInProgress(match) || period !== match.currentPeriod) {
    return match;
  }
  return isLastPeriod(match) ? finishMatch(match, nowMs) : closePeriod(match, nowMs);
}

/**
 * Brings a running match up to `nowMs`; this precedes every command. A period that has run out
 * ends at its true instant. If the device time is earlier than `runningSince`, the time played
 * since then is unknown, so the match pauses at its last saved reading. A smaller step back of the
 * device time winds the clock back, and the cards with it.
 */
export function synchronizeClock(match, nowMs) {
  if (!isRunning(match)) {
    return match;
  }
  if (nowMs < match.runningSince) {
    return { ...stopClock(match, 'paused', nowMs), isPausedByTimeChange: true };
  }
  const periodEndsAtMs = getPeriodEndsAtMs(match);
  if (nowMs < periodEndsAtMs) {
    return clampCardStarts(match, nowMs);
  }
  return endPeriod(match, { period: match.currentPeriod, nowMs: periodEndsAtMs });
}
