// Coordinates of a piece state. Each packs its digits into one number; `size` is the count of
// values that moves can reach.

/** Exceeds the piece count of every kind. */
const POSITION_BASE = 16;
/** No piece has more stickers. */
const ORIENTATION_BASE = 4;

/** Returns the coordinate of the positions of the pieces `pieceIndices` of `kind`. */
export function createPositionCoordinate(kind, pieceIndices, size) {
  function encodePositions(state) {
    const { permutation } = state[kind];
    let key = 0;
    for (const piece of pieceIndices) key = key * POSITION_BASE + permutation.indexOf(piece);
    return key;
  }
  return { size, encode: encodePositions };
}

/** Returns the coordinate of the orientation in every position of `kind`. */
export function createOrientationCoordinate(kind, size) {
  function encodeOrientations(state) {
    let key = 0;
    for (const value of state[kind].orientation) key = key * ORIENTATION_BASE + value;
    return key;
  }
  return { size, encode: encodeOrientations };
}

/** Returns the two coordinates above as one. */
export function createPlacementCoordinate(kind, pieceIndices, size) {
  const positions = createPositionCoordinate(kind, pieceIndices);
  const orientations = createOrientationCoordinate(kind);
  const positionRange = POSITION_BASE ** pieceIndices.length;
  return {
    size,
    encode: (state) => orientations.encode(state) * positionRange + positions.encode(state),
  };
}
