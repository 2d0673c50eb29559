import { createStore } from 'zustand/vanilla';
import { createDocumentSlice } from './createDocumentSlice';
import { DOCUMENTS } from './documents';
import { createPersistence } from './persistence';

const HEALTHY_STORAGE_STATUS = {
  hasUnreadableData: false,
  hasDamagedData: false,
  hasUnsavedChanges: false,
};

/** Returns the app's store. Each slice is `{ createDefaults(), actions, loadData() }`. */
export function createAppStore(services) {
  return createStore((set, get) => {
    const persistence = createPersistence({ ...services, onStatusChange: set });
    const context = { set, get, persistence, services };
    const slices = DOCUMENTS.map((definition) => createDocumentSlice(definition, context));

    function createDefaults() {
      return Object.assign(
        { ...HEALTHY_STORAGE_STATUS },
        ...slices.map((slice) => slice.createDefaults()),
      );
    }

    return {
      ...createDefaults(),
      ...Object.assign({}, ...slices.map((slice) => slice.actions)),
      isLoaded: false,
      flushWrites: persistence.flushWrites,

      async loadData() {
        await Promise.all(slices.map((slice) => slice.loadData()));
        set({ isLoaded: true });
      },

      async deleteAllData() {
        await persistence.removeAllValues();
        set(createDefaults());
      },
    };
  });
}
