import { createRandom } from '../random';
import { createRandomMoves } from '../randomMoves';
import { PLANE_CUT_PUZZLES } from './support/planeCutPuzzles';

it.each([
  ['333', 'U', 'Turn the top layer to the left'],
  ['333', 'D', 'Turn the bottom layer to the right'],
  ['333', "R'", 'Turn the right layer downwards'],
  ['333', 'B', 'Turn the back layer so the top goes to the left'],
  ['333', 'F2', 'Give the front layer a half turn'],
  ['333', 'M', 'Turn the upright middle layer downwards'],
  ['333', "y'", 'Turn the whole cube to the right'],
  ['333', 'x2', 'Turn the whole cube upwards twice'],
  ['777', '3Rw', 'Turn the three right layers upwards'],
  ['444', '2L', 'Turn only the second layer from the left downwards'],
  ['pyraminx', "u'", 'Turn only the top tip so its front side goes to the right'],
  ['pyraminx', 'B', 'Turn the whole back corner so its right side goes to the left'],
  ['skewb', 'R', 'Turn the bottom back right corner so its right side goes to the back'],
  ['dino', "b'", 'Turn the bottom back left corner so its bottom side goes to the left'],
  ['skewb-diamond', 'F', 'Turn the lower front face clockwise, as if facing it'],
  ['megaminx', 'F2', 'Turn the front face two steps clockwise, as if facing it'],
])('describes %s move %s', (id, move, sentence) => {
  expect(PLANE_CUT_PUZZLES[id].describeMove(move)).toBe(sentence);
});

it.each([
  ['333', 'Q'],
  ['333', 'R3'],
  ['333', '4R'],
  ['444', 'M'],
  ['223', 'R'],
  ['skewb', 'R2'],
])('rejects %s move %s', (id, move) => {
  expect(() => PLANE_CUT_PUZZLES[id].parseMoves(move)).toThrow(RangeError);
});

it('reads a layer range as the inner layers it spans', () => {
  const puzzle = PLANE_CUT_PUZZLES[666];
  const solved = puzzle.createSolvedState();

  expect(puzzle.applyMoves(solved, ['2-3Rw'])).toEqual(puzzle.applyMoves(solved, ['2R', '3R']));
});

it('does not count rotations as moves', () => {
  expect(PLANE_CUT_PUZZLES[333].countMoves(['x', 'R2', 'M', "y'"])).toBe(2);
});

it.each(Object.entries(PLANE_CUT_PUZZLES))(
  'shows only valid moves in the %s guide',
  (_, puzzle) => {
    const { moves } = puzzle.notationGuide;

    expect(puzzle.parseMoves(moves.join(' '))).toEqual(moves);
  },
);

it('never repeats a face in random moves, even across its opposite', () => {
  const moves = createRandomMoves(PLANE_CUT_PUZZLES[333], 500, createRandom(1));

  const faceLetters = moves.map(([letter]) => letter).join('');

  expect(faceLetters).toHaveLength(500);
  expect(faceLetters).not.toMatch(/(.)\1|UDU|DUD|RLR|LRL|FBF|BFB/);
});
