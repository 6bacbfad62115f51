export function createFakeConnectivity() {
  const fake = { isOffline: false, isOnline: async () => !fake.isOffline };
  return fake;
}
