import { searchBeam } from '../search/beamSearch';
import { permuteToUint16 } from '../search/permuteToUint16';
import { getCubePuzzle } from './slots';
import { listStartCandidates } from './startCandidates';

/** The number of reductions from which the 3x3 search may choose. */
const FINAL_CANDIDATE_COUNT = 64;

function extendCandidate(size, candidate, moves) {
  const { getMovePermutation } = getCubePuzzle(size);
  const { stickers, sourceFaces } = candidate;
  return {
    stickers: moves.reduce(
      (values, { name }) => permuteToUint16(values, getMovePermutation(name)),
      stickers,
    ),
    moves: candidate.moves.concat(moves),
    sourceFaces,
  };
}

/**
 * Runs the stages of `plan`, whose tables must be loaded. Returns candidates (see startCandidates.js)
 * with solved centers and paired edges, shortest first. Each move has its `sectionIndex`.
 */
export function reduceCube({ size, beamOptions, stages }, state, job) {
  let candidates = listStartCandidates(size, state);
  stages.forEach(({ createStage, sectionIndex }, index) => {
    const stage = createStage();
    const stageMoves = stage.moves.map((move) => ({ ...move, sectionIndex }));
    const isLastStage = index === stages.length - 1;
    const options = isLastStage
      ? { ...beamOptions, pathLimit: FINAL_CANDIDATE_COUNT }
      : beamOptions;
    const stageJob = job.createSubjob(index / stages.length, (index + 1) / stages.length);

    candidates = searchBeam(stage, candidates, options, stageJob).map((path) => {
      job.checkCancelled();
      const moves = path.moveIndices.map((moveIndex) => stageMoves[moveIndex]);
      return extendCandidate(size, path.candidate, moves);
    });
  });
  return candidates;
}
