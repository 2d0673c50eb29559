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
    return pieceIndices.reduce((key, piece) => key * POSITION_BASE + permutation.indexOf(piece), 0);
  }
  return { size, encode: encodePositions };
}

/** Returns the coordinate of the orientation in every position of `kind`. */
export function createOrientationCoordinate(kind, size) {
  function encodeOrientations(state) {
    return state[kind].orientation.reduce((key, value) => key * ORIENTATION_BASE + value, 0);
  }
  return { size, encode: encodeOrientations };
}
