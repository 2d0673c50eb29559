import { FACE_CODES } from '../cube/cubeLayout';

const AXIS_CODES = 'URF';
const SUFFIXES_BY_TURN_COUNT = { 1: '', 2: '2', 3: "'" };
const FULL_TURN_COUNT = 4;

export const TURN_COUNTS = [1, 2, 3];
export const ALL_AXES = AXIS_CODES;
export const NO_AXES = '';

/**
 * Returns the move that turns the outer `depth` layers of a face by `turnCount` clockwise quarter
 * turns. `face` is an index into FACE_CODES; `turnIndex` and `axis` are as in search/moves.js.
 */
export function createMove({ face, depth, turnCount }) {
  const block = `${depth > 2 ? depth : ''}${FACE_CODES[face]}${depth > 1 ? 'w' : ''}`;
  return {
    name: block + SUFFIXES_BY_TURN_COUNT[turnCount],
    face,
    depth,
    turnCount,
    isQuarterTurn: turnCount !== 2,
    turnIndex: (depth - 1) * FACE_CODES.length + face,
    axis: AXIS_CODES[face % AXIS_CODES.length],
  };
}

export function invertMove(move) {
  return createMove({ ...move, turnCount: FULL_TURN_COUNT - move.turnCount });
}

/**
 * Lists every half turn of up to `quarterAxesByDepth.length` layers, and the quarter turns about the
 * axes that the entry for their depth names. For example, `['UR', NO_AXES]` has R and Fw2, but not F.
 */
export function listBlockMoves(quarterAxesByDepth) {
  return quarterAxesByDepth.flatMap((quarterAxes, depthIndex) =>
    FACE_CODES.flatMap((_, face) =>
      TURN_COUNTS.map((turnCount) => createMove({ face, depth: depthIndex + 1, turnCount })),
    ).filter(({ isQuarterTurn, axis }) => !isQuarterTurn || quarterAxes.includes(axis)),
  );
}

/**
 * Turning either half of an even cube is the same but for a rotation of the whole cube. Returns true
 * for the half that a stage can leave out if that rotation preserves its goal.
 */
export function isSecondHalfTurn({ face, depth }, size) {
  return 2 * depth === size && face >= AXIS_CODES.length;
}

/** Returns the indices in `moves` of those that `subset` also has. */
export function listMoveIndices(moves, subset) {
  return subset.map(({ name }) => moves.findIndex((move) => move.name === name));
}

/**
 * Combines the turns of one block within each run of moves on the same axis. A combined move keeps
 * the position and the extra fields of its first part.
 */
export function mergeMoves(moves) {
  const mergedMoves = [];
  for (const move of moves) {
    const index = findMergeIndex(mergedMoves, move);
    if (index === -1) {
      mergedMoves.push(move);
      continue;
    }
    const earlierMove = mergedMoves[index];
    const turnCount = (earlierMove.turnCount + move.turnCount) % FULL_TURN_COUNT;
    if (turnCount === 0) mergedMoves.splice(index, 1);
    else mergedMoves[index] = { ...earlierMove, ...createMove({ ...move, turnCount }) };
  }
  return mergedMoves;
}

function findMergeIndex(moves, { axis, turnIndex }) {
  for (let index = moves.length - 1; index >= 0 && moves[index].axis === axis; index--) {
    if (moves[index].turnIndex === turnIndex) return index;
  }
  return -1;
}
