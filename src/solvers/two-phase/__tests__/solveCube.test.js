import { createRandom, getRandomItem } from '../../../puzzles/random';
import { applyFaceMoves, isSolvedCube } from '../../cube/__tests__/support/cubes';
import { createRandomCube, createSolvedCube } from '../../cube/cube';
import { FACE_MOVES } from '../../cube/cubeMoves';
import { CancellationError, createJob } from '../../search/job';
import { getTables } from '../../search/tableStore';
import { EXTENDED_PERIMETER_TABLE_SET } from '../phase2Tables';
import { findScramble, solveCube } from '../solveCube';

const job = createJob();
const SOLVED_CUBE = createSolvedCube();
// Every edge flipped in its slot: proved to need 20 moves, and slow for a two-phase search.
const SUPERFLIP = {
  ...SOLVED_CUBE,
  edges: { ...SOLVED_CUBE.edges, orientation: new Array(12).fill(1) },
};

function createRandomCubes(count, seed) {
  const random = createRandom(seed);
  return Array.from({ length: count }, () => createRandomCube(random));
}

function expectSolution(cube, moves, maxLength) {
  expect(isSolvedCube(applyFaceMoves(cube, moves))).toBe(true);
  expect(moves.length).toBeLessThanOrEqual(maxLength);
}

describe('solveCube', () => {
  it('solves random cubes in at most 20 moves', () => {
    for (const cube of createRandomCubes(25, 1)) {
      expectSolution(cube, solveCube(cube, job, { timeoutMs: Infinity }), 20);
    }
  });

  it('returns no moves for a solved cube', () => {
    expect(solveCube(SOLVED_CUBE, job)).toEqual([]);
  });

  it('never needs more moves than a scramble of up to 10', () => {
    const random = createRandom(2);
    for (let index = 0; index < 200; index++) {
      const length = 1 + (index % 10);
      const scramble = Array.from({ length }, () => getRandomItem(FACE_MOVES, random).name);
      const cube = applyFaceMoves(SOLVED_CUBE, scramble);

      expectSolution(cube, solveCube(cube, job, { timeoutMs: Infinity }), length);
    }
  });

  it('finds the 6 moves of a checkerboard made in 12', () => {
    const cube = applyFaceMoves(SOLVED_CUBE, "U D' U D' R L' R L' F B' F B'".split(' '));

    expectSolution(cube, solveCube(cube, job), 6);
  });

  it('finds a shortest solution of 7 moves when the timeout has passed', () => {
    const cube = applyFaceMoves(SOLVED_CUBE, "R U R' U R U2 R'".split(' '));

    expectSolution(cube, solveCube(cube, job, { timeoutMs: 0 }), 7);
  });

  it('returns at most 22 moves when the timeout has passed', () => {
    for (const cube of [SUPERFLIP, ...createRandomCubes(15, 3)]) {
      expectSolution(cube, solveCube(cube, job, { timeoutMs: 0 }), 22);
    }
  });

  it('continues below 20 moves for a lower targetLength', () => {
    const [cube] = createRandomCubes(1, 4);

    expectSolution(cube, solveCube(cube, job, { targetLength: 19, timeoutMs: Infinity }), 19);
  });

  it('never turns one face twice in a row', () => {
    for (const cube of createRandomCubes(25, 5)) {
      const faces = solveCube(cube, job).map((move) => move[0]);

      expect(faces.join('')).not.toMatch(/(.)\1/);
    }
  });

  it('rejects a cube with one flipped edge', () => {
    const cube = createSolvedCube();
    cube.edges.orientation[0] = 1;

    expect(() => solveCube(cube, job)).toThrow(RangeError);
  });

  it('stops searching when the job is cancelled', () => {
    solveCube(SOLVED_CUBE, job);
    const cancelledJob = createJob({ isCancelled: () => true });

    expect(() => solveCube(SUPERFLIP, cancelledJob)).toThrow(CancellationError);
  });

  it('can be cancelled during the search for a shortest solution', () => {
    solveCube(SOLVED_CUBE, job);
    const cube = applyFaceMoves(SOLVED_CUBE, "R2 U F2 D' L2".split(' '));
    const cancelledJob = createJob({ isCancelled: () => true });

    expect(() => solveCube(cube, cancelledJob)).toThrow(CancellationError);
  });

  it('finds the same solutions with the extended perimeter', () => {
    const cubes = createRandomCubes(10, 6);
    const solveCubes = () => cubes.map((cube) => solveCube(cube, job, { timeoutMs: Infinity }));
    const expectedSolutions = solveCubes();

    getTables(EXTENDED_PERIMETER_TABLE_SET, job);

    expect(solveCubes()).toEqual(expectedSolutions);
  });
});

describe('findScramble', () => {
  it('returns moves that produce the cube', () => {
    for (const cube of createRandomCubes(10, 7)) {
      expect(applyFaceMoves(SOLVED_CUBE, findScramble(cube, job))).toEqual(cube);
    }
  });
});
