import { createStorageWith } from '../../../../__tests__/support/memoryStorage';
import { createTestServices } from '../../../../__tests__/support/testServices';
import { getPuzzle } from '../../../../puzzles/catalog';
import { createOrientation, createProjection } from '../../../../rendering/projection';
import { createAppStore } from '../../../../store/createAppStore';
import { UNSCRAMBLED_CUBE } from '../../../../store/documents/freePlay';
import { createGame, selectCube } from '../../game';

export const VIEW_SIZE = { width: 340, height: 420 };

export function createTestProjection(puzzle, view = puzzle.defaultView) {
  const { radius } = puzzle.getShape(puzzle.createSolvedState());
  return createProjection({ ...VIEW_SIZE, radius, orientation: createOrientation(view) });
}

/** Returns the view point of the 3×3's front right edge sticker. Swiping it upwards is R. */
export function getRightLayerPoint() {
  return createTestProjection(getPuzzle('333')).projectPoint([2 / 3, 0, 1]);
}

/** Returns the stored documents for a 3×3 with the fields of `cube`, after the hint. */
export function createDocuments(cube) {
  return { freePlay: { hasSeenHint: true, cubes: { 333: { ...UNSCRAMBLED_CUBE, ...cube } } } };
}

/** Returns a 3×3 game over a real store. `setProgress` drives its latest animation. */
export async function createTestGame(cube) {
  const services = createTestServices({ storage: createStorageWith(createDocuments(cube)) });
  const appStore = createAppStore(services);
  await appStore.getState().loadData();
  const animation = { start: jest.fn(), stop: jest.fn() };
  const { playTick } = services.haptics;
  return {
    game: createGame({ puzzle: getPuzzle('333'), appStore, animation, playTick }),
    playTick,
    getCube: () => selectCube(appStore.getState(), '333'),
    getTimes: () => appStore.getState().times,
    setProgress: (progress) => animation.start.mock.lastCall[1](progress),
  };
}
