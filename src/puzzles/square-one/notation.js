import { getSignedResidue } from '../modular';
import { HALF_SLOT_COUNT, SLOT_COUNT } from './layers';

export const SLICE_MOVE = '/';

const DEGREES_PER_STEP = 360 / SLOT_COUNT;
const TURN_PATTERN = /^\((-?\d+),(-?\d+)\)$/;
// Timers differ in their spaces and brackets, and some put backticks around a slice.
const TOKEN_PATTERN = /\(\s*-?\d+\s*,\s*-?\d+\s*\)|-?\d+\s*,\s*-?\d+|[^\s`]/g;

export const NOTATION_GUIDE = {
  intro:
    'The two numbers turn the top and the bottom layer in steps of 30°: an edge is one step ' +
    'wide and a corner two. Each turn is clockwise as if you were looking straight at that ' +
    'layer, and a minus means anticlockwise. A / flips the right half. The left half of the ' +
    'middle layer never moves.',
  moves: ['(3,0)', '(-3,0)', '(0,3)', '(4,-3)', SLICE_MOVE],
};

/** Returns the clockwise steps `[top, bottom]` of any move but the slice. */
export function parseTurn(move) {
  const match = move.match(TURN_PATTERN);
  if (!match) throw new RangeError(`move "${move}" is not valid for puzzle "sq1"`);
  return match.slice(1).map(Number);
}

function formatTurn(steps) {
  return `(${steps.map((stepCount) => getSignedResidue(stepCount, SLOT_COUNT)).join(',')})`;
}

/** Returns the move for `steps` in an array, which is empty if neither layer turns. */
export function listTurnMoves(steps) {
  return steps.every((stepCount) => stepCount % SLOT_COUNT === 0) ? [] : [formatTurn(steps)];
}

export function parseMoves(text) {
  return (text.match(TOKEN_PATTERN) ?? []).flatMap((token) =>
    token === SLICE_MOVE ? token : listTurnMoves(parseTurn(`(${token.replace(/[\s()]/g, '')})`)),
  );
}

export function invertMove(move) {
  return move === SLICE_MOVE ? move : formatTurn(parseTurn(move).map((stepCount) => -stepCount));
}

/** `directions` are where the front of the layer goes in a clockwise and an anticlockwise turn. */
function describeLayerTurn(name, stepCount, directions) {
  if (stepCount === 0) return [];
  if (Math.abs(stepCount) === HALF_SLOT_COUNT) return [`the ${name} half a turn`];
  const direction = directions[stepCount > 0 ? 0 : 1];
  return [`the ${name} ${Math.abs(stepCount) * DEGREES_PER_STEP}° to the ${direction}`];
}

export function describeMove(move) {
  if (move === SLICE_MOVE) return 'Flip the right half over, half a turn';
  const [topSteps, bottomSteps] = parseTurn(move);
  const phrases = [
    ...describeLayerTurn('top', topSteps, ['left', 'right']),
    ...describeLayerTurn('bottom', bottomSteps, ['right', 'left']),
  ];
  return phrases.length === 0 ? 'Leave both layers as they are' : `Turn ${phrases.join(' and ')}`;
}
