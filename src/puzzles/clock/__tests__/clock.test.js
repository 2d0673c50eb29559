import { listStickerPositions } from '../../__tests__/support/shapes';
import { getPuzzle } from '../../catalog';
import { setDial } from '../dials';
import { CLOCK_COLORS } from '../layout';
import REFERENCE from './referenceStates.json';

const puzzle = getPuzzle('clock');
const SOLVED_STATE = puzzle.createSolvedState();
const SCRAMBLE = 'UR2- DR4+ DL3- UL1+ U5+ R5+ D3+ L4- ALL5- y2 U3+ R1+ D1+ L3+ ALL2+';
const SCRAMBLED_STATE = applyText(SOLVED_STATE, SCRAMBLE);

function applyText(state, text) {
  return puzzle.applyMoves(state, puzzle.parseMoves(text));
}

function replaceDials(hoursByIndex) {
  return { ...SOLVED_STATE, dials: Object.assign([...SOLVED_STATE.dials], hoursByIndex) };
}

describe('moves', () => {
  it.each(REFERENCE.cases)('matches the reference after $moves', ({ moves, dials }) => {
    expect(applyText(SOLVED_STATE, moves).dials).toEqual(dials);
  });

  it.each([
    ['ul1+', [0, 1, 1, 1, 1, 1, 1, 1, 1]],
    ['dr1+', [1, 1, 1, 1, 1, 1, 1, 1, 0]],
    ['/1+', [0, 1, 1, 1, 1, 1, 1, 1, 0]],
    ['\\1+', [1, 1, 0, 1, 1, 1, 0, 1, 1]],
  ])('leaves only the corners with a lowered pin behind in %s', (move, frontDials) => {
    expect(applyText(SOLVED_STATE, move).dials.slice(0, 9)).toEqual(frontDials);
  });

  it('undoes a scramble with its inverse', () => {
    const inverse = puzzle.invertMoves(puzzle.parseMoves(SCRAMBLE));

    expect(puzzle.applyMoves(SCRAMBLED_STATE, inverse)).toEqual(SOLVED_STATE);
  });

  it('ignores the pin positions that end an older WCA scramble', () => {
    expect(puzzle.parseMoves(' y2  ALL6- UR DL\n')).toEqual(['y2', 'ALL6-']);
  });

  it.each(['UR7+', 'UD1+', 'R', "R2'"])('rejects the move %s', (move) => {
    expect(() => puzzle.parseMoves(move)).toThrow(`move "${move}" is not valid`);
  });

  it('does not count a flip', () => {
    expect(puzzle.countMoves(['UR1+', 'y2', 'U2-'])).toBe(2);
  });

  it('names the pins, a wheel beside one of them and the amount', () => {
    expect(puzzle.describeMove('ur2-')).toBe(
      'Raise every pin but the top right. Turn the top left wheel 2 hours anticlockwise',
    );
  });
});

describe('validation', () => {
  it('accepts a scrambled state', () => {
    expect(puzzle.validateState(SCRAMBLED_STATE)).toEqual([]);
  });

  it.each([
    ['unentered', { 4: null }, [4]],
    ['dialRange', { 4: 12 }, [4]],
    ['dialRange', { 1: -1, 13: 2.5 }, [1, 13]],
    ['cornerMismatch', { 0: 3, 11: 3 }, [0, 11]],
  ])('reports %s for the dials %j', (code, hoursByIndex, stickerIndices) => {
    expect(puzzle.validateState(replaceDials(hoursByIndex))).toMatchObject([
      { code, stickerIndices },
    ]);
  });

  it('rejects a wrong number of dials', () => {
    expect(puzzle.validateState({ dials: [0] })).toMatchObject([{ code: 'dialCount' }]);
  });

  it.each([0, 2, 6, 8, 9, 11, 15, 17])('stays valid after setting corner dial %i', (index) => {
    expect(puzzle.validateState({ dials: setDial(SOLVED_STATE.dials, index, 5) })).toEqual([]);
  });
});

describe('shape', () => {
  it.each(['UR3+', 'D2-', 'ul5+', '/1-', 'ALL6+', 'y2'])(
    'animates %s to the next state',
    (move) => {
      const listHands = (state, motions) =>
        listStickerPositions(puzzle.getShape(state).pieces, motions).filter((position) =>
          position.startsWith(CLOCK_COLORS.hand),
        );

      const animatedHands = listHands(SCRAMBLED_STATE, puzzle.getMotions(SCRAMBLED_STATE, move));

      expect(animatedHands).toEqual(listHands(applyText(SCRAMBLED_STATE, move)));
    },
  );

  it('highlights one pin and its wheel on the front, and three pins and that wheel on the back', () => {
    const stickers = puzzle
      .getShape(SOLVED_STATE, 'UR1+')
      .pieces.flatMap((piece) => piece.stickers);

    const visibleHighlights = stickers.filter(
      ({ color, normal }) => color === CLOCK_COLORS.active && normal[2] > 0,
    );

    expect(visibleHighlights).toHaveLength(1 + 1 + 3 + 1);
  });
});
