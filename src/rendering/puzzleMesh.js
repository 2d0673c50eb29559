import { BufferAttribute, BufferGeometry } from 'three';
import {
  createShaderMesh,
  packColor,
  replaceGeometry,
  writeAttribute,
  writeGroupIndices,
} from './meshes';
import { PUZZLE_VERTEX_SHADER } from './shaders';

function createEmptyGeometry(vertexCount, indexCount) {
  const createFloatAttribute = (size) =>
    new BufferAttribute(new Float32Array(size * vertexCount), size);
  return new BufferGeometry()
    .setIndex(new BufferAttribute(new Uint32Array(indexCount), 1))
    .setAttribute('position', createFloatAttribute(3))
    .setAttribute('normal', createFloatAttribute(3))
    .setAttribute('groupIndex', createFloatAttribute(1))
    .setAttribute('stickerColor', new BufferAttribute(new Uint8Array(4 * vertexCount), 4, true));
}

/** Creates the one mesh that holds every piece body and sticker. */
export function createPuzzleMesh(uniforms) {
  const mesh = createShaderMesh({ uniforms, vertexShader: PUZZLE_VERTEX_SHADER });
  let meshData;

  return {
    mesh,

    setMeshData(nextMeshData) {
      const { positions, normals, indices, vertexCount } = nextMeshData;
      // New buffers cost several times as much as new contents, and a turn keeps both counts.
      const hasSameSize =
        vertexCount === meshData?.vertexCount && indices.length === meshData.indices.length;
      if (!hasSameSize) replaceGeometry(mesh, createEmptyGeometry(vertexCount, indices.length));
      meshData = nextMeshData;
      writeAttribute(mesh.geometry.index, indices);
      writeAttribute(mesh.geometry.attributes.position, positions);
      writeAttribute(mesh.geometry.attributes.normal, normals);
    },

    /** `stickerHexes` is in the order of `meshData.stickers`. */
    setColors(stickerHexes) {
      const attribute = mesh.geometry.attributes.stickerColor;
      const packedColors = new Uint32Array(attribute.array.buffer);
      const pack = packColor;
      // A vertex of a sticker in the previous shape may now belong to the body.
      packedColors.fill(0);
      meshData.stickers.forEach(({ firstVertex, endVertex }, index) => {
        packedColors.fill(pack(stickerHexes[index]), firstVertex, endVertex);
      });
      attribute.needsUpdate = true;
    },

    setMotions(motions) {
      writeGroupIndices(mesh.geometry.attributes.groupIndex, motions, (pieceIndex) => {
        const { firstVertex, endVertex } = meshData.pieces[pieceIndex];
        return [firstVertex, endVertex];
      });
    },
  };
}
