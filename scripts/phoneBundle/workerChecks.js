const assert = require('node:assert/strict');

const SCRAMBLE = "D2 F' R2 U B2 L' D R F2 U' L2 B D' R2 F U2 L B' R' D".split(' ');

function createMemoryTableCache(bundle) {
  const entries = new Map();
  return {
    readManifest: async (id) => bundle.copyToMain(entries.get(id) ?? null),
    writeManifest: async (id, manifest) => entries.set(id, manifest),
    readChunk: async (id, chunkIndex) => entries.get(`${id}/${chunkIndex}`),
    writeChunk: async (id, chunkIndex, bytes) => entries.set(`${id}/${chunkIndex}`, bytes),
    remove: async (id) => entries.delete(id),
  };
}

/** Returns the phone's solver client on a new worker, and the types of the tasks it has sent. */
function startSolver(bundle, tableCache) {
  const workletTransport = bundle.getFunction('createWorkletTransport')();
  const taskTypes = [];
  const transport = {
    startTask(task, onProgress) {
      taskTypes.push(task.type);
      return workletTransport.startTask(task, onProgress);
    },
  };
  return { solver: bundle.getFunction('createSolverClient')({ transport, tableCache }), taskTypes };
}

function createScrambledRequest(bundle) {
  const puzzle = bundle.getFunction('getPuzzle')('333');
  const state = puzzle.applyMoves(puzzle.createSolvedState(), SCRAMBLE);
  return bundle.copyToMain({ puzzleId: '333', method: 'fastest', state });
}

async function checkSolve(bundle, solver, options) {
  const request = createScrambledRequest(bundle);
  const { moves } = await solver.solve(request, options).result;
  const puzzle = bundle.getFunction('getPuzzle')(request.puzzleId);
  assert.ok(
    puzzle.isSolved(puzzle.applyMoves(request.state, moves)),
    `moves ${moves} do not solve`,
  );
}

/** Resolves once the mock worker, which runs one task per event loop iteration, has no more. */
async function waitUntilIdle(taskTypes) {
  let taskCount;
  do {
    taskCount = taskTypes.length;
    await new Promise(setImmediate);
    await new Promise(setImmediate);
  } while (taskTypes.length > taskCount);
}

const WORKER_CHECKS = {
  async 'solves with progress, then again from the table cache'(bundle) {
    const tableCache = createMemoryTableCache(bundle);
    const firstLaunch = startSolver(bundle, tableCache);
    const fractions = [];
    await checkSolve(bundle, firstLaunch.solver, { onProgress: (value) => fractions.push(value) });
    assert.ok(fractions.length > 0, 'onProgress was never called');
    await waitUntilIdle(firstLaunch.taskTypes);

    const secondLaunch = startSolver(bundle, tableCache);
    await checkSolve(bundle, secondLaunch.solver);
    assert.ok(!secondLaunch.taskTypes.includes('buildTables'), 'The cached tables were rebuilt');
  },

  async 'rejects an invalid state'(bundle) {
    const request = createScrambledRequest(bundle);
    request.state.stickers.fill('U');
    const transport = bundle.getFunction('createWorkletTransport')();
    const { result } = transport.startTask(bundle.copyToMain({ type: 'solve', request }), () => {});
    await assert.rejects(result, { name: 'RangeError', message: /state is invalid/ });
  },

  async 'cancels a running solve'(bundle) {
    const task = bundle.copyToMain({ type: 'solve', request: createScrambledRequest(bundle) });
    const transport = bundle.getFunction('createWorkletTransport')();
    const { result, cancel } = transport.startTask(task, () => cancel());
    await assert.rejects(result, { name: 'CancellationError' });
  },
};

module.exports = { WORKER_CHECKS };
