import { useCallback, useMemo, useState } from 'react';
import { useFocusedTimes } from '../../components/timing/useFocusedTimes';
import { useSteps } from '../../components/timing/useSteps';
import { getCurrentSession } from '../../store/times/sessions';
import { useAppStore } from '../../store/useAppStore';
import { createSessionSummarizer } from '../../times/records';

// Before a puzzle's first solve it has no session, and this id matches no entry.
const NO_SESSION_ID = 'none';

/**
 * Returns the puzzle's current `session`, its `summary` (null until it is computed), the
 * `latestEntry` that this screen recorded in it, and `recordSolve({ ms, penalty, scramble })`.
 */
export function useTimerSession(puzzleId) {
  const session = useAppStore((store) => getCurrentSession(store, puzzleId));
  const times = useFocusedTimes();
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
  const summarizeTimes = useMemo(
    () => createSessionSummarizer({ puzzleId, sessionId }),
    [puzzleId, sessionId],
  );
  const createSteps = useCallback(
    () => summarizeTimes(times, latestEntry),
    [summarizeTimes, times, latestEntry],
  );
  const { result, isPending } = useSteps(isHistoryLoaded ? createSteps : null);

  return {
    session,
    summary: isPending ? null : result,
    latestEntry,
    recordSolve: (solve) => setRecordedEntry(recordStoreSolve({ puzzleId, ...solve })),
    clearLatestEntry: () => setRecordedEntry(null),
  };
}
