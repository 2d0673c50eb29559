import CUBE_333 from '../../data/puzzles/333.json';
import { getPuzzle } from '../catalog';
import { createPuzzle } from '../createPuzzle';
import { createCubeNotation } from '../notation/cubeNotation';
import { createPalette, getDefaultColorIds } from '../palette';
import { createCodePalette, PLANE_CUT_PUZZLES } from './support/planeCutPuzzles';
import {
  createScrambledState,
  cycleStickers,
  listProblemCodes,
  rearrangeState,
  setStickers,
} from './support/states';

const SEEDS = Array.from({ length: 20 }, (_, seed) => seed);
// Sticker indices of 3x3 pieces.
const URF = [8, 9, 20];
const UFL = [6, 18, 38];
const UF = [7, 19];
const UR = [5, 10];
const DF = [28, 25];
const [U_CENTER, F_CENTER, D_CENTER] = [4, 22, 31];

const cube = getPuzzle('333');
const solved = cube.createSolvedState();

function getCodes(puzzle, state) {
  return listProblemCodes(puzzle, state, createCodePalette(puzzle));
}

describe('3x3 validation', () => {
  it('accepts any orientation and color arrangement', () => {
    const states = SEEDS.map((seed) =>
      rearrangeState(cube, createScrambledState(cube, seed), seed),
    );

    expect(states.flatMap((state) => cube.validateState(state))).toEqual([]);
  });

  it('sees a change to a sticker array that it has already accepted', () => {
    const state = cube.createSolvedState();
    cube.validateState(state);

    state.stickers[0] = 'F';

    expect(getCodes(cube, state)).toEqual(['colorCount']);
  });

  it('rejects a color that is left blank throughout, center included', () => {
    const stickers = solved.stickers.map((code) => (code === 'D' ? null : code));

    expect(getCodes(cube, { stickers })).toEqual(['unentered']);
  });

  it('throws for a state with an extra sticker', () => {
    expect(() => getCodes(cube, { stickers: [...solved.stickers, 'U'] })).toThrow(
      'stickers.length must be 54, received 55',
    );
  });

  it('highlights unentered stickers', () => {
    expect(cube.validateState(setStickers(solved, { 0: null, 30: null }))).toMatchObject([
      { code: 'unentered', stickerIndices: [0, 30] },
    ]);
  });

  it('names the excess and the missing color, and highlights the suspect sticker', () => {
    expect(cube.validateState(setStickers(solved, { 25: 'U' }))).toEqual([
      {
        code: 'colorCount',
        message:
          'Too many white (10 of 9) and too few green (8 of 9). Check the highlighted stickers.',
        stickerIndices: [25],
      },
    ]);
  });

  it("uses the names of the user's colors", () => {
    const palette = createPalette('cube', { ...getDefaultColorIds('cube'), U: 'black' });

    const [{ message }] = cube.validateState(setStickers(solved, { 25: 'U' }), palette);

    expect(message).toContain('Too many black');
  });

  it('highlights two centers of one color', () => {
    expect(cube.validateState(cycleStickers(solved, [F_CENTER, 0]))).toMatchObject([
      { code: 'duplicateCenter', stickerIndices: [U_CENTER, F_CENTER] },
    ]);
  });

  it('blames the centers when the other pieces agree with each other', () => {
    expect(getCodes(cube, cycleStickers(solved, [U_CENTER, D_CENTER]))).toEqual(['centerOrder']);
  });

  it('names an edge that does not exist', () => {
    const [{ message }] = cube.validateState(cycleStickers(solved, [UF[1], DF[0]]));

    expect(message).toBe('No edge is white and yellow. Check the 2 highlighted pieces.');
  });

  it('rejects a mirrored corner', () => {
    expect(cube.validateState(cycleStickers(solved, [URF[1], URF[2]]))).toEqual([
      {
        code: 'impossiblePiece',
        message:
          'The white, green and red corner cannot sit that way round. Check the highlighted piece.',
        stickerIndices: URF,
      },
    ]);
  });

  it('highlights both copies of a duplicated piece', () => {
    const [problem] = cube.validateState(cycleStickers(solved, [UR[1], DF[1]]));

    expect(problem).toEqual({
      code: 'duplicatePiece',
      message: 'The white and green edge appears twice. Check the highlighted pieces.',
      stickerIndices: [...UR, ...UF],
    });
  });

  it.each([
    ['a twisted corner', [URF], ['cornerTwist']],
    ['a flipped edge', [UF], ['edgeFlip']],
    ['two swapped edges', UF.map((index, i) => [index, UR[i]]), ['parity']],
    ['two swapped corners', URF.map((index, i) => [index, UFL[i]]), ['parity']],
    ['a twist and a flip', [URF, UF], ['cornerTwist', 'edgeFlip']],
    ['two flipped edges', [UF, UR], []],
  ])('reports %s in any scramble', (_, cycles, expectedCodes) => {
    for (const seed of SEEDS) {
      const state = rearrangeState(cube, createScrambledState(cube, seed), seed);

      expect(getCodes(cube, cycleStickers(state, ...cycles))).toEqual(expectedCodes);
    }
  });
});

describe('3x3 fix', () => {
  const scrambled = createScrambledState(cube, 1);

  it('offers no fix for a legal cube', () => {
    expect(cube.suggestFix(scrambled)).toBeNull();
  });

  it('offers no fix for an incomplete cube', () => {
    expect(cube.suggestFix(cube.createEntryState())).toBeNull();
  });

  it('names the sticker to change', () => {
    expect(cube.suggestFix(setStickers(solved, { 20: 'U' }))).toEqual({
      message: 'The highlighted white sticker is probably green.',
      state: solved,
      stickerIndices: [20],
    });
  });

  it('never offers a cube other than the original after one wrong sticker', () => {
    const fixes = scrambled.stickers
      .map((code, index) => setStickers(scrambled, { [index]: code === 'U' ? 'F' : 'U' }))
      .map((state) => cube.suggestFix(state))
      .filter(Boolean);

    expect(fixes.length).toBeGreaterThan(40);
    for (const fix of fixes) expect(fix.state).toEqual(scrambled);
  });

  it('rotates a face that was entered sideways', () => {
    const state = cycleStickers(scrambled, [0, 2, 8, 6], [1, 5, 7, 3]);

    expect(cube.suggestFix(state)).toMatchObject({
      message: 'The face with the white centre was probably entered the wrong way up.',
      state: scrambled,
    });
  });

  it('offers no fix when two changes each give a legal cube', () => {
    // UF and UR both read white-green. Without the parity invariant, either could be white-red.
    const cubeWithoutInvariants = createPuzzle(CUBE_333, {
      createNotation: createCubeNotation,
      invariants: [],
    });
    const state = setStickers(solved, { [UR[1]]: 'F' });

    expect(cubeWithoutInvariants.suggestFix(state)).toBeNull();
  });
});

describe.each(Object.entries(PLANE_CUT_PUZZLES))('%s piece checks', (_, puzzle) => {
  const state = rearrangeState(puzzle, createScrambledState(puzzle, 1), 1);

  it('accepts a scramble in another orientation and color arrangement', () => {
    expect(getCodes(puzzle, state)).toEqual([]);
  });

  it('includes a wrong sticker among the suspects', () => {
    const wrongColor = state.stickers.find((code) => code !== state.stickers[0]);
    const wrongState = setStickers(state, { 0: wrongColor });

    const [problem] = puzzle.validateState(wrongState, createCodePalette(puzzle));

    expect(problem.stickerIndices).toContain(0);
  });

  it('infers a solved state', () => {
    expect(puzzle.isSolved({ stickers: puzzle.inferSolvedStickers(state) })).toBe(true);
  });
});

it('tells the two wings of a big cube edge apart', () => {
  const puzzle = PLANE_CUT_PUZZLES[444];
  const wing = puzzle.geometry.pieces.find(({ kind }) => kind === 'edge');

  const state = cycleStickers(puzzle.createSolvedState(), wing.stickerIndices);

  expect(getCodes(puzzle, state)).toEqual(['duplicatePiece']);
});

it('counts the centers of a big cube per orbit', () => {
  const puzzle = PLANE_CUT_PUZZLES[555];
  const [diagonalTopCenter, straightRightCenter] = [6, 32];

  const state = cycleStickers(puzzle.createSolvedState(), [diagonalTopCenter, straightRightCenter]);

  expect(getCodes(puzzle, state)).toEqual(['duplicatePiece', 'duplicatePiece']);
});
