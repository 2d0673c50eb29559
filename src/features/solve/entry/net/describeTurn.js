import { EPSILON, getDotProduct } from '../../../../puzzles/geometry/vector';

// Anticlockwise from the positive x axis, in steps of 45 degrees.
const DIRECTION_NAMES = [
  'right',
  'top right',
  'top',
  'top left',
  'left',
  'bottom left',
  'bottom',
  'bottom right',
];

/** Names the direction of `otherFace` for a viewer who sees `face` head-on with its `up` upwards. */
function getDirectionName(face, otherFace) {
  const [x, y] = [face.right, face.up].map((axis) => getDotProduct(otherFace.normal, axis));
  const angle = Math.atan2(y, x);
  const count = DIRECTION_NAMES.length;
  return DIRECTION_NAMES[(Math.round((angle / (2 * Math.PI)) * count) + count) % count];
}

function isClose(value, expectedValue) {
  return Math.abs(value - expectedValue) < EPSILON;
}

/** Returns true when a rotation about the puzzle's vertical axis maps one view to the other. */
function hasSameTilt(face, otherFace) {
  return isClose(face.normal[1], otherFace.normal[1]) && isClose(face.up[1], otherFace.up[1]);
}

function describeTurnToNeighbor(fromFace, toFace) {
  const direction = getDirectionName(fromFace, toFace);
  if (hasSameTilt(fromFace, toFace) && fromFace.up[1] > EPSILON) {
    return `Turn the whole puzzle to the ${direction.endsWith('right') ? 'left' : 'right'}`;
  }
  const lastFaceDirection = getDirectionName(toFace, fromFace);
  return `Bring the ${direction} face to the front, with the last face at the ${lastFaceDirection}`;
}

function describeTurnToOpposite(fromFace, toFace) {
  const upAlignment = getDotProduct(fromFace.up, toFace.up);
  if (isClose(upAlignment, -1)) return 'Flip it over, top to bottom, to see the opposite face';
  return isClose(upAlignment, 1)
    ? 'Turn it round to the back, keeping the same top'
    : 'Turn it round to the opposite face';
}

/** Says how to turn the whole puzzle from the view of `fromCode` to the view of `toCode`. */
export function describeTurn({ facesByCode, entryOrder }, fromCode, toCode) {
  const fromFace = facesByCode[fromCode];
  const toFace = facesByCode[toCode];
  if (fromFace.neighborCodes.includes(toCode)) return describeTurnToNeighbor(fromFace, toFace);
  if (isClose(getDotProduct(fromFace.normal, toFace.normal), -1)) {
    return describeTurnToOpposite(fromFace, toFace);
  }
  if (toCode === entryOrder[0]) return 'Hold it again as you did for the first face';
  // On an octahedron or a dodecahedron, every remaining face lies in line with one corner.
  return `Bring the face beyond the ${getDirectionName(fromFace, toFace)} corner to the front`;
}
