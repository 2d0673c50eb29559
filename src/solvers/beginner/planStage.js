import { applyMoves, getAlgorithmMoves } from './moves';

/*
 * A step of the lessons has:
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

/**
 * Solves `pieces` by the cases of `step`. Returns `{ pieces, moves, caseIds, stickers }`, with the
 * `stickers` after the moves.
 */
export function planStage(step, startStickers, pieces) {
  const plan = { pieces, moves: [], caseIds: [], stickers: startStickers };
  while (!step.isDone(step.inspect(plan.stickers, pieces))) {
    const { caseId, moves } = findCase(step, plan.stickers, pieces);
    plan.caseIds.push(caseId);
    plan.moves.push(...moves);
    plan.stickers = applyMoves(plan.stickers, moves);
  }
  return plan;
}
