import { DeviceEventEmitter } from 'react-native';

import { flushPromises } from '../../../tests/native/helpers/appState';
import {
  createMatchState,
  NO_MATCH_STATE,
  START_MS,
} from '../../../tests/native/helpers/companionStates';
import {
  nativeWatch,
  resetNativeWatch,
  sendFromWatch,
} from '../../../tests/native/helpers/watchConnectivity';
import { createWatch } from './watch';

jest.mock('react-native-watch-connectivity', () =>
  require('../../../tests/native/helpers/watchConnectivity').loadWatchConnectivity(),
);

const COMMAND = { id: 'tap-1', matchId: 'match-1', type: 'goal', team: 'home' };
const MESSAGE = { command: COMMAND, expiresAtMs: START_MS + 8000 };

let watch;
let listener;

beforeEach(() => {
  jest.spyOn(Date, 'now').mockReturnValue(START_MS);
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  resetNativeWatch();
  watch = createWatch();
  listener = jest.fn().mockResolvedValue({ accepted: true, reason: null });
});

describe('state', () => {
  test('is stored as an application context of property-list values', async () => {
    await watch.show({ match: null });

    expect(nativeWatch.updateApplicationContext.mock.calls).toEqual([
      [{ launchedAtMs: START_MS, revision: 1, stateJson: '{"match":null}' }],
    ]);
  });

  test('is sent to a reachable watch with an increasing revision', async () => {
    await watch.show(createMatchState());
    await watch.show(NO_MATCH_STATE);

    expect(nativeWatch.sendMessage.mock.calls.map(([message]) => message.revision)).toEqual([1, 2]);
  });

  test('is not sent as a message to an unreachable watch', async () => {
    nativeWatch.getReachability.mockResolvedValue(false);

    await watch.show(NO_MATCH_STATE);

    expect(nativeWatch.sendMessage).not.toHaveBeenCalled();
  });

  test.each([
    ['WatchReachabilityChanged', { reachability: true }, 2],
    ['WatchReachabilityChanged', { reachability: false }, 1],
    ['WatchInstallStatusChanged', { installed: true }, 2],
  ])('is resent only when the watch becomes available: %s %j', async (name, body, sendCount) => {
    await watch.show(NO_MATCH_STATE);

    DeviceEventEmitter.emit(name, body);
    await flushPromises();

    expect(nativeWatch.updateApplicationContext).toHaveBeenCalledTimes(sendCount);
  });
});

describe('command', () => {
  test('reaches the listener with its own id', async () => {
    watch.onCommand(listener);

    await sendFromWatch(MESSAGE);

    expect(listener.mock.calls).toEqual([[COMMAND]]);
  });

  test('is confirmed without a null reason', async () => {
    watch.onCommand(listener);

    expect(await sendFromWatch(MESSAGE)).toStrictEqual({ accepted: true });
  });

  test('is refused with the reason of the listener', async () => {
    watch.onCommand(async () => ({ accepted: false, reason: 'unknown_match' }));

    expect(await sendFromWatch(MESSAGE)).toEqual({ accepted: false, reason: 'unknown_match' });
  });

  test('is refused when the listener rejects', async () => {
    watch.onCommand(() => Promise.reject(new Error('failed')));

    expect(await sendFromWatch(MESSAGE)).toEqual({ accepted: false });
  });

  test('is passed on for validation when the message is malformed', async () => {
    watch.onCommand(listener);

    await sendFromWatch({});

    expect(listener.mock.calls).toEqual([[undefined]]);
  });

  test('waits for the listener when it has launched the app', async () => {
    const reply = sendFromWatch(MESSAGE);

    watch.onCommand(listener);

    expect(await reply).toEqual({ accepted: true });
  });

  test('is discarded once it has expired', async () => {
    const reply = sendFromWatch(MESSAGE);
    Date.now.mockReturnValue(START_MS + 8001);

    watch.onCommand(listener);

    expect(await reply).toEqual({ accepted: false });
    expect(listener).not.toHaveBeenCalled();
  });

  test('does not reach a listener that has unsubscribed', async () => {
    const unsubscribe = watch.onCommand(listener);

    unsubscribe();
    sendFromWatch(MESSAGE);
    await flushPromises();

    expect(listener).not.toHaveBeenCalled();
  });
});
