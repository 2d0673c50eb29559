import { ALL_AXES, listBlockMoves, mergeMoves, NO_AXES } from '../blockMoves';

const getNames = (moves) => moves.map(({ name }) => name);

function mergeNotation(notation) {
  const allMoves = listBlockMoves([ALL_AXES, ALL_AXES, ALL_AXES]);
  const moves = notation.split(' ').map((name) => allMoves.find((move) => move.name === name));
  return getNames(mergeMoves(moves)).join(' ');
}

it('lists quarter turns only about the named axes', () => {
  const wideMoves = listBlockMoves([NO_AXES, 'F']).filter(({ depth }) => depth === 2);

  expect(getNames(wideMoves).join(' ')).toBe("Uw2 Rw2 Fw Fw2 Fw' Dw2 Lw2 Bw Bw2 Bw'");
});

describe('mergeMoves', () => {
  it('combines turns of one block across moves on the same axis', () => {
    expect(mergeNotation('3Rw L Rw2 3Rw2')).toBe("3Rw' L Rw2");
  });

  it('removes turns that cancel, and then combines their neighbors', () => {
    expect(mergeNotation("U Rw Rw' U")).toBe('U2');
  });

  it('keeps turns that a move on another axis separates', () => {
    expect(mergeNotation('Rw U Rw')).toBe('Rw U Rw');
  });
});
