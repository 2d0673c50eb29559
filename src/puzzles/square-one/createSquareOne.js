import { createPalette, formatColorText } from '../palette';
import { formatOrder, parseOrder, sliceLayers, SOLVED_ORDER, turnLayers } from './layers';
import {
  describeMove,
  invertMove,
  NOTATION_GUIDE,
  parseMoves,
  parseTurn,
  SLICE_MOVE,
} from './notation';
import { DEFAULT_VIEW, getMotions, getShape, STICKER_CODES } from './shape';
import { validateOrder } from './validateOrder';

const HOLD_TEMPLATE = 'Short {F} part of the middle layer facing you, on the left';

function applyMove(layers, move) {
  return move === SLICE_MOVE ? sliceLayers(layers) : turnLayers(layers, parseTurn(move));
}

/** Builds the Square-1. `applyMoves` throws a RangeError for a slice that a corner blocks. */
export function createSquareOne(definition) {
  const { id: puzzleId, colorSchemeId } = definition;
  return {
    ...definition,
    defaultView: DEFAULT_VIEW,
    createSolvedState: () => ({ puzzleId, sq1Order: SOLVED_ORDER }),
    createEntryState: () => ({ puzzleId, sq1Order: formatOrder(parseOrder('')) }),
    isSolved: ({ sq1Order }) => sq1Order === SOLVED_ORDER,
    getStickerCodes: () => STICKER_CODES,
    applyMoves: (state, moves) => ({
      ...state,
      sq1Order: formatOrder(moves.reduce(applyMove, parseOrder(state.sq1Order))),
    }),
    invertMoves: (moves) => moves.map(invertMove).reverse(),
    parseMoves,
    countMoves: (moves) => moves.length,
    validateState: ({ sq1Order }, palette = createPalette(colorSchemeId)) =>
      validateOrder(sq1Order).map((problem) => ({
        ...problem,
        message: formatColorText(problem.message, palette),
      })),
    suggestFix: () => null,
    describeMove,
    notationGuide: NOTATION_GUIDE,
    describeHold: (state, palette) => formatColorText(HOLD_TEMPLATE, palette),
    getShape,
    getMotions,
  };
}
