import { createStore } from 'zustand/vanilla';
import { createDocumentSlice } from './createDocumentSlice';
import { DOCUMENTS } from './documents';
import { createPersistence } from './persistence';
import { createTimesSlice } from './times/createTimesSlice';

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
    const timesSlice = createTimesSlice(context);
    const slices = [
      ...DOCUMENTS.map((definition) => createDocumentSlice(definition, context)),
      timesSlice,
    ];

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
      isHistoryLoaded: false,
      flushWrites: persistence.flushWrites,

      /** Sets `isLoaded` as soon as Home can show, and then reads the history. */
      async loadData() {
        await Promise.all(slices.map((slice) => slice.loadData()));
        const historyLoad = timesSlice.loadHistory();
        set({ isLoaded: true });
        await historyLoad;
      },

      async deleteAllData() {
        await persistence.removeAllValues();
        timesSlice.resetHistory();
        set({ ...createDefaults(), isHistoryLoaded: true });
      },
    };
  });
}
