import { createScramble } from '../../createScramble';

const LINE_PATTERN = /((R(\+\+|--) D(\+\+|--) ){4}R(\+\+|--) (D\+\+ U|D-- U')( |$))/g;

it.each([
  ['megaminx', 7],
  ['kilominx', 4],
])('scrambles a %s with %i lines of ten moves and a turn of the top', (puzzleId, lineCount) => {
  const moves = createScramble({ puzzleId, seed: 1 });

  expect(moves.join(' ').match(LINE_PATTERN)).toHaveLength(lineCount);
  expect(moves).toHaveLength(11 * lineCount);
});

it('gives each seed its own scramble', () => {
  const [first, second] = [1, 2].map((seed) => createScramble({ puzzleId: 'megaminx', seed }));

  expect(first).not.toEqual(second);
});
