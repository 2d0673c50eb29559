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
    const documentSlices = DOCUMENTS.map((definition) => createDocumentSlice(definition, context));
    const slices = [...documentSlices, timesSlice];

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
      /** Unlike `hasUnreadableData`, this stays true when the user dismisses the notice. */
      hasFailedRead: persistence.hasFailedRead,

      /** Sets `isLoaded` as soon as Home can show, and then reads the history. */
      async loadData() {
        await Promise.all(slices.map((slice) => slice.loadData()));
        const historyLoad = timesSlice.loadHistory();
        set({ isLoaded: true });
        await historyLoad;
      },

      /** Like `importTimes`, and merges a backup's `documents` once the times have committed. */
      importData({ documents = {}, ...records }, options) {
        const { result, cancel } = get().importTimes(records, options);
        function importDocuments(counts) {
          documentSlices.forEach((slice) => slice.importDocument(documents));
          return counts;
        }
        return { result: result.then(importDocuments), cancel };
      },

      async deleteAllData() {
        await persistence.removeAllValues();
        timesSlice.resetHistory();
        set({ ...createDefaults(), isHistoryLoaded: true });
      },
    };
  });
}
