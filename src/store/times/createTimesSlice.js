import { mergeByDate } from '../../times/dateOrder';
import { isValidTimeEntry } from '../../times/timeEntry';
import { createHistory } from './createHistory';
import { DEFAULT_SESSION_NAME, getCurrentSession, SESSIONS_FORMAT, SESSIONS_KEY } from './sessions';

function checkEntry(entry) {
  if (!isValidTimeEntry(entry)) throw new TypeError(`Invalid time entry ${JSON.stringify(entry)}`);
  return entry;
}

/**
 * Returns the store slice of `sessions` and `times`, which holds the entries of every puzzle, oldest
 * first. Until `isHistoryLoaded`, `times` holds only what was recorded since the launch.
 */
export function createTimesSlice(context) {
  const { set, get, persistence, services } = context;
  let history = createHistory(context, updateSessions);

  function updateSessions(computeSessions) {
    set({ sessions: computeSessions(get().sessions) });
    return persistence.writeValue(SESSIONS_KEY, SESSIONS_FORMAT, get().sessions);
  }

  function createRecord(fields) {
    return { id: services.createId(), ...fields, createdAt: new Date().toISOString() };
  }

  function createSession(puzzleId, name) {
    const session = createRecord({ puzzleId, name });
    updateSessions((sessions) => [...sessions, session]);
    return session;
  }

  function addEntry(entry) {
    history.chunkStore.addEntry(checkEntry(entry));
    set({ times: mergeByDate(get().times, [entry]) });
    return entry;
  }

  /** Puts the list `getNewEntries(entry)` in place of the entry of `entryId`, if there is one. */
  function replaceEntry(entryId, getNewEntries) {
    const { times } = get();
    const index = times.findLastIndex(({ id }) => id === entryId);
    if (index < 0) return;
    const newEntries = getNewEntries(times[index]);
    history.chunkStore.replaceEntry(times[index], newEntries);
    set({ times: times.slice(0, index).concat(newEntries, times.slice(index + 1)) });
  }

  const actions = {
    createSession,

    renameSession: (sessionId, name) =>
      updateSessions((sessions) =>
        sessions.map((session) => (session.id === sessionId ? { ...session, name } : session)),
      ),

    /** Deletes a session and its solves, once all of them are loaded. */
    deleteSession: (sessionId) =>
      history.enqueueTask(() => {
        const isKept = (entry) => entry.sessionId !== sessionId;
        history.chunkStore.filterEntries(isKept);
        set({ times: get().times.filter(isKept) });
        updateSessions((sessions) => sessions.filter(({ id }) => id !== sessionId));
      }),

    /** Adds a timer solve to the puzzle's current session and returns its entry. */
    recordSolve({ puzzleId, ms, penalty = 'none', scramble }) {
      const { id: sessionId } =
        getCurrentSession(get(), puzzleId) ?? createSession(puzzleId, DEFAULT_SESSION_NAME);
      return addEntry(
        createRecord({ sessionId, puzzleId, ms, penalty, scramble, source: 'timer' }),
      );
    },

    /** Adds the result of a race and returns its entry. `scramble` is text. */
    recordFreePlayResult({ puzzleId, ms, scramble, turnCount }) {
      const fields = { puzzleId, ms: Math.floor(ms), penalty: 'none', scramble, turnCount };
      return addEntry(createRecord({ sessionId: null, ...fields, source: 'freeplay' }));
    },

    /** `changes` holds `penalty`, `note` or both. */
    updateTime: (entryId, changes) =>
      replaceEntry(entryId, (entry) => [checkEntry({ ...entry, ...changes })]),

    deleteTime: (entryId) => replaceEntry(entryId, () => []),

    /** Undoes `deleteTime`, unless the entry's session has been deleted since. */
    restoreTime(entry) {
      const { sessions, times } = get();
      const hasSession =
        entry.source !== 'timer' || sessions.some(({ id }) => id === entry.sessionId);
      if (hasSession && !times.some(({ id }) => id === entry.id)) addEntry(entry);
    },

    importTimes: (records, options) => history.importTimes(records, options),
  };

  return {
    createDefaults: () => ({ sessions: [], times: [] }),
    actions,
    loadData: async () =>
      set({ sessions: await persistence.readValue(SESSIONS_KEY, SESSIONS_FORMAT) }),
    loadHistory: () => history.loadHistory(),

    /** Starts an empty history after the storage has been cleared. */
    resetHistory() {
      history = createHistory(context, updateSessions);
      history.setUsedKeys([]);
    },
  };
}
