import { rotateVector, subtractVectors } from './vector';

// A pose is a rigid transform, `{ basis, translation }`. `basis` holds the images of x, y and z.

const ORIGIN = [0, 0, 0];
const IDENTITY_BASIS = [
  [1, 0, 0],
  [0, 1, 0],
  [0, 0, 1],
];

/** Returns the pose that rotates by `angle` about the unit vector `axis` through `origin`. */
export function createRotationPose({ axis, angle, origin = ORIGIN }) {
  return {
    basis: IDENTITY_BASIS.map((vector) => rotateVector(vector, axis, angle)),
    translation: subtractVectors(origin, rotateVector(origin, axis, angle)),
  };
}

/** Returns the function that applies a pose to a point. */
export function createPoseTransform({ basis: [a, b, c], translation = ORIGIN }) {
  return (point) => [
    a[0] * point[0] + b[0] * point[1] + c[0] * point[2] + translation[0],
    a[1] * point[0] + b[1] * point[1] + c[1] * point[2] + translation[1],
    a[2] * point[0] + b[2] * point[1] + c[2] * point[2] + translation[2],
  ];
}

/**
 * Returns a copy of the piece `template`, moved by `pose`. `stickerIndices` replace the indices of
 * its stickers. The renderer triangulates a template once and only transforms the result, so a
 * puzzle with a shape per state should keep its templates and pose them.
 */
export function posePiece(template, pose, stickerIndices) {
  const movePoint = createPoseTransform(pose);
  const moveDirection = createPoseTransform({ basis: pose.basis });
  return {
    template,
    pose,
    bodyPolygons: template.bodyPolygons.map((polygon) => polygon.map(movePoint)),
    stickers: template.stickers.map((sticker, position) => ({
      ...sticker,
      index: stickerIndices?.[position] ?? sticker.index,
      polygon: sticker.polygon.map(movePoint),
      normal: moveDirection(sticker.normal),
    })),
  };
}
