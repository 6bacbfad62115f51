/**
 * Returns a match in the 'ready' state. `details` is what `toMatchDetails` returns, and
 * docs/data-format.md describes every field.
 */
export function createMatch({ matchId, details, nowMs }) {
  return {
    id: matchId,
    ...details,
    state: 'ready',
    currentPeriod: 1,
    periodElapsedMs: 0,
    earlierPeriodsPlayedMs: [],
    runningSince: null,
    stoppedAtMs: null,
    isPausedByTimeChange: false,
    createdAt: nowMs,
    activatedAtMs: nowMs,
    startedAtMs: null,
    finishedAt: null,
    stateBeforeFinish: null,
    cornerEndsAtMs: null,
    areSidesSwapped: false,
    shootOut: null,
    events: [],
    cards: [],
  };
}

export function hasStarted(match) {
  return match.startedAtMs !== null;
}

export function isFinished(match) {
  return match.state === 'finished';
}

export function getMatchDateMs(match) {
  return match.startedAtMs ?? match.createdAt;
}

/** Applies `details`. Once the match has started, its ruleset and periods stay as they are. */
export function updateDetails(match, { details }) {
  if (!hasStarted(match)) {
    return { ...match, ...details };
  }
  const { variant, presetId, periodCount, periodSeconds, greenSeconds, yellowSeconds } = match;
  const locked = { variant, presetId, periodCount, periodSeconds, greenSeconds, yellowSeconds };
  return { ...match, ...details, ...locked };
}
