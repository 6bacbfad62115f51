import {
  getReachability,
  sendMessage,
  updateApplicationContext,
  watchEvents,
} from 'react-native-watch-connectivity';

/** The Apple Watch as a receiver, and as the source of commands. */
export function createWatch() {
  const launchedAtMs = Date.now();
  let stateMessage = null;
  let commandListener = null;
  const heldMessages = [];

  async function show(state) {
    // WatchConnectivity takes only property-list values, which exclude null, so the state is JSON.
    stateMessage = {
      launchedAtMs,
      revision: (stateMessage?.revision ?? 0) + 1,
      stateJson: JSON.stringify(state),
    };
    await sendStateMessage(stateMessage);
  }

  function resendState(isAvailable) {
    if (isAvailable && stateMessage !== null) {
      sendStateMessage(stateMessage).catch((error) =>
        console.warn('Resending the state to the watch failed.', error),
      );
    }
  }

  // A command that launches the app arrives before `onCommand` has been called.
  function receiveMessage(message, reply) {
    if (commandListener === null) {
      heldMessages.push({ message, reply });
      return;
    }
    runCommand(commandListener, message).then((result) => reply?.(result));
  }

  function onCommand(listener) {
    commandListener = listener;
    heldMessages.splice(0).forEach(({ message, reply }) => receiveMessage(message, reply));
    return () => {
      commandListener = null;
    };
  }

  // The native module emits its buffered events on the first subscription, so 'message' is first.
  watchEvents.addListener('message', receiveMessage);
  watchEvents.addListener('reachability', resendState);
  watchEvents.addListener('installed', resendState);

  return { show, onCommand };
}

// The system stores the application context for the watch and delivers it at a time of its choice.
// A message is immediate, but needs the watch app to be open.
async function sendStateMessage(stateMessage) {
  updateApplicationContext(stateMessage);
  if (await getReachability()) {
    sendMessage(stateMessage, undefined, (error) =>
      console.warn('Sending the state to the watch failed.', error),
    );
  }
}

// The command is nested in `message` because the library overwrites `message.id` with its own id.
async function runCommand(listener, message) {
  // After `expiresAtMs` the watch has already reported a failure to the user.
  if (Date.now() > message.expiresAtMs) {
    return { accepted: false };
  }
  try {
    const { accepted, reason } = await listener(message.command);
    return reason ? { accepted, reason } : { accepted };
  } catch (error) {
    console.warn('The watch command listener failed.', error);
    return { accepted: false };
  }
}
