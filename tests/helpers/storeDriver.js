import { randomUUID } from 'expo-crypto';

import { buildDetails } from '../../dev/buildMatch';
import { createFakeServices } from '../../dev/createFakeServices';
import { formatClock } from '../../src/i18n/formatting';
import { getCardRemainingMs } from '../../src/match/cards';
import { getRemainingMs } from '../../src/match/clock';
import { getMatchMinute } from '../../src/match/matchMinute';
import { getScore } from '../../src/match/score';
import { selectBanners } from '../../src/redux/bannersSlice';
import { cardAdded, clockStarted } from '../../src/redux/matchCommands';
import { selectMatchById } from '../../src/redux/matchesSlice';
import { saveNewMatch } from '../../src/redux/matchThunks';
import { appBackgrounded, appForegrounded } from '../../src/redux/sessionSlice';
import { killStore, launchStore } from './launchStore';

export const START_MS = Date.UTC(2026, 2, 28, 14);
export const MATCH_ID = 'match';

/** Gives each test of the calling file its own fake timers, starting at START_MS. */
export function installFakeTimers() {
  beforeEach(() => jest.useFakeTimers({ now: START_MS }));
  afterEach(() => jest.clearAllTimers());
}

export function waitSeconds(seconds) {
  return jest.advanceTimersByTimeAsync(Math.round(seconds * 1000));
}

/** Returns `[alertType, seconds after START_MS]` for each alert, soonest first. */
function summarizeAlerts(alerts) {
  return alerts
    .map((alert) => [alert.alertType, (alert.fireAtMs - START_MS) / 1000])
    .sort((first, second) => first[1] - second[1]);
}

/**
 * Launches the real store, and returns the functions that drive and read it. A function that acts
 * resolves once the listeners have settled. `matchId` defaults to MATCH_ID everywhere.
 */
export async function launchDriver(services = createFakeServices(), launchOptions) {
  const driver = {
    services,
    appStore: await launchStore(services, launchOptions),

    async dispatch(action) {
      const result = driver.appStore.store.dispatch(action);
      await waitSeconds(0);
      return result;
    },
    sendCommand: (createCommand, fields) =>
      driver.dispatch(createCommand({ matchId: MATCH_ID, ...fields })),
    createMatch: ({ matchId = MATCH_ID, ...details } = {}) =>
      driver.dispatch(saveNewMatch({ matchId, details: buildDetails(details) })),
    async startMatch({ matchId = MATCH_ID, ...details } = {}) {
      await driver.createMatch({ matchId, ...details });
      await driver.sendCommand(clockStarted, { matchId });
    },
    /** Gives Northgate's #7 a 2-minute green card, unless `fields` say otherwise. */
    addCard: (fields = {}) =>
      driver.sendCommand(cardAdded, {
        cardId: randomUUID(),
        team: 'away',
        colour: 'green',
        playerNumber: 7,
        durationSeconds: 120,
        matchMinute: getMatchMinute(driver.getMatch(fields.matchId), Date.now()),
        ...fields,
      }),
    async grantSubscription() {
      await services.billing.grantSubscription();
      await waitSeconds(0);
    },
    async expireSubscription() {
      await services.billing.expireSubscription();
      await waitSeconds(0);
    },
    enterBackground: () => driver.dispatch(appBackgrounded()),
    enterForeground: () => driver.dispatch(appForegrounded()),
    /** Kills the app, lets `closedSeconds` pass and launches it again. */
    async restartApp({ closedSeconds = 0, ...options } = {}) {
      killStore(driver.appStore);
      await waitSeconds(closedSeconds);
      driver.appStore = await launchStore(services, options);
    },

    select: (selector, ...args) => selector(driver.appStore.store.getState(), ...args),
    getMatch: (matchId = MATCH_ID) => driver.select(selectMatchById, matchId),
    getClock: (matchId) => formatClock(getRemainingMs(driver.getMatch(matchId), Date.now())),
    getScore: (matchId) => getScore(driver.getMatch(matchId)),
    getEventTypes: () => driver.getMatch().events.map((event) => event.type),
    getCardSeconds() {
      const match = driver.getMatch();
      return match.cards.map((card) => getCardRemainingMs(match, card, Date.now()) / 1000);
    },
    getBannerTitles: () => driver.select(selectBanners).map((banner) => banner.title),
    getAlarmTypes: () => services.alarm.playedSignals.map((signal) => signal.alertType),
    getPendingAlerts: () => summarizeAlerts(services.alerts.getPendingAlerts()),
    getFiredAlerts: () => summarizeAlerts(services.alerts.getFiredAlerts()),
    getPublishedState: () => services.companion.publishedStates.at(-1),
  };
  return driver;
}

/** Launches a fresh install whose 4 × 15 match, unless `details` differ, started at START_MS. */
export async function launchRunningMatch({ isSubscriber = false, ...details } = {}) {
  const driver = await launchDriver();
  if (isSubscriber) {
    await driver.grantSubscription();
  }
  await driver.startMatch(details);
  return driver;
}
