import { groupItems, haveSameItems } from '../arrays';
import { getKindName, joinColors } from '../text';
import { listStickerIndices } from './pieceModel';

function getColors({ stickerIndices }, stickers) {
  return stickerIndices.map((index) => stickers[index]);
}

function describeImpossiblePiece(piece, stickers, solvedPieceColors) {
  const colors = getColors(piece, stickers);
  const kindName = getKindName(piece.kind);
  const repeatedColor = colors.find((color, index) => colors.indexOf(color) !== index);
  if (repeatedColor) return `No ${kindName} has {${repeatedColor}} on it twice.`;
  if (colors.length === 1) return `A ${joinColors(colors)} ${kindName} cannot be in that position.`;
  return solvedPieceColors.some((other) => haveSameItems(other, colors))
    ? `The ${joinColors(colors)} ${kindName} cannot sit that way round.`
    : `No ${kindName} is ${joinColors(colors)}.`;
}

function createImpossibleProblem(impossiblePieces, stickers, solvedPieceColors) {
  const [piece] = impossiblePieces;
  const advice =
    impossiblePieces.length === 1
      ? 'Check the highlighted piece.'
      : `Check the ${impossiblePieces.length} highlighted pieces.`;
  return {
    code: 'impossiblePiece',
    message: `${describeImpossiblePiece(piece, stickers, solvedPieceColors)} ${advice}`,
    stickerIndices: listStickerIndices(impossiblePieces),
  };
}

function createDuplicateProblem(pieces, stickers, expectedCount) {
  const name = `${joinColors(getColors(pieces[0], stickers))} ${getKindName(pieces[0].kind)}`;
  const frequency = pieces.length === 2 ? 'twice' : `${pieces.length} times`;
  const finding =
    expectedCount === 1
      ? `The ${name} appears ${frequency}.`
      : `There are ${pieces.length} ${name}s in these positions instead of ${expectedCount}.`;
  return {
    code: 'duplicatePiece',
    message: `${finding} Check the highlighted pieces.`,
    stickerIndices: listStickerIndices(pieces),
  };
}

/** Reports the pieces that `solvedStickers` does not have, then those that occur too often. */
export function checkPieces(pieceModel, stickers, solvedStickers) {
  const { geometry, colorIndices, identifyPiece } = pieceModel;
  const { pieces } = geometry;
  const groupByKey = (colors) =>
    groupItems(pieces, (piece) => identifyPiece(piece, colors, colorIndices).key);
  const solvedPiecesByKey = groupByKey(solvedStickers);
  const impossiblePieces = [];
  const duplicateProblems = [];
  for (const [key, enteredPieces] of groupByKey(stickers)) {
    const expectedCount = solvedPiecesByKey.get(key)?.length ?? 0;
    if (expectedCount === 0) {
      impossiblePieces.push(...enteredPieces);
    } else if (enteredPieces.length > expectedCount) {
      duplicateProblems.push(createDuplicateProblem(enteredPieces, stickers, expectedCount));
    }
  }
  if (impossiblePieces.length === 0) return duplicateProblems;
  const solvedPieceColors = pieces.map((piece) => getColors(piece, solvedStickers));
  return [
    createImpossibleProblem(impossiblePieces, stickers, solvedPieceColors),
    ...duplicateProblems,
  ];
}
