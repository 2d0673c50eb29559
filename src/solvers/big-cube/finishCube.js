import { FACE_CODES } from '../cube/cubeLayout';
import { createCubeFromStickers } from '../cube/cubeStickers';
import { listAxisRoots } from '../two-phase/searchRoots';
import { createPhaseSearches, solveCube } from '../two-phase/solveCube';
import { searchTwoPhases } from '../two-phase/twoPhaseSearch';

/**
 * The effort spent on shortening the first solution, in polls of the two-phase search. Unlike a
 * timeout, it gives a slow phone the same solution as a fast one.
 */
const SHORTENING_POLL_COUNT = 4000;
const POLLS_PER_JOB_POLL = 32;

/** Returns the 3x3 that a reduced cube's corners, edges and centers form. */
function readReducedCube(size, stickers) {
  const lines = [0, 1, size - 1];
  const stickerIndices = FACE_CODES.flatMap((_, face) =>
    lines.flatMap((row) => lines.map((column) => (face * size + row) * size + column)),
  );
  return createCubeFromStickers(stickerIndices.map((index) => stickers[index]));
}

/** Returns the shortest solution of at most `maxLength` moves found in `pollLimit` polls, or null. */
function searchWithinLimit(searches, cube, { maxLength, pollLimit }, job) {
  let pollCount = 0;
  function shouldStop() {
    if (++pollCount % POLLS_PER_JOB_POLL === 0) {
      job.checkCancelled();
      job.reportProgress(Math.min(pollCount / pollLimit, 1));
    }
    return pollCount >= pollLimit;
  }
  const roots = listAxisRoots(cube);
  return searchTwoPhases(searches, { roots, maxLength, targetLength: 0, shouldStop });
}

/**
 * Solves the reduced `candidates`, which are in order of length, as a 3x3. Returns
 * `{ candidate, moveNames }` with the shortest total found.
 */
export function finishCube(size, candidates, job) {
  const shortestCandidates = candidates.filter(
    ({ moves }) => moves.length === candidates[0].moves.length,
  );
  const cubes = shortestCandidates.map(({ stickers }) => readReducedCube(size, stickers));
  const silentJob = job.createSubjob(0, 0);
  const searches = createPhaseSearches(silentJob);
  const pollLimit = SHORTENING_POLL_COUNT / cubes.length;
  let best = { candidate: candidates[0], moveNames: solveCube(cubes[0], silentJob) };

  cubes.forEach((cube, index) => {
    const limits = { maxLength: best.moveNames.length - 1, pollLimit };
    const subjob = job.createSubjob(index / cubes.length, (index + 1) / cubes.length);
    const moveNames = searchWithinLimit(searches, cube, limits, subjob);
    if (moveNames) best = { candidate: shortestCandidates[index], moveNames };
  });
  return best;
}
