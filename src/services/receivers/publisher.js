import { AppState } from 'react-native';

/**
 * @typedef {object} Receiver
 * @property {string} name
 * @property {(state: import('../interfaces').CompanionState) => Promise<void>} show
 */

/**
 * Returns a `publish(state)` function that never rejects. Each receiver has its own serial queue,
 * so one that fails or hangs does not affect another.
 *
 * @param {Receiver[]} receivers
 */
export function createPublisher(receivers) {
  const queues = receivers.map(createQueue);
  let latestState = null;

  async function publish(state) {
    latestState = state;
    await Promise.all(queues.map((enqueue) => enqueue(state)));
  }

  // A Live Activity can start only in the foreground, and a permission may have been granted in
  // the system settings.
  AppState.addEventListener('change', (appState) => {
    if (appState === 'active' && latestState !== null) {
      publish(latestState);
    }
  });

  return publish;
}

function createQueue(receiver) {
  let tail = Promise.resolve();
  return function enqueue(state) {
    tail = tail
      .then(() => receiver.show(state))
      .catch((error) => console.warn(`Publishing to the ${receiver.name} failed.`, error));
    return tail;
  };
}
