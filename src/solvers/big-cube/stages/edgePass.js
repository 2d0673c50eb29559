/**
 * An edge pass is three stages that pair the wings in column `layer` and finish center ring `layer`.
 * It treats the cube as a 4x4 or, if there is something between those wings, as a 5x5 whose midges
 * are the edges paired so far. So all sizes share two sets of tables.
 */
import { invertPermutation } from '../../search/orbit';
import { createMove, isSecondHalfTurn, listMoveIndices } from '../blockMoves';
import { getEdgeSlots, readSolvedEdgeSlots } from '../edgeSlots';
import { hasTCenters, listRingOrbits, REFERENCE_SIZE } from '../slots';
import { buildCenterCoordinate } from '../tables/centerCoordinate';

export function createEdgePass(size, layer) {
  return { size, layer, hasMidges: hasTCenters(size, layer) };
}

/** Returns the part of a table set's id that tells the two kinds of pass apart. */
export function getPassName(hasMidges) {
  return hasMidges ? 'with-midges' : 'without-midges';
}

/** Builds the coordinate of the `faceCodes` centers in the x-orbit and, with midges, the t-orbit. */
export function buildRingCoordinate({ hasMidges, faceCodes, moves }, job) {
  const orbits = listRingOrbits(REFERENCE_SIZE, 1).slice(0, hasMidges ? 2 : 1);
  return buildCenterCoordinate({ orbits, faceCodes, moves }, job);
}

/** Converts the `moves` of a 4x4 or 5x5 to those of the real cube. */
export function scaleMoves(moves, { layer }) {
  return moves.map((move) => (move.depth === 1 ? move : createMove({ ...move, depth: layer + 1 })));
}

/** Returns the moves to search in the first two stages, whose goals allow for a rotated cube. */
export function listSearchedMoveIndices(moves, { size }) {
  const searchedMoves = moves.filter((move) => !isSecondHalfTurn(move, size));
  return listMoveIndices(moves, searchedMoves);
}

/**
 * Returns, for each slot, the current slot of the wing that must join the midge there. Without
 * midges, it is the wing that is solved there.
 */
export function readWingSlots(stickers, { size, layer, hasMidges }) {
  const wingSlotsBySolvedSlot = invertPermutation(readSolvedEdgeSlots(stickers, size, layer));
  if (!hasMidges) return wingSlotsBySolvedSlot;
  return readSolvedEdgeSlots(stickers, size, layer + 1).map(
    (solvedSlot) => wingSlotsBySolvedSlot[solvedSlot],
  );
}

/** Returns the slots `{ high, low, midge }` of each edge's pieces, once the wings are oriented. */
export function readOrientedEdges(stickers, pass) {
  const { highSlots, highMask, partnerSlots } = getEdgeSlots();
  const wingSlots = readWingSlots(stickers, pass);
  return highSlots.map((midge) => {
    const ownWing = wingSlots[midge];
    const otherWing = wingSlots[partnerSlots[midge]];
    const isOwnWingHigh = (highMask & (1 << ownWing)) !== 0;
    return isOwnWingHigh
      ? { high: ownWing, low: otherWing, midge }
      : { high: otherWing, low: ownWing, midge };
  });
}
