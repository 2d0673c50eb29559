import { findDuplicates, sortByDate } from '../../times/dateOrder';
import {
  CHUNK_FORMAT,
  getChunkIndex,
  getChunkKey,
  getUnnumberedChunkKey,
  selectChunkKeys,
  splitIntoChunks,
} from './chunks';

/** Keeps track of which chunk holds which entry, and writes the chunks that change. */
export function createChunkStore({ persistence, createId }) {
  let chunks = [];
  let nextIndex = null;

  function writeChunk(chunk, entries) {
    chunk.entries = entries;
    persistence.writeValue(chunk.key, CHUNK_FORMAT, entries);
  }

  /** Returns a key that no stored chunk has, readable or not. */
  function reserveKey() {
    return nextIndex === null ? getUnnumberedChunkKey(createId()) : getChunkKey(nextIndex++);
  }

  function canAppend(chunk, entry) {
    if (!chunk || persistence.isLocked(chunk.key)) return false;
    return splitIntoChunks([...chunk.entries, entry]).length === 1;
  }

  /** Removes the entries for which `isKept(entry)` is false. */
  function filterEntries(isKept) {
    for (const chunk of chunks) {
      if (!chunk.entries.every(isKept)) writeChunk(chunk, chunk.entries.filter(isKept));
    }
  }

  return {
    reserveKey,
    filterEntries,
    hasChunk: (key) => chunks.some((chunk) => chunk.key === key),
    addChunks: (newChunks) => chunks.push(...newChunks),

    /** Starts numbering new chunks after those among `usedKeys`. */
    setUsedKeys(usedKeys) {
      nextIndex = Math.max(-1, ...selectChunkKeys(usedKeys).map(getChunkIndex)) + 1;
    },

    /**
     * Adds the chunks that were read at launch, and returns their entries in date order. A backup
     * restored while a chunk was unreadable leaves a second copy of its entries, which is removed.
     */
    addStoredChunks(storedChunks) {
      chunks = [...storedChunks, ...chunks];
      const entries = sortByDate([].concat(...storedChunks.map((chunk) => chunk.entries)));
      const duplicates = findDuplicates(entries);
      if (duplicates.size === 0) return entries;
      const isKept = (entry) => !duplicates.has(entry);
      filterEntries(isKept);
      return entries.filter(isKept);
    },

    addEntry(entry) {
      if (!canAppend(chunks.at(-1), entry)) chunks.push({ key: reserveKey(), entries: [] });
      writeChunk(chunks.at(-1), [...chunks.at(-1).entries, entry]);
    },

    /** Puts `newEntries`, which may be none, in place of `entry`. */
    replaceEntry(entry, newEntries) {
      const chunk = chunks.findLast(({ entries }) => entries.includes(entry));
      writeChunk(chunk, chunk.entries.toSpliced(chunk.entries.indexOf(entry), 1, ...newEntries));
    },
  };
}
