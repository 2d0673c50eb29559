import { getPuzzle } from '../../puzzles/catalog';
import { formatColorText } from '../../puzzles/palette';
import { CENTER_CELL } from './faceGrid';
import { isCaptured } from './scanSession';
import { getScanSteps, SCAN_PUZZLE_ID } from './scanSteps';

const PROBLEM_TEXTS = {
  dark: { title: 'Too dark to read', hint: 'Turn on the torch or move nearer a light.' },
  glare: { title: 'Glare on the stickers', hint: 'Tilt the cube a little, away from the light.' },
  noCube: { title: 'No cube in the grid', hint: 'Line up one face with the nine squares.' },
};

function describeProblem({ cause, faceId }, holdText, palette) {
  if (cause !== 'duplicate') return PROBLEM_TEXTS[cause];
  return {
    title: formatColorText(`{${faceId}} face already scanned`, palette),
    hint: `${holdText}.`,
  };
}

function describeReview({ colours, uncertainFlags }, palette) {
  const flagCount = uncertainFlags.filter(Boolean).length;
  const markedText = flagCount === 1 ? 'the marked sticker' : `the ${flagCount} marked stickers`;
  return {
    title: formatColorText(`Check the {${colours[CENTER_CELL]}} face`, palette),
    hint: flagCount > 0 ? `Look at ${markedText}. Tap to correct.` : 'Tap a sticker to correct it.',
  };
}

/**
 * Returns the guide's `{ title, hint }`, with `isProblem` for a retake prompt and `turnDirection`
 * when the user arrives from the previous face.
 */
export function describeStep({ faces, step, isReviewing }, palette) {
  const { heldState, turn } = getScanSteps()[step];
  const face = faces[step];
  const holdText = getPuzzle(SCAN_PUZZLE_ID).describeHold(heldState, palette);
  if (isReviewing) {
    return face.problem
      ? { ...describeProblem(face.problem, holdText, palette), isProblem: true }
      : describeReview(face, palette);
  }
  const isNextInOrder = faces.findLastIndex(isCaptured) === step - 1;
  return isNextInOrder && turn.direction
    ? { title: holdText, hint: turn.text, turnDirection: turn.direction }
    : { title: holdText, hint: 'Fill the grid with that face' };
}
