/**
 * Second stage of an edge pass: pairs any four edges and puts them in the equator, and brings the
 * side centers to where the last stage can solve them.
 *
 * Each candidate offers its most promising sets of four edges as roots. A state is the indices of
 * those edges, in ascending order, then the front and right center indices.
 */
import { memoizeFunction } from '../../../puzzles/memoizeFunction';
import { listMoveIndices } from '../blockMoves';
import {
  getEdgeSlots,
  listFourEdgeMoves,
  listLastEdgeMoves,
  listMidgeTargets,
  listWingTargets,
} from '../edgeSlots';
import { listMoveImages } from '../rotations';
import { listRingOrbits } from '../slots';
import { readCenterIndex } from '../tables/centerCoordinate';
import { buildCoordinate, findKeyIndex } from '../tables/coordinate';
import { buildPairCosts } from '../tables/pairCosts';
import { defineTableSet, readTables } from '../tables/tableSets';
import { createCoordinateMover, createStage } from './createStage';
import {
  buildRingCoordinate,
  getPassName,
  listSearchedMoveIndices,
  readOrientedEdges,
  scaleMoves,
} from './edgePass';
import { createShortlist } from './shortlist';

const CHOSEN_EDGE_COUNT = 4;
const MAX_EDGE_PAIR_DISTANCE = 7;
const MAX_CENTER_DISTANCE = 6;
const RIGHT_CENTER_WEIGHT = 1.5;

// An edge's key is the slots of its pieces, five bits each.
const SLOT_BIT_COUNT = 5;
const SLOT_MASK = 0b11111;

function packEdge({ high, low, midge }, hasMidges) {
  return high | (low << SLOT_BIT_COUNT) | (hasMidges ? midge << (2 * SLOT_BIT_COUNT) : 0);
}

function createBuilders(hasMidges) {
  const moves = listFourEdgeMoves();
  const wingTargets = listWingTargets(moves);
  const midgeTargets = listMidgeTargets(moves);
  const goalMoveIndices = listMoveIndices(moves, listLastEdgeMoves());
  const sharedOptions = { goalMoveIndices, moveImages: listMoveImages(moves, 'U') };
  const centerOptions = { ...sharedOptions, maxDistance: MAX_CENTER_DISTANCE };
  const { equatorSlots, partnerSlots } = getEdgeSlots();
  const [solvedKey, otherSolvedKey] = equatorSlots.map((slot) =>
    packEdge({ high: slot, low: partnerSlots[slot], midge: slot }, hasMidges),
  );

  function getNextKey(key, moveIndex) {
    const high = wingTargets[moveIndex][key & SLOT_MASK];
    const low = wingTargets[moveIndex][(key >> SLOT_BIT_COUNT) & SLOT_MASK];
    const midge = midgeTargets[moveIndex][key >> (2 * SLOT_BIT_COUNT)];
    return packEdge({ high, low, midge }, hasMidges);
  }

  return {
    edge: (job) => buildCoordinate({ solvedKey, moves, getNextKey }, job),
    front: (job) => buildRingCoordinate({ hasMidges, faceCodes: 'F', moves }, job),
    right: (job) => buildRingCoordinate({ hasMidges, faceCodes: 'R', moves }, job),
    edgeCosts(job, { edge }) {
      const solvedIndex = findKeyIndex(edge, otherSolvedKey);
      const options = { ...sharedOptions, solvedIndex, maxDistance: MAX_EDGE_PAIR_DISTANCE };
      return buildPairCosts([edge, edge], options, job);
    },
    frontCosts: (job, { front, edge }) => buildPairCosts([front, edge], centerOptions, job),
    rightCosts: (job, { right, edge }) => buildPairCosts([right, edge], centerOptions, job),
  };
}

const getTableSet = memoizeFunction((hasMidges) =>
  defineTableSet({
    id: `four-edges-${getPassName(hasMidges)}`,
    version: 1,
    createBuilders: () => createBuilders(hasMidges),
  }),
);

export function planFourEdgeStage(pass) {
  const tableSet = getTableSet(pass.hasMidges);
  return {
    tableSets: [tableSet],
    createStage: () => createFourEdgeStage(pass, readTables(tableSet)),
  };
}

/** Sorts the edge indices of `state` in place, so that equivalent states have the same hash. */
function sortEdges(state) {
  for (let index = 1; index < CHOSEN_EDGE_COUNT; index++) {
    const edge = state[index];
    let position = index;
    for (; position > 0 && state[position - 1] > edge; position--) {
      state[position] = state[position - 1];
    }
    state[position] = edge;
  }
  return state;
}

/** Returns the `count` sets of four `edges` with the lowest sum of `pairCosts[a][b]`. */
function listCheapestSets(edges, pairCosts, count) {
  const { addItem, listItems } = createShortlist(count);
  let costLimit = Infinity;
  for (let first = 0; first < edges.length; first++) {
    const firstCosts = pairCosts[first];
    for (let second = 0; second < first; second++) {
      const secondCosts = pairCosts[second];
      for (let third = 0; third < second; third++) {
        const thirdCosts = pairCosts[third];
        const threeEdgeCost = firstCosts[second] + firstCosts[third] + secondCosts[third];
        for (let fourth = 0; fourth < third; fourth++) {
          const cost =
            threeEdgeCost + firstCosts[fourth] + secondCosts[fourth] + thirdCosts[fourth];
          if (cost >= costLimit) continue;
          costLimit = addItem([edges[first], edges[second], edges[third], edges[fourth]], cost);
        }
      }
    }
  }
  return listItems();
}

function createRootLister(pass, { edge, front, right, edgeCosts }) {
  const ringOrbits = listRingOrbits(pass.size, pass.layer);
  const rowLength = edge.keys.length;

  return function listRootStates({ stickers }, quota) {
    const frontIndex = readCenterIndex(front, stickers, ringOrbits, 'F');
    const rightIndex = readCenterIndex(right, stickers, ringOrbits, 'R');
    const edges = readOrientedEdges(stickers, pass).map((slots) =>
      findKeyIndex(edge, packEdge(slots, pass.hasMidges)),
    );
    const pairCosts = edges.map((row) => edges.map((other) => edgeCosts[row * rowLength + other]));
    return listCheapestSets(edges, pairCosts, quota).map((edgeSet) =>
      sortEdges(edgeSet.concat(frontIndex, rightIndex)),
    );
  };
}

function createFourEdgeStage(pass, tables) {
  const { edge, front, right, edgeCosts, frontCosts, rightCosts } = tables;
  const moves = scaleMoves(listFourEdgeMoves(), pass);
  const columnCount = moves.length + 1;
  const rowLength = edge.keys.length;
  const edgeMoves = edge.transitions;
  const frontMoves = front.transitions;
  const rightMoves = right.transitions;
  const moveCoordinates = createCoordinateMover([edge, edge, edge, edge, front, right], moves);

  // The score covers each two edges together, and each edge with each set of centers.
  function scoreChildren(state, moveIndices, scores) {
    const firstRow = state[0] * columnCount;
    const secondRow = state[1] * columnCount;
    const thirdRow = state[2] * columnCount;
    const fourthRow = state[3] * columnCount;
    const frontRow = state[4] * columnCount;
    const rightRow = state[5] * columnCount;
    for (let index = 0, count = moveIndices.length; index < count; index++) {
      const move = moveIndices[index];
      const first = edgeMoves[firstRow + move];
      const second = edgeMoves[secondRow + move];
      const third = edgeMoves[thirdRow + move];
      const fourth = edgeMoves[fourthRow + move];
      const firstOffset = first * rowLength;
      const secondOffset = second * rowLength;
      const frontOffset = frontMoves[frontRow + move] * rowLength;
      const rightOffset = rightMoves[rightRow + move] * rowLength;
      const edgeCost =
        edgeCosts[firstOffset + second] +
        edgeCosts[firstOffset + third] +
        edgeCosts[firstOffset + fourth] +
        edgeCosts[secondOffset + third] +
        edgeCosts[secondOffset + fourth] +
        edgeCosts[third * rowLength + fourth];
      const frontCost =
        frontCosts[frontOffset + first] +
        frontCosts[frontOffset + second] +
        frontCosts[frontOffset + third] +
        frontCosts[frontOffset + fourth];
      const rightCost =
        rightCosts[rightOffset + first] +
        rightCosts[rightOffset + second] +
        rightCosts[rightOffset + third] +
        rightCosts[rightOffset + fourth];
      scores[index] = edgeCost + frontCost + RIGHT_CENTER_WEIGHT * rightCost;
    }
  }

  return createStage({
    moves,
    searchedMoveIndices: listSearchedMoveIndices(moves, pass),
    listRootStates: createRootLister(pass, tables),
    applyMove: (state, moveIndex) => sortEdges(moveCoordinates(state, moveIndex)),
    scoreChildren,
  });
}
