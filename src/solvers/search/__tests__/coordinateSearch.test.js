import { createRandom } from '../../../puzzles/random';
import { FACE_TURNS, getMoveCube } from '../../cube/cubeMoves';
import { createRange, rankOrientation, rankPermutation } from '../coordinates';
import { createCoordinateSearch } from '../coordinateSearch';
import { CancellationError, createJob } from '../job';
import { createRandomOrbit, createSolvedOrbit, multiplyOrbits } from '../orbit';
import { getTables } from '../tableStore';

const job = createJob();
const SOLVED_CORNERS = createSolvedOrbit(8);
const CORNER_COORDINATES = {
  permutation: { size: 40320, encode: ({ permutation }) => rankPermutation(permutation) },
  twist: { size: 2187, encode: ({ orientation }) => rankOrientation(orientation, 3) },
};

function applyMoves(corners, moves) {
  return moves.reduce(
    (state, move) => multiplyOrbits(state, getMoveCube(move).corners, 3),
    corners,
  );
}

/** Declares the corners of a cube, turned by the faces `faceCodes`. */
function createCornerSearch(id, faceCodes, { goalStates, ...overrides } = {}) {
  const turns = FACE_TURNS.filter(({ names }) => faceCodes.includes(names[0])).map((turn) => ({
    ...turn,
    apply: (corners) => applyMoves(corners, [turn.names[0]]),
  }));
  return createCoordinateSearch({
    id,
    version: 1,
    createModel: () => ({ solvedState: SOLVED_CORNERS, turns, goalStates }),
    coordinates: CORNER_COORDINATES,
    pruningGroups: [['permutation'], ['twist']],
    maxLength: 11,
    ...overrides,
  });
}

const pocketSearch = createCornerSearch('pocket', 'URF');

it('solves random 2x2 states within the published maximum of 11 moves', () => {
  const random = createRandom(1);
  const fixedSlot = 6;
  const states = createRange(240)
    .map(() => createRandomOrbit(8, 3, random))
    .filter((state) => state.permutation[fixedSlot] === fixedSlot && !state.orientation[fixedSlot]);

  expect(states.length).toBeGreaterThan(4);
  for (const state of states) {
    expect(applyMoves(state, pocketSearch.findMoves(state, job))).toEqual(
      createSolvedOrbit(state.permutation.length),
    );
  }
});

it('finds a shortest solution', () => {
  const state = applyMoves(SOLVED_CORNERS, 'R2 U2 R2 U2 R2'.split(' '));

  expect(pocketSearch.findMoves(state, job)).toEqual(['U2']);
});

it('returns null for a state that the moves cannot reach', () => {
  expect(pocketSearch.findMoves(applyMoves(SOLVED_CORNERS, ['D']), job)).toBeNull();
});

it('stops at the nearest of several goals', () => {
  const goalStates = [SOLVED_CORNERS, applyMoves(SOLVED_CORNERS, ['R', 'U'])];
  const search = createCornerSearch('two-goals', 'URF', { goalStates });

  expect(search.findMoves(applyMoves(SOLVED_CORNERS, ['R', 'U', 'F']), job)).toEqual(["F'"]);
});

it('prunes with a pair of coordinates', () => {
  const search = createCornerSearch('pair', 'UR', {
    coordinates: {
      firstSlot: { size: 8, encode: ({ permutation }) => permutation.indexOf(0) },
      ...CORNER_COORDINATES,
    },
    pruningGroups: [['twist', 'firstSlot']],
  });

  expect(search.findMoves(applyMoves(SOLVED_CORNERS, ['U', 'R']), job)).toEqual(["R'", "U'"]);
});

it('stops building tables when the job is cancelled', () => {
  const { tableSet } = createCornerSearch('cancelled', 'URF');

  expect(() => getTables(tableSet, createJob({ isCancelled: () => true }))).toThrow(
    CancellationError,
  );
});
