import ALGORITHMS from '../../data/beginnerAlgorithms.json';
import { getPuzzle } from '../../puzzles/catalog';
import { memoizeFunction } from '../../puzzles/memoizeFunction';

export function applyMoves(stickers, moves) {
  return getPuzzle('333').applyMoves({ stickers }, moves).stickers;
}

export const getAlgorithmMoves = memoizeFunction((algorithmId) =>
  getPuzzle('333').parseMoves(ALGORITHMS[algorithmId]),
);

/** Returns the four positions of `block`, such as "U" or "y", as move sequences. */
export function listTurns(block) {
  return [[], [block], [`${block}'`], [`${block}2`]];
}

/** Returns each rotation about the vertical axis with each top turn, fewest face turns first. */
export function listRotationsWithTopTurns() {
  return listTurns('U').flatMap((turn) => listTurns('y').map((rotation) => [...rotation, ...turn]));
}
