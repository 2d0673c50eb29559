import { getDotProduct, scaleVector } from '../puzzles/geometry/vector';
import { createOrientation } from './projection';
import {
  applyRotation,
  composeRotations,
  createFacingRotation,
  createRotation,
} from './quaternions';

const DEGREE = Math.PI / 180;
const RADIANS_PER_POINT = 0.011;
// Keeps the face dominant while two of its neighbours stay in sight.
const FACE_VIEW = { yaw: -24 * DEGREE, pitch: 20 * DEGREE };

// A layer whose face points further away than this cosine shows only as a thin strip.
const MIN_LAYER_COSINE = -0.55;
// A face that points towards the viewer by this cosine is wide enough to read its stickers.
const MIN_FACE_COSINE = 0.6;
// A ring this close to the centre, in shape radii, belongs to a slice or to the whole puzzle.
const MIN_LAYER_OFFSET = 0.05;
const REVEAL_ANGLES = [10, 20, 30, 40, 50, 60].map((degrees) => degrees * DEGREE);
// Tilts come first, since they keep the front face in front.
const REVEAL_AXES = [
  [1, 0, 0],
  [-1, 0, 0],
  [0, -1, 0],
  [0, 1, 0],
];

/** Returns `orientation` after a drag of `dx` and `dy` points, y down. Pitch has no limit. */
export function getDraggedOrientation(orientation, dx, dy) {
  const distance = Math.hypot(dx, dy);
  if (distance === 0) return orientation;
  return composeRotations(orientation, createRotation([dy, dx, 0], distance * RADIANS_PER_POINT));
}

export function getFaceOrientation({ normal, up }) {
  return composeRotations(createFacingRotation(normal, up), createOrientation(FACE_VIEW));
}

/** Returns the first of `orientations` in which `face` shows well, or else the view of that face. */
export function getFaceRevealingOrientation(orientations, face) {
  const showsFace = (orientation) => applyRotation(orientation, face.normal)[2] >= MIN_FACE_COSINE;
  return orientations.find(showsFace) ?? getFaceOrientation(face);
}

/** Returns `orientation` if the turning layers show well in it, else the nearest in which they do. */
export function getRevealingOrientation(orientation, { axis, rings }, radius) {
  const offset =
    rings.reduce((sum, ring) => sum + getDotProduct(ring.center, axis), 0) / rings.length;
  if (Math.abs(offset) < MIN_LAYER_OFFSET * radius) return orientation;

  const faceNormal = scaleVector(axis, Math.sign(offset));
  const candidates = REVEAL_ANGLES.flatMap((angle) =>
    REVEAL_AXES.map((viewAxis) => composeRotations(orientation, createRotation(viewAxis, angle))),
  );
  return [orientation, ...candidates].find(
    (candidate) => applyRotation(candidate, faceNormal)[2] >= MIN_LAYER_COSINE,
  );
}
