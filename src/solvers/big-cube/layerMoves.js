/** A layer move turns one layer alone, as a swipe in Free play does: `R`, `2R` or `3R`. */
import { memoizeFunction } from '../../puzzles/memoizeFunction';
import { FACE_CODES } from '../cube/cubeLayout';
import { createRange } from '../search/coordinates';
import { ALL_AXES, createMove, invertMove, mergeMoves, TURN_COUNTS } from './blockMoves';

function createLayerMove(face, depth, turnCount) {
  const block = createMove({ face, depth, turnCount });
  if (depth === 1) return { name: block.name, blockMoves: [block] };
  return {
    name: `${depth}${createMove({ face, depth: 1, turnCount }).name}`,
    blockMoves: [block, invertMove(createMove({ face, depth: depth - 1, turnCount }))],
  };
}

/** Returns the moves of each layer. A middle layer is counted from the top, right or front only. */
const listLayers = memoizeFunction((size) =>
  FACE_CODES.flatMap((code, face) => {
    const layerCount = ALL_AXES.includes(code) ? Math.ceil(size / 2) : Math.floor(size / 2);
    return createRange(layerCount).map((layer) =>
      TURN_COUNTS.map((turnCount) => createLayerMove(face, layer + 1, turnCount)),
    );
  }),
);

/** Returns the names of the layer moves, in the form of `puzzle.moveGroups`. */
export const listLayerMoveGroups = memoizeFunction((size) =>
  listLayers(size).map((moves) => moves.map(({ name }) => name)),
);

/** Returns the outer-block turns that equal the layer moves `names`. */
export function convertToBlockMoves(size, names) {
  const layerMoves = listLayers(size).flat();
  const blockMoves = names.flatMap(
    (name) => layerMoves.find((move) => move.name === name).blockMoves,
  );
  return mergeMoves(blockMoves).map(({ name }) => name);
}
