import { memoizeFunction } from '../memoizeFunction';

// A sticker code names a color, not the face it belongs on. These functions return the solved
// stickers that a state leads to, whatever its orientation and its maker's color arrangement.

export function inferSolvedFromCenters({ stickers: positions, facesByCode }, stickers) {
  return positions.map(({ faceCode }) => stickers[facesByCode[faceCode].centerStickerIndex]);
}

/** Returns the colors that `placements` read from `stickers`, as nested objects keyed by color. */
function createColorTrie(placements, stickers) {
  const root = {};
  for (let placementIndex = 0; placementIndex < placements.length; placementIndex++) {
    const sourceIndices = placements[placementIndex];
    let node = root;
    for (let slot = 0; slot < sourceIndices.length; slot++) {
      const color = stickers[sourceIndices[slot]];
      node[color] ??= {};
      node = node[color];
    }
  }
  return root;
}

/**
 * Assigns colors to faces by backtracking, so that `stickers` lacks as few of the solved pieces as
 * possible. Returns null if it lacks more than `maxMissingCount` under every assignment.
 *
 * Each position has a trie of the entered pieces that can reach it, and descends one level for each
 * of its faces, so a piece is known to be missing before all of its faces have a color.
 */
export function inferSolvedFromPieces(pieceModel, stickers, maxMissingCount = 0) {
  const { geometry, listPlacements, stickerOrbitCount } = pieceModel;
  const { faces, stickers: positions } = geometry;
  const pieces = geometry.pieces.filter(({ stickerIndices }) => stickerIndices.length > 1);
  const getTrie = memoizeFunction((placements) => createColorTrie(placements, stickers));
  const tries = pieces.map((piece) => getTrie(listPlacements(piece)));
  const pieceIndicesByFace = faces.map(({ stickerIndices }) =>
    stickerIndices
      .map((index) => pieces.indexOf(geometry.pieces[positions[index].pieceIndex]))
      .filter((pieceIndex) => pieceIndex >= 0),
  );
  const colorsByFace = {};

  /** `nodes` holds the trie node of each position, which is undefined once its piece is missing. */
  function assignColors(faceIndex, unusedColors, nodes, allowedMissingCount) {
    if (faceIndex === faces.length) return true;
    const pieceIndices = pieceIndicesByFace[faceIndex].filter((index) => nodes[index]);
    // With one orbit, every rotation of an assignment fits equally well, so any color can be first.
    const isFree = faceIndex === 0 && stickerOrbitCount === 1;
    return (isFree ? unusedColors.slice(0, 1) : unusedColors).some((color) => {
      let remainingCount = allowedMissingCount;
      for (let i = 0; i < pieceIndices.length; i++) {
        if (!nodes[pieceIndices[i]][color] && --remainingCount < 0) return false;
      }
      const nextNodes = nodes.slice();
      for (const index of pieceIndices) nextNodes[index] = nodes[index][color];
      colorsByFace[faces[faceIndex].code] = color;
      const otherColors = unusedColors.filter((other) => other !== color);
      return assignColors(faceIndex + 1, otherColors, nextNodes, remainingCount);
    });
  }

  const colors = faces.map(({ code }) => code);
  for (let missingCount = 0; missingCount <= maxMissingCount; missingCount++) {
    if (assignColors(0, colors, tries, missingCount)) {
      return positions.map(({ faceCode }) => colorsByFace[faceCode]);
    }
  }
  return null;
}
