import ClockEditor from './clock/ClockEditor';
import { STEPS as CLOCK_STEPS } from './clock/steps';
import { describeFacePosition, findFaceIndex, getFace } from './net/faces';
import NetEditor from './net/NetEditor';
import SquareOneEditor from './square-one/SquareOneEditor';
import { STEPS as SQUARE_ONE_STEPS } from './square-one/steps';

/** Returns the step functions of an editor with fixed `steps`, each `{ name, indices }`. */
function createStepFunctions(steps) {
  return {
    describeStep: (puzzle, faceIndex) => steps[faceIndex].name,
    getFaceIndices: (puzzle, faceIndex) => steps[faceIndex].indices,
    findFaceIndex(puzzle, indices, startFaceIndex) {
      const showsIndices = (step) => step.indices.some((index) => indices.includes(index));
      const faceIndex = steps.findIndex(showsIndices);
      return faceIndex === -1 || showsIndices(steps[startFaceIndex]) ? startFaceIndex : faceIndex;
    },
  };
}

/**
 * The editor of each `inputKind`. A face is one step of an editor; the draft stores its index.
 *
 * - `Editor` fills the screen below the header. Its props are `puzzle`, `state`, `faceIndex`,
 *   `markedIndices`, `onSelectFace(faceIndex)`, `onEdit(computeState, editedIndices)`, where one
 *   call is one undo step, and the elements `notice` and `solveButton`, which it positions.
 * - `describeStep(puzzle, faceIndex)` returns the header's subtitle.
 * - `findFaceIndex(puzzle, indices, startFaceIndex)` returns a face that shows one of `indices`.
 * - `getFaceIndices(puzzle, faceIndex)` returns the indices that a face shows.
 */
export const EDITORS = {
  net: {
    title: 'Enter colours',
    Editor: NetEditor,
    describeStep: describeFacePosition,
    findFaceIndex,
    getFaceIndices: (puzzle, faceIndex) => getFace(puzzle, faceIndex).stickerIndices,
  },
  clock: { title: 'Set the dials', Editor: ClockEditor, ...createStepFunctions(CLOCK_STEPS) },
  sq1: {
    title: 'Enter pieces',
    Editor: SquareOneEditor,
    ...createStepFunctions(SQUARE_ONE_STEPS),
  },
};
