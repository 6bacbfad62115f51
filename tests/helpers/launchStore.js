import { createFakeServices } from '../../dev/createFakeServices';
import { appForegrounded } from '../../src/redux/sessionSlice';
import { createAppStore } from '../../src/redux/store';

/**
 * Launches the real store without screens, and resolves once it has had the chance to load. It
 * needs Jest's fake timers. Passing the same `services` again is a restart.
 */
export async function launchStore(services = createFakeServices(), { isForeground = true } = {}) {
  const appStore = createAppStore(services);
  if (isForeground) {
    appStore.store.dispatch(appForegrounded());
  }
  await jest.advanceTimersByTimeAsync(0);
  return { ...appStore, services };
}

/** Ends the store as the system ends a process: nothing is flushed, and no timeout fires. */
export function killStore(appStore) {
  appStore.stop();
  // clearAllTimers also resets the fake time.
  const nowMs = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(nowMs);
}
