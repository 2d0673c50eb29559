import { useEffect } from 'react';
import { useAppStore } from '../../store/useAppStore';

/** Keeps `moveIndex` in the store for Home's Continue badge while `solution` is unfinished. */
export function useSavedPosition(solution, moveIndex, isEnabled) {
  const savePlayback = useAppStore((store) => store.savePlayback);
  const clearPlayback = useAppStore((store) => store.clearPlayback);

  useEffect(() => {
    if (!isEnabled || solution.moves.length === 0) return;
    if (moveIndex < solution.moves.length) savePlayback(solution, moveIndex);
    else clearPlayback(solution.id);
  }, [solution, moveIndex, isEnabled, savePlayback, clearPlayback]);
}
