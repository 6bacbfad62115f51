import { findCardOfEvent } from '../match/cards';
import { findUndoableEvent } from '../match/events';
import { refreshAlertPermission } from './alertThunks';
import { eventDeleted } from './matchCommands';
import { matchCreated, selectHasRunningMatch, selectMatchById } from './matchesSlice';
import { selectIsSubscriber } from './sessionSlice';

export function saveNewMatch({ matchId, details }) {
  return (dispatch, getState) => {
    dispatch(matchCreated({ matchId, details }));
    // The system's permission dialog must never cover a running clock.
    dispatch(refreshAlertPermission({ shouldRequest: !selectHasRunningMatch(getState()) }));
  };
}

export function selectUndoableEvent(state, matchId) {
  const match = selectMatchById(state, matchId);
  return match && findUndoableEvent(match, { includeCards: selectIsSubscriber(state) });
}

/** Deletes the last goal, correction or card, and returns its `{ event, card }`, or null. */
export function undoLastEvent(matchId) {
  return (dispatch, getState) => {
    const event = selectUndoableEvent(getState(), matchId);
    if (!event) {
      return null;
    }
    const card = findCardOfEvent(selectMatchById(getState(), matchId), event.id);
    dispatch(eventDeleted({ matchId, eventId: event.id }));
    return { event, card };
  };
}
