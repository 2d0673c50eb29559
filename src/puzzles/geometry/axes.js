import { getLayerCount } from './solid';
import {
  areVectorsEqual,
  EPSILON,
  getDotProduct,
  getMeanVector,
  normalizeVector,
  scaleVector,
} from './vector';

const CUBOID_TURN_ORDER = 4;

function createCuboidAxis({ code, normal, offset }, layerCounts) {
  const layerCount = getLayerCount(layerCounts, normal);
  const cuts = Array.from(
    { length: layerCount - 1 },
    (_, index) => offset * (1 - (2 * (index + 1)) / layerCount),
  );
  return { code, faceCodes: [code], direction: normal, cuts, turnOrder: CUBOID_TURN_ORDER };
}

/**
 * Returns `[{ code, faceCodes, direction, cuts, turnOrder }]`. `cuts` are the descending offsets
 * of the cut planes along `direction`; `turnOrder` steps make a full turn. `definition.axes` gives
 * the faces that meet at each axis; without it every face has one.
 */
export function createAxes({ axes, cuts, turnOrder, layerCounts }, faces) {
  if (layerCounts) return faces.map((face) => createCuboidAxis(face, layerCounts));
  const axisEntries = axes ? Object.entries(axes) : faces.map(({ code }) => [code, [code]]);
  return axisEntries.map(([code, faceCodes]) => {
    const normals = faces.filter((face) => faceCodes.includes(face.code)).map((f) => f.normal);
    return { code, faceCodes, direction: normalizeVector(getMeanVector(normals)), cuts, turnOrder };
  });
}

/** Returns the layer of `axis` that contains `point`. Layer 0 is at the end the axis points to. */
export function getLayerIndex({ direction, cuts }, point) {
  const distance = getDotProduct(direction, point);
  let layerIndex = 0;
  while (layerIndex < cuts.length && distance < cuts[layerIndex]) layerIndex++;
  return layerIndex;
}

/** Returns a key that is equal for two points exactly when no cut of `axes` separates them. */
export function getCellKey(axes, point) {
  return axes.map((axis) => getLayerIndex(axis, point)).join();
}

function haveSamePlanes(a, b) {
  return (
    areVectorsEqual(a.direction, scaleVector(b.direction, -1)) &&
    a.cuts.every((cut, index) => Math.abs(cut + b.cuts.at(-1 - index)) < EPSILON)
  );
}

/** Returns `axes` without those that repeat the cut planes of an earlier, opposite axis. */
export function getDistinctAxes(axes) {
  return axes.filter((axis, index) => !axes.slice(0, index).some((a) => haveSamePlanes(a, axis)));
}

function cutIntoLayers(shape, { direction, cuts }, splitShape) {
  const layers = [];
  let remainder = shape;
  for (const cut of cuts) {
    const { above, below } = splitShape(remainder, direction, cut);
    if (above) layers.push(above);
    if (!below) return layers;
    remainder = below;
  }
  return [...layers, remainder];
}

/** Cuts `shape` by every plane of `axes`. `splitShape` is `splitPolygon` or `splitPolyhedron`. */
export function cutShape(shape, axes, splitShape) {
  return axes.reduce(
    (parts, axis) => parts.flatMap((part) => cutIntoLayers(part, axis, splitShape)),
    [shape],
  );
}
