import { applyPermutation } from '../../geometry/permutations';
import { createRandom, getRandomItem, shuffleItems } from '../../random';
import { createRandomMoves } from '../../randomMoves';

/** Returns the state that the moves in `notation` produce from the solved one. */
export function createStateAfter(puzzle, notation) {
  return puzzle.applyMoves(puzzle.createSolvedState(), puzzle.parseMoves(notation));
}

export function createScrambledState(puzzle, seed) {
  const moves = createRandomMoves(puzzle, 40, createRandom(seed));
  return puzzle.applyMoves(puzzle.createSolvedState(), moves);
}

/** Returns `state` in a random orientation and a random color arrangement. */
export function rearrangeState(puzzle, state, seed) {
  const random = createRandom(seed);
  const codes = puzzle.geometry.faces.map(({ code }) => code);
  const newCodes = shuffleItems(codes, random);
  const rotated = applyPermutation(state.stickers, getRandomItem(puzzle.getRotations(), random));
  return { ...state, stickers: rotated.map((code) => newCodes[codes.indexOf(code)]) };
}

/** `colorsByIndex` maps a sticker index to its new color. */
export function setStickers(state, colorsByIndex) {
  return { ...state, stickers: Object.assign([...state.stickers], colorsByIndex) };
}

/** Moves the color at each index of every cycle to the next index of that cycle. */
export function cycleStickers(state, ...cycles) {
  const changes = cycles.flatMap((cycle) =>
    cycle.map((index, position) => [index, state.stickers[cycle.at(position - 1)]]),
  );
  return setStickers(state, Object.fromEntries(changes));
}

export function listProblemCodes(puzzle, state, palette) {
  return puzzle.validateState(state, palette).map(({ code }) => code);
}
