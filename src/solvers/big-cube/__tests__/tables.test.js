import { CancellationError, createJob } from '../../search/job';
import { listLastEdgeMoves } from '../edgeSlots';
import { listMoveImages } from '../rotations';
import { solvers } from '../solvers';
import { buildRingCoordinate } from '../stages/edgePass';
import { buildCoordinate, findKeyIndex } from '../tables/coordinate';
import { getCost } from '../tables/cost';
import { buildPairCosts, buildSingleCosts } from '../tables/pairCosts';

// A counter modulo 12, to which each move adds one of these steps.
const MODULUS = 12;
const STEPS = [1, 11, 6];
const counter = buildCoordinate(
  {
    solvedKey: 0,
    moves: STEPS,
    getNextKey: (key, moveIndex) => (key + STEPS[moveIndex]) % MODULUS,
  },
  createJob(),
);

function getCounterCost(key, options) {
  return buildSingleCosts(counter, options, createJob())[findKeyIndex(counter, key)];
}

describe('findKeyIndex', () => {
  it('returns the index of every key', () => {
    const keys = [...counter.keys];

    expect(keys.map((key) => findKeyIndex(counter, key))).toEqual([...keys.keys()]);
  });

  it('rejects a key that no move reaches', () => {
    expect(() => findKeyIndex(counter, MODULUS)).toThrow('key 12 is not reachable');
  });
});

describe('a cost table', () => {
  it('holds the cost of the distance to the goal', () => {
    expect(getCounterCost(4, { maxDistance: 5 })).toBe(getCost(3));
  });

  it('counts an entry beyond maxDistance as one move further', () => {
    expect(getCounterCost(4, { maxDistance: 1 })).toBe(getCost(2));
  });

  it('treats every entry that the goal moves reach as a goal', () => {
    expect(getCounterCost(6, { maxDistance: 5, goalMoveIndices: [2] })).toBe(0);
  });

  it('is the same with and without the use of rotations', () => {
    const moves = listLastEdgeMoves();
    const pair = ['U', 'RF'].map((faceCodes) =>
      buildRingCoordinate({ hasMidges: false, faceCodes, moves }, createJob()),
    );
    const moveImages = listMoveImages(moves, 'U');

    const costs = buildPairCosts(pair, { moveImages, maxDistance: 9 }, createJob());

    expect(costs).toEqual(buildPairCosts(pair, { maxDistance: 9 }, createJob()));
  });
});

it.each([...new Set(solvers.flatMap(({ tableSets }) => tableSets))])(
  'stops building $id when cancelled',
  ({ build }) => {
    expect(() => build(createJob({ isCancelled: () => true }))).toThrow(CancellationError);
  },
);
