import { getRandomItem } from '../../puzzles/random';

const LINE_FACES = ['R', 'D', 'R', 'D', 'R', 'D', 'R', 'D', 'R', 'D'];
const DIRECTIONS = ['++', '--'];

/** Ten alternating moves, then the top face in the direction of the last of them. */
function createLine(random) {
  const moves = LINE_FACES.map((letter) => letter + getRandomItem(DIRECTIONS, random));
  return [...moves, moves.at(-1) === 'D++' ? 'U' : "U'"];
}

/** Returns `lineCount` lines of a scramble in the style of the WCA's Megaminx scrambles. */
export function createLineScramble(lineCount, random) {
  return Array.from({ length: lineCount }, () => createLine(random)).flat();
}
