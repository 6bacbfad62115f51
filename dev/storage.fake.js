/** A Storage that keeps its rows in the `rows` map. */
export function createMemoryStorage() {
  const rows = new Map();
  return {
    rows,
    getAllKeys: async () => [...rows.keys()],
    multiGet: async (keys) => keys.map((key) => [key, rows.get(key) ?? null]),
    multiSet: async (entries) => entries.forEach(([key, text]) => rows.set(key, text)),
    multiRemove: async (keys) => keys.forEach((key) => rows.delete(key)),
  };
}

/** Wraps `storage` so that it rejects while `failsReads` or `failsWrites` is set. */
export function createFakeStorage(storage) {
  function callUnlessFailing(isFailing, methodName, argument) {
    return isFailing
      ? Promise.reject(new Error(`Fake storage failure: methodName=${methodName}`))
      : storage[methodName](argument);
  }

  const fake = {
    failsReads: false,
    failsWrites: false,

    getAllKeys: () => callUnlessFailing(fake.failsReads, 'getAllKeys'),
    multiGet: (keys) => callUnlessFailing(fake.failsReads, 'multiGet', keys),
    multiSet: (entries) => callUnlessFailing(fake.failsWrites, 'multiSet', entries),
    multiRemove: (keys) => callUnlessFailing(fake.failsWrites, 'multiRemove', keys),
  };
  return fake;
}
