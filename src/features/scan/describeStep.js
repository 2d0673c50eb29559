import { getPuzzle } from '../../puzzles/catalog';
import { formatColorText } from '../../puzzles/palette';
import { getScanSteps, SCAN_PUZZLE_ID } from './scanSteps';

const PROBLEM_TEXTS = {
  dark: { title: 'Too dark to read', hint: 'Turn on the torch or move nearer a light.' },
  glare: { title: 'Glare on the stickers', hint: 'Tilt the cube a little, away from the light.' },
  noCube: { title: 'No cube in the grid', hint: 'Line up one face with the nine squares.' },
};

function describeProblem({ cause, duplicateId }, holdText, palette) {
  if (cause !== 'duplicate') return PROBLEM_TEXTS[cause];
  return {
    title: formatColorText(`{${duplicateId}} face already scanned`, palette),
    hint: `${holdText}.`,
  };
}

function getReviewHint({ faceId, uncertainFlags }, isOutOfOrder) {
  if (isOutOfOrder) return `Any order works. Not {${faceId}}? Tap the centre.`;
  const flagCount = uncertainFlags.filter(Boolean).length;
  if (flagCount === 0) return 'Tap a sticker to correct it.';
  const markedText = flagCount === 1 ? 'the marked sticker' : `the ${flagCount} marked stickers`;
  return `Look at ${markedText}. Tap to correct.`;
}

function describeReview(face, isOutOfOrder, palette) {
  return {
    title: formatColorText(`Check the {${face.faceId}} face`, palette),
    hint: formatColorText(getReviewHint(face, isOutOfOrder), palette),
  };
}

/**
 * Returns the guide's `{ title, hint }`, with `isProblem` for a retake prompt and `turnDirection`
 * when the user arrives from the previous face.
 */
export function describeStep(session, palette) {
  const { faces, step, previousStep, isReviewing, isOutOfOrder, problem } = session;
  const { heldState, turn } = getScanSteps()[step];
  const holdText = getPuzzle(SCAN_PUZZLE_ID).describeHold(heldState, palette);
  if (problem) return { ...describeProblem(problem, holdText, palette), isProblem: true };
  if (isReviewing) return describeReview(faces[step], isOutOfOrder, palette);
  return previousStep === step - 1
    ? { title: holdText, hint: turn.text, turnDirection: turn.direction }
    : { title: holdText, hint: 'Fill the grid with that face' };
}

/** Returns "Face 3 of 6". The number counts up in whichever order the user shows the faces. */
export function describeProgress({ faces, step }) {
  const faceIndex = faces[step].confirmed ? step : faces.filter((face) => face.confirmed).length;
  return `Face ${faceIndex + 1} of ${faces.length}`;
}
