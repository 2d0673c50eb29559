/** Coordinates closer than this are equal. Solids have an inradius of about 1. */
export const EPSILON = 1e-6;

export function addVectors(a, b) {
  return [a[0] + b[0], a[1] + b[1], a[2] + b[2]];
}

export function subtractVectors(a, b) {
  return [a[0] - b[0], a[1] - b[1], a[2] - b[2]];
}

export function scaleVector(vector, factor) {
  return [vector[0] * factor, vector[1] * factor, vector[2] * factor];
}

export function getDotProduct(a, b) {
  return a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
}

export function getCrossProduct(a, b) {
  return [a[1] * b[2] - a[2] * b[1], a[2] * b[0] - a[0] * b[2], a[0] * b[1] - a[1] * b[0]];
}

export function getLength(vector) {
  return Math.sqrt(getDotProduct(vector, vector));
}

export function normalizeVector(vector) {
  return scaleVector(vector, 1 / getLength(vector));
}

export function interpolateVectors(a, b, fraction) {
  return [
    a[0] + (b[0] - a[0]) * fraction,
    a[1] + (b[1] - a[1]) * fraction,
    a[2] + (b[2] - a[2]) * fraction,
  ];
}

export function getMeanVector(vectors) {
  return scaleVector(vectors.reduce(addVectors), 1 / vectors.length);
}

export function areVectorsEqual(a, b) {
  return (
    Math.abs(a[0] - b[0]) < EPSILON &&
    Math.abs(a[1] - b[1]) < EPSILON &&
    Math.abs(a[2] - b[2]) < EPSILON
  );
}

/** Rotates `vector` about the unit vector `axis` by `angle` radians, by the right-hand rule. */
export function rotateVector(vector, axis, angle) {
  const parallel = scaleVector(axis, getDotProduct(axis, vector));
  const radial = scaleVector(subtractVectors(vector, parallel), Math.cos(angle));
  const tangential = scaleVector(getCrossProduct(axis, vector), Math.sin(angle));
  return addVectors(parallel, addVectors(radial, tangential));
}

/** Returns the angle in (-π, π] from `from` to `to` about the unit vector `axis`. */
export function getAngleAbout(axis, from, to) {
  const sine = getDotProduct(axis, getCrossProduct(from, to));
  const cosine = getDotProduct(from, to) - getDotProduct(from, axis) * getDotProduct(to, axis);
  return Math.atan2(sine, cosine);
}
