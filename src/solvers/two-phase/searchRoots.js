import { getPuzzle } from '../../puzzles/catalog';
import { invertCube, multiplyCubes } from '../cube/cube';
import { FACE_MOVES, getMoveCube } from '../cube/cubeMoves';
import { conjugateCube, IDENTITY_SYMMETRY, mapFaceMove } from '../cube/cubeSymmetry';
import { canFollowMove } from '../search/moves';
import { invertPermutation } from '../search/orbit';
import { FLIP, SLICE, TWIST } from './phase1Tables';

/**
 * A root is a cube whose solutions convert to solutions of the original. More roots offer more short
 * phase 1 solutions. It is `{ cube, preMoves, inverseRotation, isInverted }`:
 * - the cube may be rotated so that another axis takes the role of U-D;
 * - it may be inverted, and the solution is then inverted back;
 * - pre-moves may be applied before the cube's own scramble, and then end the solution.
 */

// The two rotations about the URF corner, which are inverses of each other.
const CORNER_ROTATION = 'RFULBD';
const INVERSE_CORNER_ROTATION = 'FURBDL';

// A first pre-move from phase 2 would not change the phase 1 coordinates.
const FIRST_PRE_MOVES = FACE_MOVES.filter(({ name }) => /^[RFLB]$/.test(name));

export function createRoot(cube, inverseRotation = IDENTITY_SYMMETRY) {
  return { cube, preMoves: [], inverseRotation, isInverted: false };
}

/** Returns the six roots without pre-moves: three axes, each also inverted. */
export function listAxisRoots(cube) {
  const roots = [
    createRoot(cube),
    createRoot(conjugateCube(cube, CORNER_ROTATION), INVERSE_CORNER_ROTATION),
    createRoot(conjugateCube(cube, INVERSE_CORNER_ROTATION), CORNER_ROTATION),
  ];
  return [
    ...roots,
    ...roots.map((root) => ({ ...root, cube: invertCube(root.cube), isInverted: true })),
  ];
}

function prependPreMove({ cube, preMoves, inverseRotation, isInverted }, move) {
  return {
    cube: multiplyCubes(getMoveCube(move.name), cube),
    preMoves: [move, ...preMoves],
    inverseRotation,
    isInverted,
  };
}

function listPrependableMoves({ preMoves }, moves) {
  return moves.filter((move) => preMoves.length === 0 || canFollowMove(move, preMoves[0]));
}

function createStart(root, listRoots) {
  const { corners, edges } = root.cube;
  let endings = null;
  return {
    twist: TWIST.encode(corners),
    flip: FLIP.encode(edges),
    slice: SLICE.encode(edges),
    // Lazy, because most starts never reach phase 2.
    getEndings() {
      endings ??= listRoots().map((endingRoot) => ({
        root: endingRoot,
        cornerSlots: invertPermutation(endingRoot.cube.corners.permutation),
        edgeSlots: invertPermutation(endingRoot.cube.edges.permutation),
      }));
      return endings;
    },
  };
}

/**
 * Returns the phase 1 starts that add `preMoveCount` pre-moves to `root`. A start has the phase 1
 * coordinates and `getEndings()`, the phase 2 inputs of the roots that share those coordinates.
 */
export function listStarts(root, preMoveCount) {
  if (preMoveCount === 0) return [createStart(root, () => [root])];
  if (preMoveCount > 1) {
    return listPrependableMoves(root, FACE_MOVES).flatMap((move) =>
      listStarts(prependPreMove(root, move), preMoveCount - 1),
    );
  }
  return listPrependableMoves(root, FIRST_PRE_MOVES).map((move) => {
    // A quarter turn and its inverse differ by a phase 2 move, so they share the coordinates.
    const clockwiseRoot = prependPreMove(root, move);
    const inverseMove = FACE_MOVES.find(({ name }) => name === `${move.name}'`);
    return createStart(clockwiseRoot, () => [clockwiseRoot, prependPreMove(root, inverseMove)]);
  });
}

/** Converts `moveNames`, which solve the cube of `root`, to a solution of the original cube. */
export function convertRootSolution({ preMoves, inverseRotation, isInverted }, moveNames) {
  const moves = [...moveNames, ...preMoves.map(({ name }) => name)].map((name) =>
    mapFaceMove(name, inverseRotation),
  );
  return isInverted ? getPuzzle('333').invertMoves(moves) : moves;
}
