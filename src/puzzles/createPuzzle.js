import SOLIDS from '../data/solids.json';
import { describeHold } from './describeHold';
import { createGeometry } from './geometry/createGeometry';
import { createShape } from './geometry/createShape';
import { applyPermutation, createRotations, resolveTurn } from './geometry/permutations';
import { memoizeFunction } from './memoizeFunction';
import { createPalette, formatColorText } from './palette';
import { createValidator } from './validation/createValidator';
import { findFix } from './validation/findFix';
import { createPieceModel } from './validation/pieceModel';

export function createStateMethods(puzzleId, { faces, facesByCode, stickers }) {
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

/**
 * Returns the move methods of a puzzle whose moves permute stickers. `resolveParsedMove(turn)`
 * receives a result of `notation.parseMove` and returns `{ permutation, motions, isRotation }`.
 */
export function createMoveMethods(puzzleId, notation, resolveParsedMove) {
  const resolveMove = memoizeFunction((move) => {
    const turn = notation.parseMove(move);
    const resolvedTurn = turn && resolveParsedMove(turn);
    if (!resolvedTurn?.permutation) {
      throw new RangeError(`move "${move}" is not valid for puzzle "${puzzleId}"`);
    }
    return resolvedTurn;
  });
  const getMovePermutation = (move) => resolveMove(move).permutation;

  return {
    moveGroups: notation.moveGroups,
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

function createValidationMethods(colorSchemeId, geometry, moveMethods, invariants) {
  const { moveGroups, getMovePermutation } = moveMethods;
  const defaultPalette = createPalette(colorSchemeId);
  const getPieceModel = memoizeFunction(() =>
    createPieceModel(
      geometry,
      moveGroups.map(([move]) => getMovePermutation(move)),
    ),
  );
  const getValidator = memoizeFunction(() => createValidator(getPieceModel(), invariants));

  return {
    getPieceModel,
    readPieces: (state) => getValidator().readPieces(state.stickers),
    inferSolvedStickers: (state) => getValidator().readPieces(state.stickers).solvedStickers,
    validateState: (state, palette = defaultPalette) =>
      getValidator()
        .findProblems(state.stickers)
        .map((problem) => ({ ...problem, message: formatColorText(problem.message, palette) })),
    suggestFix: (state, palette = defaultPalette) => {
      const fix = findFix(geometry, state.stickers, getValidator().isLegal);
      if (!fix) return null;
      return {
        message: formatColorText(fix.message, palette),
        state: { ...state, stickers: fix.stickers },
        stickerIndices: fix.stickerIndices,
      };
    },
  };
}

/**
 * Builds a puzzle from its JSON `definition`. `createNotation(geometry)` returns
 * `{ parseMove, invertMove, describeMove, moveGroups, guide }`: `parseMove(move)` returns a turn
 * (see `resolveTurn`) or null, and `moveGroups` lists the turns of each block, enough to reach every
 * state. `invariants` are the rules that a set of real pieces can still break (see invariants.js).
 */
export function createPuzzle(definition, { createNotation, invariants }) {
  const geometry = createGeometry(definition.geometry);
  const moveMethods = createMoveMethods(definition.id, createNotation(geometry), (turn) =>
    resolveTurn(geometry, turn),
  );
  const getFixedShape = memoizeFunction(() => createShape(geometry, definition.geometry));
  return {
    ...definition,
    geometry,
    defaultView: SOLIDS[definition.geometry.solid].defaultView,
    ...createStateMethods(definition.id, geometry),
    ...moveMethods,
    ...createValidationMethods(definition.colorSchemeId, geometry, moveMethods, invariants),
    getShape: () => getFixedShape(),
    getRotations: memoizeFunction(() => createRotations(geometry)),
    describeHold: (state, palette, faceCode) =>
      describeHold(geometry, state, palette, faceCode, { entryHold: definition.entryHold }),
  };
}
