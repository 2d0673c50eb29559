import { delMany, get, keys, set } from 'idb-keyval';

/** The table cache of src/services/tableTransfer.js, in IndexedDB. */
export const indexedDbTableCache = {
  readManifest: (tableSetId) => get([tableSetId, 'manifest']),
  writeManifest: (tableSetId, manifest) => set([tableSetId, 'manifest'], manifest),
  readChunk: (tableSetId, chunkIndex) => get([tableSetId, chunkIndex]),
  writeChunk: (tableSetId, chunkIndex, bytes) => set([tableSetId, chunkIndex], bytes),
  remove: async (tableSetId) => delMany((await keys()).filter(([id]) => id === tableSetId)),
};
