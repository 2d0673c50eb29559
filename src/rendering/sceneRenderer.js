import { OrthographicCamera, PlaneGeometry, WebGLRenderer, WebGLRenderTarget } from 'three';
import { createShaderMesh } from './meshes';
import { COPY_FRAGMENT_SHADER, COPY_VERTEX_SHADER } from './shaders';

const SUPERSAMPLING = 2;
// The largest texture that every OpenGL ES 3 device supports.
const MAX_TARGET_SIZE = 2048;

/** three expects a canvas, which a phone's context does not have. */
function createCanvasAdapter(gl) {
  return {
    width: gl.drawingBufferWidth,
    height: gl.drawingBufferHeight,
    addEventListener() {},
    removeEventListener() {},
  };
}

/**
 * Creates a renderer for a square expo-gl context. Android has no multisampling, so each frame is
 * drawn at twice the size and scaled down with linear filtering.
 */
export function createSceneRenderer(gl) {
  const renderer = new WebGLRenderer({ canvas: createCanvasAdapter(gl), context: gl });
  renderer.setClearColor(0x000000, 0);
  // Meshes are drawn in the order that the scene lists them.
  renderer.sortObjects = false;

  const targetSize = Math.min(SUPERSAMPLING * gl.drawingBufferWidth, MAX_TARGET_SIZE);
  const target = new WebGLRenderTarget(targetSize, targetSize);
  const copyMesh = createShaderMesh(
    {
      uniforms: { image: { value: target.texture } },
      vertexShader: COPY_VERTEX_SHADER,
      fragmentShader: COPY_FRAGMENT_SHADER,
      depthTest: false,
    },
    new PlaneGeometry(2, 2),
  );
  // The shaders do their own projection and ignore this camera.
  const camera = new OrthographicCamera();

  return {
    render(scene) {
      renderer.setRenderTarget(target);
      renderer.render(scene, camera);
      renderer.setRenderTarget(null);
      renderer.render(copyMesh, camera);
      gl.endFrameEXP();
    },

    dispose() {
      copyMesh.geometry.dispose();
      copyMesh.material.dispose();
      target.dispose();
      renderer.dispose();
    },
  };
}
