import { cutShape, getCellKey, getDistinctAxes } from './axes';
import { splitPolyhedron } from './polygon';
import { getMeanVector } from './vector';

const ORIGIN = [0, 0, 0];

function createCutBodies({ faces, pieces, axes }) {
  const distinctAxes = getDistinctAxes(axes);
  const solid = faces.map(({ polygon }) => polygon);
  const bodiesByCell = new Map(
    cutShape(solid, distinctAxes, splitPolyhedron).map((body) => {
      const interiorPoint = getMeanVector(body.flat());
      return [getCellKey(distinctAxes, interiorPoint), body];
    }),
  );
  return pieces.map(({ center }) => bodiesByCell.get(getCellKey(distinctAxes, center)));
}

/** Returns the closed cone from `polygon` to the center of the puzzle. */
export function createCone(polygon) {
  return [polygon, ...polygon.map((vertex, index) => [vertex, polygon.at(index - 1), ORIGIN])];
}

function createConeBodies({ stickers, pieces }) {
  return pieces.map(({ stickerIndices }) =>
    stickerIndices.flatMap((index) => createCone(stickers[index].polygon)),
  );
}

/** Returns `{ radius, pieces: [{ bodyPolygons, stickers }] }`, in the order of `geometry.pieces`. */
export function createShape(geometry, definition) {
  const bodies = definition.outline ? createConeBodies(geometry) : createCutBodies(geometry);
  return {
    radius: geometry.radius,
    pieces: geometry.pieces.map(({ stickerIndices }, pieceIndex) => ({
      bodyPolygons: bodies[pieceIndex],
      stickers: stickerIndices.map((index) => {
        const { polygon, faceCode } = geometry.stickers[index];
        return { index, polygon, normal: geometry.facesByCode[faceCode].normal };
      }),
    })),
  };
}
