import { useMemo, useState } from 'react';
import { getCurrentSession } from '../../store/times/sessions';
import { useAppStore } from '../../store/useAppStore';
import { createSessionSummarizer } from '../../times/records';
import { useSessionSummary } from './useSessionSummary';

// Before a puzzle's first solve it has no session, and this id matches no entry.
const NO_SESSION_ID = 'none';

/**
 * Returns the puzzle's current `session`, its `summary` (null until it is computed), the
 * `latestEntry` that this screen recorded in it, and `recordSolve({ ms, penalty, scramble })`.
 */
export function useTimerSession(puzzleId) {
  const session = useAppStore((store) => getCurrentSession(store, puzzleId));
  const times = useAppStore((store) => store.times);
  const isHistoryLoaded = useAppStore((store) => store.isHistoryLoaded);
  const recordStoreSolve = useAppStore((store) => store.recordSolve);
  const [recordedEntry, setRecordedEntry] = useState(null);
  const sessionId = session?.id ?? NO_SESSION_ID;

  const latestEntry = useMemo(
    () =>
      recordedEntry?.sessionId === sessionId
        ? times.findLast(({ id }) => id === recordedEntry.id)
        : undefined,
    [times, recordedEntry, sessionId],
  );
  const summarize = useMemo(
    () => createSessionSummarizer({ puzzleId, sessionId }),
    [puzzleId, sessionId],
  );
  const summary = useSessionSummary(summarize, isHistoryLoaded ? times : null, latestEntry);

  return {
    session,
    summary,
    latestEntry,
    recordSolve: (solve) => setRecordedEntry(recordStoreSolve({ puzzleId, ...solve })),
    clearLatestEntry: () => setRecordedEntry(null),
  };
}
