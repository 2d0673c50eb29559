import { invertCube, isSolvableCube } from '../cube/cube';
import { getLoadedTables, getTables } from '../search/tableStore';
import { PHASE_1_TABLE_SET } from './phase1Tables';
import { createPhase1Search } from './phase1Search';
import { createPhase2Search } from './phase2Search';
import {
  EXTENDED_PERIMETER_TABLE_SET,
  EXTENDED_PHASE_2_RADIUS,
  PHASE_2_RADIUS,
  PHASE_2_TABLE_SET,
} from './phase2Tables';
import { createRoot, listAxisRoots } from './searchRoots';
import { searchTwoPhases } from './twoPhaseSearch';

/** Every cube has a solution of at most this many moves. */
const GODS_NUMBER = 20;
const MAX_SOLUTION_LENGTH = 22;
/** A cube this close to solved gets a shortest solution, whatever the timeout. */
const MAX_GUARANTEED_LENGTH = 7;
/**
 * The search tries every phase 1 of this length even after it reaches its target, which adds little
 * for a random cube. Any last move belongs to phase 2 on one axis, so this finds a shortest solution
 * of one move more, and often of two or three more.
 */
const MIN_PHASE_1_LENGTH = 9;
/** The share of the timeout after which that stops. It is slow if phase 1 is nearly solved. */
const SHORTENING_END_FRACTION = 0.2;
const SCRAMBLE_TARGET_LENGTH = 21;
const DEFAULT_TIMEOUT_MS = 1000;
/** The share of the timeout after which a solution above 20 moves is accepted. */
const FALLBACK_START_FRACTION = 0.9;
const POLL_INTERVAL_MS = 20;

// Progress fractions at which each step ends, when the tables have to be built.
const PHASE_1_TABLES_END = 0.5;
const PHASE_2_TABLES_END = 0.9;

/** Returns the `searches` argument of `searchTwoPhases`, building any missing tables. */
export function createPhaseSearches(job) {
  const phase1Tables = getTables(PHASE_1_TABLE_SET, job.createSubjob(0, PHASE_1_TABLES_END));
  const phase2Tables = getTables(
    PHASE_2_TABLE_SET,
    job.createSubjob(PHASE_1_TABLES_END, PHASE_2_TABLES_END),
  );
  const extendedPerimeter = getLoadedTables(EXTENDED_PERIMETER_TABLE_SET);
  const perimeter = extendedPerimeter
    ? { ...extendedPerimeter, radius: EXTENDED_PHASE_2_RADIUS }
    : { ...phase2Tables, radius: PHASE_2_RADIUS };
  return {
    searchPhase1: createPhase1Search(phase1Tables),
    searchPhase2: createPhase2Search(phase2Tables, perimeter),
  };
}

/** Returns a function that gives the elapsed share of `timeoutMs` and polls `job` periodically. */
function createTimeoutPoller(timeoutMs, job) {
  const startMs = Date.now();
  let nextPollMs = 0;
  return function pollElapsedFraction() {
    const elapsedMs = Date.now() - startMs;
    const fraction = elapsedMs >= timeoutMs ? 1 : elapsedMs / timeoutMs;
    if (elapsedMs >= nextPollMs) {
      nextPollMs = elapsedMs + POLL_INTERVAL_MS;
      job.checkCancelled();
      job.reportProgress(fraction);
    }
    return fraction;
  };
}

/**
 * Returns face moves that solve `cube` (see cube/cube.js), never more than 22. The search stops once
 * it has a solution of at most `targetLength` moves and has tried every phase 1 of `minPhase1Length`.
 * After `timeoutMs`, which excludes building the tables, it stops as soon as it has any solution.
 */
export function solveCube(cube, job, options = {}) {
  const { targetLength = GODS_NUMBER, timeoutMs = DEFAULT_TIMEOUT_MS } = options;
  const { minPhase1Length = MIN_PHASE_1_LENGTH } = options;
  if (!isSolvableCube(cube)) throw new RangeError(`cube is not solvable: ${JSON.stringify(cube)}`);
  const searches = createPhaseSearches(job);
  const pollElapsedFraction = createTimeoutPoller(
    timeoutMs,
    job.createSubjob(PHASE_2_TABLES_END, 1),
  );

  function shouldStop(bestLength, phase1Length) {
    const fraction = pollElapsedFraction();
    if (bestLength > targetLength) return fraction >= 1 && bestLength !== Infinity;
    return phase1Length > minPhase1Length || fraction >= SHORTENING_END_FRACTION;
  }

  // One root without pre-moves, searched to exhaustion, covers every short sequence.
  const shortestMoves = searchTwoPhases(searches, {
    roots: [createRoot(cube)],
    maxLength: MAX_GUARANTEED_LENGTH,
    maxPreMoveCount: 0,
    shouldStop() {
      pollElapsedFraction();
      return false;
    },
  });
  if (shortestMoves !== null) return shortestMoves;

  // A tight bound from the start reaches the target sooner than improving on longer solutions.
  const roots = listAxisRoots(cube);
  const boundedMoves = searchTwoPhases(searches, {
    roots,
    maxLength: Math.min(Math.max(targetLength, GODS_NUMBER), MAX_SOLUTION_LENGTH),
    shouldStop: (bestLength, phase1Length) =>
      bestLength === Infinity
        ? pollElapsedFraction() >= FALLBACK_START_FRACTION
        : shouldStop(bestLength, phase1Length),
  });
  return (
    boundedMoves ?? searchTwoPhases(searches, { roots, maxLength: MAX_SOLUTION_LENGTH, shouldStop })
  );
}

/** Returns face moves that turn the solved cube into `cube`. */
export function findScramble(cube, job) {
  return solveCube(invertCube(cube), job, {
    targetLength: SCRAMBLE_TARGET_LENGTH,
    minPhase1Length: 0,
  });
}
