import { object, string } from 'yup';

import { isRunning } from '../../match/clock';
import { TEAMS } from '../../match/constants';
import { updateSubscriberStatus } from '../listeners/subscription';
import { clockPaused, clockStarted, goalScored } from '../matchCommands';
import { selectMatchById } from '../matchesSlice';
import { selectIsSubscriber } from '../sessionSlice';
import { withTimeout } from '../withTimeout';

// Together shorter than the wait for a reply on the watch, so no command applies after it gave up.
const LOAD_TIMEOUT_MS = 3000;
const FLUSH_TIMEOUT_MS = 1000;

const commandSchema = object({
  id: string().required().max(64),
  matchId: string().required(),
  type: string().required().oneOf(['start', 'pause', 'goal']),
  team: string().when('type', { is: 'goal', then: (team) => team.required().oneOf(TEAMS) }),
}).required();

const ACCEPTED = { accepted: true, reason: null };

function createRefusal(reason) {
  return { accepted: false, reason };
}

function applyCommand({ id, matchId, type, team }) {
  return (dispatch, getState) => {
    dispatch(updateSubscriberStatus());
    if (!selectIsSubscriber(getState())) {
      return createRefusal('subscription_needed');
    }
    if (!selectMatchById(getState(), matchId)) {
      return createRefusal('unknown_match');
    }
    if (type === 'goal') {
      // The event id makes a repeated goal count once, even across a restart.
      dispatch(goalScored({ matchId, team, eventId: `watch-${id}` }));
      return ACCEPTED;
    }
    dispatch(type === 'start' ? clockStarted({ matchId }) : clockPaused({ matchId }));
    const match = selectMatchById(getState(), matchId);
    const isInRequestedState = type === 'start' ? isRunning(match) : match.state === 'paused';
    return isInRequestedState ? ACCEPTED : createRefusal('invalid_state');
  };
}

/**
 * Handles watch commands. A command can wake the app, so it waits for the `storeLoaded` promise,
 * and `flushEffects` stores its result and schedules its alerts before the reply lets the system
 * suspend the app again.
 */
export function startCompanionCommands({ store, services, storeLoaded, flushEffects }) {
  const resultsByCommandId = new Map();

  async function executeCommand(command) {
    try {
      await withTimeout(storeLoaded, LOAD_TIMEOUT_MS);
    } catch {
      return createRefusal('storage_unavailable');
    }
    const result = store.dispatch(applyCommand(command));
    // The queues report and retry a slow call; the command has been applied either way.
    return withTimeout(flushEffects(), FLUSH_TIMEOUT_MS).then(
      () => result,
      () => result,
    );
  }

  return services.companion.onCommand(async (command) => {
    if (!commandSchema.isValidSync(command, { strict: true })) {
      return createRefusal('malformed_command');
    }
    if (!resultsByCommandId.has(command.id)) {
      resultsByCommandId.set(command.id, executeCommand(command));
    }
    return resultsByCommandId.get(command.id);
  });
}
