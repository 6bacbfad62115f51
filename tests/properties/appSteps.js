import assert from 'node:assert/strict';

import { entitlementReceived } from '../../src/redux/entitlementSlice';
import { clocksSynchronized } from '../../src/redux/matchesSlice';
import { appBackgrounded, appForegrounded } from '../../src/redux/sessionSlice';
import { settingsChanged } from '../../src/redux/settingsSlice';
import { killStore, launchStore } from '../helpers/launchStore';
import { getAlertKey, getExpectedAlerts } from './invariants';

function setForeground(simulation, isForeground) {
  simulation.isForeground = isForeground;
  simulation.dispatch(isForeground ? appForegrounded() : appBackgrounded());
}

/** Each function applies one step that concerns no single match. */
export const APP_STEPS = {
  /** Also asserts one alarm per due instant in the foreground, and none in the background. */
  async wait(simulation, { durationMs }) {
    const { playedSignals } = simulation.services.alarm;
    const dueInstantsMs = getExpectedAlerts(simulation)
      .map((alert) => alert.fireAtMs)
      .filter((fireAtMs) => fireAtMs > Date.now() && fireAtMs <= Date.now() + durationMs);
    const previousCount = playedSignals.length;

    await jest.advanceTimersByTimeAsync(durationMs);
    simulation.models.forEach((model) => model.passTime(durationMs));

    const expectedCount = simulation.isForeground ? new Set(dueInstantsMs).size : 0;
    assert.equal(playedSignals.length - previousCount, expectedCount, 'Wrong number of alarms');
  },
  background(simulation) {
    setForeground(simulation, false);
  },
  foreground(simulation) {
    setForeground(simulation, true);
  },
  // The app observes the time directly before and after the change, because a change that is
  // reversed unobserved cannot be modelled.
  async changeDeviceTime(simulation, { offsetMs, leavesApp }) {
    setForeground(simulation, true);
    await jest.advanceTimersByTimeAsync(0);
    [...simulation.services.alerts.getFiredAlerts(), ...getExpectedAlerts(simulation)]
      .filter((alert) => alert.fireAtMs <= Date.now())
      .forEach((alert) => simulation.pastAlertKeys.add(getAlertKey(alert)));

    if (leavesApp) {
      simulation.dispatch(appBackgrounded());
    }
    jest.setSystemTime(Date.now() + offsetMs);
    simulation.dispatch(leavesApp ? appForegrounded() : clocksSynchronized());
    simulation.models.forEach((model) => model.passTime(offsetMs));
  },
  async restart(simulation) {
    const { services, isForeground } = simulation;
    const expectedMatches = simulation.getMatches();
    // redux-persist writes from a timer, which can be 1 ms away at the end of a step.
    await simulation.appStore.flushStorage();
    killStore(simulation.appStore);
    simulation.appStore = await launchStore(services, { isForeground });
    assert.deepEqual(simulation.getMatches(), expectedMatches);
  },
  toggleSetting(simulation, { name }) {
    simulation.settings[name] = !simulation.settings[name];
    simulation.dispatch(settingsChanged({ [name]: simulation.settings[name] }));
  },
  async toggleSubscription(simulation) {
    simulation.isSubscriber = !simulation.isSubscriber;
    simulation.dispatch(entitlementReceived(await simulation.services.billing.getEntitlement()));
  },
};
