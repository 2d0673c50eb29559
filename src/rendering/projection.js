import { normalizeVector, scaleVector } from '../puzzles/geometry/vector';
import { applyRotation, composeRotations, createRotation, invertRotation } from './quaternions';

/** The camera's distance from the puzzle's centre, in radii of the puzzle's bounding sphere. */
export const CAMERA_DISTANCE = 5.6;
/** The bounding sphere's radius on screen, as a part of the view's shorter side. */
export const SPHERE_RATIO = 0.47;
/** The focal length, as a part of the view's shorter side. */
export const FOCAL_RATIO = SPHERE_RATIO * Math.sqrt(CAMERA_DISTANCE ** 2 - 1);

/** Returns the puzzle-to-view rotation. A negative yaw shows the right side. */
export function createOrientation({ yaw, pitch }) {
  return composeRotations(createRotation([0, 1, 0], yaw), createRotation([1, 0, 0], pitch));
}

/**
 * Returns the camera of a PuzzleView of `width` by `height` points. `radius` is the shape's; its
 * bounding sphere fits the view, so no orientation or turn is clipped.
 * 3D values are in puzzle space; 2D values are view points from the top left corner.
 */
export function createProjection({ width, height, radius, orientation }) {
  const focalLength = FOCAL_RATIO * Math.min(width, height);
  const distance = CAMERA_DISTANCE * radius;
  const inverse = invertRotation(orientation);
  const cameraPosition = scaleVector(applyRotation(inverse, [0, 0, 1]), distance);
  const rotate = applyRotation;

  return {
    cameraPosition,

    projectPoint(point) {
      const viewPoint = rotate(orientation, point);
      const magnification = focalLength / (distance - viewPoint[2]);
      return [width / 2 + viewPoint[0] * magnification, height / 2 - viewPoint[1] * magnification];
    },

    /** Returns the ray from the camera through `[x, y]`, with a unit `direction`. */
    castRay([x, y]) {
      const direction = normalizeVector([x - width / 2, height / 2 - y, -focalLength]);
      return { origin: cameraPosition, direction: rotate(inverse, direction) };
    },
  };
}
