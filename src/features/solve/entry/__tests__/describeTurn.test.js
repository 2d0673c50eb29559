import { getPuzzle } from '../../../../puzzles/catalog';
import { describeTurn } from '../net/describeTurn';

it.each([
  ['F', 'R', 'Turn the whole puzzle to the left'],
  ['F', 'L', 'Turn the whole puzzle to the right'],
  ['F', 'U', 'Bring the top face to the front, with the last face at the bottom'],
  ['L', 'U', 'Bring the top face to the front, with the last face at the left'],
  ['F', 'B', 'Turn it round to the back, keeping the same top'],
  ['U', 'D', 'Flip it over, top to bottom, to see the opposite face'],
])('describes the turn of a cube from %s to %s', (fromCode, toCode, expectedSentence) => {
  expect(describeTurn(getPuzzle('333').geometry, fromCode, toCode)).toBe(expectedSentence);
});
