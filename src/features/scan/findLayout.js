import { FACE_CODES, STICKERS_PER_FACE } from '../../solvers/cube/cubeLayout';
import { getPlacementCosts, ORBITS } from './assignPieces';
import { CELL_INDICES, QUARTER_TURN_COUNTS, rotateCells } from './faceGrid';

// A face order lists the scanned face that is at each of the positions URFDLB, as a face index.
export const SCANNED_FACE_ORDER = [0, 1, 2, 3, 4, 5];

/** Above this count the readings are too uncertain to identify one layout. */
const MAX_CANDIDATE_COUNT = 16;
const RING_ORDERS = [
  [0, 1, 2],
  [0, 2, 1],
  [1, 0, 2],
  [1, 2, 0],
  [2, 0, 1],
  [2, 1, 0],
];

/** Returns the 30 face orders that differ by more than a rotation of the whole cube. */
export function listFaceOrders() {
  const [up, ...otherFaces] = SCANNED_FACE_ORDER;
  return otherFaces.flatMap((down) => {
    const [right, ...ring] = otherFaces.filter((face) => face !== down);
    return RING_ORDERS.map(([front, left, back]) => [
      up,
      right,
      ring[front],
      down,
      ring[left],
      ring[back],
    ]);
  });
}

/** Returns the rotations of a face, without those that move no color, as on a solved face. */
function listFaceRotations(costs, faceIndex) {
  const faceIndices = CELL_INDICES.map((cell) => faceIndex * STICKERS_PER_FACE + cell);
  const rotations = QUARTER_TURN_COUNTS.map((turnCount) => {
    const indices = rotateCells(faceIndices, turnCount);
    const pattern = indices.map((index) => costs[index].map(Number.isFinite)).join();
    return { turnCount, indices, pattern };
  });
  return rotations.filter(
    (rotation) => rotations.find(({ pattern }) => pattern === rotation.pattern) === rotation,
  );
}

/** Returns, for each face position, the slots whose last sticker is on that face. */
function listSlotsByLastFace() {
  const slots = ORBITS.flatMap(({ slots: orbitSlots, pieces }) =>
    orbitSlots.map((indices) => ({ indices, pieces })),
  );
  return FACE_CODES.map((_, position) =>
    slots.filter(
      ({ indices }) => Math.floor(Math.max(...indices) / STICKERS_PER_FACE) === position,
    ),
  );
}

/** Returns each layout of the faces in `faceOrder` in which every slot can hold some piece. */
function listCandidates(costs, faceOrder, rotationsByFace, slotsByLastFace) {
  const orderedCosts = costs.map((colorCosts) => faceOrder.map((color) => colorCosts[color]));
  const fitsBySources = new Map();

  function canHoldPiece({ indices, pieces }, sourceIndices) {
    const sources = indices.map((index) => sourceIndices[index]);
    const key = sources.join();
    if (!fitsBySources.has(key)) {
      const slotCosts = sources.map((index) => orderedCosts[index]);
      fitsBySources.set(key, getPlacementCosts(pieces, slotCosts).some(Number.isFinite));
    }
    return fitsBySources.get(key);
  }

  let candidates = [{ turnCounts: [], sourceIndices: [] }];
  faceOrder.forEach((faceIndex, position) => {
    candidates = candidates
      .flatMap(({ turnCounts, sourceIndices }) =>
        rotationsByFace[faceIndex].map(({ turnCount, indices }) => ({
          turnCounts: turnCounts.concat(turnCount),
          sourceIndices: sourceIndices.concat(indices),
        })),
      )
      .filter(({ sourceIndices }) =>
        slotsByLastFace[position].every((slot) => canHoldPiece(slot, sourceIndices)),
      );
  });
  return candidates.map((candidate) => ({ ...candidate, faceOrder, orderedCosts }));
}

/**
 * Searches the 4^6 rotations of the faces in each of `faceOrders`. `costs[sticker][color]` is
 * infinite for an implausible color, and `findStickers(costs)` returns a cube or null.
 *
 * Returns null unless exactly one cube results. Otherwise returns its `faceOrder`, the `turnCounts`
 * by position, and for each sticker its `sourceIndices` entry and the code of its scanned face.
 */
export function findLayout(costs, faceOrders, findStickers) {
  const rotationsByFace = FACE_CODES.map((_, faceIndex) => listFaceRotations(costs, faceIndex));
  const slotsByLastFace = listSlotsByLastFace();
  const candidates = [];
  for (const faceOrder of faceOrders) {
    candidates.push(...listCandidates(costs, faceOrder, rotationsByFace, slotsByLastFace));
    if (candidates.length > MAX_CANDIDATE_COUNT) return null;
  }

  let layout = null;
  for (const { faceOrder, turnCounts, sourceIndices, orderedCosts } of candidates) {
    const positionCodes = findStickers(sourceIndices.map((index) => orderedCosts[index]));
    if (!positionCodes) continue;
    const stickers = positionCodes.map((code) => FACE_CODES[faceOrder[FACE_CODES.indexOf(code)]]);
    if (layout && layout.stickers.join() !== stickers.join()) return null;
    layout ??= { faceOrder, turnCounts, sourceIndices, stickers };
  }
  return layout;
}
