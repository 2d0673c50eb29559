/**
 * Solves a 4x4 to 7x7 by reduction. A chain of beam searches, each with fewer kinds of move than the
 * one before, solves the centers and pairs the edges; the two-phase solver then finishes the cube as
 * a 3x3. Each search hands its shortest results to the next as candidates. reductionPlan.js lists the
 * searches, and docs/solvers/big-cubes.md explains them.
 */
import { findShortSolution } from '../search/shortSolution';
import { getTables, hasTables } from '../search/tableStore';
import { fastestSolver } from '../two-phase/solvers';
import { ALL_AXES, createMove, listBlockMoves, mergeMoves } from './blockMoves';
import { finishCube } from './finishCube';
import { reduceCube } from './reduceCube';
import { getCubePuzzle } from './slots';

const FINISH_SECTION = { name: 'As a 3×3', detail: 'Finish with outer layers only' };

// Shares of the progress: of the whole job if tables are missing, and of the searches.
const TABLES_SHARE = 0.75;
const REDUCTION_SHARE = 0.9;

export function listTableSets({ stages }) {
  return [...new Set(stages.flatMap(({ tableSets }) => tableSets)), ...fastestSolver.tableSets];
}

/** Builds any missing tables, and returns the job for the work that remains. */
function loadTables(plan, job) {
  const missingSets = listTableSets(plan).filter((tableSet) => !hasTables(tableSet));
  if (missingSets.length === 0) return job;
  const share = TABLES_SHARE / missingSets.length;
  missingSets.forEach((tableSet, index) => {
    getTables(tableSet, job.createSubjob(index * share, (index + 1) * share));
  });
  return job.createSubjob(TABLES_SHARE, 1);
}

/** Returns the moves of the whole solution, on the faces of the user's cube. */
function joinMoves({ sections }, candidate, finishNames) {
  const faceMoves = listBlockMoves([ALL_AXES]);
  const finishMoves = finishNames.map((finishName) => ({
    ...faceMoves.find(({ name }) => name === finishName),
    sectionIndex: sections.length,
  }));
  return mergeMoves([...candidate.moves, ...finishMoves]).map((move) => ({
    ...move,
    ...createMove({ ...move, face: candidate.sourceFaces[move.face] }),
  }));
}

function listPlayerStages({ sections }, moves) {
  const countMovesBefore = (index) => moves.filter((move) => move.sectionIndex < index).length;
  return [...sections, FINISH_SECTION].map((section, index) => {
    const start = countMovesBefore(index);
    const end = countMovesBefore(index + 1);
    return { ...section, start, end, skipped: start === end };
  });
}

/** Returns `{ moves, stages }` for a legal `state`. `plan` comes from `createReductionPlan`. */
export function solveBigCube(plan, state, job) {
  const shortMoves = findShortSolution(getCubePuzzle(plan.size), state, job);
  if (shortMoves) {
    const end = shortMoves.length;
    return {
      moves: shortMoves,
      stages: [{ name: 'Whole cube', start: 0, end, skipped: end === 0 }],
    };
  }

  const searchJob = loadTables(plan, job);
  const candidates = reduceCube(plan, state, searchJob.createSubjob(0, REDUCTION_SHARE));
  const finishJob = searchJob.createSubjob(REDUCTION_SHARE, 1);
  const { candidate, moveNames } = finishCube(plan.size, candidates, finishJob);
  const moves = joinMoves(plan, candidate, moveNames);
  return { moves: moves.map(({ name }) => name), stages: listPlayerStages(plan, moves) };
}
