import SOLIDS from '../../data/solids.json';
import { splitPolygon } from './polygon';
import {
  addVectors,
  EPSILON,
  getCrossProduct,
  getDotProduct,
  getMeanVector,
  normalizeVector,
  scaleVector,
  subtractVectors,
} from './vector';

const UP = [0, 1, 0];
/** Larger than any face, in units of the inradius. */
const PLANE_EXTENT = 10;

/** Returns the layer count of a cuboid along the coordinate axis `direction`. */
export function getLayerCount(layerCounts, direction) {
  return Math.abs(getDotProduct(layerCounts, direction));
}

/** Side faces keep the top of the puzzle upwards; the top and bottom are tilted to the front. */
function getUpDirection(normal) {
  if (Math.abs(normal[1]) === 1) return [0, 0, -normal[1]];
  return normalizeVector(subtractVectors(UP, scaleVector(normal, normal[1])));
}

function createPlane({ code, name, normal }, layerCounts) {
  const offset = layerCounts ? getLayerCount(layerCounts, normal) / Math.max(...layerCounts) : 1;
  const up = getUpDirection(normal);
  const right = getCrossProduct(up, normal);
  return { code, name, normal, offset, up, right, center: scaleVector(normal, offset) };
}

function createFacePolygon({ center, up, right }, otherPlanes) {
  const square = [right, up, scaleVector(right, -1), scaleVector(up, -1)].map((direction) =>
    addVectors(center, scaleVector(direction, PLANE_EXTENT)),
  );
  return otherPlanes.reduce(
    (polygon, { normal, offset }) => splitPolygon(polygon, normal, offset).below,
    square,
  );
}

function getNeighborCodes(polygon, otherPlanes) {
  return polygon.map((vertex, index) => {
    const midpoint = getMeanVector([vertex, polygon[(index + 1) % polygon.length]]);
    return otherPlanes.find(
      ({ normal, offset }) => Math.abs(getDotProduct(midpoint, normal) - offset) < EPSILON,
    ).code;
  });
}

/** Returns `polygon` as `[x, y]` points with `face` seen head-on: y down, origin at its center. */
export function projectOntoFace(polygon, { right, up }) {
  return polygon.map((point) => [getDotProduct(point, right), -getDotProduct(point, up)]);
}

/** Returns the faces of the solid that `definition` names. `layerCounts` makes a cube a cuboid. */
export function createSolidFaces({ solid, layerCounts }) {
  const planes = SOLIDS[solid].faces.map((face) => createPlane(face, layerCounts));
  return planes.map((plane) => {
    const otherPlanes = planes.filter((otherPlane) => otherPlane !== plane);
    const polygon = createFacePolygon(plane, otherPlanes);
    return {
      ...plane,
      polygon,
      facePolygon: projectOntoFace(polygon, plane),
      neighborCodes: getNeighborCodes(polygon, otherPlanes),
    };
  });
}
