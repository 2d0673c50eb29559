/**
 * Last stage of an edge pass: pairs the eight edges of the top and bottom layers and solves the
 * ring's centers. A matching coordinate says, for the piece of one kind in each of those edges, which
 * edge holds its mate of another kind. The kinds are high wing, low wing and midge.
 *
 * Without midges, the stage also gives the edges the same permutation parity as the corners, as on
 * a 3x3. Midges already have it.
 */
import { getPermutationParity } from '../../../puzzles/geometry/permutations';
import { memoizeFunction } from '../../../puzzles/memoizeFunction';
import { getEdgeSlots, listLastEdgeMoves, listMidgeTargets, listWingTargets } from '../edgeSlots';
import { createMaskMoves, getFaceMask, moveMask, readMask } from '../masks';
import { listMoveImages } from '../rotations';
import {
  createOrbit,
  getCubePuzzle,
  getStickerFace,
  listRingOrbits,
  listSlotTargets,
  REFERENCE_SIZE,
} from '../slots';
import { readCenterIndex } from '../tables/centerCoordinate';
import { buildCoordinate, findKeyIndex } from '../tables/coordinate';
import { buildPairCosts } from '../tables/pairCosts';
import { defineTableSet, readTables } from '../tables/tableSets';
import { createPairCostStage } from './createStage';
import { buildRingCoordinate, getPassName, readOrientedEdges, scaleMoves } from './edgePass';

const MAX_DISTANCE = 9;
/** The centers are sorted by axis, so one color of each axis determines the other. */
const SIDE_FACES = 'RF';

// A matching's key is eight octal digits: digit `i` is the edge with the mate of the piece in edge `i`.
const DIGIT_BIT_COUNT = 3;
const SOLVED_MATCHING = 0o76543210;

/** Returns `targets[moveIndex][edge]` for the pieces of `kind` in the last eight edges. */
function listEdgeTargets(kind, moves) {
  const { lastEdgeSlots, lastEdgeIndices, partnerSlots } = getEdgeSlots();
  const slots = kind === 'low' ? lastEdgeSlots.map((slot) => partnerSlots[slot]) : lastEdgeSlots;
  const targetLists = kind === 'midge' ? listMidgeTargets(moves) : listWingTargets(moves);
  return targetLists.map((targets) => slots.map((slot) => lastEdgeIndices[targets[slot]]));
}

/** Returns, for each group of up to three digits of a key, what one move makes of their values. */
function createDigitTables(targets, mateTargets) {
  const createTable = (start, end) =>
    targets
      .slice(start, end)
      .reduce(
        (table, target) =>
          mateTargets.flatMap((mate) =>
            table.map((digits) => digits | (mate << (DIGIT_BIT_COUNT * target))),
          ),
        [0],
      );
  return { low: createTable(0, 3), middle: createTable(3, 6), high: createTable(6, 8) };
}

// Each feature is `{ build(moves, job), readIndex(coordinate, { stickers, pass, edges }) }`.

function defineMatching(kind, mateKind) {
  return {
    build(moves, job) {
      const mateTargetLists = listEdgeTargets(mateKind, moves);
      const digitTables = listEdgeTargets(kind, moves).map((targets, moveIndex) =>
        createDigitTables(targets, mateTargetLists[moveIndex]),
      );
      function getNextKey(key, moveIndex) {
        const { low, middle, high } = digitTables[moveIndex];
        return low[key & 0o777] | middle[(key >> 9) & 0o777] | high[key >> 18];
      }
      return buildCoordinate({ solvedKey: SOLVED_MATCHING, moves, getNextKey }, job);
    },
    readIndex(coordinate, { edges }) {
      const { lastEdgeIndices } = getEdgeSlots();
      let key = 0;
      for (const slots of edges) {
        const edge = lastEdgeIndices[slots[kind]];
        if (edge !== -1) key |= lastEdgeIndices[slots[mateKind]] << (DIGIT_BIT_COUNT * edge);
      }
      return findKeyIndex(coordinate, key);
    },
  };
}

function defineCenters(faceCodes, { includesTCenters }) {
  return {
    build: (moves, job) =>
      buildRingCoordinate({ hasMidges: includesTCenters, faceCodes, moves }, job),
    readIndex(coordinate, { stickers, pass }) {
      const orbits = listRingOrbits(pass.size, pass.layer).slice(0, includesTCenters ? 2 : 1);
      return readCenterIndex(coordinate, stickers, orbits, faceCodes);
    },
  };
}

/** Returns 1 if the permutations of the corners and the high wings differ in parity. */
function readParity({ stickers, pass: { size }, edges }) {
  const { highSlots } = getEdgeSlots();
  const corners = getCubePuzzle(size).geometry.pieces.filter(({ kind }) => kind === 'corner');
  // The set of its faces identifies a corner.
  const listCornerIds = (getFace) =>
    corners.map(({ stickerIndices }) =>
      stickerIndices.reduce((id, index) => id | (1 << getFace(index)), 0),
    );
  return (
    getPermutationParity(edges.map(({ high }) => highSlots.indexOf(high))) ^
    getPermutationParity(listCornerIds((index) => stickers[index])) ^
    getPermutationParity(listCornerIds((index) => getStickerFace(size, index)))
  );
}

/** The key is the mask of the side x-centers, then the parity bit, which every wide turn changes. */
const SIDES_AND_PARITY = {
  build(moves, job) {
    const maskMoves = createMaskMoves(listSlotTargets(createOrbit(REFERENCE_SIZE, 1, 1), moves));
    function getNextKey(key, moveIndex) {
      const parity = (key & 1) ^ (moves[moveIndex].depth > 1 ? 1 : 0);
      return (moveMask(maskMoves, key >> 1, moveIndex) << 1) | parity;
    }
    return buildCoordinate({ solvedKey: getFaceMask(SIDE_FACES) << 1, moves, getNextKey }, job);
  },
  readIndex(coordinate, cube) {
    const [orbit] = listRingOrbits(cube.pass.size, cube.pass.layer);
    const mask = readMask(cube.stickers, orbit, SIDE_FACES);
    return findKeyIndex(coordinate, (mask << 1) | readParity(cube));
  },
};

const FEATURES = {
  highLow: defineMatching('high', 'low'),
  highMidge: defineMatching('high', 'midge'),
  lowMidge: defineMatching('low', 'midge'),
  topX: defineCenters('U', { includesTCenters: false }),
  top: defineCenters('U', { includesTCenters: true }),
  sides: defineCenters(SIDE_FACES, { includesTCenters: true }),
  sidesAndParity: SIDES_AND_PARITY,
};

// The pairs of features whose costs add up to the score.
const PAIRS_WITH_MIDGES = [
  ['highLow', 'topX'],
  ['highMidge', 'sides'],
  ['lowMidge', 'sides'],
  ['top', 'sides'],
];
const PAIRS_WITHOUT_MIDGES = [
  ['highLow', 'topX'],
  ['highLow', 'sidesAndParity'],
  ['topX', 'sidesAndParity'],
];

const listPairs = (hasMidges) => (hasMidges ? PAIRS_WITH_MIDGES : PAIRS_WITHOUT_MIDGES);
const listFeatureNames = (hasMidges) => [...new Set(listPairs(hasMidges).flat())];
const getCostsName = (pair) => pair.join('-');

function createBuilders(hasMidges) {
  const moves = listLastEdgeMoves();
  const options = { moveImages: listMoveImages(moves, 'U'), maxDistance: MAX_DISTANCE };
  const builders = {};
  for (const name of listFeatureNames(hasMidges)) {
    builders[name] = (job) => FEATURES[name].build(moves, job);
  }
  for (const pair of listPairs(hasMidges)) {
    builders[getCostsName(pair)] = (job, tables) => {
      const coordinates = pair.map((name) => tables[name]);
      return buildPairCosts(coordinates, options, job);
    };
  }
  return builders;
}

const getTableSet = memoizeFunction((hasMidges) =>
  defineTableSet({
    id: `last-edges-${getPassName(hasMidges)}`,
    version: 1,
    createBuilders: () => createBuilders(hasMidges),
  }),
);

function createLastEdgesStage(pass, tables) {
  const featureNames = listFeatureNames(pass.hasMidges);
  return createPairCostStage({
    moves: scaleMoves(listLastEdgeMoves(), pass),
    coordinates: featureNames.map((name) => tables[name]),
    terms: listPairs(pass.hasMidges).map((pair) => ({
      pair: pair.map((name) => tables[name]),
      costs: tables[getCostsName(pair)],
    })),
    readState(stickers) {
      const cube = { stickers, pass, edges: readOrientedEdges(stickers, pass) };
      return featureNames.map((name) => FEATURES[name].readIndex(tables[name], cube));
    },
  });
}

export function planLastEdgesStage(pass) {
  const tableSet = getTableSet(pass.hasMidges);
  return {
    tableSets: [tableSet],
    createStage: () => createLastEdgesStage(pass, readTables(tableSet)),
  };
}
