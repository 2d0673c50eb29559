import {
  CHUNK_FORMAT,
  getChunkIndex,
  getChunkKey,
  getUnnumberedChunkKey,
  selectChunkKeys,
  selectNewItems,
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

  return {
    reserveKey,
    hasChunk: (key) => chunks.some((chunk) => chunk.key === key),
    addChunks: (newChunks) => chunks.push(...newChunks),

    /** Starts numbering new chunks after those among `usedKeys`. */
    setUsedKeys(usedKeys) {
      nextIndex = Math.max(-1, ...selectChunkKeys(usedKeys).map(getChunkIndex)) + 1;
    },

    /**
     * Removes the entries of `chunk` whose id is in the set `ids`, and adds the other ids to it. A
     * backup restored while a chunk was unreadable leaves a second copy of its entries.
     */
    removeDuplicates(chunk, ids) {
      const entries = selectNewItems(chunk.entries, ids);
      if (entries.length < chunk.entries.length) writeChunk(chunk, entries);
    },

    /** Adds the chunks that were read at launch, and returns their entries. */
    addStoredChunks(storedChunks) {
      chunks = [...storedChunks, ...chunks];
      return [].concat(...storedChunks.map((chunk) => chunk.entries));
    },

    addEntry(entry) {
      if (!canAppend(chunks.at(-1), entry)) chunks.push({ key: reserveKey(), entries: [] });
      writeChunk(chunks.at(-1), [...chunks.at(-1).entries, entry]);
    },

    replaceEntry(entry, newEntry) {
      const chunk = chunks.findLast(({ entries }) => entries.includes(entry));
      writeChunk(
        chunk,
        chunk.entries.map((item) => (item === entry ? newEntry : item)),
      );
    },

    /** Removes the entries for which `isKept(entry)` is false. */
    filterEntries(isKept) {
      for (const chunk of chunks) {
        if (!chunk.entries.every(isKept)) writeChunk(chunk, chunk.entries.filter(isKept));
      }
    },
  };
}
