import HEIGHTS from '../../../data/heights.json';
import REFERENCE_STATES from '../../__tests__/fixtures/referenceStates.json';
import {
  createScrambledState,
  createStateAfter,
  cycleStickers,
  setStickers,
} from '../../__tests__/support/states';
import { getPuzzle } from '../../catalog';
import { getDotProduct, rotateVector } from '../../geometry/vector';

/** Returns each block as its sorted, rounded vertices, after the `motions` of a move. */
function listBlocks(puzzle, state, motions = []) {
  return puzzle
    .getShape(state)
    .pieces.map(({ bodyPolygons }, pieceIndex) => {
      const motion = motions.find(({ pieceIndices }) => pieceIndices.includes(pieceIndex));
      const { axis, angle } = motion?.rotations[0] ?? { axis: [1, 0, 0], angle: 0 };
      const vertices = bodyPolygons.flat().map((vertex) => rotateVector(vertex, axis, angle));
      return vertices
        .map((vertex) => vertex.map((value) => Math.round(1000 * value)).join())
        .sort()
        .join(' ');
    })
    .sort();
}

/** Returns the distance of each tile from the core, by sticker index. */
function listExtents(puzzle, state) {
  const extents = [];
  for (const { index, polygon, normal } of puzzle
    .getShape(state)
    .pieces.flatMap((p) => p.stickers)) {
    extents[index] = getDotProduct(polygon[0], normal);
  }
  return extents;
}

describe.each(['222', '333'])('mirror-%s', (cubeId) => {
  const puzzle = getPuzzle(`mirror-${cubeId}`);
  const scrambledState = createScrambledState(puzzle, 1);
  const corner = puzzle.geometry.pieces.find(({ kind }) => kind === 'corner').stickerIndices;

  it.each(REFERENCE_STATES.cases[cubeId])(
    'matches the cube after $moves',
    ({ moves, stickers }) => {
      const state = createStateAfter(puzzle, moves);

      expect(state.stickers.join('')).toBe(stickers);
    },
  );

  it('draws each tile at its height', () => {
    expect(listExtents(puzzle, scrambledState)).toEqual(
      scrambledState.stickers.map((code) => expect.closeTo(HEIGHTS[code].extent)),
    );
  });

  it('raises only the entered tile of a partial entry', () => {
    const state = setStickers(puzzle.createEntryState(), { 0: 'D' });

    expect(listExtents(puzzle, state)).toEqual(
      state.stickers.map((code) => expect.closeTo(code ? HEIGHTS.D.extent : 1)),
    );
  });

  it.each(['R', "U'", 'F2'])('ends the animation of %s in the next shape', (move) => {
    expect(listBlocks(puzzle, scrambledState, puzzle.getMotions(scrambledState, move))).toEqual(
      listBlocks(puzzle, puzzle.applyMoves(scrambledState, [move])),
    );
  });

  it.each([
    ['a blank tile', 'unentered', setStickers(scrambledState, { 0: null })],
    [
      'a wrong height',
      'colorCount',
      setStickers(scrambledState, { [corner[0]]: scrambledState.stickers[corner[1]] }),
    ],
    ['a mirrored corner', 'impossiblePiece', cycleStickers(scrambledState, corner.slice(1))],
    ['a twisted corner', 'cornerTwist', cycleStickers(scrambledState, corner)],
  ])('refuses %s as %s, without a word about colours', (_, expectedCode, state) => {
    const [{ code, message }] = puzzle.validateState(state);

    expect(code).toBe(expectedCode);
    expect(message).not.toMatch(/colour|sticker/);
  });
});

it('suggests a fix in heights', () => {
  const puzzle = getPuzzle('mirror-333');

  const fix = puzzle.suggestFix(setStickers(puzzle.createSolvedState(), { 0: 'D' }));

  expect(fix.message).toBe('The highlighted height 6 tile is probably height 1.');
});
