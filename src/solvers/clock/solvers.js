import { HOUR_COUNT } from '../../puzzles/clock/dials';
import { FLIP_MOVE, formatTurn, parseTurn } from '../../puzzles/clock/notation';
import { getRandomIndex } from '../../puzzles/random';
import { joinStages } from '../solutionStages';
import { FULL_TURN_TABLE_SET } from './fullTurnTables';
import { solveDials } from './solveDials';

// These 14 turns of a WCA scramble are a basis, so random hours give a uniformly random state.
const SCRAMBLE_TEMPLATE = 'UR DR DL UL U R D L ALL y2 U R D L ALL'.split(' ');

function createRandomTurn(name, random) {
  const { pins } = parseTurn(`${name}0+`);
  return formatTurn({ pins, hours: getRandomIndex(HOUR_COUNT, random) });
}

export const clockSolver = {
  puzzleId: 'clock',
  method: 'generic',
  tableSets: [FULL_TURN_TABLE_SET],
  scrambleTableSets: [],

  solve({ state }, job) {
    const { frontTurns, backTurns } = solveDials(state.dials, job);
    const backMoves = backTurns.length > 0 ? [FLIP_MOVE, ...backTurns.map(formatTurn)] : [];
    return joinStages([
      { name: 'Front', moves: frontTurns.map(formatTurn) },
      { name: 'Back', moves: backMoves },
    ]);
  },

  createScramble: (random) =>
    SCRAMBLE_TEMPLATE.map((name) => (name === FLIP_MOVE ? name : createRandomTurn(name, random))),
};

export const solvers = [clockSolver];
