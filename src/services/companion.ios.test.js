import { changeAppState, flushPromises } from '../../tests/native/helpers/appState';
import { createMatchState, START_MS } from '../../tests/native/helpers/companionStates';
import { activityKit, resetActivityKit } from '../../tests/native/helpers/nativeWidgets';
import {
  nativeWatch,
  resetNativeWatch,
  sendFromWatch,
} from '../../tests/native/helpers/watchConnectivity';
import { createCompanion } from './companion.ios';

jest.mock('react-native-watch-connectivity', () =>
  require('../../tests/native/helpers/watchConnectivity').loadWatchConnectivity(),
);
jest.mock(
  'expo-widgets/build/ExpoWidgets',
  () => require('../../tests/native/helpers/nativeWidgets').nativeWidgets,
);

beforeEach(() => {
  jest.spyOn(Date, 'now').mockReturnValue(START_MS);
  jest.spyOn(console, 'info').mockImplementation(() => {});
  resetNativeWatch();
  resetActivityKit();
});

test('starts the Live Activity when the watch fails', async () => {
  nativeWatch.getReachability.mockRejectedValue(new Error('failed'));

  await expect(createCompanion().publish(createMatchState())).rejects.toThrow('failed');

  expect(activityKit.activities).toHaveLength(1);
});

test('updates the watch and reports no failure when Live Activities are off', async () => {
  activityKit.isEnabled = false;

  await createCompanion().publish(createMatchState());

  expect(nativeWatch.sendMessage).toHaveBeenCalledTimes(1);
});

test('starts the Live Activity in the foreground after a failed start', async () => {
  activityKit.isEnabled = false;
  await createCompanion().publish(createMatchState());
  activityKit.isEnabled = true;

  changeAppState('active');
  await flushPromises();

  expect(activityKit.activities).toHaveLength(1);
});

test('answers a watch command', async () => {
  createCompanion().onCommand(async () => ({ accepted: true, reason: null }));

  const reply = await sendFromWatch({ command: {}, expiresAtMs: START_MS + 8000 });

  expect(reply).toEqual({ accepted: true });
});
