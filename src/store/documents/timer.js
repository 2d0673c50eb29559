import { listPuzzles } from '../../puzzles/catalog';
import { parseMap } from '../storedFormat';

const DEFAULT_PUZZLE_ID = '333';

/** `{ puzzleId, sessionIds: { [puzzleId]: sessionId } }`: what the Timer has selected. */
export const timerDocument = {
  key: 'timer',
  migrations: [],

  parse: (data, reportInvalid) => ({
    puzzleId: listPuzzles().find(({ id }) => id === data?.puzzleId)?.id ?? DEFAULT_PUZZLE_ID,
    sessionIds: parseMap(data?.sessionIds, (id) => typeof id === 'string', reportInvalid),
  }),

  merge: (current, imported) => ({
    puzzleId: current.puzzleId,
    sessionIds: { ...imported.sessionIds, ...current.sessionIds },
  }),

  createActions: (updateValue) => ({
    selectTimerPuzzle: (puzzleId) =>
      updateValue((timer) => (timer.puzzleId === puzzleId ? timer : { ...timer, puzzleId })),

    selectSession: ({ id, puzzleId }) =>
      updateValue(({ sessionIds }) => ({
        puzzleId,
        sessionIds: { ...sessionIds, [puzzleId]: id },
      })),
  }),
};
