import { BufferAttribute, DoubleSide } from 'three';
import { createShaderMesh } from './meshes';
import { appendArrows } from './moveArrow';
import { ARROW_VERTEX_SHADER } from './shaders';
import { createVertexList } from './strokes';

// Three arrows with two heads each need under 1,100 vertices.
const MAX_VERTEX_COUNT = 1536;

/** Creates the mesh of the move arrow, which is drawn flat over the puzzle. */
export function createArrowMesh() {
  const mesh = createShaderMesh({
    vertexShader: ARROW_VERTEX_SHADER,
    side: DoubleSide,
    depthTest: false,
  });
  const positions = new BufferAttribute(new Float32Array(3 * MAX_VERTEX_COUNT), 3);
  mesh.geometry.setAttribute('position', positions);

  return {
    mesh,

    /** `layers` lists results of `measureTurnLayers`, or is null to hide the arrows. */
    setLayers(layers, view) {
      mesh.visible = layers !== null;
      if (!mesh.visible) return;
      const vertices = createVertexList(positions.array);
      for (const turnLayers of layers) appendArrows(vertices, turnLayers, view);
      positions.needsUpdate = true;
      mesh.geometry.setDrawRange(0, vertices.count);
    },
  };
}
