import { rankOrientation, rankPermutation } from '../search/coordinates';

// The arguments of `createCoordinateSearch` for each puzzle.

export const CUBE_222_SEARCH = {
  puzzleId: '222',
  maxLength: 11,
  coordinates: {
    twist: { size: 2187, encode: ({ corner }) => rankOrientation(corner.orientation, 3) },
    corners: {
      size: 5040,
      encode: ({ corner }) => rankPermutation(corner.permutation.slice(0, 7)),
    },
  },
  pruningGroups: [['twist'], ['corners']],
};
