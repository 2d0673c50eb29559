import { getPuzzle } from '../../puzzles/catalog';
import {
  createVariantState,
  formatCaseTitle,
  getPreferredVariantIndex,
  getVariantMoves,
  listCases,
  TOP_TURNS,
} from '../../puzzles/lastLayerCases';
import { memoizeFunction } from '../../puzzles/memoizeFunction';
import { findRotationToBottom, getFaceColor } from '../cube/cubeOrientation';

function applyMoves(state, moves) {
  return getPuzzle('333').applyMoves(state, moves);
}

/** Maps the patterns of the look's cases, from all four angles, to those cases. */
const getCasesByPattern = memoizeFunction((look) => {
  const entries = listCases(look.set)
    .filter(look.includesCase)
    .flatMap((lastLayerCase) => {
      const state = createVariantState(lastLayerCase, 0);
      return TOP_TURNS.map((turn) => [look.readPattern(applyMoves(state, turn)), lastLayerCase]);
    });
  return new Map(entries);
});

const getSolvedPattern = memoizeFunction((look) =>
  look.readPattern(getPuzzle('333').createSolvedState()),
);

/**
 * Returns `{ alignment, rotation, endState }` for `moves`: the top turn before them, and the
 * rotation that returns the cross to the bottom after them. A symmetric case fits several
 * alignments, of which one that leaves no final top turn is preferred.
 */
function alignAlgorithm(state, look, moves) {
  const options = TOP_TURNS.map((alignment) => {
    const rotatedState = applyMoves(state, [...alignment, ...moves]);
    const rotation = findRotationToBottom(rotatedState, getFaceColor(state, 'D'));
    return { alignment, rotation, endState: applyMoves(rotatedState, rotation) };
  }).filter(({ endState }) => look.readPattern(endState) === getSolvedPattern(look));
  return options.find(({ endState }) => getPuzzle('333').isSolved(endState)) ?? options[0];
}

/**
 * Solves `startState`, whose first two layers are complete, with one algorithm for each of `looks`.
 * Returns `{ name, detail, moves, look, isOptional }` for each step. An optional step is an
 * alignment or a rotation, which is no stage if it has no moves.
 */
export function solveLastLayer(startState, looks, algPrefs) {
  const { isSolved } = getPuzzle('333');
  const steps = [];
  let state = startState;

  for (const look of looks) {
    const lastLayerCase = getCasesByPattern(look).get(look.readPattern(state));
    if (!lastLayerCase) {
      steps.push({ name: look.name, detail: 'Already solved', moves: [], look });
      continue;
    }
    const name = formatCaseTitle(lastLayerCase);
    const moves = getVariantMoves(lastLayerCase, getPreferredVariantIndex(lastLayerCase, algPrefs));
    const { alignment, rotation, endState } = alignAlgorithm(state, look, moves);
    steps.push(
      { name: 'Align', detail: `Set up ${name}`, moves: alignment, look, isOptional: true },
      { name, detail: look.goal, moves, look },
    );
    if (!isSolved(endState)) {
      steps.push({
        name: 'Hold',
        detail: 'Cross to the bottom',
        moves: rotation,
        look,
        isOptional: true,
      });
    }
    state = endState;
  }

  const finalTurn = TOP_TURNS.find((turn) => isSolved(applyMoves(state, turn)));
  const look = looks.at(-1);
  return [
    ...steps,
    {
      name: 'Last turn',
      detail: 'Line up the top layer',
      moves: finalTurn,
      look,
      isOptional: true,
    },
  ];
}
