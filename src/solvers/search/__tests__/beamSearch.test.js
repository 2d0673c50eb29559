import { searchBeam } from '../beamSearch';
import { hashIntegers } from '../hashIntegers';
import { CancellationError, createJob } from '../job';

const STEPS = [
  [1, 0],
  [-1, 0],
  [0, 1],
  [0, -1],
];

/** Returns a stage whose state is a point on a grid, and whose goal is the origin. */
function createGridStage({ scoreState = ([x, y]) => Math.abs(x) + Math.abs(y), axes } = {}) {
  const applyMove = ([x, y], moveIndex) => [x + STEPS[moveIndex][0], y + STEPS[moveIndex][1]];
  return {
    moves: STEPS.map((_, index) => ({ turnIndex: index >> 1, axis: axes ? axes[index] : index })),
    listRootStates: ({ point }) => [point],
    scoreState,
    scoreChildren(state, moveIndices, scores) {
      moveIndices.forEach((moveIndex, index) => {
        scores[index] = scoreState(applyMove(state, moveIndex));
      });
    },
    applyMove,
    hashState: hashIntegers,
  };
}

const createCandidate = (point, length = 0) => ({ point, moves: new Array(length).fill('U') });

describe('searchBeam', () => {
  it('returns a path that reaches the goal', () => {
    const stage = createGridStage();
    const [path] = searchBeam(stage, [createCandidate([3, -2])], { width: 4 }, createJob());
    expect(path.moveIndices.reduce(stage.applyMove, [3, -2])).toEqual([0, 0]);
  });

  it('returns an empty path for a candidate at the goal', () => {
    const candidate = createCandidate([0, 0]);
    const paths = searchBeam(createGridStage(), [candidate], { width: 4 }, createJob());
    expect(paths).toEqual([{ candidate, moveIndices: [] }]);
  });

  it('prefers the candidate with the shortest total length', () => {
    const candidates = [createCandidate([3, 3]), createCandidate([1, 1], 2)];
    const [path] = searchBeam(createGridStage(), candidates, { width: 8 }, createJob());
    expect(path.candidate).toBe(candidates[1]);
  });

  it.each([
    ['both orders of moves on different axes', [0, 0, 1, 1], 2],
    ['one order of moves on the same axis', [0, 0, 0, 0], 1],
  ])('lists %s', (_, axes, expectedCount) => {
    const options = { width: 8, pathLimit: 10 };
    const stage = createGridStage({ axes });
    const paths = searchBeam(stage, [createCandidate([1, 1])], options, createJob());
    expect(paths.filter(({ moveIndices }) => moveIndices.length === 2)).toHaveLength(expectedCount);
  });

  it('widens the beam when the scores lead away from the goal', () => {
    const scoreState = ([x, y]) => (x === 0 && y === 0 ? 0 : 100 - Math.abs(x) - Math.abs(y));
    const stage = createGridStage({ scoreState });
    const options = { width: 1, levelLimit: 3 };
    const [path] = searchBeam(stage, [createCandidate([2, 1])], options, createJob());
    expect(path.moveIndices).toHaveLength(3);
  });

  it('throws when no width reaches a goal', () => {
    const stage = createGridStage({ scoreState: () => 1 });
    const options = { width: 1, levelLimit: 3 };
    expect(() => searchBeam(stage, [createCandidate([2, 1])], options, createJob())).toThrow(
      'levelLimit 3',
    );
  });

  it('stops when the job is cancelled', () => {
    const job = createJob({ isCancelled: () => true });
    expect(() =>
      searchBeam(createGridStage(), [createCandidate([2, 1])], { width: 4 }, job),
    ).toThrow(CancellationError);
  });
});
