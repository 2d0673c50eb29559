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

function isStarted(playback) {
  return playback !== null && playback.moveIndex > 0;
}

function serializeState({ puzzleId, stickers, dials, sq1Order }) {
  return JSON.stringify([puzzleId, stickers, dials, sq1Order]);
}

/** Returns true if `playback` is past its first move and solves `state`, whatever its source. */
export function isStartedFrom(playback, state) {
  return isStarted(playback) && serializeState(playback.solution.state) === serializeState(state);
}

/**
 * A solution that the user has started to follow is not replaced by one from Free play or Stats,
 * nor by merely opening another solution of the same state.
 */
function canReplacePlayback(playback, solution, moveIndex) {
  if (!isStarted(playback) || playback.solution.id === solution.id) return true;
  if (isStartedFrom(playback, solution.state)) return moveIndex > 0;
  return ['typed', 'scan'].includes(solution.state.source);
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
        canReplacePlayback(playback, solution, moveIndex) ? { solution, moveIndex } : playback,
      ),
    clearPlayback: (solutionId) =>
      updateValue((playback) => (playback?.solution.id === solutionId ? null : playback)),
  }),
};
