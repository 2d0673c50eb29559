import { getPuzzle } from '../../puzzles/catalog';
import { applyRotation } from '../quaternions';
import { createViewController } from '../viewController';

const cube = getPuzzle('333');
const state = cube.createSolvedState();
const getViewVector = (controller, vector) => applyRotation(controller.getOrientation(), vector);

let controller;
let defaultOrientation;

beforeEach(() => {
  jest.useFakeTimers();
  controller = createViewController(cube);
  defaultOrientation = controller.getOrientation();
});

afterEach(() => jest.useRealTimers());

it('moves the front face with a drag to the right and down', () => {
  const [startX, startY] = getViewVector(controller, [0, 0, 1]);

  controller.rotateBy(10, 10);

  const [x, y] = getViewVector(controller, [0, 0, 1]);
  expect(x).toBeGreaterThan(startX);
  expect(y).toBeLessThan(startY);
});

it('shows the bottom face in a view with a negative pitch', () => {
  controller.showView({ yaw: 0, pitch: -0.6 });

  jest.runAllTimers();
  expect(getViewVector(controller, [0, -1, 0])[2]).toBeGreaterThan(0);
});

it('animates a reset to the default view', () => {
  controller.rotateBy(120, 40);

  controller.reset();

  jest.advanceTimersByTime(100);
  expect(controller.getOrientation()).not.toEqual(defaultOrientation);
  jest.runAllTimers();
  expect(controller.getOrientation()).toEqual(defaultOrientation);
});

it('resets at once when motion is reduced', () => {
  controller.setMotionReduced(true);
  controller.rotateBy(120, 40);

  controller.reset();

  expect(controller.getOrientation()).toEqual(defaultOrientation);
});

it('ends an animation when a drag starts', () => {
  controller.showFace('B');

  controller.rotateBy(5, 0);

  expect(jest.getTimerCount()).toBe(0);
});

it.each(cube.geometry.faces)('shows face $code upright', ({ code, normal, up }) => {
  controller.showFace(code);
  jest.runAllTimers();

  expect(getViewVector(controller, normal)[2]).toBeGreaterThan(0.8);
  expect(getViewVector(controller, up)[1]).toBeGreaterThan(0.9);
});

it.each(['U', 'D', 'R', 'L', 'F', 'M', 'x'])('keeps the view for %s', (move) => {
  controller.revealMove(state, move);
  jest.runAllTimers();

  expect(controller.getOrientation()).toEqual(defaultOrientation);
});

it('tilts the view for a move at the back and keeps the front in sight', () => {
  const [, , startZ] = getViewVector(controller, [0, 0, -1]);

  controller.revealMove(state, 'B');
  jest.runAllTimers();

  expect(getViewVector(controller, [0, 0, -1])[2]).toBeGreaterThan(startZ);
  expect(getViewVector(controller, [0, 0, 1])[2]).toBeGreaterThan(0.3);
});

describe('on a puzzle with getTurningFace', () => {
  const megaminx = getPuzzle('megaminx');

  function revealMove(megaminxController, move) {
    megaminxController.revealMove(megaminx.createSolvedState(), move);
    jest.runAllTimers();
  }

  it('brings each turning face towards the viewer', () => {
    const megaminxController = createViewController(megaminx);

    for (const { code, normal } of megaminx.geometry.faces) {
      revealMove(megaminxController, `${code}2'`);

      expect(getViewVector(megaminxController, normal)[2]).toBeGreaterThan(0.6);
    }
  });

  it('keeps the view while the turning face stays in sight', () => {
    const megaminxController = createViewController(megaminx);
    revealMove(megaminxController, 'B');
    const backOrientation = megaminxController.getOrientation();

    revealMove(megaminxController, 'BL');

    expect(megaminxController.getOrientation()).toEqual(backOrientation);
  });
});

it('returns from a tilt when the next move is in sight', () => {
  controller.revealMove(state, 'B');
  jest.runAllTimers();

  controller.revealMove(state, 'R');
  jest.runAllTimers();

  expect(controller.getOrientation()).toEqual(defaultOrientation);
});
