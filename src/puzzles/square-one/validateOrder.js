import { findIndices } from '../arrays';
import { joinColors } from '../text';
import {
  getSlotCount,
  hasOnlyKnownPieces,
  isCorner,
  LAYER_NAMES,
  MIDDLE_INDEX,
  MIDDLE_SHAPES,
  parseOrder,
  PIECES,
  SLOT_COUNT,
} from './layers';

const MAX_NAMED_PIECE_COUNT = 2;

/** Returns a `formatColorText` template such as "{U}, {F} and {L} corner". */
export function getPieceName(piece) {
  return `${joinColors([...piece])} ${isCorner(piece) ? 'corner' : 'edge'}`;
}

function findOverfullLayers(layers) {
  return LAYER_NAMES.flatMap((name, layerIndex) => {
    if (layers[name].length === SLOT_COUNT) return [];
    return {
      code: 'overfull',
      message: `The ${name} layer holds more than fits in a full circle. Take a piece out.`,
      stickerIndices: Array.from({ length: SLOT_COUNT }, (_, i) => layerIndex * SLOT_COUNT + i),
    };
  });
}

function fillsAdjacentSlots([first, second]) {
  const isSameLayer = first < SLOT_COUNT === second < SLOT_COUNT;
  return isSameLayer && [1, SLOT_COUNT - 1].includes(second - first);
}

function findMisplacedPieces({ top, bottom }) {
  return PIECES.flatMap((piece) => {
    const stickerIndices = findIndices([...top, ...bottom], (other) => other === piece);
    const name = getPieceName(piece);
    if (stickerIndices.length > getSlotCount(piece)) {
      return { code: 'duplicatePiece', message: `The ${name} is there twice.`, stickerIndices };
    }
    if (isCorner(piece) && stickerIndices.length > 0 && !fillsAdjacentSlots(stickerIndices)) {
      const message = `The ${name} is not in one piece. Take it out and add it again.`;
      return { code: 'splitCorner', message, stickerIndices };
    }
    return [];
  });
}

function describeMissingPieces(pieces) {
  if (pieces.length > MAX_NAMED_PIECE_COUNT) return `${pieces.length} pieces are still missing.`;
  return pieces.map((piece) => `The ${getPieceName(piece)} is missing.`).join(' ');
}

function findBlanks({ top, bottom, middle }) {
  const slots = [...top, ...bottom];
  const missingPieces = PIECES.filter((piece) => !slots.includes(piece));
  const problems = [];
  if (missingPieces.length > 0) {
    const stickerIndices = findIndices(slots, (piece) => piece === null);
    const message = describeMissingPieces(missingPieces);
    problems.push({ code: 'unentered', message, stickerIndices });
  }
  if (!MIDDLE_SHAPES.includes(middle)) {
    const message = 'Choose the shape of the middle layer.';
    problems.push({ code: 'unentered', message, stickerIndices: [MIDDLE_INDEX] });
  }
  return problems;
}

/**
 * Returns the problems of the first check that fails, with messages as `formatColorText` templates.
 * Every arrangement of the 16 pieces is solvable, whatever its parity.
 */
export function validateOrder(sq1Order) {
  if (!hasOnlyKnownPieces(sq1Order)) {
    const message = 'One of these is not a Square-1 piece. Clear the entry and start again.';
    return [{ code: 'unknownPiece', message, stickerIndices: [] }];
  }
  const layers = parseOrder(sq1Order);
  for (const check of [findOverfullLayers, findMisplacedPieces, findBlanks]) {
    const problems = check(layers);
    if (problems.length > 0) return problems;
  }
  return [];
}
