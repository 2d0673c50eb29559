/**
 * First stage of an edge pass: puts one wing of every edge in a high slot and the other in a low one
 * (see edgeSlots.js), with any midge facing to match. It also brings the front and back centers to
 * where the next stage can solve them.
 *
 * Either wing of an edge may be the high one. A labeling is such a choice for all twelve edges, and
 * each candidate offers its most promising labelings as roots. A state is the mask of the wings
 * labeled high, the center index and, with midges, the index of the midge sides labeled high.
 */
import { memoizeFunction } from '../../../puzzles/memoizeFunction';
import { createRange } from '../../search/coordinates';
import { listMoveIndices } from '../blockMoves';
import {
  createWingOrbit,
  getEdgeSlots,
  listFourEdgeMoves,
  listMidgeTargets,
  listOrientMoves,
  listWingTargets,
} from '../edgeSlots';
import { createMask, createMaskMoves, getBitCounts, getRanking, moveMask } from '../masks';
import { listRingOrbits, SLOT_COUNT } from '../slots';
import { readCenterIndex } from '../tables/centerCoordinate';
import { buildCoordinate, findKeyIndex } from '../tables/coordinate';
import { buildMaskCosts } from '../tables/maskCosts';
import { buildSingleCosts } from '../tables/pairCosts';
import { defineTableSet, readTables } from '../tables/tableSets';
import { createStage } from './createStage';
import {
  buildRingCoordinate,
  getPassName,
  listSearchedMoveIndices,
  readWingSlots,
  scaleMoves,
} from './edgePass';
import { createShortlist } from './shortlist';

const CENTER_FACE = 'F';
const MAX_WING_DISTANCE = 7;
/** Far enough to fill the small center and midge tables. */
const MAX_SMALL_TABLE_DISTANCE = 14;
/** A labeling is 11 bits, one for each edge but the last. This many select its column. */
const COLUMN_BIT_COUNT = 6;

const WING_WEIGHT = 3;
const CENTER_WEIGHT = 2;
const MIDGE_WEIGHT = 2;
/** The cost of a slot in which the wing and the midge side have different labels. */
const MISMATCH_WEIGHT = 20;

const createWingMoves = () => createMaskMoves(listWingTargets(listOrientMoves()));

const WING_TABLE_SET = defineTableSet({
  id: 'wing-orientation',
  version: 1,
  createBuilders: () => ({
    wingCosts(job) {
      const goal = { orbit: createWingOrbit(), goalMask: getEdgeSlots().highMask };
      const maxDistance = MAX_WING_DISTANCE;
      return buildMaskCosts({ ...goal, maskMoves: createWingMoves(), maxDistance }, job);
    },
  }),
});

function createBuilders(hasMidges) {
  const moves = listOrientMoves();
  const maxDistance = MAX_SMALL_TABLE_DISTANCE;
  const goalMoveIndices = listMoveIndices(moves, listFourEdgeMoves());
  const centerBuilders = {
    centers: (job) => buildRingCoordinate({ hasMidges, faceCodes: CENTER_FACE, moves }, job),
    centerCosts: (job, { centers }) =>
      buildSingleCosts(centers, { goalMoveIndices, maxDistance }, job),
  };
  if (!hasMidges) return centerBuilders;

  const midgeMoves = createMaskMoves(listMidgeTargets(moves));
  const getNextKey = (mask, moveIndex) => moveMask(midgeMoves, mask, moveIndex);
  const solvedKey = getEdgeSlots().highMask;
  return {
    ...centerBuilders,
    midges: (job) => buildCoordinate({ solvedKey, moves, getNextKey }, job),
    midgeCosts: (job, { midges }) => buildSingleCosts(midges, { maxDistance }, job),
  };
}

const getTableSet = memoizeFunction((hasMidges) =>
  defineTableSet({
    id: `orient-${getPassName(hasMidges)}`,
    version: 1,
    createBuilders: () => createBuilders(hasMidges),
  }),
);

export function planOrientStage(pass) {
  const tableSet = getTableSet(pass.hasMidges);
  return {
    tableSets: [WING_TABLE_SET, tableSet],
    createStage: () =>
      createOrientStage(pass, {
        ...readTables(WING_TABLE_SET),
        ...readTables(tableSet),
        ...getRanking(getEdgeSlots().highMask),
        wingMoves: createWingMoves(),
      }),
  };
}

/** Returns `startMask` XORed with each subset of `changes`, indexed by the subset's bits. */
function listChangedMasks(startMask, changes) {
  const masks = [startMask];
  for (const change of changes) {
    for (let index = 0, count = masks.length; index < count; index++) {
      masks[count + index] = masks[index] ^ change;
    }
  }
  return masks;
}

/**
 * Returns two short lists, in which the mask of labeling `row * columnMasks.length + column` is
 * `rowMasks[row] ^ columnMasks[column]`. `pieceSlots` has the current slot of the piece that each slot
 * labels.
 */
function listLabelingMasks(pieceSlots) {
  const { highSlots, partnerSlots } = getEdgeSlots();
  const edgeMasks = highSlots.map(
    (slot) => (1 << pieceSlots[slot]) | (1 << pieceSlots[partnerSlots[slot]]),
  );
  // Only labelings that differ from the solved one on an even number of edges can be solved, so the
  // last edge is relabeled along with each other one.
  const lastEdgeMask = edgeMasks.pop();
  const changes = edgeMasks.map((edgeMask) => edgeMask ^ lastEdgeMask);
  const firstMask = createMask(highSlots.map((slot) => pieceSlots[slot]));
  return {
    rowMasks: listChangedMasks(firstMask, changes.slice(COLUMN_BIT_COUNT)),
    columnMasks: listChangedMasks(0, changes.slice(0, COLUMN_BIT_COUNT)),
  };
}

function getLabelingMask({ rowMasks, columnMasks }, labeling) {
  return rowMasks[labeling >> COLUMN_BIT_COUNT] ^ columnMasks[labeling % columnMasks.length];
}

function listCheapestLabelings({ rowMasks, columnMasks }, count, tables) {
  const { wingCosts, lowRanks, highRanks } = tables;
  const { addItem, listItems } = createShortlist(count);
  const columnCount = columnMasks.length;
  let costLimit = Infinity;
  for (let row = 0; row < rowMasks.length; row++) {
    const rowMask = rowMasks[row];
    for (let column = 0; column < columnCount; column++) {
      const mask = rowMask ^ columnMasks[column];
      const cost = wingCosts[highRanks[mask >> 12] + lowRanks[mask & 0xfff]];
      if (cost < costLimit) costLimit = addItem(row * columnCount + column, cost);
    }
  }
  return listItems();
}

function createRootLister(pass, tables) {
  const { centers, midges } = tables;
  const ringOrbits = listRingOrbits(pass.size, pass.layer);
  const midgeMasks = listLabelingMasks(createRange(SLOT_COUNT));

  return function listRootStates({ stickers }, quota) {
    const center = readCenterIndex(centers, stickers, ringOrbits, CENTER_FACE);
    const wingMasks = listLabelingMasks(readWingSlots(stickers, pass));
    return listCheapestLabelings(wingMasks, quota, tables).map((labeling) => {
      const wings = getLabelingMask(wingMasks, labeling);
      if (!midges) return [wings, center];
      return [wings, center, findKeyIndex(midges, getLabelingMask(midgeMasks, labeling))];
    });
  };
}

function createOrientStage(pass, tables) {
  const { wingMoves, wingCosts, lowRanks, highRanks, centerCosts, midges, midgeCosts } = tables;
  const moves = scaleMoves(listOrientMoves(), pass);
  const columnCount = moves.length + 1;
  const centerMoves = tables.centers.transitions;
  const midgeMoves = midges?.transitions;
  const midgeMasks = midges?.keys;
  const bitCounts = getBitCounts();
  const getMovedMask = moveMask;

  function applyMove(state, moveIndex) {
    const wings = getMovedMask(wingMoves, state[0], moveIndex);
    const center = centerMoves[state[1] * columnCount + moveIndex];
    if (!midges) return [wings, center];
    return [wings, center, midgeMoves[state[2] * columnCount + moveIndex]];
  }

  function scoreChildren(state, moveIndices, scores) {
    const wingLow = wingMoves.low[state[0] & 0xff];
    const wingMiddle = wingMoves.middle[(state[0] >> 8) & 0xff];
    const wingHigh = wingMoves.high[state[0] >> 16];
    const centerRow = state[1] * columnCount;
    const midgeRow = midges ? state[2] * columnCount : 0;
    for (let index = 0, count = moveIndices.length; index < count; index++) {
      const move = moveIndices[index];
      const wings = wingLow[move] | wingMiddle[move] | wingHigh[move];
      let score =
        WING_WEIGHT * wingCosts[highRanks[wings >> 12] + lowRanks[wings & 0xfff]] +
        CENTER_WEIGHT * centerCosts[centerMoves[centerRow + move]];
      if (midges) {
        const midge = midgeMoves[midgeRow + move];
        const difference = wings ^ midgeMasks[midge];
        score +=
          MIDGE_WEIGHT * midgeCosts[midge] +
          MISMATCH_WEIGHT * (bitCounts[difference & 0xfff] + bitCounts[difference >> 12]);
      }
      scores[index] = score;
    }
  }

  return createStage({
    moves,
    searchedMoveIndices: listSearchedMoveIndices(moves, pass),
    listRootStates: createRootLister(pass, tables),
    applyMove,
    scoreChildren,
  });
}
