/** The faces in sticker order. The opposite of a face is three positions away. */
export const FACE_CODES = ['U', 'R', 'F', 'D', 'L', 'B'];

export const STICKERS_PER_FACE = 9;
export const CENTER_STICKERS = [4, 13, 22, 31, 40, 49];

/**
 * The slots and their sticker indices. A piece has the index of the slot in which it is solved.
 * Corner stickers run clockwise. The orientation of a piece is the position, within its current
 * slot, of its first sticker.
 */
export const CORNER_NAMES = ['URF', 'UFL', 'ULB', 'UBR', 'DFR', 'DLF', 'DBL', 'DRB'];
export const CORNER_STICKERS = [
  [8, 9, 20],
  [6, 18, 38],
  [0, 36, 47],
  [2, 45, 11],
  [29, 26, 15],
  [27, 44, 24],
  [33, 53, 42],
  [35, 17, 51],
];
export const EDGE_NAMES = ['UR', 'UF', 'UL', 'UB', 'DR', 'DF', 'DL', 'DB', 'FR', 'FL', 'BL', 'BR'];
export const EDGE_STICKERS = [
  [5, 10],
  [7, 19],
  [3, 37],
  [1, 46],
  [32, 16],
  [28, 25],
  [30, 43],
  [34, 52],
  [23, 12],
  [21, 41],
  [50, 39],
  [48, 14],
];

export const CORNER_MODULUS = 3;
export const EDGE_MODULUS = 2;
