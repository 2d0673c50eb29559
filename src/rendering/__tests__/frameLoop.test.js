import { createFrameLoop } from '../frameLoop';

const createContext = () => ({ getParameter: () => 'WebGL 2.0' });
let callbacks;

function runAnimationFrames(count = 1) {
  for (let frame = 0; frame < count; frame++) callbacks.splice(0).forEach((callback) => callback());
}

function createTestLoop(gl = createContext()) {
  const createRenderer = jest.fn((context) => ({ context, dispose: jest.fn() }));
  const draw = jest.fn();
  const loop = createFrameLoop(createRenderer);
  loop.setContext(gl);
  loop.setDraw(draw);
  return { loop, draw, createRenderer };
}

beforeEach(() => {
  callbacks = [];
  jest
    .spyOn(global, 'requestAnimationFrame')
    .mockImplementation((callback) => callbacks.push(callback));
});

it('draws once for several requests, then stops', () => {
  const { loop, draw } = createTestLoop();

  loop.requestFrame();
  loop.requestFrame();
  runAnimationFrames(3);

  expect(draw).toHaveBeenCalledTimes(1);
  expect(callbacks).toEqual([]);
});

it('draws every frame of an animation that schedules itself first', () => {
  requestAnimationFrame(function advanceAnimation() {
    requestAnimationFrame(advanceAnimation);
    loop.requestFrame();
  });
  const { loop, draw } = createTestLoop();

  runAnimationFrames(10);

  expect(draw).toHaveBeenCalledTimes(10);
});

it('creates no renderer while paused', () => {
  const { loop, createRenderer } = createTestLoop();

  loop.setDraw(null);
  runAnimationFrames();

  expect(createRenderer).not.toHaveBeenCalled();
});

it('creates no renderer on a destroyed context', () => {
  const { createRenderer } = createTestLoop({ getParameter: () => undefined });

  runAnimationFrames();

  expect(createRenderer).not.toHaveBeenCalled();
});

it('replaces the renderer and redraws when a new context arrives', () => {
  const { loop, draw } = createTestLoop();
  runAnimationFrames(2);
  const nextContext = createContext();

  loop.setContext(nextContext);
  runAnimationFrames();

  const [[firstRenderer], [secondRenderer]] = draw.mock.calls;
  expect(firstRenderer.dispose).toHaveBeenCalled();
  expect(secondRenderer.context).toBe(nextContext);
});
