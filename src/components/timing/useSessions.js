import { useMemo } from 'react';
import { useAppStore } from '../../store/useAppStore';
import { countEntriesBySession } from '../../times/timeEntry';

/** Returns the sessions of a puzzle, each with its `solveCount`. */
export function useSessions(puzzleId) {
  const sessions = useAppStore((store) => store.sessions);
  const times = useAppStore((store) => store.times);
  return useMemo(() => {
    const counts = countEntriesBySession(times);
    return sessions
      .filter((session) => session.puzzleId === puzzleId)
      .map((session) => ({ ...session, solveCount: counts.get(session.id) ?? 0 }));
  }, [sessions, times, puzzleId]);
}
