import { isValidSession } from '../../times/timeEntry';
import { parseList } from '../storedFormat';

export const SESSIONS_KEY = 'sessions';
export const DEFAULT_SESSION_NAME = 'Main';
const RECOVERED_SESSION_NAME = 'Recovered';

export const SESSIONS_FORMAT = {
  migrations: [],
  parse: (data, reportInvalid) => parseList(data, isValidSession, reportInvalid),
};

/** Returns the session that receives a puzzle's solves, or undefined before its first solve. */
export function getCurrentSession({ sessions, timer }, puzzleId) {
  const puzzleSessions = sessions.filter((session) => session.puzzleId === puzzleId);
  return puzzleSessions.find(({ id }) => id === timer.sessionIds[puzzleId]) ?? puzzleSessions[0];
}

/** Returns a session for each `sessionId` in `times` that `sessions` lacks. */
export function createMissingSessions(sessions, times) {
  const knownIds = new Set(sessions.map(({ id }) => id));
  const missingSessions = [];
  let previousId = null;
  times.forEach((entry) => {
    // Comparing two ids is cheaper than hashing one, and a session's entries come in runs.
    if (entry.sessionId === previousId || entry.source !== 'timer') return;
    const { sessionId, puzzleId, createdAt } = entry;
    previousId = sessionId;
    if (knownIds.has(sessionId)) return;
    knownIds.add(sessionId);
    missingSessions.push({ id: sessionId, puzzleId, name: RECOVERED_SESSION_NAME, createdAt });
  });
  return missingSessions;
}
