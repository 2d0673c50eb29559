import { ShapeUtils, Vector2 } from 'three';
import { createPoseTransform } from '../puzzles/geometry/pose';
import { createStickerOutline, flattenPolygon, getPolygonNormal, isConvex } from './planes';
import { flattenCorners } from './polygons';

// Stickers lie this part of the shape's radius above the body, to pass the depth test.
const STICKER_ELEVATION = 0.002;

const meshesByPiece = new WeakMap();

/** Appends the vertex indices of the triangles that fill a counter-clockwise polygon. */
function appendTriangleIndices(indices, firstVertex, polygon, normal, isConvexPolygon) {
  if (isConvexPolygon) {
    for (let index = 2; index < polygon.length; index++) {
      indices.push(firstVertex, firstVertex + index - 1, firstVertex + index);
    }
    return;
  }
  const contour = flattenPolygon(polygon, normal).points.map(([x, y]) => new Vector2(x, y));
  for (const [a, b, c] of ShapeUtils.triangulateShape(contour, [])) {
    indices.push(firstVertex + a, firstVertex + b, firstVertex + c);
  }
}

function triangulatePiece(piece, shape) {
  const elevation = shape.radius * STICKER_ELEVATION;
  const bodyParts = piece.bodyPolygons.map((polygon) => {
    const normal = getPolygonNormal(polygon);
    return { polygon, normal, isConvexPolygon: isConvex(polygon, normal) };
  });
  const stickerParts = piece.stickers.map((sticker) => {
    const { corners, center, inradius, toSpace } = createStickerOutline(sticker, shape, elevation);
    return {
      polygon: flattenCorners(corners).map(toSpace),
      normal: sticker.normal,
      // Rounding keeps a polygon convex, and the original has far fewer vertices to test.
      isConvexPolygon: isConvex(sticker.polygon, sticker.normal),
      center: toSpace(center),
      inradius,
    };
  });

  const parts = bodyParts.concat(stickerParts);
  const positions = new Float32Array(3 * parts.reduce((sum, part) => sum + part.polygon.length, 0));
  const normals = new Float32Array(positions.length);
  const indices = [];
  let vertexCount = 0;

  function addPart({ polygon, normal, isConvexPolygon, center, inradius }) {
    const firstVertex = vertexCount;
    appendTriangleIndices(indices, firstVertex, polygon, normal, isConvexPolygon);
    for (let index = 0; index < polygon.length; index++) {
      const vertex = polygon[index];
      const offset = 3 * (firstVertex + index);
      positions[offset] = vertex[0];
      positions[offset + 1] = vertex[1];
      positions[offset + 2] = vertex[2];
      normals[offset] = normal[0];
      normals[offset + 1] = normal[1];
      normals[offset + 2] = normal[2];
    }
    vertexCount += polygon.length;
    return { firstVertex, endVertex: vertexCount, center, inradius };
  }

  bodyParts.forEach(addPart);
  return { positions, normals, indices, stickerRanges: stickerParts.map(addPart) };
}

/** Applies a pose to a flat array of x, y, z triples, without an allocation per vertex. */
function transformTriples(triples, { basis, translation: [x0, y0, z0] = [0, 0, 0] }) {
  const [[ax, ay, az], [bx, by, bz], [cx, cy, cz]] = basis;
  const result = new Float32Array(triples.length);
  for (let offset = triples.length - 3; offset >= 0; offset -= 3) {
    const x = triples[offset];
    const y = triples[offset + 1];
    const z = triples[offset + 2];
    result[offset] = ax * x + bx * y + cx * z + x0;
    result[offset + 1] = ay * x + by * y + cy * z + y0;
    result[offset + 2] = az * x + bz * y + cz * z + z0;
  }
  return result;
}

function transformMesh({ positions, normals, indices, stickerRanges }, pose) {
  const movePoint = createPoseTransform(pose);
  return {
    positions: transformTriples(positions, pose),
    normals: transformTriples(normals, { basis: pose.basis }),
    indices,
    stickerRanges: stickerRanges.map((range) => ({ ...range, center: movePoint(range.center) })),
  };
}

/**
 * Returns `{ positions, normals, indices, stickerRanges }` for a piece of `shape`, cached by the
 * piece's identity. A piece from `posePiece` reuses the triangles of its template.
 */
export function getPieceMesh(piece, shape) {
  if (!meshesByPiece.has(piece)) {
    const mesh = piece.template
      ? transformMesh(getPieceMesh(piece.template, shape), piece.pose)
      : triangulatePiece(piece, shape);
    meshesByPiece.set(piece, mesh);
  }
  return meshesByPiece.get(piece);
}

export function hasPieceMesh(piece) {
  return meshesByPiece.has(piece);
}
