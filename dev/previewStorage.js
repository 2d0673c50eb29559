import { createStore, delMany, get, keys, set } from 'idb-keyval';

// AsyncStorage's browser version uses localStorage, whose 5 MB cannot hold an imported history.
const database = createStore('quarterturn', 'storage');

export const previewStorage = {
  getItem: async (key) => (await get(key, database)) ?? null,
  setItem: (key, text) => set(key, text, database),
  getAllKeys: () => keys(database),
  multiRemove: (removedKeys) => delMany(removedKeys, database),
};
