import { createScrambledState, cycleStickers, setStickers } from '../../__tests__/support/states';
import { getPuzzle } from '../../catalog';
import { readEntry, writeEntry } from '../gearEntry';

const gear = getPuzzle('gear');
const cube = getPuzzle('333');
const SEEDS = [1, 2, 3, 4, 5, 6, 7, 8];
// The cells of pieces, in the sticker order of a 3x3.
const UF = [7, 19];
const UB = [1, 46];
const UR = [5, 10];
const URF = [8, 9, 20];

/** Returns a scrambled state after `editCells`, a function of its cells as a 3x3 state. */
function createEditedState(seed, editCells) {
  const state = createScrambledState(gear, seed);
  const { colors, tilts } = readEntry(gear.geometry, state);
  return writeEntry(gear.geometry, state, {
    colors: editCells({ stickers: colors }).stickers,
    tilts,
  });
}

function swapPieces(cells, first, second) {
  return cycleStickers(cells, ...first.map((index, position) => [index, second[position]]));
}

function listCodes(state) {
  return gear.validateState(state).map(({ code }) => code);
}

it.each([
  ['a twisted corner', 'cornerOrder', (cells) => cycleStickers(cells, URF)],
  ['two gears swapped in a slice', 'gearOrder', (cells) => swapPieces(cells, UF, UB)],
  ['two gears swapped between slices', 'gearOrder', (cells) => swapPieces(cells, UF, UR)],
  ['a flipped gear', 'gearFlip', (cells) => cycleStickers(cells, UF)],
  ['a blank cell', 'unentered', (cells) => setStickers(cells, { 0: null })],
  [
    'centers rotated by a half turn',
    'centerOrder',
    (cells) => cycleStickers(cells, [13, 40], [22, 49]),
  ],
])('refuses %s as %s', (_, expectedCode, editCells) => {
  const codes = SEEDS.map((seed) => listCodes(createEditedState(seed, editCells))[0]);

  expect(codes).toEqual(SEEDS.map(() => expectedCode));
});

it('refuses a tilt that the colors rule out', () => {
  const state = gear.setTilt(gear.applyMoves(gear.createSolvedState(), ['R']), 0, 0);

  expect(gear.validateState(state)).toMatchObject([
    { code: 'gearTilt', message: expect.stringMatching(/top front gear must be tilted/) },
  ]);
});

it('refuses a slice whose gears differ in tilt', () => {
  const state = setStickers(gear.createSolvedState(), { 7: 'B' });

  expect(listCodes(state)).toEqual(['unevenTilt']);
});

it.each(['x', "y'", 'z2', 'x y'])('accepts a state that is held after %s', (rotation) => {
  const state = createScrambledState(gear, 3);
  const { colors, tilts } = readEntry(gear.geometry, state);
  const rotateCells = (stickers) => cube.applyMoves({ stickers }, rotation.split(' ')).stickers;
  const { cells, slices } = gear.geometry;
  const findSliceIndex = ({ mainIndex }) =>
    slices.findIndex(({ stickerIndices }) => stickerIndices.includes(mainIndex));
  const cellTilts = rotateCells(cells.map((cell) => tilts[findSliceIndex(cell)]));
  const entry = {
    colors: rotateCells(colors),
    tilts: slices.map(({ gears }) => cellTilts[gears[0].cellIndices[0]]),
  };

  expect(listCodes(writeEntry(gear.geometry, state, entry))).toEqual([]);
});

it('suggests the color of one mistyped gear', () => {
  const state = createScrambledState(gear, 2);
  const [index, otherIndex] = gear.geometry.slices[0].sampleIndices;

  const fix = gear.suggestFix(gear.paintStickers(state, [index], state.stickers[otherIndex]));

  expect(fix.state.stickers).toEqual(state.stickers);
});
