import { DeviceEventEmitter, TurboModuleRegistry } from 'react-native';

/** Stands in for the library's Objective-C module. */
export const nativeWatch = {
  updateApplicationContext: jest.fn(),
  getReachability: jest.fn(),
  sendMessage: jest.fn(),
  replyToMessageWithId: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};

/** A `jest.mock` factory: the library's real iOS JavaScript on top of `nativeWatch`. */
export function loadWatchConnectivity() {
  const spy = jest.spyOn(TurboModuleRegistry, 'getEnforcing').mockReturnValue(nativeWatch);
  const library = jest.requireActual(
    '../../../node_modules/react-native-watch-connectivity/lib/module/RNWatch.ios',
  );
  spy.mockRestore();
  return library;
}

export function resetNativeWatch() {
  ['WatchReceiveMessage', 'WatchReachabilityChanged', 'WatchInstallStatusChanged'].forEach((name) =>
    DeviceEventEmitter.removeAllListeners(name),
  );
  Object.values(nativeWatch).forEach((method) => method.mockReset());
  nativeWatch.getReachability.mockResolvedValue(true);
  nativeWatch.sendMessage.mockResolvedValue({});
}

/** Resolves to the reply. The native module overwrites the message's `id` with that of its reply. */
export function sendFromWatch(message) {
  return new Promise((resolve) => {
    nativeWatch.replyToMessageWithId.mockImplementationOnce((id, reply) => resolve(reply));
    DeviceEventEmitter.emit('WatchReceiveMessage', { ...message, id: 'reply-id' });
  });
}
