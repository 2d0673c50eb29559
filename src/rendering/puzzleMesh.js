import { BufferAttribute, BufferGeometry } from 'three';
import { createShaderMesh, packColor, replaceGeometry } from './meshes';
import { PUZZLE_VERTEX_SHADER } from './shaders';

/** Creates the one mesh that holds every piece body and sticker. */
export function createPuzzleMesh(uniforms) {
  const mesh = createShaderMesh({ uniforms, vertexShader: PUZZLE_VERTEX_SHADER });
  let meshData;

  return {
    mesh,

    setMeshData(nextMeshData) {
      meshData = nextMeshData;
      const { positions, normals, indices, vertexCount } = meshData;
      const geometry = new BufferGeometry()
        .setIndex(new BufferAttribute(indices, 1))
        .setAttribute('position', new BufferAttribute(positions, 3))
        .setAttribute('normal', new BufferAttribute(normals, 3))
        .setAttribute('groupIndex', new BufferAttribute(new Float32Array(vertexCount), 1))
        .setAttribute(
          'stickerColor',
          new BufferAttribute(new Uint8Array(4 * vertexCount), 4, true),
        );
      replaceGeometry(mesh, geometry);
    },

    /** `stickerHexes` is in the order of `meshData.stickers`. */
    setColors(stickerHexes) {
      const attribute = mesh.geometry.attributes.stickerColor;
      const packedColors = new Uint32Array(attribute.array.buffer);
      const pack = packColor;
      meshData.stickers.forEach(({ firstVertex, endVertex }, index) => {
        packedColors.fill(pack(stickerHexes[index]), firstVertex, endVertex);
      });
      attribute.needsUpdate = true;
    },

    setMotions(motions) {
      const attribute = mesh.geometry.attributes.groupIndex;
      attribute.array.fill(0);
      motions.forEach(({ pieceIndices }, motionIndex) => {
        for (const pieceIndex of pieceIndices) {
          const { firstVertex, endVertex } = meshData.pieces[pieceIndex];
          attribute.array.fill(motionIndex + 1, firstVertex, endVertex);
        }
      });
      attribute.needsUpdate = true;
    },
  };
}
