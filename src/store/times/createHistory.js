import { CancellationError } from '../../solvers/search/job';
import { mergeByDate } from '../../times/dateOrder';
import { runStepsInSlices } from '../stepSlices';
import { createTaskQueue } from '../taskQueue';
import { CHUNK_FORMAT, selectChunkKeys, splitIntoChunks } from './chunks';
import { createChunkStore } from './chunkStore';
import { findMarkers, getMarkerKey, MARKER_FORMAT } from './importMarker';
import { selectNewRecords } from './newRecords';
import { createMissingSessions } from './sessions';

/**
 * Returns the long-running operations on the history: the load and imports, one at a time.
 * "Delete all data" replaces the whole object, and whatever it was doing then has no effect.
 */
export function createHistory({ set, get, persistence, services }, updateSessions) {
  const generation = persistence.getGeneration();
  const chunkStore = createChunkStore({ persistence, createId: services.createId });
  const isCurrent = () => persistence.getGeneration() === generation;
  let hasKeyList = false;
  const enqueueTask = createTaskQueue();

  function setUsedKeys(keys) {
    chunkStore.setUsedKeys(keys);
    hasKeyList = true;
  }

  /** Undoes an uncommitted import. If that fails, the marker remains for the next launch. */
  async function rollBackImport({ key, chunkKeys }, sessionIds) {
    if (!isCurrent()) return;
    const usedIds = new Set(get().times.map(({ sessionId }) => sessionId));
    const isKept = ({ id }) => usedIds.has(id) || !sessionIds.includes(id);
    const isSaved =
      get().sessions.every(isKept) || (await updateSessions((sessions) => sessions.filter(isKept)));
    try {
      if (isCurrent()) await persistence.removeValues(chunkKeys);
      if (isCurrent() && isSaved) await persistence.removeValues([key]);
    } catch {
      // The marker still excludes the chunks from the history.
    }
  }

  async function readHistory() {
    const keys = await persistence.listKeys();
    if (!isCurrent()) return;
    const markers = findMarkers(keys ?? []);
    const uncommittedKeys = markers.flatMap((marker) => marker.chunkKeys);
    const storedChunks = [];
    for (const key of selectChunkKeys(keys ?? [])) {
      if (uncommittedKeys.includes(key) || chunkStore.hasChunk(key)) continue;
      const entries = await persistence.readValue(key, CHUNK_FORMAT);
      if (!isCurrent()) return;
      storedChunks.push({ key, entries });
    }
    const entries = chunkStore.addStoredChunks(storedChunks);
    if (keys) setUsedKeys([...keys, ...uncommittedKeys]);
    set({ times: mergeByDate(entries, get().times) });

    for (const marker of markers) {
      await rollBackImport(marker, await persistence.readValue(marker.key, MARKER_FORMAT));
    }
    if (!isCurrent()) return;
    const missingSessions = createMissingSessions(get().sessions, get().times);
    if (missingSessions.length > 0) updateSessions((sessions) => [...sessions, ...missingSessions]);
    set({ isHistoryLoaded: true });
  }

  async function writeImport(records, { onProgress, isCancelled }) {
    function checkCancelled() {
      if (isCancelled() || !isCurrent()) throw new CancellationError();
    }

    checkCancelled();
    if (!hasKeyList) throw new Error('Cannot import, because the stored keys could not be listed');
    const steps = selectNewRecords(records, get());
    const { times: newTimes, sessions: newSessions } = await runStepsInSlices(steps, {
      isCancelled,
    });
    checkCancelled();
    const chunks = splitIntoChunks(newTimes).map((entries) => ({
      key: chunkStore.reserveKey(),
      entries,
    }));
    const chunkKeys = chunks.map(({ key }) => key);
    const marker = { key: getMarkerKey(chunkKeys), chunkKeys };
    const sessionIds = newSessions.map(({ id }) => id);
    try {
      await persistence.writeValueOnce(marker.key, MARKER_FORMAT, sessionIds);
      for (const [index, { key, entries }] of chunks.entries()) {
        checkCancelled();
        await persistence.writeValueOnce(key, CHUNK_FORMAT, entries);
        onProgress((index + 1) / chunks.length);
      }
      checkCancelled();
      const isSaved =
        newSessions.length === 0 ||
        (await updateSessions((sessions) => [...sessions, ...newSessions]));
      if (!isSaved) throw new Error('The imported sessions could not be written');
      checkCancelled();
      await persistence.removeValues([marker.key]);
    } catch (error) {
      await rollBackImport(marker, sessionIds);
      throw error;
    }
    chunkStore.addChunks(chunks);
    set({ times: mergeByDate(get().times, newTimes) });
    return { timeCount: newTimes.length, sessionCount: newSessions.length };
  }

  return {
    chunkStore,
    setUsedKeys,
    enqueueTask,
    loadHistory: () => enqueueTask(readHistory),

    /**
     * Adds all of `{ sessions, times }` or nothing, skipping records whose id is already present.
     * Returns `{ result, cancel }`. `result` resolves to the added `{ timeCount, sessionCount }`;
     * after `cancel` it rejects with a CancellationError. `onProgress` receives fractions up to 1.
     */
    importTimes(records, { onProgress = () => {} } = {}) {
      let isCancelled = false;
      return {
        result: enqueueTask(() =>
          writeImport(records, { onProgress, isCancelled: () => isCancelled }),
        ),
        cancel() {
          isCancelled = true;
        },
      };
    },
  };
}
