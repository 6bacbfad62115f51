import { act, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { App } from '../../App';
import { createFakeServices } from '../../dev/createFakeServices';
import { storeMatches } from '../../dev/storeMatches';

export const START_MS = Date.UTC(2027, 0, 10, 14, 30);

const appStateListeners = new Set();

/** Advances Jest's fake clock, running timers, promises and renders. */
export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function setAppState(appState) {
  AppState.currentState = appState;
  await act(async () => appStateListeners.forEach((listener) => listener(appState)));
}

export function sendToBackground() {
  return setAppState('background');
}

export function returnToForeground() {
  return setAppState('active');
}

async function renderApp(services) {
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  render(<App services={services} />);
  await advanceTime(0);
}

/**
 * Renders the whole app on fake services and a fake clock set to START_MS, and returns the services.
 * `arrange(services)` runs before the launch.
 */
export async function launchApp({ matches = [], isSubscriber = false, arrange } = {}) {
  jest.useFakeTimers({ now: START_MS });
  const services = createFakeServices();
  // A stored match means that the permission request has already been answered.
  services.alerts.permission = matches.length > 0 ? 'granted' : 'undetermined';
  await storeMatches(services.storage, matches);
  if (isSubscriber) {
    await services.billing.grantSubscription();
  }
  await arrange?.(services);
  await renderApp(services);
  return services;
}

/** Ends the app as the system does, from the background, and launches it `closedMs` later. */
export async function restartApp(services, { closedMs = 0 } = {}) {
  await sendToBackground();
  screen.unmount();
  jest.setSystemTime(Date.now() + closedMs);
  await renderApp(services);
}
