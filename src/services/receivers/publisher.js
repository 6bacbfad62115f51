import { AppState } from 'react-native';

/**
 * @typedef {object} Receiver
 * @property {(state: import('../interfaces').CompanionState) => Promise<void>} show
 */

/**
 * Returns a `publish(state)` function that rejects if any receiver fails. Each receiver has its own
 * serial queue, so one that fails or hangs does not affect another.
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
      publish(latestState).catch((error) => console.warn('Republishing the state failed.', error));
    }
  });

  return publish;
}

function createQueue(receiver) {
  let tail = Promise.resolve();
  return function enqueue(state) {
    const result = tail.then(() => receiver.show(state));
    // The caller gets the failure through `result`; the queue goes on.
    tail = result.catch(() => {});
    return result;
  };
}
