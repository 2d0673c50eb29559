import { FACE_CODES, STICKERS_PER_FACE } from '../../solvers/cube/cubeLayout';
import { findLegalStickers, getPlacementCosts, ORBITS } from './assignPieces';
import { CELL_INDICES, QUARTER_TURN_COUNTS, rotateCells } from './faceGrid';

/** Above this count the readings are too uncertain to identify one rotation. */
const MAX_CANDIDATE_COUNT = 16;

/** Returns each arrangement of rotated faces in which every slot can hold some piece. */
function listArrangements(costs) {
  const slots = ORBITS.flatMap(({ slots: orbitSlots, pieces }) =>
    orbitSlots.map((indices) => ({
      indices,
      pieces,
      lastFaceIndex: Math.floor(Math.max(...indices) / STICKERS_PER_FACE),
    })),
  );
  const fitsBySources = new Map();

  function canHoldPiece({ indices, pieces }, sourceIndices) {
    const sources = indices.map((index) => sourceIndices[index]);
    const key = sources.join();
    if (!fitsBySources.has(key)) {
      const slotCosts = sources.map((index) => costs[index]);
      fitsBySources.set(key, getPlacementCosts(pieces, slotCosts).some(Number.isFinite));
    }
    return fitsBySources.get(key);
  }

  let arrangements = [{ turnCounts: [], sourceIndices: [] }];
  FACE_CODES.forEach((_, faceIndex) => {
    const faceIndices = CELL_INDICES.map((cell) => faceIndex * STICKERS_PER_FACE + cell);
    const rotations = QUARTER_TURN_COUNTS.map((turnCount) => rotateCells(faceIndices, turnCount));
    // A rotation that moves no color, as on a solved face, is not another arrangement.
    const patterns = rotations.map((indices) =>
      indices.map((index) => costs[index].map(Number.isFinite)).join(),
    );
    const distinctTurnCounts = QUARTER_TURN_COUNTS.filter(
      (turnCount) => patterns.indexOf(patterns[turnCount]) === turnCount,
    );
    const completedSlots = slots.filter(({ lastFaceIndex }) => lastFaceIndex === faceIndex);
    arrangements = arrangements
      .flatMap(({ turnCounts, sourceIndices }) =>
        distinctTurnCounts.map((turnCount) => ({
          turnCounts: turnCounts.concat(turnCount),
          sourceIndices: sourceIndices.concat(rotations[turnCount]),
        })),
      )
      .filter(({ sourceIndices }) =>
        completedSlots.every((slot) => canHoldPiece(slot, sourceIndices)),
      );
  });
  return arrangements;
}

/**
 * Searches the 4^6 rotations of the faces, where `costs[sticker][color]` is infinite for an
 * implausible color. If exactly one legal cube results, returns its `stickers`, the `turnCounts` of
 * the faces and the `sourceIndices` that its stickers came from; otherwise null.
 */
export function findFaceRotations(costs) {
  const arrangements = listArrangements(costs);
  if (arrangements.length > MAX_CANDIDATE_COUNT) return null;

  let match = null;
  for (const arrangement of arrangements) {
    const stickers = findLegalStickers(arrangement.sourceIndices.map((index) => costs[index]));
    if (!stickers) continue;
    if (match && match.stickers.join() !== stickers.join()) return null;
    match ??= { ...arrangement, stickers };
  }
  return match;
}
