/** Sorts the centers of one ring for one round (see centerSorting.js). */
import { getBitCounts } from '../masks';
import { hasTCenters, listRingOrbits } from '../slots';
import {
  createSortingStage,
  getCenterSlotMask,
  getCenterTableSet,
  listRingMoves,
  readCenterCosts,
} from './centerSorting';

/**
 * The cost, by round, of a t-center that differs from an x-center beside it. Without it the two
 * orbits approach their goals by unrelated moves, and the search stalls.
 */
const MISMATCH_WEIGHTS = { FB: 5, UD: 3 };

export function planRingStage(round, size, layer) {
  const kinds = hasTCenters(size, layer) ? ['x', 't'] : ['x'];
  const createRingScorer = hasTCenters(size, layer) ? createXAndTScorer : createXScorer;
  return {
    tableSets: kinds.map(getCenterTableSet),
    createStage: () =>
      createSortingStage({
        round,
        layer,
        orbits: listRingOrbits(size, layer),
        moves: listRingMoves(round, size, layer),
        createScorer: (maskMoveTables) => createRingScorer(round, maskMoveTables),
      }),
  };
}

function createXScorer(round, [xMoves]) {
  const { costs, lowRanks, highRanks } = readCenterCosts('x', round);
  return function scoreChildren(state, moveIndices, scores) {
    const mask = state[0];
    const lowRow = xMoves.low[mask & 0xff];
    const middleRow = xMoves.middle[(mask >> 8) & 0xff];
    const highRow = xMoves.high[mask >> 16];
    for (let index = 0, count = moveIndices.length; index < count; index++) {
      const move = moveIndices[index];
      const x = lowRow[move] | middleRow[move] | highRow[move];
      scores[index] = costs[highRanks[x >> 12] + lowRanks[x & 0xfff]];
    }
  };
}

function createXAndTScorer(round, [xMoves, tMoves]) {
  const { costs: xCosts, lowRanks, highRanks } = readCenterCosts('x', round);
  const { costs: tCosts } = readCenterCosts('t', round);
  const bitCounts = getBitCounts();
  const centerSlotMask = getCenterSlotMask(round);
  const mismatchWeight = MISMATCH_WEIGHTS[round.faceCodes];

  return function scoreChildren(state, moveIndices, scores) {
    const xLow = xMoves.low[state[0] & 0xff];
    const xMiddle = xMoves.middle[(state[0] >> 8) & 0xff];
    const xHigh = xMoves.high[state[0] >> 16];
    const tLow = tMoves.low[state[1] & 0xff];
    const tMiddle = tMoves.middle[(state[1] >> 8) & 0xff];
    const tHigh = tMoves.high[state[1] >> 16];
    for (let index = 0, count = moveIndices.length; index < count; index++) {
      const move = moveIndices[index];
      const x = xLow[move] | xMiddle[move] | xHigh[move];
      const t = tLow[move] | tMiddle[move] | tHigh[move];
      // A t-center lies between the x-center of its own slot and that of the face's next slot.
      // Rotating the four bits of every face lines it up with the latter.
      const nextX = ((x >> 1) & 0x777777) | ((x & 0x111111) << 3);
      const ownDifference = x ^ t;
      const nextDifference = (nextX ^ t) & centerSlotMask;
      const mismatchCount =
        bitCounts[ownDifference & 0xfff] +
        bitCounts[ownDifference >> 12] +
        bitCounts[nextDifference & 0xfff] +
        bitCounts[nextDifference >> 12];
      scores[index] =
        xCosts[highRanks[x >> 12] + lowRanks[x & 0xfff]] +
        tCosts[highRanks[t >> 12] + lowRanks[t & 0xfff]] +
        mismatchWeight * mismatchCount;
    }
  };
}
