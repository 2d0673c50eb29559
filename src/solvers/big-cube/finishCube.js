import { FACE_CODES } from '../cube/cubeLayout';
import { createCubeFromStickers } from '../cube/cubeStickers';
import { conjugateCube } from '../cube/cubeSymmetry';
import { listAxisRoots } from '../two-phase/searchRoots';
import { createPhaseSearches, solveCube } from '../two-phase/solveCube';
import { searchTwoPhases } from '../two-phase/twoPhaseSearch';

/**
 * The effort spent on shortening the first solution, in polls of the two-phase search. Unlike a
 * timeout, it gives a slow phone the same solution as a fast one.
 */
const SHORTENING_POLL_COUNT = 4000;
const POLLS_PER_JOB_POLL = 32;
const MAX_CUBE_COUNT = 8;
/** The identity, x2, y2 and z2, by which the reductions of an even cube often differ. */
const HALF_ROTATIONS = ['URFDLB', 'DRBULF', 'ULBDRF', 'DLFURB'];

/** Returns the 3x3 that a reduced cube's corners, edges and centers form. */
function readReducedCube(size, stickers) {
  const lines = [0, 1, size - 1];
  const stickerIndices = FACE_CODES.flatMap((_, face) =>
    lines.flatMap((row) => lines.map((column) => (face * size + row) * size + column)),
  );
  return createCubeFromStickers(stickerIndices.map((index) => stickers[index]));
}

/** Lists `{ candidate, cube }` for the shortest candidates that give different cubes to solve. */
function listDistinctCubes(size, candidates, job) {
  const entries = [];
  const seenKeys = new Set();
  for (const candidate of candidates) {
    const isLonger = candidate.moves.length > candidates[0].moves.length;
    if (isLonger || entries.length === MAX_CUBE_COUNT) break;
    job.checkCancelled();
    const cube = readReducedCube(size, candidate.stickers);
    if (seenKeys.has(JSON.stringify(cube))) continue;
    for (const rotation of HALF_ROTATIONS)
      seenKeys.add(JSON.stringify(conjugateCube(cube, rotation)));
    entries.push({ candidate, cube });
  }
  return entries;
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
  return searchTwoPhases(searches, { roots, maxLength, shouldStop });
}

/**
 * Solves the reduced `candidates`, which are in order of length, as a 3x3. Returns
 * `{ candidate, moveNames }` with the shortest total found.
 */
export function finishCube(size, candidates, job) {
  const entries = listDistinctCubes(size, candidates, job);
  const silentJob = job.createSubjob(0, 0);
  const searches = createPhaseSearches(silentJob);
  const pollLimit = SHORTENING_POLL_COUNT / entries.length;
  const firstMoveNames = solveCube(entries[0].cube, silentJob, { minPhase1Length: 0 });
  let best = { candidate: entries[0].candidate, moveNames: firstMoveNames };

  entries.forEach(({ candidate, cube }, index) => {
    const limits = { maxLength: best.moveNames.length - 1, pollLimit };
    const subjob = job.createSubjob(index / entries.length, (index + 1) / entries.length);
    const moveNames = searchWithinLimit(searches, cube, limits, subjob);
    if (moveNames) best = { candidate, moveNames };
  });
  return best;
}
