/**
 * On the 6x6 and 7x7, each side of the outer ring has a bar of two or three centers between its
 * x-centers. This stage makes every bar uniform for one round (see centerSorting.js): all of its
 * centers have the round's colors, or none. The bars then act as the t-centers of a 5x5.
 */
import { ALL_AXES, listBlockMoves } from '../blockMoves';
import { getBitCounts } from '../masks';
import { createOrbit } from '../slots';
import {
  createSortingStage,
  getCenterTableSet,
  listRingMoves,
  readCenterCosts,
} from './centerSorting';

const INNER_LAYER = 2;
// The cost of two centers of one bar that differ.
const PAIR_WEIGHT = 3;
const NEIGHBOR_WEIGHT = 5;
const ENDS_WEIGHT = 2;

/** The 6x6 sorts its inner ring, which has x-centers only, in the same search. */
export function planPairStage(round) {
  const size = 6;
  const createBarOrbits = () => [2, 3].map((column) => createOrbit(size, 1, column));
  return {
    tableSets: [getCenterTableSet('x')],
    createStage: () =>
      createSortingStage({
        round,
        layer: INNER_LAYER,
        orbits: [createOrbit(size, INNER_LAYER, INNER_LAYER), ...createBarOrbits()],
        moves: listRingMoves(round, size, INNER_LAYER),
        createScorer: (maskMoveTables) => createPairScorer(round, maskMoveTables),
      }),
  };
}

/** The 7x7 has already sorted its inner ring, so three-layer turns must preserve that. */
export function planTripleStage(round) {
  const size = 7;
  return {
    tableSets: [],
    createStage: () =>
      createSortingStage({
        round: { ...round, tracksParity: false },
        orbits: [2, 3, 4].map((column) => createOrbit(size, 1, column)),
        moves: listBlockMoves([ALL_AXES, round.wideAxes, round.keptAxes]),
        createScorer: createTripleScorer,
      }),
  };
}

function createPairScorer(round, [xMoves, leftMoves, rightMoves]) {
  const { costs, lowRanks, highRanks } = readCenterCosts('x', round);
  const bitCounts = getBitCounts();

  return function scoreChildren(state, moveIndices, scores) {
    const xLow = xMoves.low[state[0] & 0xff];
    const xMiddle = xMoves.middle[(state[0] >> 8) & 0xff];
    const xHigh = xMoves.high[state[0] >> 16];
    const leftLow = leftMoves.low[state[1] & 0xff];
    const leftMiddle = leftMoves.middle[(state[1] >> 8) & 0xff];
    const leftHigh = leftMoves.high[state[1] >> 16];
    const rightLow = rightMoves.low[state[2] & 0xff];
    const rightMiddle = rightMoves.middle[(state[2] >> 8) & 0xff];
    const rightHigh = rightMoves.high[state[2] >> 16];
    for (let index = 0, count = moveIndices.length; index < count; index++) {
      const move = moveIndices[index];
      const x = xLow[move] | xMiddle[move] | xHigh[move];
      const difference =
        (leftLow[move] | leftMiddle[move] | leftHigh[move]) ^
        (rightLow[move] | rightMiddle[move] | rightHigh[move]);
      scores[index] =
        costs[highRanks[x >> 12] + lowRanks[x & 0xfff]] +
        PAIR_WEIGHT * (bitCounts[difference & 0xfff] + bitCounts[difference >> 12]);
    }
  };
}

function createTripleScorer([leftMoves, innerMoves, rightMoves]) {
  const bitCounts = getBitCounts();

  return function scoreChildren(state, moveIndices, scores) {
    const leftLow = leftMoves.low[state[0] & 0xff];
    const leftMiddle = leftMoves.middle[(state[0] >> 8) & 0xff];
    const leftHigh = leftMoves.high[state[0] >> 16];
    const innerLow = innerMoves.low[state[1] & 0xff];
    const innerMiddle = innerMoves.middle[(state[1] >> 8) & 0xff];
    const innerHigh = innerMoves.high[state[1] >> 16];
    const rightLow = rightMoves.low[state[2] & 0xff];
    const rightMiddle = rightMoves.middle[(state[2] >> 8) & 0xff];
    const rightHigh = rightMoves.high[state[2] >> 16];
    for (let index = 0, count = moveIndices.length; index < count; index++) {
      const move = moveIndices[index];
      const inner = innerLow[move] | innerMiddle[move] | innerHigh[move];
      const leftDifference = inner ^ (leftLow[move] | leftMiddle[move] | leftHigh[move]);
      const rightDifference = inner ^ (rightLow[move] | rightMiddle[move] | rightHigh[move]);
      const endsDifference = leftDifference ^ rightDifference;
      const neighborCount =
        bitCounts[leftDifference & 0xfff] +
        bitCounts[leftDifference >> 12] +
        bitCounts[rightDifference & 0xfff] +
        bitCounts[rightDifference >> 12];
      const endsCount = bitCounts[endsDifference & 0xfff] + bitCounts[endsDifference >> 12];
      scores[index] = NEIGHBOR_WEIGHT * neighborCount + ENDS_WEIGHT * endsCount;
    }
  };
}
