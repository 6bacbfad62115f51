import { getNetworkStateAsync } from 'expo-network';
import { createConnectivity } from './connectivity';

jest.mock('expo-network', () => ({ getNetworkStateAsync: jest.fn() }));

test.each([
  [
    'online on mobile data',
    { type: 'CELLULAR', isConnected: true, isInternetReachable: true },
    true,
  ],
  [
    'offline in airplane mode',
    { type: 'NONE', isConnected: false, isInternetReachable: false },
    false,
  ],
  [
    'offline on Wi-Fi without internet',
    { type: 'WIFI', isConnected: true, isInternetReachable: false },
    false,
  ],
  [
    'online on an unknown transport',
    { type: 'UNKNOWN', isConnected: false, isInternetReachable: true },
    true,
  ],
])('is %s', async (_, networkState, expectedIsOnline) => {
  getNetworkStateAsync.mockResolvedValue(networkState);

  await expect(createConnectivity().isOnline()).resolves.toBe(expectedIsOnline);
});
