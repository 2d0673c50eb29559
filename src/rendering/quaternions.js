import { getCrossProduct, getDotProduct, normalizeVector } from '../puzzles/geometry/vector';

// A rotation is a unit quaternion `[x, y, z, w]`.

const OPPOSITE_COSINE = -0.999999;

export function createRotation(axis, angle) {
  const sine = Math.sin(angle / 2);
  const [x, y, z] = normalizeVector(axis);
  return [x * sine, y * sine, z * sine, Math.cos(angle / 2)];
}

/** Returns the rotation that applies `first`, then `second`. */
export function composeRotations(first, second) {
  const [ax, ay, az, aw] = second;
  const [bx, by, bz, bw] = first;
  return [
    aw * bx + ax * bw + ay * bz - az * by,
    aw * by - ax * bz + ay * bw + az * bx,
    aw * bz + ax * by - ay * bx + az * bw,
    aw * bw - ax * bx - ay * by - az * bz,
  ];
}

export function invertRotation([x, y, z, w]) {
  return [-x, -y, -z, w];
}

export function applyRotation(rotation, vector) {
  const x = rotation[0];
  const y = rotation[1];
  const z = rotation[2];
  const w = rotation[3];
  const tx = 2 * (y * vector[2] - z * vector[1]);
  const ty = 2 * (z * vector[0] - x * vector[2]);
  const tz = 2 * (x * vector[1] - y * vector[0]);
  return [
    vector[0] + w * tx + y * tz - z * ty,
    vector[1] + w * ty + z * tx - x * tz,
    vector[2] + w * tz + x * ty - y * tx,
  ];
}

function normalizeRotation(components) {
  const length = Math.hypot(...components);
  return components.map((component) => component / length);
}

/** Interpolates along the shorter path from `start` to `end`. */
export function interpolateRotations(start, end, fraction) {
  const sign = getDotProduct(start, end) + start[3] * end[3] < 0 ? -1 : 1;
  return normalizeRotation(
    start.map((component, index) => component + (sign * end[index] - component) * fraction),
  );
}

/** Returns the rotation that takes the unit vector `normal` to +z and `up` to +y. */
export function createFacingRotation(normal, up) {
  const toViewer =
    normal[2] < OPPOSITE_COSINE
      ? [0, 1, 0, 0]
      : normalizeRotation([...getCrossProduct(normal, [0, 0, 1]), 1 + normal[2]]);
  const [upX, upY] = applyRotation(toViewer, up);
  return composeRotations(toViewer, createRotation([0, 0, 1], Math.atan2(upX, upY)));
}
