import ALGORITHMS from '../../data/beginnerAlgorithms.json';
import { getPuzzle } from '../../puzzles/catalog';
import { memoize } from '../../puzzles/memoize';
import { findTarget } from './slots';

/** The rotation that moves each face to the bottom. */
const ROTATIONS_TO_BOTTOM = { U: ['z2'], R: ['z'], F: ["x'"], D: [], L: ["z'"], B: ['x'] };

export function applyMoves(stickers, moves) {
  return getPuzzle('333').applyMoves({ stickers }, moves).stickers;
}

export const getAlgorithmMoves = memoize((algorithmId) =>
  getPuzzle('333').parseMoves(ALGORITHMS[algorithmId]),
);

/** Returns the rotation, if any, that puts the center of `crossColorCode` on the bottom. */
export function findHoldMoves(stickers, crossColorCode) {
  return ROTATIONS_TO_BOTTOM[findTarget(stickers, [crossColorCode])];
}

/** Returns the four positions of `block`, such as "U" or "y", as move sequences. */
export function listTurns(block) {
  return [[], [block], [`${block}'`], [`${block}2`]];
}

/** Returns each rotation about the vertical axis with each top turn, fewest face turns first. */
export function listRotationsWithTopTurns() {
  return listTurns('U').flatMap((turn) => listTurns('y').map((rotation) => [...rotation, ...turn]));
}
