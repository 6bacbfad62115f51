import { getPeriodMs } from '../clock';
import { isBoolean, isInteger, isOptionalTimestamp, isTimestamp } from './valueChecks';

const MATCH_STATES = ['ready', 'running', 'paused', 'break', 'finished'];
const STATES_BEFORE_FINISH = ['ready', 'paused', 'break'];

function isTimestampIf(isExpected, value) {
  return isExpected ? isTimestamp(value) : value === null;
}

export function findInvalidClockField(match) {
  const { state, currentPeriod, earlierPeriodsPlayedMs } = match;
  const playedRange = { min: 0, max: getPeriodMs(match) };
  const clockState = state === 'finished' ? match.stateBeforeFinish : state;
  const isStopped = clockState === 'paused' || clockState === 'break';
  const lastPeriod = clockState === 'break' ? match.periodCount - 1 : match.periodCount;

  if (!MATCH_STATES.includes(state)) return 'state';
  if (state === 'finished' && !STATES_BEFORE_FINISH.includes(clockState))
    return 'stateBeforeFinish';
  if (state !== 'finished' && match.stateBeforeFinish !== null) return 'stateBeforeFinish';
  if (!isInteger(currentPeriod, { min: 1, max: lastPeriod })) return 'currentPeriod';
  if (clockState === 'ready' && currentPeriod !== 1) return 'currentPeriod';
  if (!isInteger(match.periodElapsedMs, playedRange)) return 'periodElapsedMs';
  if (clockState === 'ready' && match.periodElapsedMs !== 0) return 'periodElapsedMs';
  if (
    !Array.isArray(earlierPeriodsPlayedMs) ||
    earlierPeriodsPlayedMs.length !== currentPeriod - 1 ||
    !earlierPeriodsPlayedMs.every((playedMs) => isInteger(playedMs, playedRange))
  ) {
    return 'earlierPeriodsPlayedMs';
  }
  if (!isTimestampIf(state === 'running', match.runningSince)) return 'runningSince';
  if (!isTimestampIf(isStopped, match.stoppedAtMs)) return 'stoppedAtMs';
  if (!isTimestampIf(clockState !== 'ready', match.startedAtMs)) return 'startedAtMs';
  if (!isTimestampIf(state === 'finished', match.finishedAt)) return 'finishedAt';
  if (!isTimestamp(match.createdAt)) return 'createdAt';
  if (!isTimestamp(match.activatedAtMs)) return 'activatedAtMs';
  if (!isOptionalTimestamp(match.cornerEndsAtMs)) return 'cornerEndsAtMs';
  if (!isBoolean(match.isPausedByTimeChange)) return 'isPausedByTimeChange';
  return null;
}
