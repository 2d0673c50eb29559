import { ShapeUtils, Vector2 } from 'three';
import { createPoseTransform } from '../puzzles/geometry/pose';
import { createStickerOutline, flattenPolygon, getPolygonNormal } from './planes';
import { flattenCorners, isConvex } from './polygons';

// Stickers lie this part of the shape's radius above the body, to pass the depth test.
const STICKER_ELEVATION = 0.002;

const meshesByPiece = new WeakMap();

/** Returns the vertex indices of the triangles that fill a counter-clockwise 2D polygon. */
function triangulatePolygon(points) {
  if (!isConvex(points)) {
    const contour = points.map(([x, y]) => new Vector2(x, y));
    return ShapeUtils.triangulateShape(contour, []).flat();
  }
  const indices = [];
  for (let index = 2; index < points.length; index++) indices.push(0, index - 1, index);
  return indices;
}

function triangulatePiece(piece, shape) {
  const positions = [];
  const normals = [];
  const indices = [];
  const elevation = shape.radius * STICKER_ELEVATION;
  const getVertexCount = () => positions.length / 3;

  function addPolygon(vertices, points, normal) {
    const firstVertex = getVertexCount();
    for (const index of triangulatePolygon(points)) indices.push(firstVertex + index);
    for (const vertex of vertices) {
      positions.push(vertex[0], vertex[1], vertex[2]);
      normals.push(normal[0], normal[1], normal[2]);
    }
  }

  function addSticker(sticker) {
    const { corners, center, inradius, toSpace } = createStickerOutline(sticker, shape, elevation);
    const outline = flattenCorners(corners);
    const firstVertex = getVertexCount();
    addPolygon(outline.map(toSpace), outline, sticker.normal);
    return { firstVertex, endVertex: getVertexCount(), center: toSpace(center), inradius };
  }

  for (const polygon of piece.bodyPolygons) {
    const normal = getPolygonNormal(polygon);
    addPolygon(polygon, flattenPolygon(polygon, normal).points, normal);
  }
  const stickerRanges = piece.stickers.map(addSticker);
  return {
    positions: new Float32Array(positions),
    normals: new Float32Array(normals),
    indices,
    stickerRanges,
  };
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
