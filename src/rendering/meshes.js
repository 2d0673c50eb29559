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

/** Returns the opaque RGBA bytes of `#rrggbb` as one 32-bit integer. */
export function packColor(hex) {
  packedColorsByHex[hex] ??= new Uint32Array(Uint8Array.of(...parseHex(hex), 255).buffer)[0];
  return packedColorsByHex[hex];
}
