import { getPuzzle, listPuzzles } from '../../../../../puzzles/catalog';
import { describeTurn } from '../describeTurn';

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

it.each([
  ['F', 'D', 'Bring the face beyond the bottom corner to the front'],
  ['D', 'F', 'Hold it again as you did for the first face'],
])('describes the jump of a Kilominx from %s to %s', (fromCode, toCode, expectedSentence) => {
  expect(describeTurn(getPuzzle('kilominx').geometry, fromCode, toCode)).toBe(expectedSentence);
});

it.each(listPuzzles().filter(({ inputKind }) => inputKind === 'net'))(
  'fixes the whole orientation at each guided step of $id',
  ({ id }) => {
    const { geometry } = getPuzzle(id);
    const { entryOrder } = geometry;

    const sentences = entryOrder.map((code, index) =>
      describeTurn(geometry, entryOrder.at(index - 1), code),
    );

    for (const sentence of sentences) {
      expect(sentence).toMatch(/to the (left|right)$|last face at|top to bottom|first face$/);
    }
  },
);
