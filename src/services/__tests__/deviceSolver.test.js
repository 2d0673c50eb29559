import { createWorkletRuntime } from 'react-native-worklets';
import { getPuzzle } from '../../puzzles/catalog';
import { createDeviceSolver } from '../deviceSolver';
import { createWorkletTransport } from '../workletTransport';

// The library's mock has no Synchronizable, and does not reject when a worklet throws.
jest.mock('react-native-worklets', () => ({
  ...require('react-native-worklets/lib/module/mock'),
  createWorkletRuntime: jest.fn(() => ({})),
  runOnRuntimeAsync: (runtime, worklet, ...args) => Promise.resolve().then(() => worklet(...args)),
  createSynchronizable(initialValue) {
    let value = initialValue;
    return { getBlocking: () => value, setBlocking: (nextValue) => (value = nextValue) };
  },
}));

const IVY = getPuzzle('ivy');
const STATE = IVY.applyMoves(IVY.createSolvedState(), ['R', "L'"]);
const REQUEST = { puzzleId: 'ivy', method: 'generic', state: STATE };

function createSolver() {
  return createDeviceSolver({ createSeed: () => [1, 2, 3] });
}

beforeEach(() => createWorkletRuntime.mockClear());

it('starts no runtime before the first request', () => {
  createSolver();

  expect(createWorkletRuntime).not.toHaveBeenCalled();
});

it('solves on the worker', async () => {
  const { moves } = await createSolver().solve(REQUEST).result;

  expect(IVY.isSolved(IVY.applyMoves(STATE, moves))).toBe(true);
});

it('runs every request on one runtime', async () => {
  const solver = createSolver();

  await solver.solve(REQUEST).result;
  await solver.createScramble({ puzzleId: 'ivy' }).result;

  expect(createWorkletRuntime).toHaveBeenCalledTimes(1);
});

it('passes a cancellation to the task on the worker', async () => {
  const state = getPuzzle('222').applyMoves(getPuzzle('222').createSolvedState(), ['R']);
  const task = { type: 'solve', request: { puzzleId: '222', method: 'generic', state } };
  const { result, cancel } = createWorkletTransport().startTask(task, () => {});

  cancel();

  await expect(result).rejects.toMatchObject({ name: 'CancellationError' });
});
