import ALGORITHMS from '../../data/beginnerAlgorithms.json';
import LESSONS from '../../data/lessons.json';
import { getPuzzle } from '../../puzzles/catalog';
import { formatColorText } from '../../puzzles/palette';
import {
  BOTTOM_CORNERS,
  BOTTOM_EDGES,
  findLocation,
  getStickerIndices,
  MIDDLE_EDGES,
  readPiece,
  TOP_CORNERS,
  TOP_EDGES,
} from '../../solvers/beginner/slots';

// docs/architecture.md describes the fields of lessons.json.

const SLOT_GROUPS = {
  bottomEdges: BOTTOM_EDGES,
  bottomCorners: BOTTOM_CORNERS,
  middleEdges: MIDDLE_EDGES,
  topEdges: TOP_EDGES,
  topCorners: TOP_CORNERS,
};

const VIEW_ANGLES = {
  right: { yaw: -0.6, pitch: 0.45 },
  left: { yaw: 0.6, pitch: 0.45 },
  above: { yaw: -0.45, pitch: 0.8 },
  below: { yaw: -0.6, pitch: -0.6 },
};

const NON_BREAKING_SPACE = '\u00a0';

/** Returns the moves of `text`, in which a word is a move or the id of an algorithm. */
function expandMoves(text = '') {
  const words = text.split(' ').map((word) => ALGORITHMS[word] ?? word);
  return getPuzzle('333').parseMoves(words.join(' '));
}

/** Returns `{ state, moves, highlightedIndices, view }` for `step`, set up from `heldState`. */
export function createExample(lesson, step, heldState) {
  const { setup, moves, highlight, view = 'right' } = { ...lesson, ...step };
  const state = getPuzzle('333').applyMoves(heldState, expandMoves(setup));
  const highlightedIndices = highlight
    ?.flatMap((name) => SLOT_GROUPS[name] ?? name)
    .map((slotName) => readPiece(heldState.stickers, slotName))
    .flatMap((piece) => getStickerIndices(findLocation(state.stickers, piece)));
  return { state, moves: expandMoves(moves), highlightedIndices, view: VIEW_ANGLES[view] };
}

/** Returns the example of the lesson's first step, upside down if that step looks from below. */
export function createThumbnailExample(lesson, heldState) {
  const [step] = lesson.steps;
  return createExample(lesson, step.view === 'below' ? { ...step, setup: 'z2' } : step, heldState);
}

/** Returns a step's text as `[{ text, isNotation }]`. A move sequence never wraps. */
export function splitStepText(template, palette) {
  return formatColorText(template, palette)
    .split(/\[(.+?)\]/)
    .map((text, index) => {
      const isNotation = index % 2 === 1;
      return { text: isNotation ? expandMoves(text).join(NON_BREAKING_SPACE) : text, isNotation };
    });
}

/** Returns the index of the step at which the user left `lesson`, or 0 if it has no such step. */
export function getSavedStepIndex(lesson, progress) {
  const stepIndex = progress[lesson.id]?.stepIndex;
  return lesson.steps[stepIndex] ? stepIndex : 0;
}

/** Returns the index of the step that teaches the solver's `caseId`, or else the saved one. */
export function findStartStepIndex(lesson, progress, caseId) {
  const caseStepIndex = lesson.steps.findIndex(({ caseIds }) => caseIds?.includes(caseId));
  return caseStepIndex === -1 ? getSavedStepIndex(lesson, progress) : caseStepIndex;
}

export function formatStepPosition(lesson, stepIndex) {
  return `Step ${stepIndex + 1} of ${lesson.steps.length}`;
}

/** Returns `{ doneCount, nextIndex }` for the `lessons` document. `nextIndex` is -1 when all are done. */
export function summarizeProgress(progress) {
  const doneFlags = LESSONS.map(({ id }) => Boolean(progress[id]?.done));
  return { doneCount: doneFlags.filter(Boolean).length, nextIndex: doneFlags.indexOf(false) };
}
