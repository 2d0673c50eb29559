import { getPuzzle } from '../catalog';
import { createPalette } from '../palette';
import {
  createScrambledState,
  cycleStickers,
  listProblemCodes,
  rearrangeState,
  setStickers,
} from './support/states';

const kilominx = getPuzzle('kilominx');
const megaminx = getPuzzle('megaminx');
const palette = createPalette('dodecahedron');

function listPieceStickers(puzzle, kind) {
  return puzzle.geometry.pieces
    .filter((piece) => piece.kind === kind)
    .map(({ stickerIndices }) => stickerIndices);
}

function swapPieces(puzzle, state, kind) {
  const [first, second] = listPieceStickers(puzzle, kind);
  return cycleStickers(state, ...first.map((index, side) => [index, second[side]]));
}

describe.each([kilominx, megaminx])('$name', (puzzle) => {
  const state = rearrangeState(puzzle, createScrambledState(puzzle, 1), 1);
  const [corner] = listPieceStickers(puzzle, 'corner');

  it('accepts any orientation and color arrangement', () => {
    for (let seed = 0; seed < 10; seed++) {
      const legalState = rearrangeState(puzzle, createScrambledState(puzzle, seed), seed);

      expect(puzzle.validateState(legalState)).toEqual([]);
    }
  });

  it('rejects a twisted corner', () => {
    expect(listProblemCodes(puzzle, cycleStickers(state, corner))).toEqual(['cornerTwist']);
  });

  it('rejects two swapped corners', () => {
    expect(listProblemCodes(puzzle, swapPieces(puzzle, state, 'corner'))).toEqual(['parity']);
  });

  it('highlights only the corner that is mirrored', () => {
    const problems = puzzle.validateState(cycleStickers(state, corner.slice(0, 2)));

    expect(problems).toMatchObject([{ code: 'impossiblePiece', stickerIndices: corner }]);
  });

  it('offers to correct one wrong sticker', () => {
    const wrongState = setStickers(state, { [corner[0]]: state.stickers[corner[1]] });

    expect(puzzle.suggestFix(wrongState).state).toEqual(state);
  });

  it('is entered in an order in which each face borders the one before it', () => {
    const { entryOrder, facesByCode } = puzzle.geometry;

    entryOrder.slice(1).forEach((code, index) => {
      expect(facesByCode[entryOrder[index]].neighborCodes).toContain(code);
    });
  });
});

describe('Megaminx edges', () => {
  const state = createScrambledState(megaminx, 2);

  it('rejects a flipped edge', () => {
    const [edge] = listPieceStickers(megaminx, 'edge');

    expect(listProblemCodes(megaminx, cycleStickers(state, edge))).toEqual(['edgeFlip']);
  });

  it('rejects two swapped edges', () => {
    expect(listProblemCodes(megaminx, swapPieces(megaminx, state, 'edge'))).toEqual(['parity']);
  });

  it('rejects an edge swap with a corner swap, which a cube would allow', () => {
    const swappedState = swapPieces(megaminx, swapPieces(megaminx, state, 'edge'), 'corner');

    expect(listProblemCodes(megaminx, swappedState)).toEqual(['parity', 'parity']);
  });
});

describe('describeHold of a Kilominx entry', () => {
  const emptyState = kilominx.createEntryState();

  it('lets the user choose the first face', () => {
    expect(kilominx.describeHold(emptyState, palette, 'F')).toMatch(/^Pick any face/);
  });

  it.each([
    ['R', 'Flat edge up, sides matching the colour strips'],
    ['DR', 'Point up, sides matching the colour strips'],
  ])('refers to the colors entered next to %s', (faceCode, expectedSentence) => {
    const [frontIndex] = kilominx.geometry.facesByCode.F.stickerIndices;
    const state = setStickers(emptyState, { [frontIndex]: 'U' });

    expect(kilominx.describeHold(state, palette, faceCode)).toBe(expectedSentence);
  });
});

describe('describeMove', () => {
  it('names a Megaminx face by the center that is there in the state', () => {
    const { centerStickerIndex } = megaminx.geometry.facesByCode.DBR;
    const state = setStickers(megaminx.createSolvedState(), { [centerStickerIndex]: 'R' });

    expect(megaminx.describeMove("DBR2'", { state, palette })).toBe(
      'Turn the face with the red centre two steps anticlockwise, as if facing it',
    );
  });

  it('gives each Kilominx move a sentence of its own', () => {
    const context = { state: kilominx.createSolvedState(), palette };

    const sentences = kilominx.moveGroups
      .flat()
      .map((move) => kilominx.describeMove(move, context));

    expect(new Set(sentences).size).toBe(48);
  });
});
