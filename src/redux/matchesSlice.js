import { createAction, createSelector } from '@reduxjs/toolkit';

import { isRunning } from '../match/clock';
import { createMatch, getMatchDateMs, isFinished } from '../match/details';
import { getKnownTeams } from '../match/search';
import { isAttemptTimerSet } from '../match/shootOut';
import { synchronizeClock } from '../match/transitions';
import { RULES_BY_ACTION_TYPE } from './matchCommands';

function stampWithTime(fields) {
  return { payload: { ...fields, nowMs: Date.now() } };
}

export const matchCreated = createAction('matches/matchCreated', stampWithTime);
export const matchDeleted = createAction('matches/matchDeleted');
export const matchesImported = createAction('matches/matchesImported');
export const clocksSynchronized = createAction('matches/clocksSynchronized', stampWithTime);

/** Like `matches.map(updateMatch)`, but returns `matches` itself when no element changes. */
function updateMatches(matches, updateMatch) {
  const updatedMatches = matches.map(updateMatch);
  return updatedMatches.some((match, index) => match !== matches[index]) ? updatedMatches : matches;
}

/** Like `updateMatches` for one match, without reading the matches after it. */
function updateMatchById(matches, matchId, updateMatch) {
  const index = matches.findIndex((match) => match.id === matchId);
  if (index === -1) {
    return matches;
  }
  const updatedMatch = updateMatch(matches[index]);
  if (updatedMatch === matches[index]) {
    return matches;
  }
  const updatedMatches = matches.slice();
  updatedMatches[index] = updatedMatch;
  return updatedMatches;
}

function addMatches(matches, newMatches) {
  const existingIds = new Set(matches.map((match) => match.id));
  const addedMatches = newMatches.filter((match) => !existingIds.has(match.id));
  return addedMatches.length === 0 ? matches : [...addedMatches, ...matches];
}

/**
 * The state is an array of matches. This is a plain reducer because the rules are already pure, and
 * Immer would freeze every stored match on the first command after launch.
 */
export function matchesReducer(matches = [], { type, payload }) {
  const applyRule = RULES_BY_ACTION_TYPE.get(type);
  if (applyRule) {
    return updateMatchById(matches, payload.matchId, (match) =>
      applyRule(synchronizeClock(match, payload.nowMs), payload),
    );
  }
  switch (type) {
    case clocksSynchronized.type:
      return updateMatches(matches, (match) => synchronizeClock(match, payload.nowMs));
    case matchCreated.type:
      return addMatches(matches, [createMatch(payload)]);
    case matchesImported.type:
      return addMatches(matches, payload);
    case matchDeleted.type:
      return matches.filter((match) => match.id !== payload.matchId);
    default:
      return matches;
  }
}

export function selectMatches(state) {
  return state.matches;
}

export function selectMatchById(state, matchId) {
  return state.matches.find((match) => match.id === matchId);
}

/** Returns the matches that can have alerts: a finished one can while one of its timers is set. */
export const selectAlertingMatches = createSelector([selectMatches], (matches) =>
  matches.filter(
    (match) => !isFinished(match) || match.cornerEndsAtMs !== null || isAttemptTimerSet(match),
  ),
);

// Derived from the alerting matches, so that a command reads all stored matches only once.
export const selectUnfinishedMatches = createSelector([selectAlertingMatches], (matches) =>
  matches.filter((match) => !isFinished(match)),
);

export function selectHasRunningMatch(state) {
  return selectUnfinishedMatches(state).some(isRunning);
}

export const selectMatchesNewestFirst = createSelector([selectMatches], (matches) =>
  [...matches].sort((first, second) => getMatchDateMs(second) - getMatchDateMs(first)),
);

export const selectKnownTeams = createSelector([selectMatchesNewestFirst], getKnownTeams);
