import { DIAL_COUNT, flipDials, turnDials } from './dials';
import {
  describeMove,
  FLIP_MOVE,
  invertMove,
  NOTATION_GUIDE,
  parseMoves,
  parseTurn,
} from './notation';
import { createShapeMethods } from './shape';
import { validateDials } from './validateDials';

function applyMove(dials, move) {
  return move === FLIP_MOVE ? flipDials(dials) : turnDials(dials, parseTurn(move));
}

function isSolved({ dials }) {
  return dials.every((hour) => hour === 0);
}

function describeHold(state) {
  return isSolved(state)
    ? 'Either side facing you, 12 o’clock on top'
    : 'Face the side whose dials match the blue clock, 12 o’clock on top';
}

/** Builds the Clock. Its parts have fixed colors, so it reads no palette. */
export function createClock(definition) {
  const createState = (hour) => ({
    puzzleId: definition.id,
    dials: new Array(DIAL_COUNT).fill(hour),
  });

  return {
    ...definition,
    ...createShapeMethods(),
    defaultView: { yaw: 0, pitch: 0.2 },
    // The shape is two clocks at different heights, which share no shadow or glow.
    hidesBackdrop: true,
    createSolvedState: () => createState(0),
    createEntryState: () => createState(null),
    isSolved,
    getStickerCodes: () => [],
    applyMoves: (state, moves) => ({ ...state, dials: moves.reduce(applyMove, state.dials) }),
    invertMoves: (moves) => moves.map(invertMove).reverse(),
    parseMoves,
    countMoves: (moves) => moves.filter((move) => move !== FLIP_MOVE).length,
    validateState: ({ dials }) => validateDials(dials),
    suggestFix: () => null,
    describeMove,
    notationGuide: NOTATION_GUIDE,
    describeHold,
  };
}
