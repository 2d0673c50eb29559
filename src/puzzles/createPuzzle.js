import SOLIDS from '../data/solids.json';
import { describeHold } from './describeHold';
import { createGeometry } from './geometry/createGeometry';
import { createShape } from './geometry/createShape';
import { applyPermutation, createRotations, resolveTurn } from './geometry/permutations';
import { memoize } from './memoize';

function createStateMethods(puzzleId, { faces, facesByCode, stickers }) {
  return {
    createSolvedState: () => ({ puzzleId, stickers: stickers.map(({ faceCode }) => faceCode) }),
    createEntryState: () => ({
      puzzleId,
      stickers: stickers.map(({ faceCode }, index) =>
        facesByCode[faceCode].centerStickerIndex === index ? faceCode : null,
      ),
    }),
    isSolved: (state) =>
      faces.every(({ stickerIndices }) => {
        const faceColor = state.stickers[stickerIndices[0]];
        return faceColor !== null && stickerIndices.every((i) => state.stickers[i] === faceColor);
      }),
    getStickerCodes: (state) => state.stickers,
  };
}

function createMoveMethods(puzzleId, geometry, notation) {
  const resolveMove = memoize((move) => {
    const turn = notation.parseMove(move);
    const resolvedTurn = turn && resolveTurn(geometry, turn);
    if (!resolvedTurn?.permutation) {
      throw new RangeError(`move "${move}" is not valid for puzzle "${puzzleId}"`);
    }
    return resolvedTurn;
  });
  const getMovePermutation = (move) => resolveMove(move).permutation;

  return {
    getMovePermutation,
    applyMoves: (state, moves) => ({
      ...state,
      stickers: moves.map(getMovePermutation).reduce(applyPermutation, state.stickers),
    }),
    invertMoves: (moves) => moves.map(notation.invertMove).reverse(),
    parseMoves: (text) => {
      const moves = text.split(/\s+/).filter(Boolean);
      moves.forEach(resolveMove);
      return moves;
    },
    countMoves: (moves) => moves.filter((move) => !resolveMove(move).isRotation).length,
    getMotions: (state, move) => resolveMove(move).motions,
    describeMove: notation.describeMove,
    notationGuide: notation.guide,
  };
}

/**
 * Builds a puzzle from its JSON `definition`. `createNotation(geometry)` returns
 * `{ parseMove, invertMove, describeMove, guide }`, where `parseMove(move)` returns a turn (see
 * `resolveTurn`) or null.
 */
export function createPuzzle(definition, { createNotation }) {
  const geometry = createGeometry(definition.geometry);
  const getFixedShape = memoize(() => createShape(geometry, definition.geometry));
  return {
    ...definition,
    geometry,
    defaultView: SOLIDS[definition.geometry.solid].defaultView,
    ...createStateMethods(definition.id, geometry),
    ...createMoveMethods(definition.id, geometry, createNotation(geometry)),
    getShape: () => getFixedShape(),
    getRotations: memoize(() => createRotations(geometry)),
    describeHold: (state, palette, faceCode) => describeHold(geometry, state, palette, faceCode),
  };
}
