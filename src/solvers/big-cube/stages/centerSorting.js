/**
 * What the center stages share. Centers are sorted in two rounds: the front and back colors onto
 * those two faces, then the top and bottom colors onto theirs. A state is one mask per orbit, of the
 * centers that have the round's colors.
 *
 * The second round also makes the permutation of the ring's wings even, which later moves cannot
 * change; this is why no parity algorithm is needed. The front slots are always empty in that round,
 * so two of them hold a marker bit that a change of parity moves from one to the other.
 */
import { getPermutationParity } from '../../../puzzles/geometry/permutations';
import { memoizeFunction } from '../../../puzzles/memoizeFunction';
import { ALL_AXES, isSecondHalfTurn, listBlockMoves, NO_AXES } from '../blockMoves';
import { readSolvedEdgeSlots } from '../edgeSlots';
import { createMaskMoves, getFaceMask, getRanking, moveMask, readMask } from '../masks';
import { createOrbit, listSlotTargets, REFERENCE_SIZE } from '../slots';
import { buildMaskCosts } from '../tables/maskCosts';
import { defineTableSet, readTables } from '../tables/tableSets';
import { createStage } from './createStage';

/** `wideAxes` are the axes of the round's wide quarter turns; `keptAxes` preserve its result. */
export const FRONT_BACK_ROUND = {
  faceCodes: 'FB',
  wideAxes: ALL_AXES,
  keptAxes: 'F',
  tracksParity: false,
  maxDistance: 6,
};
export const UP_DOWN_ROUND = {
  faceCodes: 'UD',
  wideAxes: 'F',
  keptAxes: NO_AXES,
  tracksParity: true,
  maxDistance: 11,
};

const EVEN_SLOT = 8;
const ODD_SLOT = 9;

function getGoalMask({ faceCodes, tracksParity }) {
  return getFaceMask(faceCodes) | (tracksParity ? 1 << EVEN_SLOT : 0);
}

/** Returns the mask of the slots that hold centers rather than the parity marker. */
export function getCenterSlotMask({ tracksParity }) {
  return getFaceMask(tracksParity ? 'URDLB' : 'URFDLB');
}

function createRoundMaskMoves(round, orbit, moves, layer) {
  const targetLists = listSlotTargets(orbit, moves);
  if (round.tracksParity) {
    moves.forEach(({ depth, isQuarterTurn }, moveIndex) => {
      const changesParity = isQuarterTurn && depth > layer;
      targetLists[moveIndex][EVEN_SLOT] = changesParity ? ODD_SLOT : EVEN_SLOT;
      targetLists[moveIndex][ODD_SLOT] = changesParity ? EVEN_SLOT : ODD_SLOT;
    });
  }
  return createMaskMoves(targetLists);
}

const CENTER_COLUMNS = { x: 1, t: 2 };

/** Returns the table set with each round's costs for the centers of `kind`, "x" or "t". */
export const getCenterTableSet = memoizeFunction((kind) => {
  function buildRoundCosts(round, job) {
    const orbit = createOrbit(REFERENCE_SIZE, 1, CENTER_COLUMNS[kind]);
    const moves = listBlockMoves([ALL_AXES, round.wideAxes]);
    const maskMoves = createRoundMaskMoves(round, orbit, moves, 1);
    const { maxDistance } = round;
    return buildMaskCosts({ orbit, maskMoves, goalMask: getGoalMask(round), maxDistance }, job);
  }
  return defineTableSet({
    id: `${kind}-centers`,
    version: 1,
    createBuilders: () => ({
      [FRONT_BACK_ROUND.faceCodes]: (job) => buildRoundCosts(FRONT_BACK_ROUND, job),
      [UP_DOWN_ROUND.faceCodes]: (job) => buildRoundCosts(UP_DOWN_ROUND, job),
    }),
  });
});

/** Returns `{ costs, lowRanks, highRanks }` of one round for the centers of `kind`. */
export function readCenterCosts(kind, round) {
  const costs = readTables(getCenterTableSet(kind))[round.faceCodes];
  return { costs, ...getRanking(getGoalMask(round)) };
}

/** Lists the round's moves that reach as deep as ring `layer`. */
export function listRingMoves(round, size, layer) {
  const moves = listBlockMoves([ALL_AXES, ...new Array(layer).fill(round.wideAxes)]);
  // In the second round, the rotation by a quarter turn would change the goal faces.
  const isNeeded = (move) => round === UP_DOWN_ROUND && move.isQuarterTurn;
  return moves.filter((move) => !isSecondHalfTurn(move, size) || isNeeded(move));
}

/**
 * Returns a stage over the masks of `orbits`. `createScorer` receives the mask moves of each orbit
 * and returns `scoreChildren`. If `round.tracksParity`, the parity is that of the wings of `layer`.
 */
export function createSortingStage({ round, layer, orbits, moves, createScorer }) {
  const maskMoveTables = orbits.map((orbit) => createRoundMaskMoves(round, orbit, moves, layer));
  const getMovedMask = moveMask;

  function readMarker(stickers) {
    if (!round.tracksParity) return 0;
    const isOdd = getPermutationParity(readSolvedEdgeSlots(stickers, orbits[0].size, layer)) === 1;
    return 1 << (isOdd ? ODD_SLOT : EVEN_SLOT);
  }

  return createStage({
    moves,
    listRootStates({ stickers }) {
      const marker = readMarker(stickers);
      return [orbits.map((orbit) => readMask(stickers, orbit, round.faceCodes) | marker)];
    },
    applyMove(state, moveIndex) {
      const child = [];
      for (let index = 0; index < state.length; index++) {
        child[index] = getMovedMask(maskMoveTables[index], state[index], moveIndex);
      }
      return child;
    },
    scoreChildren: createScorer(maskMoveTables),
  });
}
