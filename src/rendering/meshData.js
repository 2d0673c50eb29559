import { ShapeUtils, Vector2 } from 'three';
import { createStickerOutline, flattenPolygon, getPolygonNormal } from './planes';
import { flattenCorners, isConvex } from './polygons';

// Stickers lie this part of the shape's radius above the body, to pass the depth test.
const STICKER_ELEVATION = 0.002;

const meshDataByShape = new WeakMap();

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

function createMeshData(shape) {
  const positions = [];
  const normals = [];
  const indices = [];
  const pieces = [];
  const stickers = [];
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
    const endVertex = getVertexCount();
    stickers.push({ sticker, firstVertex, endVertex, center: toSpace(center), inradius });
  }

  for (const piece of shape.pieces) {
    const firstVertex = getVertexCount();
    const firstSticker = stickers.length;
    for (const polygon of piece.bodyPolygons) {
      const normal = getPolygonNormal(polygon);
      addPolygon(polygon, flattenPolygon(polygon, normal).points, normal);
    }
    piece.stickers.forEach(addSticker);
    const endVertex = getVertexCount();
    pieces.push({ firstVertex, endVertex, firstSticker, endSticker: stickers.length });
  }

  return {
    positions: new Float32Array(positions),
    normals: new Float32Array(normals),
    indices: new Uint32Array(indices),
    vertexCount: getVertexCount(),
    pieces,
    stickers,
  };
}

/**
 * Returns the triangles of a whole shape. Each piece and each sticker owns one range of vertices,
 * so changing its motion or colour is a single `fill`.
 */
export function getMeshData(shape) {
  if (!meshDataByShape.has(shape)) meshDataByShape.set(shape, createMeshData(shape));
  return meshDataByShape.get(shape);
}
