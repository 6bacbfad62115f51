import { createFakeServices } from '../../dev/createFakeServices';
import { appForegrounded } from '../../src/redux/sessionSlice';
import { createAppStore } from '../../src/redux/store';

/**
 * Launches the real store in the foreground, without screens, and resolves once it has had the
 * chance to load. It needs Jest's fake timers. Passing the same `services` again is a restart.
 */
export async function launchStore(services = createFakeServices()) {
  const appStore = createAppStore(services);
  appStore.store.dispatch(appForegrounded());
  await jest.advanceTimersByTimeAsync(0);
  return { ...appStore, services };
}
