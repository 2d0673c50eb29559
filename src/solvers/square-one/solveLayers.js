import {
  HALF_SLOT_COUNT,
  isCutClear,
  parseOrder,
  sliceLayers,
  SLOT_COUNT,
  SOLVED_ORDER,
  turnLayer,
  turnLayers,
} from '../../puzzles/square-one/layers';
import { listTurnMoves, SLICE_MOVE } from '../../puzzles/square-one/notation';
import { createRange } from '../search/coordinates';
import { getTables } from '../search/tableStore';
import { searchTurns } from './searchTurns';
import { SQUARE_ONE_TABLE_SET } from './tables';

const NO_TURN = [0, 0];
const HALF_TURNS = [HALF_SLOT_COUNT, HALF_SLOT_COUNT];

function addTurns(first, second) {
  return [first[0] + second[0], first[1] + second[1]];
}

/** Returns the steps after which `predicate(slots, layerName)` holds for each layer, or null. */
function findTurn(layers, predicate) {
  const turn = ['top', 'bottom'].map((name) =>
    createRange(SLOT_COUNT).find((stepCount) =>
      predicate(turnLayer(layers[name], stepCount), name),
    ),
  );
  return turn.includes(undefined) ? null : turn;
}

/** Returns `turns` and the last turn that solves `layers` after them, or null if there is none. */
function appendFinalTurn(layers, turns) {
  const solved = parseOrder(SOLVED_ORDER);
  const end = turns.reduce((current, turn) => sliceLayers(turnLayers(current, turn)), layers);
  const finalTurn = findTurn(end, (slots, name) => slots.join() === solved[name].join());
  return finalTurn && end.middle === solved.middle ? [...turns, finalTurn] : null;
}

/** Returns turns that end with the layers exchanged. That takes two slices if there are none. */
function exchangeLayers(turns) {
  if (turns.length === 0) return [NO_TURN, HALF_TURNS];
  return [...turns.slice(0, -1), addTurns(turns[turns.length - 1], HALF_TURNS)];
}

/** Returns moves that solve `layers`. The search improves on them for up to `nodeBudget` nodes. */
export function solveLayers(layers, nodeBudget, job) {
  const clearingTurn = findTurn(layers, isCutClear);
  const clearLayers = turnLayers(layers, clearingTurn);

  function completeMoves(turns) {
    const allTurns =
      appendFinalTurn(clearLayers, turns) ?? appendFinalTurn(clearLayers, exchangeLayers(turns));
    if (!allTurns) return null;
    const [firstTurn, ...laterTurns] = allTurns;
    return [
      ...listTurnMoves(addTurns(clearingTurn, firstTurn)),
      ...laterTurns.flatMap((turn) => [SLICE_MOVE, ...listTurnMoves(turn)]),
    ];
  }

  const tables = getTables(SQUARE_ONE_TABLE_SET, job);
  return searchTurns(clearLayers, { completeMoves, nodeBudget }, tables, job);
}
