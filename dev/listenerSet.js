/** Returns the listeners of one event of a fake. `emit` returns what each listener returned. */
export function createListenerSet() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit: (value) => [...listeners].map((listener) => listener(value)),
  };
}
