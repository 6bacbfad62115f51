import { createListenerSet } from './listenerSet';

/**
 * An in-memory Alerts service. An alert counts as fired once `Date.now()` reaches its `fireAtMs`.
 * `permissionAnswer` is what the user answers when permission is requested.
 */
export function createFakeAlerts() {
  let scheduledAlerts = [];
  const openListeners = createListenerSet();
  const isPending = (alert) => alert.fireAtMs > Date.now();

  function removePendingAlerts(predicate) {
    scheduledAlerts = scheduledAlerts.filter((alert) => !(isPending(alert) && predicate(alert)));
  }

  const fake = {
    permission: 'undetermined',
    permissionAnswer: 'granted',
    openSettingsCount: 0,

    async schedule(id, fireAtMs, title, body, options) {
      if (fake.permission !== 'granted' || fireAtMs <= Date.now()) {
        return null;
      }
      removePendingAlerts((alert) => alert.id === id);
      scheduledAlerts.push({ id, fireAtMs, title, body, ...options });
      return id;
    },
    cancel: async (id) => removePendingAlerts((alert) => alert.id === id),
    cancelAll: async (matchId) => removePendingAlerts((alert) => alert.matchId === matchId),
    getPermission: async () => fake.permission,
    async requestPermission() {
      fake.permission = fake.permissionAnswer;
      return fake.permission;
    },
    async openSettings() {
      fake.openSettingsCount += 1;
    },
    onOpen: openListeners.subscribe,

    getPendingAlerts: () => scheduledAlerts.filter(isPending),
    getFiredAlerts: () => scheduledAlerts.filter((alert) => !isPending(alert)),
    tapAlert: (alert) => openListeners.emit(alert.matchId),
  };
  return fake;
}
