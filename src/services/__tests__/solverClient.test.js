import { Directory, File, Paths } from 'expo-file-system';
import { fileTableCache } from '../fileTableCache';
import { createSolverClient } from '../solverClient';
import { createPausedWorker, flushPromises } from './support/pausedWorker';

let mockTableVersion;
const mockSolveWithoutTables = jest.fn(({ state }) =>
  state.isNearlySolved ? { moves: ['U'], stages: [] } : null,
);

jest.mock('../../puzzles/catalog', () => ({ getPuzzle: () => ({ validateState: () => [] }) }));

jest.mock('../../solvers/solverRegistry', () => {
  const { getLoadedTables } = require('../../solvers/search/tableStore');
  const createTableSet = (id) => ({
    id,
    version: mockTableVersion,
    build: () => ({ values: Uint16Array.of(7, 700) }),
  });
  const createSolver = (puzzleId) => ({
    puzzleId,
    method: 'generic',
    tableSets: [createTableSet(`${puzzleId}-required`)],
    optionalTableSets: [createTableSet(`${puzzleId}-optional`)],
    solve() {
      return { moves: [...getLoadedTables(this.tableSets[0]).values], stages: [] };
    },
    solveWithoutTables: puzzleId === 'minx' ? mockSolveWithoutTables : undefined,
    createScramble: () => ['R'],
  });
  return {
    listSolvers: () => ['cube', 'minx'].map(createSolver),
    getSolver: createSolver,
    getScrambler: createSolver,
    getScrambleTableSets: () => [],
  };
});

const REQUEST = { puzzleId: 'cube', method: 'generic', state: {} };
const CACHE_DIRECTORY = new Directory(Paths.cache, 'solver-tables', 'cube-required');

function launchSolver(tableCache = fileTableCache) {
  const worker = createPausedWorker();
  const solver = createSolverClient({ transport: worker, tableCache, createSeed: () => [1, 2, 3] });
  return { worker, solver };
}

async function launchAndSolve(tableCache) {
  const { worker, solver } = launchSolver(tableCache);
  const { result } = solver.solve(REQUEST);
  await worker.finishAllTasks();
  return { log: worker.log, moves: (await result).moves };
}

beforeEach(() => {
  mockTableVersion = 1;
  if (CACHE_DIRECTORY.parentDirectory.exists) CACHE_DIRECTORY.parentDirectory.delete();
});

describe('table cache', () => {
  const BUILT = { log: ['buildTables cube-required', 'solve cube'], moves: [7, 700] };

  it('builds the tables on first use', async () => {
    expect(await launchAndSolve()).toEqual(BUILT);
  });

  it('loads the tables on the next launch', async () => {
    await launchAndSolve();

    expect(await launchAndSolve()).toEqual({ log: ['solve cube'], moves: [7, 700] });
  });

  it('rebuilds tables of an earlier version', async () => {
    await launchAndSolve();
    mockTableVersion = 2;

    expect(await launchAndSolve()).toEqual(BUILT);
  });

  it.each(['0.bin', 'manifest.json'])('rebuilds the tables if %s is damaged', async (name) => {
    await launchAndSolve();
    new File(CACHE_DIRECTORY, name).write('oops');

    expect(await launchAndSolve()).toEqual(BUILT);
  });

  it('rebuilds the tables if the system deleted a chunk', async () => {
    await launchAndSolve();
    new File(CACHE_DIRECTORY, '0.bin').delete();

    expect(await launchAndSolve()).toEqual(BUILT);
  });

  it('solves when the cache cannot be written', async () => {
    const writeChunk = () => Promise.reject(new Error('No space left on device'));

    expect(await launchAndSolve({ ...fileTableCache, writeChunk })).toEqual(BUILT);
  });
});

describe('priorities', () => {
  it('lets a solve take over the build of a table that it needs', async () => {
    const { worker, solver } = launchSolver();
    solver.prepareTables('cube');
    await flushPromises();

    solver.solve(REQUEST);
    await worker.finishAllTasks();

    expect(worker.log).toEqual([
      'buildTables cube-required',
      'solve cube',
      'buildTables cube-optional',
    ]);
  });

  it('interrupts an optional build for a solve, and restarts it afterwards', async () => {
    const { worker, solver } = launchSolver();
    solver.prepareTables('cube');
    await worker.finishTask();

    solver.solve(REQUEST);
    await worker.finishAllTasks();

    expect(worker.log.slice(1)).toEqual([
      'buildTables cube-optional: cancelled',
      'solve cube',
      'buildTables cube-optional',
    ]);
  });

  it("interrupts another puzzle's preparation for a scramble", async () => {
    const { worker, solver } = launchSolver();
    solver.prepareTables('minx');
    await flushPromises();

    const { result } = solver.createScramble({ puzzleId: 'cube' });
    await worker.finishTask();

    expect(await result).toEqual(['R']);
  });

  it('prepares only the latest puzzle', async () => {
    const { worker, solver } = launchSolver();
    solver.prepareTables('minx');
    await flushPromises();

    solver.prepareTables('cube');
    await worker.finishAllTasks();

    expect(worker.log).toEqual([
      'buildTables minx-required: cancelled',
      'buildTables cube-required',
      'buildTables cube-optional',
    ]);
  });
});

describe('a solver that can solve without tables', () => {
  async function solveMinx(state) {
    const { worker, solver } = launchSolver();
    const { result } = solver.solve({ ...REQUEST, puzzleId: 'minx', state });
    await worker.finishAllTasks();
    return { log: worker.log, moves: (await result).moves };
  }

  it('builds no table if it succeeds', async () => {
    expect(await solveMinx({ isNearlySolved: true })).toEqual({
      log: ['solveWithoutTables minx'],
      moves: ['U'],
    });
  });

  it('builds the tables if it fails', async () => {
    expect(await solveMinx({ isNearlySolved: false })).toEqual({
      log: ['solveWithoutTables minx', 'buildTables minx-required', 'solve minx'],
      moves: [7, 700],
    });
  });

  it('does not try again once the tables are built', async () => {
    mockSolveWithoutTables.mockClear();

    await solveMinx({ isNearlySolved: false });

    expect(mockSolveWithoutTables).toHaveBeenCalledTimes(1);
  });
});

describe('a solve', () => {
  it('receives the progress of a build that was already running', async () => {
    const { worker, solver } = launchSolver();
    const onProgress = jest.fn();
    solver.prepareTables('cube');
    await flushPromises();

    solver.solve(REQUEST, { onProgress });
    worker.reportProgress(0.5);

    expect(onProgress).toHaveBeenCalledWith(0.35);
  });

  it('rejects and stops the worker when cancelled', async () => {
    const { worker, solver } = launchSolver();
    const { result, cancel } = solver.solve(REQUEST);
    await flushPromises();

    cancel();
    await worker.finishAllTasks();

    await expect(result).rejects.toMatchObject({ name: 'CancellationError' });
    expect(worker.log).toEqual(['buildTables cube-required: cancelled']);
  });

  it('keeps its table build when it is replaced at once', async () => {
    const { worker, solver } = launchSolver();
    const { cancel } = solver.solve(REQUEST);
    await flushPromises();

    cancel();
    solver.solve(REQUEST);
    await worker.finishAllTasks();

    expect(worker.log).toEqual(['buildTables cube-required', 'solve cube']);
  });

  it('rejects when the worker fails, without affecting the next solve', async () => {
    const { worker, solver } = launchSolver();
    const failedJob = solver.solve(REQUEST);
    const nextJob = solver.solve(REQUEST);

    await worker.finishTask(new Error('Out of memory'));
    await worker.finishAllTasks();

    await expect(failedJob.result).rejects.toThrow('Out of memory');
    await expect(nextJob.result).resolves.toMatchObject({ moves: [7, 700] });
  });
});
