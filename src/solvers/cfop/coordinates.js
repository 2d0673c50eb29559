/**
 * A location is a piece's slot and orientation as one number below 24, for a corner or an edge.
 * Every coordinate here is the locations of two pieces: half of the cross, or one F2L pair.
 */
import { CORNER_MODULUS, CORNER_NAMES, EDGE_MODULUS, EDGE_NAMES } from '../cube/cubeLayout';
import { FACE_MOVES, getMoveCube } from '../cube/cubeMoves';

const LOCATION_COUNT = 24;
export const COORDINATE_SIZE = LOCATION_COUNT ** 2;
export const MOVE_COUNT = FACE_MOVES.length;

const CORNERS = { orbitName: 'corners', names: CORNER_NAMES, modulus: CORNER_MODULUS };
const EDGES = { orbitName: 'edges', names: EDGE_NAMES, modulus: EDGE_MODULUS };

export const CROSS_HALVES = [
  ['DR', 'DF'],
  ['DL', 'DB'],
];

/** The corner and the edge of each F2L slot. */
export const SLOT_PIECES = [
  ['DFR', 'FR'],
  ['DLF', 'FL'],
  ['DBL', 'BL'],
  ['DRB', 'BR'],
];

function getPieceKind(pieceName) {
  return CORNER_NAMES.includes(pieceName) ? CORNERS : EDGES;
}

function readLocation(cube, pieceName) {
  const { orbitName, names, modulus } = getPieceKind(pieceName);
  const { permutation, orientation } = cube[orbitName];
  const slot = permutation.indexOf(names.indexOf(pieceName));
  return slot * modulus + orientation[slot];
}

export function readCoordinate(cube, [firstName, secondName]) {
  return readLocation(cube, firstName) * LOCATION_COUNT + readLocation(cube, secondName);
}

/** Returns the location after `moveName` for each location of a piece of this kind. */
function listTargetLocations({ orbitName, modulus }, moveName) {
  const { permutation, orientation } = getMoveCube(moveName)[orbitName];
  const targets = [];
  permutation.forEach((sourceSlot, slot) => {
    for (let turn = 0; turn < modulus; turn++) {
      targets[sourceSlot * modulus + turn] =
        slot * modulus + ((turn + orientation[slot]) % modulus);
    }
  });
  return targets;
}

/** Returns the move table (see search/moveTable.js) of any two pieces of the kinds of `pieceNames`. */
export function buildCoordinateMoveTable(pieceNames) {
  const table = new Uint16Array(COORDINATE_SIZE * MOVE_COUNT);
  FACE_MOVES.forEach(({ name }, moveIndex) => {
    const [firstTargets, secondTargets] = pieceNames.map((pieceName) =>
      listTargetLocations(getPieceKind(pieceName), name),
    );
    firstTargets.forEach((firstTarget, first) => {
      secondTargets.forEach((secondTarget, second) => {
        const coordinate = first * LOCATION_COUNT + second;
        table[coordinate * MOVE_COUNT + moveIndex] = firstTarget * LOCATION_COUNT + secondTarget;
      });
    });
  });
  return table;
}

export function applyMoveIndices(moveTable, coordinate, moveIndices) {
  const moveCount = MOVE_COUNT;
  let result = coordinate;
  for (let index = 0; index < moveIndices.length; index++) {
    result = moveTable[result * moveCount + moveIndices[index]];
  }
  return result;
}

export function getMoveNames(moveIndices) {
  return moveIndices.map((index) => FACE_MOVES[index].name);
}
