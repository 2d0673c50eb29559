import { listStickerPositions } from '../../__tests__/support/shapes';
import { getPuzzle } from '../../catalog';
import { SOLVED_ORDER } from '../layers';
import REFERENCE from './referenceStates.json';

const puzzle = getPuzzle('sq1');
const SOLVED_STATE = puzzle.createSolvedState();
const SCRAMBLE = '(0,5) / (3,3) / (-3,6) / (4,-2) / (-3,0) / (0,-3) / (-4,0) /';
const SCRAMBLED_STATE = applyText(SOLVED_STATE, SCRAMBLE);

function applyText(state, text) {
  return puzzle.applyMoves(state, puzzle.parseMoves(text));
}

function validateWithReplacement(text, replacement) {
  return puzzle.validateState({ sq1Order: SOLVED_ORDER.replace(text, replacement) });
}

describe('moves', () => {
  it.each(REFERENCE.cases)('matches the reference after $moves', ({ moves, sq1Order }) => {
    expect(applyText(SOLVED_STATE, moves).sq1Order).toBe(sq1Order);
  });

  it('refuses to slice through a corner', () => {
    expect(() => applyText(SOLVED_STATE, '(2,0) /')).toThrow('A corner blocks move "/"');
  });

  it('undoes a scramble with its inverse', () => {
    const inverse = puzzle.invertMoves(puzzle.parseMoves(SCRAMBLE));

    expect(puzzle.applyMoves(SCRAMBLED_STATE, inverse)).toEqual(SOLVED_STATE);
  });

  it.each([
    '(1,0) / (-3,6) /',
    '(1, 0)/(-3, -6)/',
    ' (1,0)/ (9,6)/ (0,0)',
    '(1,0) `/` (-3,6) `/`',
    '1,0/-3,6/',
  ])('reads the scramble "%s"', (text) => {
    expect(puzzle.parseMoves(text)).toEqual(['(1,0)', '/', '(-3,6)', '/']);
  });

  it.each(['R U', '(1,0', '(1) /'])('rejects the text "%s"', (text) => {
    expect(() => puzzle.parseMoves(text)).toThrow('is not valid for puzzle "sq1"');
  });

  it('describes clockwise turns by where the front of each layer goes', () => {
    expect(puzzle.describeMove('(3,1)')).toBe(
      'Turn the top 90° to the left and the bottom 30° to the right',
    );
  });
});

describe('validation', () => {
  it('accepts odd parity', () => {
    expect(validateWithReplacement('UL ULB ULB UB', 'UB ULB ULB UL')).toEqual([]);
  });

  it('accepts a corner that lies across the cut', () => {
    expect(puzzle.validateState(applyText(SOLVED_STATE, '(2,0)'))).toEqual([]);
  });

  it.each([
    ['overfull', 'UF |', 'UF DF |', 'The top layer holds more than fits'],
    ['unentered', 'UB ', '- ', 'The yellow and orange edge is missing.'],
    ['unentered', 'square', '-', 'Choose the shape of the middle layer.'],
    ['duplicatePiece', 'UB ', 'UL ', 'The yellow and blue edge is there twice.'],
    ['splitCorner', 'UFL UFL UL', 'UFL UL UFL', 'corner is not in one piece'],
    ['unknownPiece', 'UB ', 'UD ', 'not a Square-1 piece'],
  ])('reports %s when "%s" becomes "%s"', (code, text, replacement, message) => {
    expect(validateWithReplacement(text, replacement)).toMatchObject([
      { code, message: expect.stringContaining(message) },
    ]);
  });

  it('highlights both copies of a duplicate', () => {
    expect(validateWithReplacement('DR ', 'UL ')[0].stickerIndices).toEqual([2, 15]);
  });
});

describe('shape', () => {
  it.each(['/', '(3,0)', '(0,-2)', '(-4,5)'])('animates %s to the next state', (move) => {
    const { pieces } = puzzle.getShape(SCRAMBLED_STATE);

    const animatedStickers = listStickerPositions(pieces, puzzle.getMotions(SCRAMBLED_STATE, move));

    const nextShape = puzzle.getShape(applyText(SCRAMBLED_STATE, move));
    expect(animatedStickers).toEqual(listStickerPositions(nextShape.pieces));
  });

  it('shows each color on its own face of a cube when solved', () => {
    const normals = {
      U: [0, 1, 0],
      D: [0, -1, 0],
      F: [0, 0, 1],
      B: [0, 0, -1],
      R: [1, 0, 0],
      L: [-1, 0, 0],
    };
    const codes = puzzle.getStickerCodes(SOLVED_STATE);

    const stickers = puzzle.getShape(SOLVED_STATE).pieces.flatMap((piece) => piece.stickers);

    expect(stickers).toHaveLength(puzzle.stickerCount);
    for (const { index, normal } of stickers) {
      expect(normal).toEqual(normals[codes[index]].map((value) => expect.closeTo(value)));
    }
  });
});
