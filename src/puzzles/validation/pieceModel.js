import { groupItems } from '../arrays';
import { memoizeFunction } from '../memoizeFunction';

/** Returns, for each sticker, the index of the set of stickers that `permutations` exchange it with. */
function getStickerOrbitIds(stickerCount, permutations) {
  const orbitIds = new Array(stickerCount).fill(null);
  for (let orbitId = 0; orbitIds.includes(null); orbitId++) {
    const pendingIndices = [orbitIds.indexOf(null)];
    while (pendingIndices.length > 0) {
      const index = pendingIndices.pop();
      if (orbitIds[index] !== null) continue;
      orbitIds[index] = orbitId;
      for (const permutation of permutations) pendingIndices.push(permutation[index]);
    }
  }
  return orbitIds;
}

/** Returns a Map from each color to the index of the face that has it in `solvedStickers`. */
function getFaceIndicesByColor({ faces }, solvedStickers) {
  const faceIndices = new Map();
  faces.forEach(({ stickerIndices }, index) =>
    faceIndices.set(solvedStickers[stickerIndices[0]], index),
  );
  return faceIndices;
}

/** Returns the `identifyPiece` of `createPieceModel`. */
function createPieceIdentifier(colorCount, orbitIds, stickerOrbitCount) {
  // A sticker's digit combines its orbit and color. It is never 0, so keys of all lengths differ.
  const firstDigits = orbitIds.map((orbitId) => 1 + orbitId * colorCount);
  const base = 1 + stickerOrbitCount * colorCount;
  const digits = [];

  return ({ stickerIndices }, stickers, colorIndices) => {
    const { length } = stickerIndices;
    let offset = 0;
    for (let slot = 0; slot < length; slot++) {
      const index = stickerIndices[slot];
      digits[slot] = firstDigits[index] + colorIndices.get(stickers[index]);
      if (digits[slot] < digits[offset]) offset = slot;
    }
    // Starting at the lowest digit gives every rotation of a piece the same key.
    let key = 0;
    for (let slot = offset; slot < length; slot++) key = key * base + digits[slot];
    for (let slot = 0; slot < offset; slot++) key = key * base + digits[slot];
    return { key, offset };
  };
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
 * - `orbits`: the sets of positions that exchange `pieces`, with their `kind` and solved keys.
 * - `colorIndices`: a Map from each color code to its index among the faces.
 * - `identifyPiece(piece, stickers, colorIndices)`: `{ key, offset }` for the position `piece`. Two
 *   positions have the same `key` exactly when moves can carry the colors of one to the other, so
 *   it tells mirror images and the two wings of a big cube's edge apart.
 * - `listPlacements(piece)`: every way that moves can fill the position `piece`, each as the source
 *   indices of its stickers in ascending order of their target indices. Positions with equal
 *   placements share one array.
 */
export function createPieceModel(geometry, permutations) {
  const orbitIds = getStickerOrbitIds(geometry.stickers.length, permutations);
  const stickerOrbitCount = new Set(orbitIds).size;
  const getOrbitId = ({ stickerIndices }) =>
    Math.min(...stickerIndices.map((index) => orbitIds[index]));
  const piecesByOrbit = groupItems(geometry.pieces, getOrbitId);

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

  const identifyPiece = createPieceIdentifier(geometry.faces.length, orbitIds, stickerOrbitCount);
  const solvedStickers = geometry.stickers.map(({ faceCode }) => faceCode);
  const colorIndices = getFaceIndicesByColor(geometry, solvedStickers);
  const orbits = [...piecesByOrbit.values()].map((pieces) => {
    const identities = pieces.map((piece) => identifyPiece(piece, solvedStickers, colorIndices));
    return {
      kind: pieces[0].kind,
      pieces,
      solvedKeys: identities.map(({ key }) => key),
      solvedOffsets: identities.map(({ offset }) => offset),
    };
  });
  return { geometry, orbits, colorIndices, identifyPiece, listPlacements, stickerOrbitCount };
}

/**
 * Returns each orbit as `{ kind, pieces, permutation, orientation }`, or null unless `stickers` has
 * exactly the pieces of `solvedStickers`. Position `i` of `pieces` holds the piece that
 * `solvedStickers` has at position `permutation[i]`, turned clockwise by `orientation[i]` stickers.
 * Identical pieces are numbered in order.
 */
export function readOrbits({ geometry, orbits, identifyPiece }, stickers, solvedStickers) {
  const colorIndices = getFaceIndicesByColor(geometry, solvedStickers);

  function readOrbit({ kind, pieces, solvedKeys, solvedOffsets }) {
    const unusedKeys = solvedKeys.slice();
    const permutation = [];
    const orientation = [];
    for (let position = 0; position < pieces.length; position++) {
      const { key, offset } = identifyPiece(pieces[position], stickers, colorIndices);
      const solvedPosition = unusedKeys.indexOf(key);
      if (solvedPosition === -1) return null;
      unusedKeys[solvedPosition] = null;
      const twist = offset - solvedOffsets[solvedPosition];
      permutation[position] = solvedPosition;
      orientation[position] = twist < 0 ? twist + pieces[position].stickerIndices.length : twist;
    }
    return { kind, pieces, permutation, orientation };
  }

  const results = orbits.map(readOrbit);
  return results.includes(null) ? null : results;
}

export function listStickerIndices(pieces) {
  return pieces.flatMap(({ stickerIndices }) => stickerIndices);
}

/** Joins two orbits from `readOrbits` into one, numbering their positions consecutively. */
export function joinOrbits(first, second) {
  const firstCount = first.pieces.length;
  return {
    kind: first.kind,
    pieces: first.pieces.concat(second.pieces),
    permutation: first.permutation.concat(second.permutation.map((index) => firstCount + index)),
    orientation: first.orientation.concat(second.orientation),
  };
}
