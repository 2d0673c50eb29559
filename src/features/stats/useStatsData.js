import { useCallback, useMemo } from 'react';
import { useFocusedTimes } from '../../components/timing/useFocusedTimes';
import { useSteps } from '../../components/timing/useSteps';
import { useAppStore } from '../../store/useAppStore';
import { computeStatsData } from './statsData';

/**
 * Returns `{ data, isPending }`. `data` is that of `computeStatsData`, or null until there is some
 * for this puzzle and session. While `isPending`, it is from before the latest change.
 */
export function useStatsData(puzzleId, sessionId, today) {
  const isHistoryLoaded = useAppStore((store) => store.isHistoryLoaded);
  const times = useFocusedTimes();
  const filter = useMemo(() => ({ puzzleId, sessionId }), [puzzleId, sessionId]);
  const createSteps = useCallback(
    () => computeStatsData(times, filter, today),
    [times, filter, today],
  );
  const { result, isPending } = useSteps(isHistoryLoaded ? createSteps : null);
  return { data: result?.filter === filter ? result : null, isPending };
}
