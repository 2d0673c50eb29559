// A sticker code names a color, not the face it belongs on. These functions return the solved
// stickers that a state leads to, whatever its orientation and its maker's color arrangement.

export function inferSolvedFromCenters({ stickers: positions, facesByCode }, stickers) {
  return positions.map(({ faceCode }) => stickers[facesByCode[faceCode].centerStickerIndex]);
}

/** Returns, for each face, the multicolored pieces whose last face it is. */
function groupPiecesByLastFace({ faces, pieces, stickers }) {
  return faces.map(({ stickerIndices }) =>
    stickerIndices
      .map((index) => pieces[stickers[index].pieceIndex])
      .filter((piece) => piece.stickerIndices.length > 1)
      .filter((piece) => Math.max(...piece.stickerIndices) <= stickerIndices.at(-1)),
  );
}

/**
 * Assigns colors to faces by backtracking, so that `stickers` lacks as few of the solved pieces as
 * possible. Returns null if it lacks more than `maxMissingCount` under every assignment.
 */
export function inferSolvedFromPieces(pieceModel, stickers, maxMissingCount = 0) {
  const { geometry, identifyPiece, stickerOrbitCount } = pieceModel;
  const { faces, pieces, stickers: positions } = geometry;
  const enteredKeys = new Set(pieces.map((piece) => identifyPiece(piece, (i) => stickers[i]).key));
  const piecesByLastFace = groupPiecesByLastFace(geometry);
  const colorsByFace = {};
  const getSolvedColor = (index) => colorsByFace[positions[index].faceCode];
  const isMissing = (piece) => !enteredKeys.has(identifyPiece(piece, getSolvedColor).key);

  function assignColors(faceIndex, unusedColors, allowedMissingCount) {
    if (faceIndex === faces.length) return true;
    // With one orbit, every rotation of an assignment fits equally well, so any color can be first.
    const isFree = faceIndex === 0 && stickerOrbitCount === 1;
    return (isFree ? unusedColors.slice(0, 1) : unusedColors).some((color) => {
      colorsByFace[faces[faceIndex].code] = color;
      const missingCount = piecesByLastFace[faceIndex].filter(isMissing).length;
      if (missingCount > allowedMissingCount) return false;
      const otherColors = unusedColors.filter((other) => other !== color);
      return assignColors(faceIndex + 1, otherColors, allowedMissingCount - missingCount);
    });
  }

  const colors = faces.map(({ code }) => code);
  for (let missingCount = 0; missingCount <= maxMissingCount; missingCount++) {
    if (assignColors(0, colors, missingCount)) return positions.map((_, i) => getSolvedColor(i));
  }
  return null;
}
