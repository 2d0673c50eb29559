import { createScrambledState } from '../../../puzzles/__tests__/support/states';
import { getPuzzle } from '../../../puzzles/catalog';
import { TILTS } from '../../../puzzles/gear/gearEntry';
import { createRandom, shuffleItems } from '../../../puzzles/random';
import { createScramble } from '../../createScramble';
import { createRange } from '../../search/coordinates';
import { createJob } from '../../search/job';
import { UNREACHABLE_DISTANCE } from '../../search/pruningTable';
import { getTables } from '../../search/tableStore';
import { solvePuzzle } from '../../solvePuzzle';
import { gearSolver } from '../solvers';

const gear = getPuzzle('gear');

function solveState(state) {
  return solvePuzzle({ puzzleId: 'gear', state }).moves;
}

function isSolvedBySolver(state) {
  return gear.isSolved(gear.applyMoves(state, solveState(state)));
}

it('has the exact distances of an exhaustive search', () => {
  const tables = getTables(gearSolver.tableSets[0], createJob());
  const distances = [...tables['distances:cornersAndSlice+otherSlices']].filter(
    (distance) => distance !== UNREACHABLE_DISTANCE,
  );

  expect(distances).toHaveLength(41472);
  expect(distances.reduce((sum, distance) => sum + distance) / 41472).toBeCloseTo(4.303, 3);
});

it('solves scrambled states in any color arrangement', () => {
  const codes = [...'URFDLB'];
  const states = createRange(100).map((seed) => {
    const newCodes = shuffleItems(codes, createRandom(seed));
    const { stickers } = createScrambledState(gear, seed);
    return { puzzleId: 'gear', stickers: stickers.map((code) => newCodes[codes.indexOf(code)]) };
  });

  expect(states.filter((state) => !isSolvedBySolver(state))).toEqual([]);
});

it('solves every choice of tilts that validates', () => {
  const states = createRange(20)
    .map((seed) => createScrambledState(gear, seed))
    .flatMap((state) =>
      [0, 1, 2].flatMap((slice) => TILTS.map((t) => gear.setTilt(state, slice, t))),
    )
    .filter((state) => gear.validateState(state).length === 0);

  expect(states.length).toBeGreaterThan(60);
  expect(states.filter((state) => !isSolvedBySolver(state))).toEqual([]);
});

it('undoes two moves with two moves', () => {
  expect(solveState(gear.applyMoves(gear.createSolvedState(), ['R5', "U2'"]))).toEqual([
    'U2',
    "R5'",
  ]);
});

it('gives a solved puzzle no moves', () => {
  expect(solveState(gear.createSolvedState())).toEqual([]);
});

it('scrambles to states that need at least four moves', () => {
  const lengths = createRange(20).map((seed) => {
    const moves = createScramble({ puzzleId: 'gear', seed });
    return solveState(gear.applyMoves(gear.createSolvedState(), moves)).length;
  });

  expect(Math.min(...lengths)).toBeGreaterThanOrEqual(4);
});
