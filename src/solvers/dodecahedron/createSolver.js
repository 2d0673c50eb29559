/**
 * The Kilominx and Megaminx are solved through a chain of subgroups. Each step solves the block of
 * pieces that the next step's faces do not move, so no later move can disturb it. A beam search finds
 * many short ways to build each block and hands them all on. When two or three faces are left, a
 * meet-in-the-middle search finds the shortest finish among them. See docs/solvers/dodecahedra.md.
 */
import { getPuzzle } from '../../puzzles/catalog';
import { findShortSolution } from '../search/shortSolution';
import { getTables } from '../search/tableStore';
import { joinStages } from '../solutionStages';
import { searchBlock } from './blockSearch';
import { buildBlockTables, createBlockStep } from './blockTables';
import { listStartCandidates } from './candidates';
import { searchFinish } from './finishSearch';
import { buildFinishTables, createFinishStep } from './finishTables';
import { FACE_ORDER } from './plans';
import { createLineScramble } from './scramble';
import { createStages } from './stages';

/** The part of the build time that the block tables take. */
const BLOCK_BUILD_SHARE = 0.25;

const stepsByPuzzleId = new Map();

function createSteps({ puzzleId, faceCounts, finish }, job) {
  const faceCodeLists = faceCounts.map((count) => FACE_ORDER.slice(0, count));
  return {
    blockSteps: faceCodeLists.slice(1).map((nextCodes, index) => {
      job.checkCancelled();
      return createBlockStep(puzzleId, faceCodeLists[index], nextCodes);
    }),
    finishStep: createFinishStep(puzzleId, { ...finish, faceCodes: faceCodeLists.at(-1) }),
  };
}

function getSteps(plan, job) {
  if (!stepsByPuzzleId.has(plan.puzzleId))
    stepsByPuzzleId.set(plan.puzzleId, createSteps(plan, job));
  return stepsByPuzzleId.get(plan.puzzleId);
}

/** Returns the subjob of one of `blockSteps`, which share the progress up to `endFraction`. */
function createBlockJob(job, blockSteps, index, endFraction) {
  const share = endFraction / blockSteps.length;
  return job.createSubjob(index * share, (index + 1) * share);
}

function buildTables(plan, job) {
  const { blockSteps, finishStep } = getSteps(plan, job);
  const blockTables = blockSteps.map((step, index) =>
    buildBlockTables(step, createBlockJob(job, blockSteps, index, BLOCK_BUILD_SHARE)),
  );
  const finishTables = buildFinishTables(finishStep, job.createSubjob(BLOCK_BUILD_SHARE, 1));
  return Object.assign(finishTables, ...blockTables);
}

function searchChain(plan, tables, state, job) {
  const { beamOptions, finishShare } = plan;
  const { blockSteps, finishStep } = getSteps(plan, job);
  let candidates = listStartCandidates(state);
  blockSteps.forEach((step, index) => {
    const blockJob = createBlockJob(job, blockSteps, index, 1 - finishShare);
    candidates = searchBlock({ step, tables, beamOptions }, candidates, blockJob);
  });
  const finishJob = job.createSubjob(1 - finishShare, 1);
  return searchFinish({ step: finishStep, tables }, candidates, finishJob);
}

/** Returns the solver of `plan` (see plans.js). */
export function createSolver(plan) {
  const { puzzleId } = plan;
  const tableSet = { id: puzzleId, version: 3, build: (job) => buildTables(plan, job) };

  return {
    puzzleId,
    method: 'generic',
    tableSets: [tableSet],
    solveWithoutTables({ state }, job) {
      const moves = findShortSolution(getPuzzle(puzzleId), state, plan.shortSearchOptions, job);
      return moves && joinStages([{ name: 'Whole puzzle', moves }]);
    },
    solve({ state }, job) {
      const solution = searchChain(plan, getTables(tableSet, job), state, job);
      const stages = createStages(getPuzzle(puzzleId), state, solution, plan.stages);
      return { moves: solution.moves, stages };
    },
    scrambleTableSets: [],
    createScramble: (random) => createLineScramble(plan.scrambleLineCount, random),
  };
}
