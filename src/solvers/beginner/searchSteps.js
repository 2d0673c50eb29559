/**
 * A beam search over the order of each step's pieces.
 *
 * A candidate is `{ plans, stickers, moveCount, pendingGroups }`: its stages so far, the cube after
 * them, and the groups of pieces that the current step has yet to solve.
 */
import { getPuzzle } from '../../puzzles/catalog';
import { selectBeam } from '../search/selectBeam';
import { planStage } from './planStage';
import { findLocation, getExpectedPiece } from './slots';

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

/** Returns the best candidate after `steps`, from `stickers` with the cross center down. */
export function searchSteps(steps, stickers, job) {
  let beam = [{ plans: [], stickers, moveCount: 0 }];
  for (const step of steps) {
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
  return beam[0];
}
