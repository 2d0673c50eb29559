import HEIGHTS from '../../data/heights.json';
import { createPuzzle } from '../createPuzzle';
import { describeHold } from '../describeHold';
import { createCubeNotation } from '../notation/cubeNotation';
import { joinWords } from '../text';
import { createShapeGetter, getCutOffset } from './mirrorShape';

/** The shared validation messages describe colored stickers; these pairs reword them. */
const WORD_REPLACEMENTS = [
  [/sticker/g, 'tile'],
  [/colour/g, 'height'],
  [/two pieces of the same shape/g, 'two edges'],
];

const HOLD_WORDING = {
  describeCenters: (frontCode, [topCode]) =>
    `Face the centre of {${frontCode}}, with the centre of {${topCode}} on top`,
  describePiece: ({ codes, kindName, position, frontCode }) => {
    const heights = joinWords(codes.map((code) => HEIGHTS[code].letter).sort());
    return `${kindName} with heights ${heights} at the ${position}, {${frontCode}} facing you`;
  },
};

const GUIDE_NOTE =
  'The blocks differ in size, so follow the straight cuts between the layers, not the outline.';

function rewordMessage(finding) {
  const message = WORD_REPLACEMENTS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    finding.message,
  );
  return { ...finding, message };
}

/**
 * Builds a Mirror cube: an ordinary cube whose sticker codes name the heights of heights.json.
 * `heightBase` is the distance from the core to the cut from which a height is measured.
 */
export function createMirrorCube(definition, invariants) {
  const cube = createPuzzle(definition, { createNotation: createCubeNotation, invariants });
  const { geometry, notationGuide } = cube;
  return {
    ...cube,
    hasHeights: true,
    heightBase: getCutOffset(geometry),
    entryTitle: 'Enter heights',
    notationGuide: {
      intro: `${notationGuide.intro} ${GUIDE_NOTE}`,
      moves: ['R', "R'", 'R2', 'L', 'U', 'D', 'F', 'B'],
    },
    // No center is preset, because makers differ in handedness.
    createEntryState: () => ({
      puzzleId: definition.id,
      stickers: geometry.stickers.map(() => null),
    }),
    getShape: createShapeGetter(geometry),
    describeHold: (state, palette, faceCode) =>
      describeHold(geometry, state, palette, faceCode, { wording: HOLD_WORDING }),
    validateState: (state, palette) => cube.validateState(state, palette).map(rewordMessage),
    suggestFix: (state, palette) => {
      const fix = cube.suggestFix(state, palette);
      return fix && rewordMessage(fix);
    },
  };
}
