import {
  createOrientationCoordinate,
  createPlacementCoordinate,
  createPositionCoordinate,
} from './pieceCoordinates';

// The arguments of `createCoordinateSearch` for each puzzle. A piece is left out where parity or
// the other pieces determine its position.

export const CUBE_222_SEARCH = {
  puzzleId: '222',
  maxLength: 11,
  coordinates: {
    twist: createOrientationCoordinate('corner', 729),
    firstCorners: createPositionCoordinate('corner', [0, 1, 2], 210),
    lastCorners: createPositionCoordinate('corner', [3, 4, 5], 210),
  },
  pruningGroups: [
    ['twist', 'firstCorners'],
    ['firstCorners', 'lastCorners'],
  ],
};

export const PYRAMINX_SEARCH = {
  puzzleId: 'pyraminx',
  maxLength: 11,
  coordinates: {
    edges: createPositionCoordinate('edge', [0, 1, 2, 3], 360),
    flip: createOrientationCoordinate('edge', 32),
    twist: createOrientationCoordinate('axial', 81),
  },
  pruningGroups: [
    ['edges', 'twist'],
    ['edges', 'flip'],
    ['flip', 'twist'],
  ],
};

export const SKEWB_SEARCH = {
  puzzleId: 'skewb',
  maxLength: 11,
  coordinates: {
    twist: createOrientationCoordinate('corner', 2187),
    corners: createPositionCoordinate('corner', [0, 1, 2, 3, 4, 5], 36),
    firstCenters: createPositionCoordinate('center', [0, 1], 30),
    lastCenters: createPositionCoordinate('center', [2, 3], 30),
  },
  pruningGroups: [
    ['twist', 'firstCenters'],
    ['twist', 'lastCenters'],
    ['twist', 'corners'],
  ],
};

export const SKEWB_DIAMOND_SEARCH = {
  puzzleId: 'skewb-diamond',
  maxLength: 10,
  coordinates: {
    corners: createPlacementCoordinate('corner', [0, 1, 2, 3], 960),
    centers: createPositionCoordinate('center', [0, 1, 4, 5], 144),
  },
  pruningGroups: [['corners', 'centers']],
};

export const IVY_SEARCH = {
  puzzleId: 'ivy',
  maxLength: 8,
  coordinates: {
    leaves: createPositionCoordinate('center', [0, 1, 2, 3], 360),
    twist: createOrientationCoordinate('corner', 81),
  },
  pruningGroups: [['leaves', 'twist']],
};

export const TOWER_SEARCH = {
  puzzleId: '223',
  maxLength: 14,
  coordinates: {
    topCorners: createPositionCoordinate('corner', [0, 1, 2, 3], 1680),
    bottomCorners: createPositionCoordinate('corner', [4, 5, 6], 336),
    edges: createPositionCoordinate('edge', [0, 1], 6),
  },
  pruningGroups: [
    ['topCorners', 'bottomCorners'],
    ['topCorners', 'edges'],
    ['bottomCorners', 'edges'],
  ],
};

/** Edge 0 is the anchor (see dinoSearch.js). */
export const DINO_SEARCH = {
  puzzleId: 'dino',
  maxLength: 10,
  coordinates: {
    firstTriple: createPositionCoordinate('edge', [1, 2, 3], 990),
    firstPair: createPositionCoordinate('edge', [4, 5], 110),
    lastTriple: createPositionCoordinate('edge', [6, 7, 8], 990),
    lastPair: createPositionCoordinate('edge', [9, 10], 110),
  },
  pruningGroups: [
    ['firstTriple', 'firstPair'],
    ['lastTriple', 'lastPair'],
  ],
};
