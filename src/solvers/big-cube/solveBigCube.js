/**
 * Solves a 4x4 to 7x7 by reduction. A chain of beam searches, each with fewer kinds of move than the
 * one before, solves the centers and pairs the edges; the two-phase solver then finishes the cube as
 * a 3x3. Each search hands its shortest results to the next as candidates. reductionPlan.js lists the
 * searches, and docs/solvers/big-cubes.md explains them.
 */
import { getTables, hasTables } from '../search/tableStore';
import { createSolutionStage } from '../solutionStages';
import { fastestSolver } from '../two-phase/solvers';
import { ALL_AXES, createMove, listBlockMoves, mergeMoves } from './blockMoves';
import { finishCube } from './finishCube';
import { reduceCube } from './reduceCube';

const FINISH_SECTION_NAME = 'Solve as a 3×3';

/** For progress, building a table set counts as this many beam searches. */
const TABLE_SET_WEIGHT = 3;
/** The share of the searches' progress that comes before the 3x3 search. */
const REDUCTION_SHARE = 0.9;

export function listTableSets({ stages }) {
  return [...new Set(stages.flatMap(({ tableSets }) => tableSets)), ...fastestSolver.tableSets];
}

/** Builds any missing tables, and returns the job for the work that remains. */
function loadTables(plan, job) {
  const missingSets = listTableSets(plan).filter((tableSet) => !hasTables(tableSet));
  const share = TABLE_SET_WEIGHT / (TABLE_SET_WEIGHT * missingSets.length + plan.stages.length);
  missingSets.forEach((tableSet, index) => {
    getTables(tableSet, job.createSubjob(index * share, (index + 1) * share));
  });
  return job.createSubjob(missingSets.length * share, 1);
}

/** Returns the moves of the whole solution, on the faces of the user's cube. */
function joinMoves({ sectionNames }, candidate, finishNames) {
  const faceMoves = listBlockMoves([ALL_AXES]);
  const finishMoves = finishNames.map((finishName) => ({
    ...faceMoves.find(({ name }) => name === finishName),
    sectionIndex: sectionNames.length,
  }));
  return mergeMoves([...candidate.moves, ...finishMoves]).map((move) => ({
    ...move,
    ...createMove({ ...move, face: candidate.sourceFaces[move.face] }),
  }));
}

function listPlayerStages({ sectionNames }, moves) {
  const countMovesBefore = (index) => moves.filter((move) => move.sectionIndex < index).length;
  return [...sectionNames, FINISH_SECTION_NAME].map((name, index) =>
    createSolutionStage({ name }, countMovesBefore(index), countMovesBefore(index + 1)),
  );
}

/** Returns `{ moves, stages }` for a legal `state`. `plan` comes from `createReductionPlan`. */
export function solveBigCube(plan, state, job) {
  const searchJob = loadTables(plan, job);
  const candidates = reduceCube(plan, state, searchJob.createSubjob(0, REDUCTION_SHARE));
  const finishJob = searchJob.createSubjob(REDUCTION_SHARE, 1);
  const { candidate, moveNames } = finishCube(plan.size, candidates, finishJob);
  const moves = joinMoves(plan, candidate, moveNames);
  return { moves: moves.map(({ name }) => name), stages: listPlayerStages(plan, moves) };
}
