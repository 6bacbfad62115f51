import { appendEvent } from './events';

export function getScore(match) {
  const score = { home: 0, away: 0 };
  for (const event of match.events) {
    if (event.delta !== 0) {
      score[event.team] += event.delta;
    }
  }
  return score;
}

export function getCancelledEventIds(match) {
  return new Set(
    match.events.filter((event) => event.delta === -1).map((event) => event.cancelledEventId),
  );
}

/** Returns the goals and +1 corrections that no −1 correction cancels, in insertion order. */
export function getCountedGoals(match) {
  const cancelledEventIds = getCancelledEventIds(match);
  return match.events.filter((event) => event.delta === 1 && !cancelledEventIds.has(event.id));
}

export function addGoal(match, { eventId, team, nowMs }) {
  const fields = { id: eventId, type: 'goal', team, delta: 1, playerNumber: null };
  return appendEvent(match, fields, nowMs);
}

/** Logs a correction. A `delta` of −1 cancels the team's latest counted goal, if there is one. */
export function correctScore(match, { eventId, team, delta, nowMs }) {
  const fields = { id: eventId, type: 'correction', team, delta };
  if (delta === 1) {
    return appendEvent(match, { ...fields, playerNumber: null }, nowMs);
  }
  const latestGoal = getCountedGoals(match).findLast((goal) => goal.team === team);
  if (!latestGoal) {
    return match;
  }
  return appendEvent(match, { ...fields, cancelledEventId: latestGoal.id }, nowMs);
}
