import { getPieceMesh, hasPieceMesh } from './pieceMesh';

// A whole 3x3 fits within this limit; a 7x7 takes five steps.
const MAX_VERTEX_COUNT_PER_STEP = 2500;

const meshDataByShape = new WeakMap();

function copyIndices(source, firstVertex, target) {
  for (let offset = source.length - 1; offset >= 0; offset--) {
    target[offset] = firstVertex + source[offset];
  }
}

function createMeshData(shape) {
  const meshes = shape.pieces.map((piece) => getPieceMesh(piece, shape));
  const sumLengths = (name) => meshes.reduce((sum, mesh) => sum + mesh[name].length, 0);
  const positions = new Float32Array(sumLengths('positions'));
  const normals = new Float32Array(positions.length);
  const indices = new Uint32Array(sumLengths('indices'));
  const pieces = [];
  const stickers = [];
  let vertexCount = 0;
  let indexCount = 0;

  meshes.forEach((mesh, pieceIndex) => {
    const firstVertex = vertexCount;
    const firstSticker = stickers.length;
    positions.set(mesh.positions, 3 * firstVertex);
    normals.set(mesh.normals, 3 * firstVertex);
    copyIndices(mesh.indices, firstVertex, indices.subarray(indexCount));
    mesh.stickerRanges.forEach((range, position) => {
      stickers.push({
        sticker: shape.pieces[pieceIndex].stickers[position],
        firstVertex: firstVertex + range.firstVertex,
        endVertex: firstVertex + range.endVertex,
        center: range.center,
        inradius: range.inradius,
      });
    });
    vertexCount += mesh.positions.length / 3;
    indexCount += mesh.indices.length;
    pieces.push({ firstVertex, endVertex: vertexCount, firstSticker, endSticker: stickers.length });
  });

  return { positions, normals, indices, vertexCount, pieces, stickers };
}

/**
 * Returns the triangles of a whole shape. Each piece and each sticker owns one range of vertices,
 * so changing its motion or colour is a single `fill`. A new shape only copies the pieces that it
 * shares with an earlier one.
 */
export function getMeshData(shape) {
  if (!meshDataByShape.has(shape)) meshDataByShape.set(shape, createMeshData(shape));
  return meshDataByShape.get(shape);
}

/**
 * Does a limited part of the work of `getMeshData`, so that a large shape does not block the thread.
 * Returns true once every piece of `shape` is triangulated.
 */
export function prepareMeshData(shape) {
  if (meshDataByShape.has(shape)) return true;
  let vertexCount = 0;
  for (const piece of shape.pieces) {
    if (!hasPieceMesh(piece)) vertexCount += getPieceMesh(piece, shape).positions.length / 3;
    if (vertexCount > MAX_VERTEX_COUNT_PER_STEP) return false;
  }
  return true;
}
