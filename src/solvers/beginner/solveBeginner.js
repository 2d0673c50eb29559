import { getPuzzle } from '../../puzzles/catalog';
import { findRotationToBottom } from '../cube/cubeOrientation';
import { joinStages } from '../solutionStages';
import { FIRST_LAYER_STEPS } from './firstLayerSteps';
import { LAST_LAYER_STEPS } from './lastLayerSteps';
import { applyMoves, getAlgorithmMoves } from './moves';
import { findLocation, getExpectedPiece, getStickerIndices } from './slots';

/*
 * The layer-by-layer procedure of the lessons: set the cube up until it shows a known case, apply
 * that case's algorithm, and repeat. A step has:
 *
 * - `name`, `group`, `lessonId` and `describe(pieces)`, which label its stages
 * - `slotNames`, its pieces; with `isPerPiece`, each of them is a stage
 * - `inspect(stickers, pieces)`, whose result goes to `isDone` and to each case's `matches`
 * - `listSetups()`, the move sequences allowed before an algorithm, in order of preference
 * - `cases`, each `{ id, algorithmId?, matches }`
 * - `isAlignment`, if its stage is omitted rather than flagged when it has no moves
 */

function findCase(step, stickers, pieces) {
  for (const setupMoves of step.listSetups()) {
    const observation = step.inspect(applyMoves(stickers, setupMoves), pieces);
    const match = step.cases.find(({ matches }) => matches(observation));
    if (match) {
      const algorithmMoves = match.algorithmId ? getAlgorithmMoves(match.algorithmId) : [];
      return { caseId: match.id, moves: [...setupMoves, ...algorithmMoves] };
    }
  }
  throw new Error(`No case of step "${step.name}" matches stickers "${stickers.join('')}"`);
}

function planStage(step, startStickers, pieces) {
  const plan = { pieces, moves: [], caseIds: [], stickers: startStickers };
  while (!step.isDone(step.inspect(plan.stickers, pieces))) {
    const { caseId, moves } = findCase(step, plan.stickers, pieces);
    plan.caseIds.push(caseId);
    plan.moves.push(...moves);
    plan.stickers = applyMoves(plan.stickers, moves);
  }
  return plan;
}

/** Returns one plan for each stage of `step`, always taking the piece with the fewest moves next. */
function planStep(step, startStickers) {
  const { countMoves } = getPuzzle('333');
  const pieces = step.slotNames.map((slotName) => getExpectedPiece(startStickers, slotName));
  let remainingGroups = step.isPerPiece ? pieces.map((piece) => [piece]) : [pieces];
  const plans = [];
  while (remainingGroups.length > 0) {
    const stickers = plans.at(-1)?.stickers ?? startStickers;
    const shortestPlan = remainingGroups
      .map((group) => planStage(step, stickers, group))
      .reduce((best, plan) => (countMoves(plan.moves) < countMoves(best.moves) ? plan : best));
    plans.push(shortestPlan);
    remainingGroups = remainingGroups.filter((group) => group !== shortestPlan.pieces);
  }
  return plans;
}

/** Returns `{ moves, stages }`. A stage also has `caseIds`, the cases that it met, in order. */
export function solveBeginner(state, crossColorCode) {
  const stagePlans = [];
  const isSolved = getPuzzle('333').isSolved(state);
  const holdMoves = isSolved ? [] : findRotationToBottom(state, crossColorCode);
  if (holdMoves.length > 0) {
    const detail = `{${crossColorCode}} centre to the bottom`;
    stagePlans.push({
      name: 'Hold',
      detail,
      group: 'cross',
      lessonId: 'cross',
      caseIds: [],
      moves: holdMoves,
    });
  }

  let stickers = applyMoves(state.stickers, holdMoves);
  for (const step of [...FIRST_LAYER_STEPS, ...LAST_LAYER_STEPS]) {
    for (const [index, plan] of planStep(step, stickers).entries()) {
      stickers = plan.stickers;
      if (step.isAlignment && plan.moves.length === 0) continue;
      stagePlans.push({
        name: step.isPerPiece ? `${step.name} ${index + 1}` : step.name,
        detail: step.describe(plan.pieces),
        group: step.group,
        lessonId: step.lessonId,
        caseIds: plan.caseIds,
        stickerIndices: plan.pieces.flatMap((piece) =>
          getStickerIndices(findLocation(state.stickers, piece)),
        ),
        moves: plan.moves,
      });
    }
  }
  return joinStages(stagePlans);
}
