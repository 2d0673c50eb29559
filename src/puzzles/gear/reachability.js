import { TURN_FACE_CODES } from './gearNotation';

/**
 * Returns a test of whether moves can carry the stickers `trackedIndices` to the `positions` from
 * `locateStickers`. Positions with the same `getLabel(index)` count as equal.
 */
function createReachabilityTest(moveTargets, trackedIndices, getLabel = (index) => index) {
  const getKey = (indices) => String.fromCharCode(...indices.map(getLabel));
  const queue = [trackedIndices];
  const keys = new Set([getKey(trackedIndices)]);
  for (const indices of queue) {
    for (const targets of moveTargets) {
      const nextIndices = indices.map((index) => targets[index]);
      const key = getKey(nextIndices);
      if (!keys.has(key)) queue.push(nextIndices);
      keys.add(key);
    }
  }
  return (positions) => keys.has(getKey(trackedIndices.map((index) => positions[index])));
}

/**
 * Returns tests of sticker positions that together accept exactly the reachable states. The corners
 * have 24 arrangements, each allows 12 of every slice, and all of those determine the centers.
 */
export function createReachabilityTests({ cells, pieces, slices, stickers }, getMoveTargets) {
  const moveTargets = TURN_FACE_CODES.map(getMoveTargets);
  const getTrackedIndex = ({ cellIndices }) => cells[cellIndices[0]].mainIndex;
  const trackKind = (kind) => pieces.filter((piece) => piece.kind === kind).map(getTrackedIndex);
  const getPieceIndex = (index) => stickers[index].pieceIndex;
  const cornerIndices = trackKind('corner');
  const sampleIndices = slices.map(({ gears }) => getTrackedIndex(gears[0]));

  return {
    areCornersReachable: createReachabilityTest(moveTargets, cornerIndices),
    sliceTests: slices.map(({ gears }) => {
      const trackedIndices = [...cornerIndices, ...gears.map(getTrackedIndex)];
      return {
        isOrderReachable: createReachabilityTest(moveTargets, trackedIndices, getPieceIndex),
        isSpinReachable: createReachabilityTest(moveTargets, trackedIndices),
      };
    }),
    areCentersReachable: createReachabilityTest(
      moveTargets,
      [...cornerIndices, ...sampleIndices, ...trackKind('center')],
      getPieceIndex,
    ),
  };
}
