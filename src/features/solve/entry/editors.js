import PuzzleNet from '../../../components/PuzzleNet';
import { describeFacePosition, findFaceIndex, getFace } from './net/faces';
import NetEditor from './net/NetEditor';

/**
 * The editor of each `inputKind`. A face is one step of an editor; the draft stores its index.
 *
 * - `Editor` fills the screen below the header. Its props are `puzzle`, `state`, `faceIndex`,
 *   `markedIndices`, `onSelectFace(faceIndex)`, `onEdit(computeState, editedIndices)`, where one
 *   call is one undo step, and the elements `notice` and `solveButton`, which it positions.
 * - `Diagram` draws `state` with `markedIndices` highlighted, in `width` by `height`.
 * - `describeStep(puzzle, faceIndex)` returns the header's subtitle.
 * - `findFaceIndex(puzzle, indices, startFaceIndex)` returns a face that shows one of `indices`.
 * - `getFaceIndices(puzzle, faceIndex)` returns the indices that a face shows.
 */
export const EDITORS = {
  net: {
    title: 'Enter colours',
    Editor: NetEditor,
    Diagram: PuzzleNet,
    describeStep: describeFacePosition,
    findFaceIndex,
    getFaceIndices: (puzzle, faceIndex) => getFace(puzzle, faceIndex).stickerIndices,
  },
};
