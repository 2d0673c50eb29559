import { FACE_MOVES } from '../cube/cubeMoves';
import { rankPermutation } from '../search/coordinates';
import { buildSuccessorLists } from '../search/moves';
import { MARGIN_INDEX_MASK } from './perimeter';
import { FIRST_SLICE_EDGE } from './phase1Tables';
import { listTargetSlots, PHASE_2_MOVES } from './phase2Tables';
import { SYMMETRY_BIT_COUNT, SYMMETRY_COUNT } from './symmetryTables';

/** Returns the permutation rank of `startSlots` after the moves `moveIndices`. */
function rankMovedSlots(startSlots, moveIndices, targetSlotsByMove) {
  const slots = startSlots.slice();
  const pathLength = moveIndices.length;
  // Four pieces at a time, which divides the loop overhead by four.
  for (let piece = 0; piece < slots.length; piece += 4) {
    let first = slots[piece];
    let second = slots[piece + 1];
    let third = slots[piece + 2];
    let fourth = slots[piece + 3];
    for (let index = 0; index < pathLength; index++) {
      const targetSlots = targetSlotsByMove[moveIndices[index]];
      first = targetSlots[first];
      second = targetSlots[second];
      third = targetSlots[third];
      fourth = targetSlots[fourth];
    }
    slots[piece] = first;
    slots[piece + 1] = second;
    slots[piece + 2] = third;
    slots[piece + 3] = fourth;
  }
  return rankPermutation(slots);
}

/**
 * Returns `searchPhase2({ cornerSlots, edgeSlots }, phase1Moves, maxLength)`. From the slots of the
 * pieces before the move indices `phase1Moves`, it returns the names of the fewest moves that finish
 * the solve, or null if that takes more than `maxLength`.
 */
export function createPhase2Search(tables, { bitmap, margins, radius }) {
  const {
    primaryMoves: cornerMoves,
    secondaryMoves: edgeMoves,
    tertiaryMoves: sliceMoves,
  } = tables;
  const { classKeys, secondaryKeys: edgeKeys, tertiaryKeys: sliceKeys, cornerDistances } = tables;
  const marginIndexMask = MARGIN_INDEX_MASK;
  const symmetryCount = SYMMETRY_COUNT;
  const symmetryMask = SYMMETRY_COUNT - 1;
  const symmetryBitCount = SYMMETRY_BIT_COUNT;
  const moveCount = PHASE_2_MOVES.length;
  const successorLists = buildSuccessorLists(PHASE_2_MOVES);
  const cornerTargets = listTargetSlots(FACE_MOVES, 'corners');
  const edgeTargets = listTargetSlots(FACE_MOVES, 'edges');
  const sameFaceMoves = FACE_MOVES.map(({ turnIndex }) =>
    PHASE_2_MOVES.findIndex((move) => move.turnIndex === turnIndex),
  );

  /**
   * `remainingCount` is the number of moves allowed after the one chosen in this call. Returns the
   * move indices of a solution, or null.
   */
  function searchNode(corner, edge, slice, remainingCount, previousMove) {
    const successors = successorLists[previousMove];
    const cornerRow = corner * moveCount;
    const edgeRow = edge * moveCount;
    const sliceRow = slice * moveCount;
    const requiredMargin = radius - remainingCount;

    for (let index = successors.length - 1; index >= 0; index--) {
      const move = successors[index];
      const nextCorner = cornerMoves[cornerRow + move];
      if (cornerDistances[nextCorner] > remainingCount) continue;
      const nextEdge = edgeMoves[edgeRow + move];
      const nextSlice = sliceMoves[sliceRow + move];
      if (requiredMargin >= 0) {
        // The lookup of perimeter.js, inlined as in phase 1.
        const classKey = classKeys[nextCorner];
        const symmetry = classKey & symmetryMask;
        const hash =
          (classKey >> symmetryBitCount) ^
          edgeKeys[nextEdge * symmetryCount + symmetry] ^
          sliceKeys[nextSlice * symmetryCount + symmetry];
        if (requiredMargin > 0 && margins[hash & marginIndexMask] < requiredMargin) continue;
        if ((bitmap[hash >> 3] & (1 << (hash & 7))) === 0) continue;
      }
      if (nextCorner + nextEdge + nextSlice === 0) return [move];
      if (remainingCount === 0) continue;
      const laterMoves = searchNode(nextCorner, nextEdge, nextSlice, remainingCount - 1, move);
      if (laterMoves !== null) return [move, ...laterMoves];
    }
    return null;
  }

  return function searchPhase2({ cornerSlots, edgeSlots }, phase1Moves, maxLength) {
    const corner = rankMovedSlots(cornerSlots, phase1Moves, cornerTargets);
    if (cornerDistances[corner] > maxLength) return null;
    const edge = rankMovedSlots(edgeSlots.slice(0, FIRST_SLICE_EDGE), phase1Moves, edgeTargets);
    const slice = rankMovedSlots(edgeSlots.slice(FIRST_SLICE_EDGE), phase1Moves, edgeTargets);
    if (corner + edge + slice === 0) return [];

    const previousMove = sameFaceMoves[phase1Moves[phase1Moves.length - 1]] ?? moveCount;
    let shortestMoves = null;
    for (let length = maxLength; length > 0; length = shortestMoves.length - 1) {
      const moves = searchNode(corner, edge, slice, length - 1, previousMove);
      if (moves === null) break;
      shortestMoves = moves;
    }
    return shortestMoves && shortestMoves.map((move) => PHASE_2_MOVES[move].name);
  };
}
