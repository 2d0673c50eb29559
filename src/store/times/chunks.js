import { isValidTimeEntry } from '../../times/timeEntry';
import { parseList } from '../storedFormat';

/**
 * Android cannot read a stored value above about 2 MB, so the history is split into chunks of
 * `{ key, entries }`. An entry stays in its chunk, and a change rewrites only that chunk.
 *
 * The keys are `times`, `times:1`, `times:2`... Until the stored keys are known, no number is
 * safe to use, and a new chunk gets the key `times:id-<random id>`.
 */

const FIRST_KEY = 'times';
const MAX_ENTRY_COUNT = 500;
const MAX_CHUNK_TEXT_LENGTH = 200000;

export const CHUNK_FORMAT = {
  migrations: [],
  parse: (data, reportInvalid) => parseList(data, isValidTimeEntry, reportInvalid),
};

export function getChunkKey(index) {
  return index === 0 ? FIRST_KEY : `${FIRST_KEY}:${index}`;
}

export function getUnnumberedChunkKey(id) {
  return `${FIRST_KEY}:id-${id}`;
}

/** Returns the number in a chunk's key, or -1 if it has none. */
export function getChunkIndex(key) {
  const index = Number(key.slice(FIRST_KEY.length + 1));
  return Number.isInteger(index) ? index : -1;
}

export function selectChunkKeys(keys) {
  return keys
    .filter((key) => key === FIRST_KEY || key.startsWith(`${FIRST_KEY}:`))
    .sort((a, b) => getChunkIndex(a) - getChunkIndex(b));
}

/** Splits `entries` into the entry lists of consecutive chunks. */
export function splitIntoChunks(entries) {
  const lists = [];
  let list = null;
  let textLength = 0;
  entries.forEach((entry) => {
    if (!list || list.length >= MAX_ENTRY_COUNT || textLength >= MAX_CHUNK_TEXT_LENGTH) {
      list = [];
      lists.push(list);
      textLength = 0;
    }
    list.push(entry);
    textLength += entry.scramble.length + (entry.note?.length ?? 0);
  });
  return lists;
}
