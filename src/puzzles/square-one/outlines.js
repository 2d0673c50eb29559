import { isCorner, SLOT_COUNT } from './layers';

// Outlines of the pieces seen from above, as `[x, y]` with y towards the back, for a cube of side 2.
// An outline is counter-clockwise, and `sideCodes[i]` is the color under the edge that starts at
// vertex i, or null on a cut.

export const SLOT_ANGLE = (2 * Math.PI) / SLOT_COUNT;

/** The angle from the front to the front end of the cut, clockwise from above. */
export const CUT_ANGLE = SLOT_ANGLE / 2;

const CUT_OFFSET = Math.tan(CUT_ANGLE);
const CUT_RADIUS = 1 / Math.cos(CUT_ANGLE);

/** Returns the point at `radius` on the line where top slot `slot` starts. */
export function getSlotPoint(slot, radius = CUT_RADIUS) {
  const angle = CUT_ANGLE + slot * SLOT_ANGLE;
  return [-radius * Math.sin(angle), -radius * Math.cos(angle)];
}

/** Returns `{ points, sideCodes }` of `piece` when it starts at top slot `slot`. */
export function getPieceOutline(piece, slot) {
  const rim = isCorner(piece)
    ? [getSlotPoint(slot + 2), getSlotPoint(slot + 1, Math.SQRT2), getSlotPoint(slot)]
    : [getSlotPoint(slot + 1), getSlotPoint(slot)];
  return { points: [[0, 0], ...rim], sideCodes: [null, ...[...piece.slice(1)].reverse(), null] };
}

const LEFT_HALF_POINTS = [
  [CUT_OFFSET, 1],
  [-1, 1],
  [-1, -1],
  [-CUT_OFFSET, -1],
];

/** Reflects a point as a slice does: along the cut, from its front end to its back end. */
function reflectAlongCut([x, y]) {
  const [cutX, cutY] = getSlotPoint(0, 1);
  const distance = x * cutX + y * cutY;
  return [x - 2 * distance * cutX, y - 2 * distance * cutY];
}

/** Returns the left and the right half of the middle layer. */
export function getMiddleOutlines(middle) {
  const rightPoints = LEFT_HALF_POINTS.map(([x, y]) => [-x, -y]);
  const rightHalf =
    middle === 'flipped'
      ? { points: rightPoints.map(reflectAlongCut).reverse(), sideCodes: ['B', 'R', 'F', null] }
      : { points: rightPoints, sideCodes: ['F', 'R', 'B', null] };
  return [{ points: LEFT_HALF_POINTS, sideCodes: ['B', 'L', 'F', null] }, rightHalf];
}
