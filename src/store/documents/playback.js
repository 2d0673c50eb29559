import { listPuzzles } from '../../puzzles/catalog';
import { isPlainObject } from '../storedFormat';

function isValidSolution({ puzzleId, state, moves, stages }) {
  return (
    listPuzzles().some((puzzle) => puzzle.id === puzzleId) &&
    state?.puzzleId === puzzleId &&
    Array.isArray(moves) &&
    moves.every((move) => typeof move === 'string') &&
    Array.isArray(stages) &&
    stages.every(isPlainObject)
  );
}

function isValidPlayback(playback) {
  if (!isPlainObject(playback?.solution) || !isValidSolution(playback.solution)) return false;
  const { solution, moveIndex } = playback;
  return Number.isInteger(moveIndex) && moveIndex >= 0 && moveIndex < solution.moves.length;
}

/** A solution from Free play or Stats must not replace one that the user has started to follow. */
function canReplacePlayback(playback, solution) {
  const isStarted = playback !== null && playback.moveIndex > 0;
  const isEntered = ['typed', 'scan'].includes(solution.state.source);
  return !isStarted || isEntered || playback.solution.id === solution.id;
}

/** `{ solution, moveIndex }` of the unfinished solution, or null. */
export const playbackDocument = {
  key: 'playback',
  migrations: [],

  parse(data, reportInvalid) {
    if (isValidPlayback(data)) return data;
    if (data !== undefined && data !== null) reportInvalid();
    return null;
  },

  merge: (current, imported) => current ?? imported,

  createActions: (updateValue) => ({
    savePlayback: (solution, moveIndex) =>
      updateValue((playback) =>
        canReplacePlayback(playback, solution) ? { solution, moveIndex } : playback,
      ),
    clearPlayback: (solutionId) =>
      updateValue((playback) => (playback?.solution.id === solutionId ? null : playback)),
  }),
};
