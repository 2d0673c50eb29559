import { useMemo } from 'react';
import { useAppStore } from '../../store/useAppStore';
import { DNF, getResultMs } from '../../times/results';
import { selectFreePlayResults } from '../../times/timeEntry';

/** Returns the best race result of a puzzle apart from `excludedEntryId`, or null without one. */
export function useBestTime(puzzleId, excludedEntryId) {
  const times = useAppStore((store) => store.times);
  return useMemo(() => {
    const bestMs = selectFreePlayResults(times, puzzleId)
      .filter(({ id }) => id !== excludedEntryId)
      .reduce((lowestMs, entry) => Math.min(lowestMs, getResultMs(entry)), DNF);
    return bestMs === DNF ? null : bestMs;
  }, [times, puzzleId, excludedEntryId]);
}
