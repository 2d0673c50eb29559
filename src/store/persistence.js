import { createEnvelope, NewerVersionError, openEnvelope } from './storedFormat';
import { createTaskQueue } from './taskQueue';

/**
 * Reads and writes versioned JSON without ever destroying a stored value:
 * - a key whose read failed is locked and not written until the next launch;
 * - damaged text is copied to a `recovery:` key before anything replaces it;
 * - a failed write stays pending and is retried with the next change.
 *
 * `onStatusChange` receives any of `{ hasUnreadableData, hasDamagedData, hasUnsavedChanges }`.
 */
export function createPersistence({ storage, createId, onStatusChange }) {
  const lockedKeys = new Set();
  const pendingWrites = new Map();
  const enqueueTask = createTaskQueue();
  // Counts the calls of `removeAllValues`. Work that began before one must not outlive it.
  let generation = 0;
  let hasFailedRead = false;

  function reportFailedRead() {
    hasFailedRead = true;
    onStatusChange({ hasUnreadableData: true });
  }

  /** Enqueues `task`, which is skipped with a rejection if every key is removed before it runs. */
  function enqueueInGeneration(taskGeneration, task) {
    return enqueueTask(() => {
      if (taskGeneration !== generation) throw new Error('All values were removed before the task');
      return task();
    });
  }

  function decodeText(text, format) {
    let isDamaged = false;
    try {
      const value = openEnvelope(format, JSON.parse(text), () => {
        isDamaged = true;
      });
      return { value, isDamaged };
    } catch (error) {
      if (error instanceof NewerVersionError) throw error;
      return { value: format.parse(undefined), isDamaged: true };
    }
  }

  /** Resolves to the stored value, or the format's defaults. Never rejects. */
  async function readValue(key, format) {
    const readGeneration = generation;
    let value = format.parse(undefined);
    try {
      const text = await storage.getItem(key);
      if (text === null) return value;
      const decoded = decodeText(text, format);
      value = decoded.value;
      if (decoded.isDamaged) {
        await enqueueInGeneration(readGeneration, () =>
          storage.setItem(`recovery:${key}:${createId()}`, text),
        );
        onStatusChange({ hasDamagedData: true });
        writeValue(key, format, value);
      }
    } catch {
      if (readGeneration !== generation) return format.parse(undefined);
      lockedKeys.add(key);
      reportFailedRead();
    }
    return value;
  }

  /** Resolves to the stored keys, or to null if they cannot be listed. */
  async function listKeys() {
    try {
      return await storage.getAllKeys();
    } catch {
      reportFailedRead();
      return null;
    }
  }

  async function writePendingValues() {
    let hasUnsavedChanges = false;
    for (const [key, envelope] of [...pendingWrites]) {
      try {
        await storage.setItem(key, JSON.stringify(envelope));
        if (pendingWrites.get(key) === envelope) pendingWrites.delete(key);
      } catch {
        hasUnsavedChanges = true;
      }
    }
    onStatusChange({ hasUnsavedChanges });
    return !hasUnsavedChanges;
  }

  /** Resolves to true once every pending value is stored, or to false if a write failed. */
  function flushWrites() {
    return enqueueTask(writePendingValues);
  }

  /** Resolves like `flushWrites`, and to false for a locked key. */
  async function writeValue(key, format, value) {
    if (lockedKeys.has(key)) return false;
    pendingWrites.set(key, createEnvelope(format, value));
    return flushWrites();
  }

  /** Writes a new key without a retry. Rejects if the storage does. */
  function writeValueOnce(key, format, value) {
    return enqueueInGeneration(generation, () =>
      storage.setItem(key, JSON.stringify(createEnvelope(format, value))),
    );
  }

  /** Rejects if the storage does. */
  function removeValues(keys) {
    return enqueueInGeneration(generation, () => storage.multiRemove(keys));
  }

  /** Removes every key, locked and recovery keys included. Rejects if the storage does. */
  function removeAllValues() {
    return enqueueTask(async () => {
      await storage.multiRemove(await storage.getAllKeys());
      pendingWrites.clear();
      lockedKeys.clear();
      hasFailedRead = false;
      generation++;
    });
  }

  return {
    readValue,
    listKeys,
    writeValue,
    writeValueOnce,
    flushWrites,
    removeValues,
    getGeneration: () => generation,
    removeAllValues,
    hasFailedRead: () => hasFailedRead,
    isLocked: (key) => lockedKeys.has(key),
  };
}
