import { createAction } from '@reduxjs/toolkit';
import { randomUUID } from 'expo-crypto';

import { addCard } from '../match/cards';
import { adjustClock, reopenPeriod } from '../match/clockCorrections';
import { updateDetails } from '../match/details';
import { editEvent } from '../match/eventEditing';
import { deleteEvent } from '../match/events';
import { startCornerTimer, stopCornerTimer } from '../match/penaltyCorner';
import { addGoal, correctScore } from '../match/score';
import {
  deleteShootOut,
  recordAttempt,
  startAttemptTimer,
  startShootOut,
  undoAttempt,
} from '../match/shootOut';
import { swapSides } from '../match/teams';
import { endMatch, endPeriod, pauseClock, startClock } from '../match/transitions';

/** The rule, `(match, payload) => match`, that the reducer applies for each action type. */
export const RULES_BY_ACTION_TYPE = new Map();

/**
 * Returns the action creator for `rule`. It takes `{ matchId, ...ruleFields }` and adds `nowMs` and
 * a new `eventId`, unless the caller supplies one.
 */
function defineCommand(name, rule) {
  const actionCreator = createAction(`matches/${name}`, (fields) => ({
    payload: { eventId: randomUUID(), ...fields, nowMs: Date.now() },
  }));
  RULES_BY_ACTION_TYPE.set(actionCreator.type, rule);
  return actionCreator;
}

export const detailsUpdated = defineCommand('detailsUpdated', updateDetails);
export const sidesSwapped = defineCommand('sidesSwapped', swapSides);

export const clockStarted = defineCommand('clockStarted', startClock);
export const clockPaused = defineCommand('clockPaused', pauseClock);
export const clockAdjusted = defineCommand('clockAdjusted', adjustClock);
export const periodEnded = defineCommand('periodEnded', endPeriod);
export const periodReopened = defineCommand('periodReopened', reopenPeriod);
export const matchEnded = defineCommand('matchEnded', endMatch);

export const goalScored = defineCommand('goalScored', addGoal);
export const scoreCorrected = defineCommand('scoreCorrected', correctScore);
export const cardAdded = defineCommand('cardAdded', addCard);
export const eventEdited = defineCommand('eventEdited', editEvent);
export const eventDeleted = defineCommand('eventDeleted', deleteEvent);

export const cornerTimerStarted = defineCommand('cornerTimerStarted', startCornerTimer);
export const cornerTimerStopped = defineCommand('cornerTimerStopped', stopCornerTimer);

export const shootOutStarted = defineCommand('shootOutStarted', startShootOut);
export const shootOutDeleted = defineCommand('shootOutDeleted', deleteShootOut);
export const attemptTimerStarted = defineCommand('attemptTimerStarted', startAttemptTimer);
export const attemptRecorded = defineCommand('attemptRecorded', recordAttempt);
export const attemptUndone = defineCommand('attemptUndone', undoAttempt);
