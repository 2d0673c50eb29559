/** Returns an in-memory stand-in for AsyncStorage. `items` is its content, as text by key. */
export function createMemoryStorage(initialItems = {}) {
  const items = new Map(Object.entries(initialItems));
  return {
    items,
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, text) => void items.set(key, text),
    getAllKeys: async () => [...items.keys()],
    multiRemove: async (keys) => keys.forEach((key) => items.delete(key)),
  };
}

/** Returns a storage that holds `{ [key]: data }` as version 1 documents. */
export function createStorageWith(documents) {
  const entries = Object.entries(documents).map(([key, data]) => [
    key,
    JSON.stringify({ version: 1, data }),
  ]);
  return createMemoryStorage(Object.fromEntries(entries));
}

export function readStoredData(storage, key) {
  return JSON.parse(storage.items.get(key)).data;
}
