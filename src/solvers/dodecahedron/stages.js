import { createSolutionStage } from '../solutionStages';

/** Returns a stage's `detail`: the color of the face that touches none of `remainingCodes`. */
function describeSolvedFace({ faces }, solvedState, remainingCodes) {
  const { stickerIndices } = faces.find(({ code, neighborCodes }) =>
    [code, ...neighborCodes].every((faceCode) => !remainingCodes.includes(faceCode)),
  );
  return `{${solvedState.stickers[stickerIndices[0]]}}`;
}

/** Returns the stages of `stagePlans` (see plans.js) for the candidate that solves `state`. */
export function createStages(puzzle, state, { moves, blockEnds }, stagePlans) {
  const stageEnds = stagePlans.map(({ remainingFaceCount }) =>
    blockEnds.find(({ faceCodes }) => faceCodes.length === remainingFaceCount),
  );
  const [firstStage, ...laterStages] = stageEnds.map(({ end }, index) => {
    const start = index === 0 ? 0 : stageEnds[index - 1].end;
    return createSolutionStage({ name: stagePlans[index].name }, start, end);
  });
  const solvedState = puzzle.applyMoves(state, moves);
  const detail = describeSolvedFace(puzzle.geometry, solvedState, stageEnds[0].faceCodes);
  return [{ ...firstStage, detail }, ...laterStages];
}
