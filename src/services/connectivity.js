import { getNetworkStateAsync } from 'expo-network';

/** @returns {import('./interfaces').Connectivity} */
export function createConnectivity() {
  return {
    // Android validates internet access, so a Wi-Fi network without it counts as offline. iOS
    // reports only whether a network route exists.
    async isOnline() {
      const { isInternetReachable } = await getNetworkStateAsync();
      return isInternetReachable;
    },
  };
}
