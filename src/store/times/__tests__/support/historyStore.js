import { createStorageWith } from '../../../../__tests__/support/memoryStorage';
import { createEntries, SESSION } from '../../../../times/__tests__/support/entries';
import { createAppStore } from '../../../createAppStore';
import { getChunkKey, splitIntoChunks } from '../../chunks';

const ANDROID_READ_LIMIT_BYTES = 2 * 1024 * 1024;
let idCount = 0;

export const SOLVE = { puzzleId: '333', ms: 9870, scramble: 'R U' };

export function createManyEntries(count, sharedFields) {
  return createEntries(Array(count).fill(12), sharedFields);
}

/** Returns a storage that holds `entries` and, like Android's, cannot read a value over 2 MB. */
export function createAndroidStorage(entries = []) {
  const chunks = splitIntoChunks(entries).map((list, index) => [getChunkKey(index), list]);
  const storage = createStorageWith({ sessions: [SESSION], ...Object.fromEntries(chunks) });
  return {
    ...storage,
    async getItem(key) {
      const text = await storage.getItem(key);
      if (Buffer.byteLength(text ?? '') > ANDROID_READ_LIMIT_BYTES) throw new Error('Row too big');
      return text;
    },
  };
}

function createStore(storage) {
  return createAppStore({ storage, createId: () => `id-${++idCount}` });
}

/** Resolves to the `getState` of a store that has loaded `storage`, as after a launch. */
export async function launchStore(storage) {
  const { getState } = createStore(storage);
  await getState().loadData();
  return getState;
}

export async function readIdsAfterRestart(storage) {
  return (await launchStore(storage))().times.map(({ id }) => id);
}

/** Launches a store whose read of `pausedKey` returns only after `finishLoad()`. */
export async function launchPausedStore(storage, pausedKey) {
  let resumeRead;
  let reportPause;
  const pause = new Promise((resolve) => (reportPause = resolve));
  async function getItem(key) {
    const text = await storage.getItem(key);
    if (key !== pausedKey) return text;
    reportPause();
    return new Promise((resolve) => (resumeRead = () => resolve(text)));
  }
  const { getState } = createStore({ ...storage, getItem });
  const load = getState().loadData();
  await pause;
  async function finishLoad() {
    resumeRead();
    await load;
    await getState().flushWrites();
  }
  return { getState, finishLoad };
}

/** Returns a view of `storage` in which every change after the first `writeCount` fails. */
export function interruptAfter(storage, writeCount) {
  let remainingCount = writeCount;
  const limitWrites =
    (write) =>
    async (...args) => {
      if (remainingCount-- <= 0) throw new Error('Interrupted');
      return write(...args);
    };
  return {
    ...storage,
    setItem: limitWrites(storage.setItem),
    multiRemove: limitWrites(storage.multiRemove),
  };
}
