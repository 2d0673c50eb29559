import { BufferGeometry, Mesh, ShaderMaterial } from 'three';
import { FILL_FRAGMENT_SHADER } from './shaders';
import { parseHex } from './stickerColors';

const packedColorsByHex = {};

/** Creates a mesh that its vertex shader positions, so three's frustum test does not apply. */
export function createShaderMesh(materialOptions, geometry = new BufferGeometry()) {
  const material = new ShaderMaterial({ fragmentShader: FILL_FRAGMENT_SHADER, ...materialOptions });
  const mesh = new Mesh(geometry, material);
  mesh.frustumCulled = false;
  return mesh;
}

export function replaceGeometry(mesh, geometry) {
  mesh.geometry.dispose();
  mesh.geometry = geometry;
}

export function writeAttribute(attribute, values) {
  attribute.set(values);
  attribute.needsUpdate = true;
}

/**
 * Gives the items of each motion's pieces that motion's group in `attribute`, and all others group
 * 0. `getRange(pieceIndex)` returns the `[start, end]` of a piece's items.
 */
export function writeGroupIndices(attribute, motions, getRange) {
  attribute.array.fill(0);
  motions.forEach(({ pieceIndices }, motionIndex) => {
    for (const pieceIndex of pieceIndices) {
      const range = getRange(pieceIndex);
      attribute.array.fill(motionIndex + 1, range[0], range[1]);
    }
  });
  attribute.needsUpdate = true;
}

/** Returns the opaque RGBA bytes of `#rrggbb` as one 32-bit integer. */
export function packColor(hex) {
  packedColorsByHex[hex] ??= new Uint32Array(Uint8Array.of(...parseHex(hex), 255).buffer)[0];
  return packedColorsByHex[hex];
}
