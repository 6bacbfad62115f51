import { combineReducers, configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';

import { refreshAlertPermission } from './alertThunks';
import { bannersSlice } from './bannersSlice';
import { startCompanionCommands } from './companion/commands';
import { startCompanionPublishing } from './companion/publishing';
import { entitlementSlice } from './entitlementSlice';
import { startBackgroundAlerts } from './listeners/backgroundAlerts';
import { startForegroundAlerts } from './listeners/foregroundAlerts';
import { startLanguageUpdates } from './listeners/language';
import { startSubscriptionUpdates } from './listeners/subscription';
import { matchesReducer } from './matchesSlice';
import { createStorageEngine } from './persistence/storageEngine';
import { appBackgrounded, appForegrounded, sessionSlice } from './sessionSlice';
import { settingsSlice } from './settingsSlice';
import { readRetried, storageSlice, storageStatusChanged } from './storageSlice';

const rootReducer = combineReducers({
  matches: matchesReducer,
  settings: settingsSlice.reducer,
  entitlement: entitlementSlice.reducer,
  banners: bannersSlice.reducer,
  session: sessionSlice.reducer,
  storage: storageSlice.reducer,
});

function createPersistedReducer(storageEngine) {
  const persistConfig = {
    key: 'root',
    storage: storageEngine,
    whitelist: ['matches', 'settings', 'entitlement'],
    serialize: false,
    deserialize: false,
    // With a timeout, a slow read would be taken for an empty store.
    timeout: 0,
  };
  return persistReducer(persistConfig, rootReducer);
}

/** Starts everything that needs the stored state. Returns `{ flushAlerts, stopFunctions }`. */
function startListeners(context) {
  // In this order, because later listeners use the language and the subscriber status.
  startLanguageUpdates(context);
  const stopFunctions = [startSubscriptionUpdates(context), startForegroundAlerts(context)];
  const backgroundAlerts = startBackgroundAlerts(context);
  startCompanionPublishing(context);

  const refreshPermission = () => context.store.dispatch(refreshAlertPermission());
  context.startListening({ actionCreator: appForegrounded, effect: refreshPermission });
  refreshPermission();
  return {
    flushAlerts: backgroundAlerts.flush,
    stopFunctions: [...stopFunctions, backgroundAlerts.stop],
  };
}

/**
 * Creates the store and starts to load it. `storeLoaded` resolves once the stored state is in the
 * store, `flushStorage` writes what is pending, and `stop` ends all listeners and timeouts.
 *
 * @param {import('../services/interfaces').Services} services
 */
export function createAppStore(services) {
  const storageEngine = createStorageEngine(services.storage, (changes) =>
    store.dispatch(storageStatusChanged(changes)),
  );
  const { middleware, startListening, clearListeners } = createListenerMiddleware();
  const store = configureStore({
    reducer: createPersistedReducer(storageEngine),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both checks walk every stored match on each action.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(middleware),
  });

  const stopFunctions = [clearListeners, storageEngine.stop];
  let isStopped = false;
  let persistor;
  let listeners;
  const storeLoaded = new Promise((resolve) => {
    persistor = persistStore(store, null, () => {
      if (!isStopped) {
        listeners = startListeners({ store, services, startListening });
        stopFunctions.push(...listeners.stopFunctions);
        resolve();
      }
    });
  });

  function flushStorage() {
    persistor.flush();
    return storageEngine.flushWrites();
  }

  function flushEffects() {
    return Promise.all([flushStorage(), listeners.flushAlerts()]);
  }

  function stop() {
    isStopped = true;
    stopFunctions.forEach((stopFunction) => stopFunction());
  }

  startListening({ actionCreator: readRetried, effect: storageEngine.attemptRead });
  startListening({ actionCreator: appBackgrounded, effect: flushStorage });
  stopFunctions.push(startCompanionCommands({ store, services, storeLoaded, flushEffects }));

  return { store, storeLoaded, flushStorage, stop };
}
