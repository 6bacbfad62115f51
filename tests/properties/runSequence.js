import { createFakeServices } from '../../dev/createFakeServices';
import { synchronizeClock } from '../../src/match/transitions';
import { selectMatchById, selectMatches } from '../../src/redux/matchesSlice';
import { killStore, launchStore } from '../helpers/launchStore';
import { APP_STEPS } from './appSteps';
import { MATCH_STEPS } from './matchSteps';

const START_MS = Date.UTC(2026, 2, 28, 14);

/** Returns the real store, its fake services and the models of its matches. */
async function createSimulation() {
  jest.setSystemTime(START_MS);
  const simulation = {
    services: createFakeServices(),
    models: new Map(),
    settings: {
      remindPaused: true,
      remindOneMinuteLeft: false,
      remindBreakOver: true,
      sound: true,
    },
    isForeground: true,
    isSubscriber: true,
    // Alerts that had come due before a change of the device time.
    pastAlertKeys: new Set(),
    commandCount: 0,

    dispatch: (action) => simulation.appStore.store.dispatch(action),
    getState: () => simulation.appStore.store.getState(),
    /** Returns the matches by id. In the background the store ends a period only on demand. */
    getMatches: () =>
      selectMatches(simulation.getState())
        .map((match) => synchronizeClock(match, Date.now()))
        .sort((first, second) => first.id.localeCompare(second.id)),
  };
  simulation.services.billing.getEntitlement = async () => ({
    active: simulation.isSubscriber,
    productId: null,
    expiresAt: null,
    checkedAt: Date.now(),
  });
  simulation.appStore = await launchStore(simulation.services);
  return simulation;
}

function applyStep(simulation, step) {
  const { type, matchId } = step;
  if (matchId === undefined) {
    return APP_STEPS[type](simulation, step);
  }
  // Derived ids make two runs of one sequence comparable.
  simulation.commandCount += 1;
  const eventId = `event-${simulation.commandCount}`;
  const context = {
    simulation,
    eventId,
    model: simulation.models.get(matchId),
    match: selectMatchById(simulation.getState(), matchId),
    sendCommand: (createCommand, fields) =>
      simulation.dispatch(createCommand({ matchId, eventId, ...fields })),
  };
  return MATCH_STEPS[type](context, step);
}

/** Applies `steps` to a fresh install, and returns the last result of `inspect(simulation)`. */
export async function runSequence(steps, inspect) {
  const simulation = await createSimulation();
  try {
    let result;
    for (const step of steps) {
      await applyStep(simulation, step);
      await jest.advanceTimersByTimeAsync(0);
      result = inspect(simulation);
    }
    return result;
  } finally {
    killStore(simulation.appStore);
  }
}
