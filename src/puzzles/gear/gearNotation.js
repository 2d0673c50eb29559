const MOVE_PATTERN = /^([URF])([2-6]?)('?)$/;
const COUNT_WORDS = ['one', 'two', 'three', 'four', 'five', 'six'];

/** Twelve half turns of one face restore the puzzle. */
export const TURN_ORDER = 12;
export const TURN_FACE_CODES = ['U', 'R', 'F'];

/** `directions` are the clockwise and the counter-clockwise turn, as seen from the front. */
const FACE_TEXTS = {
  U: { layer: 'top', stillLayer: 'bottom', directions: ['to the left', 'to the right'] },
  R: { layer: 'right', stillLayer: 'left', directions: ['upwards', 'downwards'] },
  F: { layer: 'front', stillLayer: 'back', directions: ['clockwise', 'anticlockwise'] },
};

const GUIDE = {
  intro:
    'Each letter names a face: Up, Right or Front. Hold the opposite face still and give it a ' +
    'half turn clockwise, as if you were looking straight at it. The middle layer follows by ' +
    "itself. A number says how many half turns to make, and a ' means anticlockwise.",
  moves: ['R', "R'", 'U', 'F', 'R2', "U3'"],
};

/** Returns `{ faceCode, turnCount }` or null. A positive `turnCount` is that many clockwise half turns. */
function parseMove(move) {
  const match = MOVE_PATTERN.exec(move);
  if (!match) return null;
  const [, faceCode, count, prime] = match;
  return { faceCode, turnCount: Number(count || 1) * (prime ? -1 : 1) };
}

/** Returns the shortest notation for `turnCount` half turns, which must not be a multiple of 12. */
function formatMove(faceCode, turnCount) {
  const clockwiseCount = (turnCount + TURN_ORDER) % TURN_ORDER;
  const count = Math.min(clockwiseCount, TURN_ORDER - clockwiseCount);
  return `${faceCode}${count === 1 ? '' : count}${count === clockwiseCount ? '' : "'"}`;
}

/** Returns the moves of one face, for 1 to 11 clockwise half turns. */
function listFaceMoves(faceCode) {
  return Array.from({ length: TURN_ORDER - 1 }, (_, index) => formatMove(faceCode, index + 1));
}

function invertMove(move) {
  const { faceCode, turnCount } = parseMove(move);
  return formatMove(faceCode, -turnCount);
}

function describeMove(move) {
  const { faceCode, turnCount } = parseMove(move);
  const { layer, stillLayer, directions } = FACE_TEXTS[faceCode];
  const count = Math.abs(turnCount);
  const turns = `${COUNT_WORDS[count - 1]} half ${count === 1 ? 'turn' : 'turns'}`;
  const direction = directions[turnCount > 0 ? 0 : 1];
  return `Hold the ${stillLayer} layer still. Give the ${layer} layer ${turns} ${direction}`;
}

/** In the form that `createMoveMethods` takes. */
export const GEAR_NOTATION = {
  parseMove,
  invertMove,
  describeMove,
  moveGroups: TURN_FACE_CODES.map(listFaceMoves),
  guide: GUIDE,
};
