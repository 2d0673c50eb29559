import { getPuzzle } from '../../puzzles/catalog';
import { addVectors, getMeanVector, normalizeVector } from '../../puzzles/geometry/vector';
import { createPalette } from '../../puzzles/palette';
import { createFrameStore } from '../frameStore';
import { getMeshData } from '../meshData';
import { transformPoint } from '../motions';
import { createOrientation } from '../projection';
import { createPuzzleScene } from '../puzzleScene';
import { getPuzzleColors, parseHex } from '../stickerColors';

const cube = getPuzzle('333');
const solvedState = cube.createSolvedState();
const cubeShape = cube.getShape(solvedState);
const palette = createPalette('cube');
const orientation = createOrientation(cube.defaultView);
// The front face's top right sticker, which R, U and F all move.
const CORNER_INDEX = 20;

/** Returns the scene's meshes, and readers of the values that its vertex shader receives. */
function createTestScene({ puzzle = cube, showLetters = false } = {}) {
  const puzzleScene = createPuzzleScene(puzzle, { palette, isDark: false, showLetters });
  const [bodyMesh, glyphMesh, arrowMesh] = puzzleScene.scene.children;
  const findRange = (index) =>
    getMeshData(cubeShape).stickers.find(({ sticker }) => sticker.index === index);
  const readItem = (array, index, size) => [...array.subarray(index * size, (index + 1) * size)];

  return {
    bodyMesh,
    glyphMesh,
    arrowMesh,
    update: (frame) =>
      puzzleScene.update(
        createFrameStore({ state: solvedState, ...frame }).getState(),
        orientation,
      ),
    readColor: (index) =>
      readItem(
        bodyMesh.geometry.attributes.stickerColor.array,
        findRange(index).firstVertex,
        4,
      ).slice(0, 3),
    readCenter(index) {
      const { position, groupIndex } = bodyMesh.geometry.attributes;
      const { groupRotations, groupTranslations } = bodyMesh.material.uniforms;
      const { firstVertex, endVertex } = findRange(index);
      const vertices = Array.from({ length: endVertex - firstVertex }, (_, offset) => {
        const group = groupIndex.array[firstVertex + offset];
        const transform = {
          rotation: readItem(groupRotations.value, group, 4),
          translation: readItem(groupTranslations.value, group, 3),
        };
        return transformPoint(transform, readItem(position.array, firstVertex + offset, 3));
      });
      return getMeanVector(vertices);
    },
  };
}

/** Returns the index to which the model's `move` takes each sticker. */
function getDestinations(move) {
  const indices = solvedState.stickers.map((_, index) => index);
  const { stickers } = cube.applyMoves({ ...solvedState, stickers: indices }, [move]);
  return indices.map((index) => stickers.indexOf(index));
}

const getModelCenter = (index) => cube.geometry.stickers[index].center;
const matchVector = (vector) => vector.map((component) => expect.closeTo(component, 2));

describe.each(['U', "D'", 'R', "L'", 'F', 'B', 'M', 'Rw', 'y'])('the move %s', (move) => {
  const { axis } = cube.getMotions(solvedState, move)[0].rotations[0];
  const getRadialDirection = (point) =>
    normalizeVector(point.map((value, index) => (Math.abs(axis[index]) > 0.5 ? 0 : value)));

  it('is half-way to the model’s result at fraction 0.5, by the shorter path', () => {
    const scene = createTestScene();

    scene.update({ move, fraction: 0.5 });

    getDestinations(move).forEach((destination, index) => {
      if (destination === index) return;
      const bisector = addVectors(getModelCenter(index), getModelCenter(destination));
      expect(getRadialDirection(scene.readCenter(index))).toEqual(
        matchVector(getRadialDirection(bisector)),
      );
    });
  });

  it('ends with every sticker where the model puts it', () => {
    const scene = createTestScene();

    scene.update({ move, fraction: 1 });

    getDestinations(move).forEach((destination, index) => {
      expect(scene.readCenter(index)).toEqual(matchVector(getModelCenter(destination)));
    });
  });
});

it('turns the other way at a negative fraction', () => {
  const scene = createTestScene();

  scene.update({ move: 'R', fraction: -1 });

  const destination = getDestinations("R'")[CORNER_INDEX];
  expect(scene.readCenter(CORNER_INDEX)).toEqual(matchVector(getModelCenter(destination)));
});

it('repeats a move on a puzzle that has a shape per state', () => {
  const scene = createTestScene({ puzzle: { ...cube, getShape: () => ({ ...cubeShape }) } });
  scene.update({ move: 'R', fraction: 1 });

  scene.update({ state: cube.applyMoves(solvedState, ['R']), move: 'R', fraction: 1 });

  const destination = getDestinations('R')[CORNER_INDEX];
  expect(scene.readCenter(CORNER_INDEX)).toEqual(matchVector(getModelCenter(destination)));
});

it('keeps its buffers for a new shape of the same size', () => {
  const puzzle = getPuzzle('mirror-333');
  const scene = createTestScene({ puzzle });
  scene.update();
  const { geometry } = scene.bodyMesh;
  const state = puzzle.applyMoves(solvedState, ['R']);

  scene.update({ state });

  expect(scene.bodyMesh.geometry).toBe(geometry);
  expect(geometry.attributes.position.array).toEqual(getMeshData(puzzle.getShape(state)).positions);
});

it('uploads no attribute within a turn', () => {
  const scene = createTestScene({ showLetters: true });
  const getVersions = () =>
    [scene.bodyMesh, scene.glyphMesh, scene.arrowMesh].flatMap(({ geometry }) =>
      Object.values(geometry.attributes).map(({ version }) => version),
    );
  scene.update({ move: 'R', fraction: 0.1, showArrow: true });
  const versions = getVersions();

  scene.update({ move: 'R', fraction: 0.2, showArrow: true });

  expect(getVersions()).toEqual(versions);
});

it('gives a sticker exactly its palette colour', () => {
  const scene = createTestScene();

  scene.update();

  expect(scene.readColor(CORNER_INDEX)).toEqual(parseHex(palette.F.hex));
});

it('draws an unentered sticker grey', () => {
  const scene = createTestScene();

  scene.update({ state: cube.createEntryState() });

  expect(scene.readColor(CORNER_INDEX)).toEqual(parseHex(getPuzzleColors(false).empty));
});

it('dims only the listed stickers', () => {
  const scene = createTestScene();

  scene.update({ dimmedIndices: [CORNER_INDEX] });

  expect(scene.readColor(CORNER_INDEX)).not.toEqual(parseHex(palette.F.hex));
  expect(scene.readColor(CORNER_INDEX - 1)).toEqual(parseHex(palette.F.hex));
});

it.each([
  ['nothing by default', {}, {}, 0],
  ['a ring on each marked sticker', {}, { markedIndices: [1, 2] }, 2],
  [
    'a letter on each entered sticker',
    { showLetters: true },
    { state: cube.createEntryState() },
    6,
  ],
])('draws %s', (_, options, frame, expectedCount) => {
  const scene = createTestScene(options);

  scene.update(frame);

  expect(scene.glyphMesh.geometry.attributes.glyphIds.array.filter(Boolean)).toHaveLength(
    expectedCount,
  );
});

it('has room for the largest arrow', () => {
  const scene = createTestScene();

  scene.update({ move: 'x2', showArrow: true });

  const { drawRange, attributes } = scene.arrowMesh.geometry;
  expect(drawRange.count).toBeLessThanOrEqual(attributes.position.count);
});
