import METHODS from '../../data/methods.json';
import { formatColorText } from '../../puzzles/palette';
import { formatMoveCount } from '../../puzzles/text';

const CUBE_FACE_COUNT = 6;

export function getPuzzleNoun(puzzle) {
  return puzzle.faceCount === CUBE_FACE_COUNT ? 'cube' : 'puzzle';
}

export function getMethodTitle(method) {
  return METHODS[method]?.name ?? 'Solution';
}

export function formatStageLabel({ name, detail }, palette) {
  return detail ? `${name} · ${formatColorText(detail, palette)}` : name;
}

/** Returns `{ title, message }` for the end of a timeline. It says "Solved" only if that is so. */
export function describeEnd({ puzzle, moves, states, moveCounts }, endLabel) {
  const title = endLabel ?? (puzzle.isSolved(states.at(-1)) ? 'Solved' : 'Finished');
  const message =
    moves.length === 0
      ? 'There is nothing to turn.'
      : `That took ${formatMoveCount(moveCounts.at(-1))}.`;
  return { title, message };
}
