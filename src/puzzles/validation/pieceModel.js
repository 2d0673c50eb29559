import { groupItems } from '../arrays';
import { memoizeFunction } from '../memoizeFunction';

/** Returns, for each sticker, the lowest index that `permutations` can move it to. */
function getStickerOrbitIds(stickerCount, permutations) {
  const orbitIds = new Array(stickerCount).fill(null);
  for (let startIndex = 0; startIndex < stickerCount; startIndex++) {
    const pendingIndices = [startIndex];
    while (pendingIndices.length > 0) {
      const index = pendingIndices.pop();
      if (orbitIds[index] !== null) continue;
      orbitIds[index] = startIndex;
      for (const permutation of permutations) pendingIndices.push(permutation[index]);
    }
  }
  return orbitIds;
}

/** Returns the sticker indices at `slots` for each rotation of `piece` in its position. */
function listRotatedStickers({ stickerIndices }, slots) {
  const { length } = stickerIndices;
  return stickerIndices.map((_, offset) =>
    slots.map((slot) => stickerIndices[(slot + offset) % length]),
  );
}

/**
 * Returns how the pieces of `geometry` can travel under the move `permutations`:
 * - `orbits`: `[{ kind, pieces, stickerIndices }]`, the sets of positions that exchange pieces.
 * - `identifyPiece(piece, getColor)`: `{ key, offset }` for the position `piece`. Two positions
 *   have the same `key` exactly when moves can carry the colors of one to the other, so the key
 *   tells mirror images and the two wings of a big cube's edge apart.
 * - `listPlacements(piece)`: every way that moves can fill the position `piece`, each as the source
 *   indices of its stickers in ascending order of their target indices. Positions with equal
 *   placements share one array.
 */
export function createPieceModel(geometry, permutations) {
  const orbitIds = getStickerOrbitIds(geometry.stickers.length, permutations);
  const getOrbitId = ({ stickerIndices }) =>
    Math.min(...stickerIndices.map((index) => orbitIds[index]));
  const piecesByOrbit = groupItems(geometry.pieces, getOrbitId);

  function identifyPiece({ stickerIndices }, getColor) {
    const labels = stickerIndices.map((index) => `${orbitIds[index]}${getColor(index)}`);
    const offset = labels.indexOf(labels.reduce((min, label) => (label < min ? label : min)));
    return { key: [...labels.slice(offset), ...labels.slice(0, offset)].join(), offset };
  }

  const placementsByPattern = new Map();
  const listPlacements = memoizeFunction((piece) => {
    const targets = piece.stickerIndices;
    const slots = [...targets.keys()].sort((a, b) => targets[a] - targets[b]);
    const targetOrbitIds = slots.map((slot) => orbitIds[targets[slot]]);
    const pattern = `${slots}/${targetOrbitIds}`;
    if (!placementsByPattern.has(pattern)) {
      const placements = piecesByOrbit
        .get(getOrbitId(piece))
        .flatMap((source) => listRotatedStickers(source, slots))
        .filter((sources) => sources.every((source, i) => orbitIds[source] === targetOrbitIds[i]));
      placementsByPattern.set(pattern, placements);
    }
    return placementsByPattern.get(pattern);
  });

  const orbits = [...piecesByOrbit.values()].map((pieces) => ({
    kind: pieces[0].kind,
    pieces,
    stickerIndices: pieces.flatMap(({ stickerIndices }) => stickerIndices),
  }));
  return {
    geometry,
    orbits,
    identifyPiece,
    listPlacements,
    stickerOrbitCount: new Set(orbitIds).size,
  };
}

/**
 * Returns each orbit with `permutation` and `orientation`. Position `i` of `orbit.pieces` holds the
 * piece that `solvedStickers` has at position `permutation[i]`, turned clockwise by
 * `orientation[i]` stickers. Identical pieces are numbered in order. Every piece must exist.
 */
export function readOrbits({ orbits, identifyPiece }, stickers, solvedStickers) {
  return orbits.map((orbit) => {
    const solvedPieces = orbit.pieces.map((piece) =>
      identifyPiece(piece, (i) => solvedStickers[i]),
    );
    const solvedIndicesByKey = groupItems(solvedPieces.keys(), (index) => solvedPieces[index].key);
    const permutation = [];
    const orientation = [];
    for (const piece of orbit.pieces) {
      const { key, offset } = identifyPiece(piece, (index) => stickers[index]);
      const solvedIndex = solvedIndicesByKey.get(key).shift();
      const stickerCount = piece.stickerIndices.length;
      permutation.push(solvedIndex);
      orientation.push((offset - solvedPieces[solvedIndex].offset + stickerCount) % stickerCount);
    }
    return { ...orbit, permutation, orientation };
  });
}

/** Joins orbits from `readOrbits` into one, numbering their positions consecutively. */
export function mergeOrbits(orbits) {
  const permutation = [];
  for (const orbit of orbits) {
    const firstPosition = permutation.length;
    permutation.push(...orbit.permutation.map((position) => firstPosition + position));
  }
  return {
    pieces: orbits.flatMap(({ pieces }) => pieces),
    stickerIndices: orbits.flatMap(({ stickerIndices }) => stickerIndices),
    permutation,
    orientation: orbits.flatMap(({ orientation }) => orientation),
  };
}
