import { createTouchTracker } from '../touchTracker';
import { createViewController } from '../../../rendering/viewController';
import { createTestGame, getRightLayerPoint, VIEW_SIZE } from './support/games';

const AT_REST = [0, 0];
const START_POINT = getRightLayerPoint();

async function createTestTracker(viewSize = VIEW_SIZE) {
  const context = await createTestGame();
  const viewController = createViewController(context.game.puzzle);
  const rotateBy = jest.spyOn(viewController, 'rotateBy');
  const tracker = createTouchTracker({ game: context.game, viewController, ...viewSize });
  const moveBy = (dx, dy) => tracker.moveTouch([START_POINT[0] + dx, START_POINT[1] + dy]);

  function dragUp(distance) {
    tracker.startTouch(START_POINT, 1);
    moveBy(0, -distance);
  }

  return { ...context, tracker, rotateBy, moveBy, dragUp };
}

it('ignores the first few points of a touch', async () => {
  const { game, dragUp } = await createTestTracker();

  dragUp(4);

  expect(game.frameStore.getState().move).toBeNull();
});

it('ignores a touch before the view is measured', async () => {
  const { game, dragUp } = await createTestTracker({ width: 0, height: 0 });

  dragUp(59);

  expect(game.frameStore.getState().move).toBeNull();
});

it('makes the layer follow the finger', async () => {
  const { game, dragUp } = await createTestTracker();

  dragUp(59);

  expect(game.frameStore.getState()).toMatchObject({ move: 'R', fraction: expect.closeTo(0.5, 1) });
});

it.each([
  ['completes a long drag', 40, AT_REST, ['R']],
  ['takes back a short drag', 15, AT_REST, []],
  ['completes a short flick', 15, [0, -900], ['R']],
  ['takes back a long drag that is flicked backwards', 60, [0, 900], []],
  ['makes one quarter turn of a very long drag', 300, AT_REST, ['R']],
])('%s', async (_, distance, velocity, expectedMoves) => {
  const { tracker, dragUp, getCube } = await createTestTracker();

  dragUp(distance);
  tracker.endTouch(velocity);

  expect(getCube().moves).toEqual(expectedMoves);
});

it('corrects a turn whose first points went the wrong way', async () => {
  const { game, tracker, moveBy } = await createTestTracker();

  tracker.startTouch(START_POINT, 1);
  moveBy(8, 0);
  moveBy(8, -40);

  expect(game.frameStore.getState().move).toBe('R');
});

it('keeps to a layer that has turned far enough to complete', async () => {
  const { game, dragUp, moveBy } = await createTestTracker();

  dragUp(40);
  moveBy(120, -40);

  expect(game.frameStore.getState().move).toBe('R');
});

it('makes the inverse move when the finger comes back past its start', async () => {
  const { tracker, dragUp, moveBy, getCube } = await createTestTracker();

  dragUp(40);
  moveBy(0, 40);
  tracker.endTouch(AT_REST);

  expect(getCube().moves).toEqual(["R'"]);
});

it('keeps every swipe that arrives during an animation', async () => {
  const { tracker, dragUp, getCube } = await createTestTracker();

  for (let count = 0; count < 3; count++) {
    dragUp(40);
    tracker.endTouch(AT_REST);
  }

  expect(getCube().moves).toEqual(['R', 'R', 'R']);
});

it('cancels a partial turn when a second finger lands', async () => {
  const { tracker, dragUp, getCube } = await createTestTracker();

  dragUp(60);
  tracker.startTouch(START_POINT, 2);
  tracker.endTouch(AT_REST);

  expect(getCube().moves).toEqual([]);
});

it.each([
  ['two fingers on the cube', START_POINT, 2, 1],
  ['one finger on the background', [5, 5], 1, 1],
  ['one finger on the cube', START_POINT, 1, 0],
])('decides whether the view rotates with %s', async (_, point, touchCount, expectedCallCount) => {
  const { tracker, rotateBy } = await createTestTracker();

  tracker.startTouch(point, touchCount);
  tracker.rotateView(10, 0);

  expect(rotateBy).toHaveBeenCalledTimes(expectedCallCount);
});
