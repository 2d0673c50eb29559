// A sticker code names a color, not the face it belongs on. These functions return the solved
// stickers that a state leads to, whatever its orientation and its maker's color arrangement.

export function inferSolvedFromCenters({ stickers: positions, facesByCode }, stickers) {
  return positions.map(({ faceCode }) => stickers[facesByCode[faceCode].centerStickerIndex]);
}

/** The trie node of a piece that is missing. Its children are all missing too. */
const MISSING_NODE = 0;

/**
 * Returns, in one array, a trie for each of `placementLists` of the `stickerColors` that its
 * placements read. Trie `i` has the root `i + 1`, and a child is at `node * colorCount + color`.
 */
function createColorTries(placementLists, stickerColors, colorCount, maxNodeCount) {
  const children = new Uint16Array(maxNodeCount * colorCount);
  let lastNode = placementLists.length;
  placementLists.forEach((placements, trieIndex) => {
    for (let placementIndex = 0; placementIndex < placements.length; placementIndex++) {
      const sourceIndices = placements[placementIndex];
      let node = trieIndex + 1;
      for (let slot = 0, { length } = sourceIndices; slot < length; slot++) {
        node = children[node * colorCount + stickerColors[sourceIndices[slot]]] ||= ++lastNode;
      }
    }
  });
  return children;
}

/**
 * Returns `inferSolvedFromPieces(stickers, maxMissingCount)`. It assigns colors to faces by
 * backtracking, so that `stickers` lacks as few of the solved pieces as possible, and returns null
 * if it lacks more than `maxMissingCount` under every assignment.
 *
 * Each position has a trie of the entered pieces that can reach it, and descends one level for each
 * of its faces, so a piece is known to be missing before all of its faces have a color.
 */
export function createPieceInference(pieceModel) {
  const { geometry, colorIndices, listPlacements, stickerOrbitCount } = pieceModel;
  const { faces, stickers: positions } = geometry;
  const colorCount = faces.length;
  const faceIndices = positions.map(({ faceCode }) => colorIndices.get(faceCode));
  const pieces = geometry.pieces.filter(({ stickerIndices }) => stickerIndices.length > 1);
  const placementLists = [...new Set(pieces.map(listPlacements))];
  const rootNodes = pieces.map((piece) => placementLists.indexOf(listPlacements(piece)) + 1);
  const maxNodeCount = 1 + placementLists.length + placementLists.flat(2).length;
  const pieceIndicesByFace = faces.map(({ stickerIndices }) =>
    stickerIndices
      .map((index) => pieces.indexOf(geometry.pieces[positions[index].pieceIndex]))
      .filter((pieceIndex) => pieceIndex >= 0),
  );

  return (stickers, maxMissingCount = 0) => {
    const stickerColors = stickers.map((code) => colorIndices.get(code));
    const children = createColorTries(placementLists, stickerColors, colorCount, maxNodeCount);
    const faceCodes = [];

    /** `nodes` holds the trie node of each position, and `usedMask` a bit for each assigned color. */
    function assignColors(faceIndex, usedMask, nodes, allowedMissingCount) {
      if (faceIndex === colorCount) return true;
      const pieceIndices = pieceIndicesByFace[faceIndex];
      const pieceCount = pieceIndices.length;
      const nextNodes = nodes.slice();
      // With one orbit, every rotation of an assignment fits equally well, so any color can be first.
      const endColor = faceIndex === 0 && stickerOrbitCount === 1 ? 1 : colorCount;
      for (let color = 0; color < endColor; color++) {
        if (usedMask & (1 << color)) continue;
        let remainingCount = allowedMissingCount;
        for (let index = 0; index < pieceCount && remainingCount >= 0; index++) {
          const node = nodes[pieceIndices[index]];
          const child = children[node * colorCount + color];
          nextNodes[pieceIndices[index]] = child;
          if (child === MISSING_NODE && node !== MISSING_NODE) remainingCount--;
        }
        if (remainingCount < 0) continue;
        faceCodes[faceIndex] = faces[color].code;
        const nextMask = usedMask | (1 << color);
        if (assignColors(faceIndex + 1, nextMask, nextNodes, remainingCount)) return true;
      }
      return false;
    }

    for (let missingCount = 0; missingCount <= maxMissingCount; missingCount++) {
      if (assignColors(0, 0, rootNodes, missingCount)) {
        return faceIndices.map((faceIndex) => faceCodes[faceIndex]);
      }
    }
    return null;
  };
}
