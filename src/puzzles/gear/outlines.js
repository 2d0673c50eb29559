// The outlines of the pieces on a face that spans -1 to 1, as counter-clockwise [x, y] with y up.

const DEGREE = Math.PI / 180;
const ROOT_RADIUS = 0.29;
const TIP_RADIUS = 0.46;
const CENTER_HALF_WIDTH = 0.28;

export const TOOTH_ANGLE = 60 * DEGREE;

/** One tooth as `[angle from its middle, radius]`, seen along the axle of its gear. */
const TOOTH_PROFILE = [
  [-30 * DEGREE, ROOT_RADIUS],
  [-21 * DEGREE, ROOT_RADIUS],
  [-10 * DEGREE, TIP_RADIUS],
  [10 * DEGREE, TIP_RADIUS],
  [21 * DEGREE, ROOT_RADIUS],
  [30 * DEGREE, ROOT_RADIUS],
];

/** The side of the top right corner that meshes with the top gear, from the edge inwards. */
const CORNER_FLANK = [
  [0.35, 1],
  [0.35, 0.95],
  [0.51, 0.8],
  [0.46, 0.6],
  [0.33, 0.5],
  [0.33, 0.33],
];

/**
 * Returns the rim of a tooth, seen along the axle with the hub at the origin. Tooth 1 points down,
 * tooth 0 is to its left and tooth 2 to its right.
 */
function createToothRim(toothIndex) {
  const middleAngle = -Math.PI / 2 + (toothIndex - 1) * TOOTH_ANGLE;
  return TOOTH_PROFILE.map(([angle, radius]) => [
    radius * Math.cos(middleAngle + angle),
    radius * Math.sin(middleAngle + angle),
  ]);
}

/** Returns the rim of the lower three teeth, seen along the axle. */
export function createHalfGearRim() {
  return [0, 1, 2].flatMap((toothIndex) => createToothRim(toothIndex).slice(toothIndex ? 1 : 0));
}

/** Projects along the axle of the top gear onto the face, which slopes at 45° to it. */
function projectFromAxle([x, y]) {
  return [x, 1 + Math.SQRT2 * y];
}

/** Returns the half of the top gear that lies on the face when it is flat. */
export function createHalfGearOutline() {
  return createHalfGearRim().map(projectFromAxle);
}

/** Returns one of the three sectors of `createHalfGearOutline`, from left to right. */
export function createToothOutline(toothIndex) {
  return [[0, 0], ...createToothRim(toothIndex)].map(projectFromAxle);
}

/** Returns the top right corner. */
export function createCornerOutline() {
  const otherFlank = CORNER_FLANK.slice(0, -1).map(([x, y]) => [y, x]);
  return [[1, 1], ...CORNER_FLANK, ...otherFlank.reverse()];
}

export function createCenterOutline() {
  return [0, 1, 2, 3].map((turnCount) =>
    rotatePoint([CENTER_HALF_WIDTH, CENTER_HALF_WIDTH], turnCount),
  );
}

/** Rotates `[x, y]` clockwise by `turnCount` quarter turns. */
export function rotatePoint([x, y], turnCount) {
  return turnCount === 0 ? [x, y] : rotatePoint([y, -x], turnCount - 1);
}
