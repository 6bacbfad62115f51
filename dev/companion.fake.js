import { createListenerSet } from './listenerSet';

/** A Companion that records the published states and lets a caller act as the watch. */
export function createFakeCompanion() {
  const commandListeners = createListenerSet();
  const fake = {
    publishedStates: [],

    async publish(state) {
      fake.publishedStates.push(state);
    },
    onCommand: commandListeners.subscribe,

    /** Returns the promise of the phone's reply, or undefined while the app is not running. */
    injectCommand: (command) => commandListeners.emit(command)[0],
  };
  return fake;
}
