import { AppState } from 'react-native';

/** Calls the listener that was added last to React Native's AppState mock. */
export function changeAppState(appState) {
  const [, listener] = AppState.addEventListener.mock.lastCall;
  listener(appState);
}

export function flushPromises() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
