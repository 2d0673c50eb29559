import { createSolvedCube } from '../cube/cube';
import { buildPruningTable } from '../search/pruningTable';
import {
  buildCoordinateMoveTable,
  COORDINATE_SIZE,
  CROSS_HALVES,
  MOVE_COUNT,
  readCoordinate,
  SLOT_PIECES,
} from './coordinates';
import { buildTriggerDistances } from './triggers';

/**
 * - `halfMoves`, `pairMoves`: the move tables of a cross half and of a pair
 * - `crossDistances`: the exact length of the cross, by `firstHalf * COORDINATE_SIZE + secondHalf`
 * - `pairDistances`: the exact length of a pair alone, by `slot * COORDINATE_SIZE + pair`
 * - `triggerDistances`: see triggers.js
 */
export const CFOP_TABLE_SET = { id: 'cfop', version: 1, build: buildTables };

function buildTables(job) {
  const readGoal = (pieceNames) => readCoordinate(createSolvedCube(), pieceNames);
  const buildDistances = (moveTables, goalIndex, subjob) =>
    buildPruningTable({ moveTables, moveCount: MOVE_COUNT, goalIndices: [goalIndex] }, subjob);
  const halfMoves = buildCoordinateMoveTable(CROSS_HALVES[0]);
  const pairMoves = buildCoordinateMoveTable(SLOT_PIECES[0]);
  const pairGoals = SLOT_PIECES.map(readGoal);
  const [firstHalf, secondHalf] = CROSS_HALVES.map(readGoal);

  const pairDistances = new Uint8Array(pairGoals.length * COORDINATE_SIZE);
  pairGoals.forEach((goal, slot) => {
    pairDistances.set(buildDistances([pairMoves], goal, job), slot * COORDINATE_SIZE);
  });
  const crossGoal = firstHalf * COORDINATE_SIZE + secondHalf;
  return {
    halfMoves,
    pairMoves,
    pairDistances,
    triggerDistances: buildTriggerDistances(pairMoves, pairGoals, job),
    crossDistances: buildDistances([halfMoves, halfMoves], crossGoal, job),
  };
}
