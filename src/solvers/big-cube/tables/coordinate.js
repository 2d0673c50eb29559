/**
 * A coordinate numbers the values, or keys, that one feature of the cube can take under a stage's
 * moves. Index 0 is the solved key. It is three typed arrays:
 * - `keys[index]`
 * - `transitions[index * (moves.length + 1) + moveIndex]`, whose last column is the identity
 * - `sortedIndices`, the indices in order of key
 */
const KEYS_PER_POLL = 256;

/** Enumerates the keys that `getNextKey(key, moveIndex)` reaches from `solvedKey`: 65,536 at most. */
export function buildCoordinate({ solvedKey, moves, getNextKey }, job) {
  const moveCount = moves.length;
  const keys = [solvedKey];
  const indicesByKey = new Map([[solvedKey, 0]]);
  const transitions = [];
  let entryCount = 0;

  for (let index = 0; index < keys.length; index++) {
    if (index % KEYS_PER_POLL === 0) job.checkCancelled();
    for (let moveIndex = 0; moveIndex < moveCount; moveIndex++) {
      const nextKey = getNextKey(keys[index], moveIndex);
      let nextIndex = indicesByKey.get(nextKey);
      if (nextIndex === undefined) {
        nextIndex = keys.push(nextKey) - 1;
        indicesByKey.set(nextKey, nextIndex);
      }
      transitions[entryCount++] = nextIndex;
    }
    transitions[entryCount++] = index;
  }

  const sortedKeys = new Float64Array(keys).sort();
  job.checkCancelled();
  return {
    keys: new Float64Array(keys),
    transitions: new Uint16Array(transitions),
    sortedIndices: Uint16Array.from(sortedKeys, (key) => indicesByKey.get(key)),
  };
}

export function findKeyIndex({ keys, sortedIndices }, key) {
  let start = 0;
  let end = sortedIndices.length;
  while (start < end) {
    const middle = (start + end) >> 1;
    const index = sortedIndices[middle];
    if (keys[index] === key) return index;
    if (keys[index] < key) start = middle + 1;
    else end = middle;
  }
  throw new RangeError(`key ${key} is not reachable with the moves of this stage`);
}
