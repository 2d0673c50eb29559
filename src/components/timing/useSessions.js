import { useMemo } from 'react';
import { useAppStore } from '../../store/useAppStore';
import { selectSolves } from '../../times/timeEntry';

/** Returns the sessions of a puzzle, each with its `solveCount`. */
export function useSessions(puzzleId) {
  const sessions = useAppStore((store) => store.sessions);
  const times = useAppStore((store) => store.times);
  return useMemo(() => {
    const counts = new Map();
    for (const { sessionId } of selectSolves(times, { puzzleId })) {
      counts.set(sessionId, (counts.get(sessionId) ?? 0) + 1);
    }
    return sessions
      .filter((session) => session.puzzleId === puzzleId)
      .map((session) => ({ ...session, solveCount: counts.get(session.id) ?? 0 }));
  }, [sessions, times, puzzleId]);
}
