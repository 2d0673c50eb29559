import { findStageIndex, getMoveNumber } from '../../components/playback/timeline';
import METHODS from '../../data/methods.json';
import { formatColorText } from '../../puzzles/palette';
import { formatMoveCount } from '../../puzzles/text';

const CUBE_FACE_COUNT = 6;

export function getPuzzleNoun(puzzle) {
  return puzzle.faceCount === CUBE_FACE_COUNT ? 'cube' : 'puzzle';
}

/** A puzzle with a single method is titled by its own name. */
export function getPlayerTitle(puzzle, method) {
  return puzzle.methods.length > 1 && METHODS[method] ? METHODS[method].name : puzzle.name;
}

/** Joins the puzzle's name, unless `title` already is that name, and `details`. */
export function formatSubtitle(puzzle, title, ...details) {
  return [...(title === puzzle.name ? [] : [puzzle.name]), ...details].join(' · ');
}

function formatStageLabel({ name, detail }, palette) {
  return detail ? `${name} · ${formatColorText(detail, palette)}` : name;
}

/** Returns the label of each move: its stage or, without several stages, its number. */
export function listMoveLabels(timeline, palette) {
  const { moves, stages, moveCounts } = timeline;
  const stageLabels =
    stages.length > 1 ? stages.map((stage) => formatStageLabel(stage, palette)) : [];
  return moves.map(
    (_, moveIndex) =>
      stageLabels[findStageIndex(stages, moveIndex)] ??
      `Move ${getMoveNumber(timeline, moveIndex)} of ${moveCounts.at(-1)}`,
  );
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
