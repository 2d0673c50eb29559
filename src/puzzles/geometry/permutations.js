import { getLayerIndex } from './axes';
import {
  addVectors,
  areVectorsEqual,
  getCrossProduct,
  getDotProduct,
  normalizeVector,
  rotateVector,
  scaleVector,
} from './vector';

/** Returns `values` after `permutation`, where `permutation[target]` is the source index. */
export function applyPermutation(values, permutation) {
  return permutation.map((sourceIndex) => values[sourceIndex]);
}

/** Returns 1 if the order of the distinct `values` is an odd permutation, and 0 if it is even. */
export function getPermutationParity(values) {
  let inversionCount = 0;
  for (let index = 1; index < values.length; index++) {
    for (let earlierIndex = 0; earlierIndex < index; earlierIndex++) {
      if (values[earlierIndex] > values[index]) inversionCount++;
    }
  }
  return inversionCount % 2;
}

/** Returns the permutation that `transformVector` causes, or null if a sticker has no image. */
function createPermutation({ faces, stickers }, stickerIndices, transformVector) {
  const permutation = stickers.map((_, index) => index);
  const targetFacesByCode = {};
  for (const { code, normal } of faces) {
    const targetNormal = transformVector(normal);
    targetFacesByCode[code] = faces.find((face) => areVectorsEqual(face.normal, targetNormal));
  }
  for (const index of stickerIndices) {
    const center = transformVector(stickers[index].center);
    const targetIndex = targetFacesByCode[stickers[index].faceCode]?.stickerIndices.find(
      (candidate) => areVectorsEqual(stickers[candidate].center, center),
    );
    if (targetIndex === undefined) return null;
    permutation[targetIndex] = index;
  }
  return permutation;
}

/**
 * Resolves a turn, `{ axisCode, firstLayer, lastLayer, stepCount }`, in which `lastLayer` is
 * inclusive and a positive `stepCount` is clockwise. `permutation` is null if the layers do not
 * fit the puzzle afterwards.
 */
export function resolveTurn(geometry, { axisCode, firstLayer, lastLayer, stepCount }) {
  const axis = geometry.axes.find(({ code }) => code === axisCode);
  const angle = (-2 * Math.PI * stepCount) / axis.turnOrder;
  const pieceIndices = [];
  geometry.pieces.forEach(({ center }, pieceIndex) => {
    const layerIndex = getLayerIndex(axis, center);
    if (layerIndex >= firstLayer && layerIndex <= lastLayer) pieceIndices.push(pieceIndex);
  });
  const stickerIndices = pieceIndices.flatMap((index) => geometry.pieces[index].stickerIndices);
  return {
    isRotation: pieceIndices.length === geometry.pieces.length,
    motions: [{ pieceIndices, rotations: [{ axis: axis.direction, angle }] }],
    permutation: createPermutation(geometry, stickerIndices, (vector) =>
      rotateVector(vector, axis.direction, angle),
    ),
  };
}

/** Returns the permutation that rotates only the stickers of `face`, or null if they do not fit. */
export function createFaceRotation(geometry, { normal, polygon, stickerIndices }, stepCount) {
  const angle = (-2 * Math.PI * stepCount) / polygon.length;
  return createPermutation(geometry, stickerIndices, (vector) =>
    rotateVector(vector, normal, angle),
  );
}

/** Returns the orthonormal basis that `face` and one of its neighbors define. */
function createBasis({ facesByCode }, { normal }, neighborCode) {
  const edgeDirection = normalizeVector(getCrossProduct(normal, facesByCode[neighborCode].normal));
  return [normal, edgeDirection, getCrossProduct(normal, edgeDirection)];
}

/** Returns the rotation of a vector that carries `sourceBasis` to `targetBasis`. */
function createBasisChange(sourceBasis, targetBasis) {
  const [xRow, yRow, zRow] = [0, 1, 2].map((row) =>
    sourceBasis.map((axis, index) => scaleVector(axis, targetBasis[index][row])).reduce(addVectors),
  );
  return (vector) => [
    getDotProduct(xRow, vector),
    getDotProduct(yRow, vector),
    getDotProduct(zRow, vector),
  ];
}

/** Returns the sticker permutation of every whole-puzzle rotation, the identity first. */
export function createRotations(geometry) {
  const bases = geometry.faces.flatMap((face) =>
    face.neighborCodes.map((neighborCode) => createBasis(geometry, face, neighborCode)),
  );
  const [sourceBasis] = bases;
  const stickerIndices = geometry.stickers.map((_, index) => index);
  return bases
    .map((targetBasis) =>
      createPermutation(geometry, stickerIndices, createBasisChange(sourceBasis, targetBasis)),
    )
    .filter(Boolean);
}
