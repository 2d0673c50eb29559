import { createEnvelope, NewerVersionError, openEnvelope } from './storedFormat';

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
  let queue = Promise.resolve();

  function enqueueTask(task) {
    const result = queue.then(task);
    queue = result.catch(() => {});
    return result;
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
    let value = format.parse(undefined);
    try {
      const text = await storage.getItem(key);
      if (text === null) return value;
      const decoded = decodeText(text, format);
      value = decoded.value;
      if (decoded.isDamaged) {
        await storage.setItem(`recovery:${key}:${createId()}`, text);
        onStatusChange({ hasDamagedData: true });
        writeValue(key, format, value);
      }
    } catch {
      lockedKeys.add(key);
      onStatusChange({ hasUnreadableData: true });
    }
    return value;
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

  /** Removes every key, locked and recovery keys included. Rejects if the storage does. */
  function removeAllValues() {
    return enqueueTask(async () => {
      await storage.multiRemove(await storage.getAllKeys());
      pendingWrites.clear();
      lockedKeys.clear();
    });
  }

  return {
    readValue,
    writeValue,
    flushWrites,
    removeAllValues,
    isLocked: (key) => lockedKeys.has(key),
  };
}
