/**
 * The layer-by-layer procedure of the lessons: set the cube up until it shows a known case, apply
 * that case's algorithm, and repeat. The lessons leave the order of a step's pieces open, so a beam
 * search chooses it. See docs/solvers/beginner.md.
 *
 * A candidate is `{ plans, stickers, moveCount, pendingGroups }`: its stages so far, the cube after
 * them, and the groups of pieces that the current step has yet to solve.
 */
import { getPuzzle } from '../../puzzles/catalog';
import { findRotationToBottom } from '../cube/cubeOrientation';
import { createJob } from '../search/job';
import { selectBeam } from '../search/selectBeam';
import { joinStages } from '../solutionStages';
import { FIRST_LAYER_STEPS } from './firstLayerSteps';
import { LAST_LAYER_STEPS } from './lastLayerSteps';
import { applyMoves } from './moves';
import { planStage } from './planStage';
import { findLocation, getExpectedPiece, getStickerIndices } from './slots';

const BEAM_WIDTH = 6;

/** Returns the pieces of each stage of `step`. */
function listPieceGroups(step, stickers) {
  const pieces = step.slotNames.map((slotName) => getExpectedPiece(stickers, slotName));
  return step.isPerPiece ? pieces.map((piece) => [piece]) : [pieces];
}

/**
 * Returns the groups that the lessons allow next: one that is already solved, so that the moves
 * start at the stage reached; otherwise those in the top layer; otherwise all.
 */
function listNextGroups(step, { stickers, pendingGroups }) {
  const solvedGroup = pendingGroups.find((pieces) => step.isDone(step.inspect(stickers, pieces)));
  if (solvedGroup) return [solvedGroup];
  const topGroups = pendingGroups.filter(([piece]) => findLocation(stickers, piece).includes('U'));
  return topGroups.length > 0 ? topGroups : pendingGroups;
}

function listChildren(step, candidate, stageNumber) {
  const { stickers, pendingGroups } = candidate;
  const plans = listNextGroups(step, candidate).map((pieces) => planStage(step, stickers, pieces));
  return plans.map((plan) => ({
    plans: [...candidate.plans, { ...plan, step, stageNumber }],
    stickers: plan.stickers,
    moveCount: candidate.moveCount + getPuzzle('333').countMoves(plan.moves),
    pendingGroups: pendingGroups.filter((pieces) => pieces !== plan.pieces),
  }));
}

/** Returns the plans of the shortest solve found for `stickers`, which have the cross center down. */
function searchPlans(stickers, job) {
  let beam = [{ plans: [], stickers, moveCount: 0 }];
  for (const step of [...FIRST_LAYER_STEPS, ...LAST_LAYER_STEPS]) {
    beam = beam.map((candidate) => ({
      ...candidate,
      pendingGroups: listPieceGroups(step, candidate.stickers),
    }));
    for (let stageNumber = 1; beam[0].pendingGroups.length > 0; stageNumber++) {
      job.checkCancelled();
      const children = beam.flatMap((candidate) => listChildren(step, candidate, stageNumber));
      beam = selectBeam(children, BEAM_WIDTH, ({ moveCount }) => moveCount);
    }
  }
  return beam[0].plans;
}

function createHoldStage(crossColorCode, moves) {
  const detail = `{${crossColorCode}} centre to the bottom`;
  return { name: 'Hold', detail, group: 'cross', lessonId: 'cross', caseIds: [], moves };
}

function createPieceStage({ step, stageNumber, pieces, caseIds, moves }, startStickers) {
  return {
    name: step.isPerPiece ? `${step.name} ${stageNumber}` : step.name,
    detail: step.describe(pieces),
    group: step.group,
    lessonId: step.lessonId,
    caseIds,
    stickerIndices: pieces.flatMap((piece) =>
      getStickerIndices(findLocation(startStickers, piece)),
    ),
    moves,
  };
}

/** Returns `{ moves, stages }`. A stage also has `caseIds`, the cases that it met, in order. */
export function solveBeginner(state, crossColorCode, job = createJob()) {
  const isSolved = getPuzzle('333').isSolved(state);
  const holdMoves = isSolved ? [] : findRotationToBottom(state, crossColorCode);
  const holdStages = holdMoves.length > 0 ? [createHoldStage(crossColorCode, holdMoves)] : [];
  const pieceStages = searchPlans(applyMoves(state.stickers, holdMoves), job)
    .filter(({ step, moves }) => !step.isAlignment || moves.length > 0)
    .map((plan) => createPieceStage(plan, state.stickers));
  return joinStages([...holdStages, ...pieceStages]);
}
