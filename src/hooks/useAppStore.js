import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { appBackgrounded, appForegrounded } from '../redux/sessionSlice';
import { createAppStore } from '../redux/store';

/** Creates the store once, and tells it whether the app is in the foreground. */
export function useAppStore(services) {
  const [{ store, stop }] = useState(() => createAppStore(services));

  useEffect(() => {
    // iOS presents notifications while 'inactive', so that state counts as the background.
    const reportAppState = (appState) =>
      store.dispatch(appState === 'active' ? appForegrounded() : appBackgrounded());

    reportAppState(AppState.currentState);
    const subscription = AppState.addEventListener('change', reportAppState);
    return () => {
      subscription.remove();
      stop();
    };
  }, [store, stop]);

  return store;
}
