import { getPuzzle } from '../../puzzles/catalog';
import { joinColors } from '../../puzzles/text';
import { getFaceColor } from '../cube/cubeOrientation';
import { createRange } from '../search/coordinates';
import { CORNER_NAMES, CORNER_STICKERS, EDGE_NAMES, EDGE_STICKERS } from '../cube/cubeLayout';
import { joinStages } from '../solutionStages';
import { CROSS_HALVES, getMoveNames, SLOT_PIECES } from './coordinates';
import { listCandidateMoves } from './f2lSearch';

function listPieceStickers(pieceNames) {
  return pieceNames.flatMap(
    (name) =>
      CORNER_STICKERS[CORNER_NAMES.indexOf(name)] ?? EDGE_STICKERS[EDGE_NAMES.indexOf(name)],
  );
}

function describePair({ state }, slot) {
  const [, edgeName] = SLOT_PIECES[slot];
  return `${joinColors([...edgeName].map((faceCode) => getFaceColor(state, faceCode)))} pair`;
}

function listCrossSteps({ hold, crossMoves, isXCross, steps: [{ slot }] }) {
  const pieceNames = [...CROSS_HALVES.flat(), ...(isXCross ? SLOT_PIECES[slot] : [])];
  const shared = { group: 'cross', slotStickers: listPieceStickers(pieceNames) };
  const color = `{${hold.colorCode}}`;
  return [
    {
      ...shared,
      name: 'Hold',
      detail: `${color} centre to the bottom`,
      moves: hold.rotation,
      isOptional: true,
    },
    {
      ...shared,
      name: isXCross ? 'X-Cross' : 'Cross',
      detail: isXCross ? `${color} cross and first pair` : `${color} edges`,
      moves: getMoveNames(crossMoves),
    },
  ];
}

function listPairSteps({ hold, steps }) {
  return steps.map(({ slot, moves }, index) => ({
    name: `F2L ${index + 1}`,
    detail: describePair(hold, slot),
    group: 'f2l',
    moves: getMoveNames(moves),
    slotStickers: listPieceStickers(SLOT_PIECES[slot]),
  }));
}

/** Returns the `{ moves, stages }` of a complete F2L `candidate` and the steps of its last layer. */
export function createSolution(startState, candidate, lastLayerSteps) {
  // After F2L, each sticker of this state holds the index that it had in `startState`.
  const { stickers: startIndices } = getPuzzle('333').applyMoves(
    { ...startState, stickers: createRange(startState.stickers.length) },
    [...candidate.hold.rotation, ...listCandidateMoves(candidate)],
  );
  const steps = [
    ...listCrossSteps(candidate),
    ...listPairSteps(candidate),
    ...lastLayerSteps.map(({ look, ...step }) => ({
      ...step,
      group: look.set.toLowerCase(),
      slotStickers: look.stickerIndices,
    })),
  ].filter((step) => step.moves.length > 0 || !step.isOptional);

  return joinStages(
    steps.map(({ name, detail, group, moves, slotStickers }) => {
      const stickerIndices = slotStickers.map((index) => startIndices[index]);
      return { name, detail, group, moves, stickerIndices };
    }),
  );
}
