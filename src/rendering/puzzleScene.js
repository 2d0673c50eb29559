import { Scene } from 'three';
import { createArrowMesh } from './arrowMesh';
import { createGlyphMesh } from './glyphMesh';
import { getMeshData, prepareMeshData } from './meshData';
import { getMotionTransform, IDENTITY_TRANSFORM, listArrowMotions } from './motions';
import { createPuzzleMesh } from './puzzleMesh';
import { MAX_GROUP_COUNT } from './shaders';
import { createStickerColorGetter, getPuzzleColors, parseHex } from './stickerColors';
import { measureTurnLayers } from './turnLayers';

/** Returns a function that calls `compute` only if an argument differs from the last call's. */
function memoizeLastCall(compute) {
  let lastArguments = null;
  let lastResult;
  return (...nextArguments) => {
    if (!lastArguments?.every((value, index) => value === nextArguments[index])) {
      lastResult = compute(...nextArguments);
      lastArguments = nextArguments;
    }
    return lastResult;
  };
}

function measureArrowLayers(shape, motions) {
  return listArrowMotions(motions).map((motion) => measureTurnLayers(shape, [motion]));
}

/**
 * Creates the three scene of a puzzle. It holds no GL object, so it outlives a GL context.
 * `update` repeats only the work whose inputs changed: within a turn, that is a few uniforms.
 */
export function createPuzzleScene(puzzle, { palette, isDark, showLetters }) {
  const puzzleColors = getPuzzleColors(isDark);
  const uniforms = {
    groupRotations: { value: new Float32Array(4 * MAX_GROUP_COUNT) },
    groupTranslations: { value: new Float32Array(3 * MAX_GROUP_COUNT) },
    orientation: { value: IDENTITY_TRANSFORM.rotation },
    radius: { value: 1 },
    metalness: { value: 0 },
    bodyColor: { value: parseHex(puzzleColors.body).map((channel) => channel / 255) },
  };
  const body = createPuzzleMesh(uniforms);
  const glyphs = createGlyphMesh(uniforms, { palette, showLetters });
  const arrow = createArrowMesh();
  const scene = new Scene().add(body.mesh, glyphs.mesh, arrow.mesh);

  const getShape = memoizeLastCall((state, move) => puzzle.getShape(state, move));
  const getLayers = memoizeLastCall(measureArrowLayers);
  const getMotions = memoizeLastCall((state, move) => {
    const motions = move ? puzzle.getMotions(state, move) : [];
    if (motions.length >= MAX_GROUP_COUNT) {
      throw new RangeError(
        `Move ${move} has ${motions.length} motions; the limit is ${MAX_GROUP_COUNT - 1}`,
      );
    }
    return motions;
  });

  const updateGeometry = memoizeLastCall((shape) => {
    body.setMeshData(getMeshData(shape));
    glyphs.setMeshData(getMeshData(shape));
    uniforms.radius.value = shape.radius;
    uniforms.metalness.value = shape.isMetallic ? 1 : 0;
  });

  const updateStickers = memoizeLastCall((shape, state, dimmedIndices, markedIndices) => {
    const codes = puzzle.getStickerCodes(state);
    const getColor = createStickerColorGetter({ codes, palette, puzzleColors, dimmedIndices });
    const stickerHexes = getMeshData(shape).stickers.map(({ sticker }) => getColor(sticker));
    body.setColors(stickerHexes);
    glyphs.setGlyphs({ codes, stickerHexes, markedIndices });
  });

  // A new shape has new vertex ranges, so it needs its groups even if the motions are the same.
  const updateGroups = memoizeLastCall((shape, motions) => {
    body.setMotions(motions);
    glyphs.setMotions(motions);
  });

  const updateOrientation = memoizeLastCall((orientation) => {
    uniforms.orientation.value = orientation;
    glyphs.setOrientation(orientation);
  });

  const updateArrow = memoizeLastCall((layers, radius, orientation) =>
    arrow.setLayers(layers, { radius, orientation }),
  );

  function updateTransforms(motions, fraction) {
    const transforms = motions.map((motion) => getMotionTransform(motion, fraction));
    [IDENTITY_TRANSFORM, ...transforms].forEach(({ rotation, translation }, groupIndex) => {
      uniforms.groupRotations.value.set(rotation, 4 * groupIndex);
      uniforms.groupTranslations.value.set(translation, 3 * groupIndex);
    });
  }

  return {
    scene,

    /** Builds part of the frame's mesh, and returns true once `update` has little left to do. */
    prepare: ({ state, move }) => prepareMeshData(getShape(state, move)),

    /** `frame` is the state of a frame store. */
    update({ state, move, fraction, showArrow, dimmedIndices, markedIndices }, orientation) {
      const shape = getShape(state, move);
      const motions = getMotions(state, move);
      const hasArrow = showArrow && motions.length > 0;
      updateGeometry(shape);
      updateStickers(shape, state, dimmedIndices, markedIndices);
      updateGroups(shape, motions);
      updateTransforms(motions, fraction);
      updateOrientation(orientation);
      updateArrow(hasArrow ? getLayers(shape, motions) : null, shape.radius, orientation);
    },

    dispose() {
      for (const mesh of scene.children) {
        mesh.geometry.dispose();
        mesh.material.dispose();
      }
    },
  };
}
