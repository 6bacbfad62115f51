import assert from 'node:assert/strict';

import { buildDetails } from '../../dev/buildMatch';
import { getShootOut } from '../../src/match/shootOut';
import * as commands from '../../src/redux/matchCommands';
import { matchDeleted } from '../../src/redux/matchesSlice';
import { saveNewMatch, undoLastEvent } from '../../src/redux/matchThunks';
import { MatchModel } from './MatchModel';

const BASE_DETAILS = buildDetails({ presetId: null });
const UNREACHED_MINUTE = 999;

function getMinute(model, minutePercent) {
  return minutePercent === null
    ? UNREACHED_MINUTE
    : Math.round(((model?.getMinute() ?? 0) * minutePercent) / 100);
}

function pickEventId(match, eventIndex) {
  return match?.events[eventIndex % match.events.length]?.id ?? 'absent';
}

function getExpectedRefusal({ simulation, model }, commandType) {
  if (commandType === 'reset') return 'malformed_command';
  if (!simulation.isSubscriber) return 'subscription_needed';
  if (!model) return 'unknown_match';
  if (commandType === 'start' && model.state === 'finished') return 'invalid_state';
  if (commandType === 'pause' && !model.isInPeriod()) return 'invalid_state';
  return null;
}

/**
 * Each function applies one step to the store and to the model. `sendCommand` dispatches a command
 * for the step's match; `match` and `model` are undefined while that match does not exist.
 */
export const MATCH_STEPS = {
  create({ simulation, model }, { matchId, format }) {
    simulation.dispatch(saveNewMatch({ matchId, details: { ...BASE_DETAILS, ...format } }));
    simulation.models.set(matchId, model ?? new MatchModel(format));
  },
  delete({ simulation }, { matchId }) {
    simulation.dispatch(matchDeleted({ matchId }));
    simulation.models.delete(matchId);
  },
  updateDetails({ sendCommand, model }, { format }) {
    sendCommand(commands.detailsUpdated, { details: { ...BASE_DETAILS, ...format } });
    model?.updateFormat(format);
  },
  swapSides({ sendCommand }) {
    sendCommand(commands.sidesSwapped);
  },
  start({ sendCommand, model }) {
    sendCommand(commands.clockStarted);
    model?.start();
  },
  pause({ sendCommand, model }) {
    sendCommand(commands.clockPaused);
    model?.pause();
  },
  adjustClock({ sendCommand, model }, { offsetMs }) {
    sendCommand(commands.clockAdjusted, { adjustmentMs: offsetMs });
    model?.adjustClock(offsetMs);
  },
  endPeriod({ sendCommand, model }, { isStale }) {
    sendCommand(commands.periodEnded, { period: (model?.period ?? 1) - (isStale ? 1 : 0) });
    if (!isStale) {
      model?.endPeriod();
    }
  },
  endMatch({ sendCommand, model }) {
    sendCommand(commands.matchEnded);
    model?.endMatch();
  },
  reopen({ sendCommand, model, match }) {
    sendCommand(commands.periodReopened);
    if (match && getShootOut(match) === null) {
      model.reopen();
    }
  },
  goal({ sendCommand, model, eventId }, { team }) {
    sendCommand(commands.goalScored, { team });
    model?.addGoal(eventId, team);
  },
  correctScore({ sendCommand, model, eventId }, { team, delta }) {
    sendCommand(commands.scoreCorrected, { team, delta });
    if (delta === 1) {
      model?.addGoal(eventId, team);
    } else {
      model?.cancelGoal(eventId, team);
    }
  },
  addCard({ sendCommand, model, eventId }, step) {
    const { team, colour, playerNumber, cardSeconds, minutePercent } = step;
    sendCommand(commands.cardAdded, {
      cardId: `card-${eventId}`,
      team,
      colour,
      playerNumber,
      durationSeconds: cardSeconds,
      matchMinute: getMinute(model, minutePercent),
    });
    model?.addCard(eventId, team, colour === 'red' ? null : cardSeconds * 1000);
  },
  editEvent({ sendCommand, model, match }, step) {
    const { eventIndex, playerNumber, cardSeconds, minutePercent } = step;
    const eventId = pickEventId(match, eventIndex);
    sendCommand(commands.eventEdited, {
      eventId,
      playerNumber,
      durationSeconds: cardSeconds,
      matchMinute: getMinute(model, minutePercent),
    });
    if (minutePercent !== null) {
      model?.setCardDuration(eventId, cardSeconds * 1000);
    }
  },
  deleteEvent({ sendCommand, model, match }, { eventIndex }) {
    const eventId = pickEventId(match, eventIndex);
    sendCommand(commands.eventDeleted, { eventId });
    model?.deleteEntry(eventId);
  },
  undo({ simulation, model }, { matchId }) {
    simulation.dispatch(undoLastEvent(matchId));
    model?.undo(simulation.isSubscriber);
  },
  startCorner({ sendCommand, model }) {
    sendCommand(commands.cornerTimerStarted);
    model?.startCorner();
  },
  stopCorner({ sendCommand, model }) {
    sendCommand(commands.cornerTimerStopped);
    if (model) {
      model.cornerRemainingMs = null;
    }
  },
  startShootOut({ sendCommand }, { team, attemptsPerTeam }) {
    sendCommand(commands.shootOutStarted, { firstTeam: team, attemptsPerTeam, attemptSeconds: 8 });
  },
  startAttemptTimer({ sendCommand }) {
    sendCommand(commands.attemptTimerStarted);
  },
  recordAttempts({ sendCommand }, { outcomes }) {
    outcomes.forEach((isScored) => sendCommand(commands.attemptRecorded, { isScored }));
  },
  undoAttempt({ sendCommand }) {
    sendCommand(commands.attemptUndone);
  },
  deleteShootOut({ sendCommand }) {
    sendCommand(commands.shootOutDeleted);
  },
  async sendWatchCommand(context, { matchId, commandType, team, isRepeated }) {
    const { simulation, model, eventId } = context;
    const command = { id: eventId, matchId, type: commandType, team };
    const reason = getExpectedRefusal(context, commandType);
    for (let sentCount = 0; sentCount < (isRepeated ? 2 : 1); sentCount += 1) {
      const reply = await simulation.services.companion.injectCommand(command);
      assert.deepEqual(reply, { accepted: reason === null, reason });
    }
    if (reason === null && commandType === 'goal') {
      model.addGoal(`watch-${eventId}`, team);
    } else if (reason === null) {
      model[commandType]();
    }
  },
};
