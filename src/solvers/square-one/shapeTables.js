import { getPermutationParity } from '../../puzzles/geometry/permutations';
import { HALF_SLOT_COUNT, isCorner, listPlacements, PIECES } from '../../puzzles/square-one/layers';

// A shape is the pattern of corners and edges in the four half layers, with the parity of the piece
// order. A half is a string in which "C" is a corner and "e" an edge.

const HALVES = [
  ...['eeeeee', 'Ceeee', 'eCeee', 'eeCee', 'eeeCe', 'eeeeC'],
  ...['CCee', 'CeCe', 'CeeC', 'eCCe', 'eCeC', 'eeCC', 'CCC'],
];
const HALF_COUNT = HALVES.length;
const LAYER_COUNT = HALF_COUNT ** 2;
const SHAPE_COUNT = 2 * LAYER_COUNT ** 2;
const UNKNOWN_DISTANCE = 255;

function getLayerIndex(firstHalf, secondHalf) {
  return firstHalf * HALF_COUNT + secondHalf;
}

function getShapeIndex(topLayer, bottomLayer, parity) {
  return 2 * (topLayer * LAYER_COUNT + bottomLayer) + parity;
}

/** Returns the indices of the two halves of `pattern`, or null if a corner lies across the cut. */
function splitPattern(pattern) {
  const firstHalf = HALVES.findIndex((half) => pattern.startsWith(half));
  if (firstHalf === -1) return null;
  return [firstHalf, HALVES.indexOf(pattern.slice(HALVES[firstHalf].length))];
}

/** Returns each turn of a layer that leaves the cut clear, with the halves that it leads to. */
function listLayerTurns(pattern) {
  return [...pattern].flatMap((_, movedCount) => {
    const movedPieces = pattern.slice(pattern.length - movedCount);
    const halves = splitPattern(movedPieces + pattern.slice(0, pattern.length - movedCount));
    if (!halves) return [];
    return {
      stepCount: movedPieces.replace(/C/g, 'ee').length,
      firstHalf: halves[0],
      secondHalf: halves[1],
      parity: (movedCount * (pattern.length - 1)) % 2,
    };
  });
}

function listLayers() {
  return HALVES.flatMap((first) => HALVES.map((second) => first + second)).map((pattern) => ({
    pattern,
    turns: listLayerTurns(pattern),
  }));
}

/**
 * Calls `onMove(packedTurn, nextShape)` for each turn followed by a slice. Adding (6,6) to a turn
 * only exchanges the layers afterwards, so the top turns by less than 6.
 */
function forEachMove(top, bottom, parity, onMove) {
  for (const topTurn of top.turns) {
    if (topTurn.stepCount >= HALF_SLOT_COUNT) return;
    for (const bottomTurn of bottom.turns) {
      // A slice exchanges two adjacent runs of pieces.
      const sliceParity = HALVES[topTurn.secondHalf].length & HALVES[bottomTurn.firstHalf].length;
      const nextShape = getShapeIndex(
        getLayerIndex(topTurn.firstHalf, bottomTurn.firstHalf),
        getLayerIndex(topTurn.secondHalf, bottomTurn.secondHalf),
        (parity ^ topTurn.parity ^ bottomTurn.parity ^ sliceParity) & 1,
      );
      onMove((topTurn.stepCount << 4) | bottomTurn.stepCount, nextShape);
    }
  }
}

/** Tests whether both layers are squares that can be solved without leaving that shape. */
function isGoal(top, bottom, parity) {
  const isSquare = ({ pattern }) => pattern === 'CeCeCeCe' || pattern === 'eCeCeCeC';
  // Turning a square by one piece changes the parity. When solved, the layers start differently.
  const goalParity = top.pattern === bottom.pattern ? 1 : 0;
  return isSquare(top) && isSquare(bottom) && parity === goalParity;
}

function fillDistances({ distances, moveStarts, nextShapes }, shapes, job) {
  let pendingShapes = shapes.filter((shape) => distances[shape] !== 0);
  for (let distance = 0; pendingShapes.length > 0; distance++) {
    job.checkCancelled();
    for (const shape of pendingShapes) {
      for (let move = moveStarts[shape]; move < moveStarts[shape + 1]; move++) {
        if (distances[nextShapes[move]] === distance) distances[shape] = distance + 1;
      }
    }
    pendingShapes = pendingShapes.filter((shape) => distances[shape] === UNKNOWN_DISTANCE);
  }
}

/**
 * The moves of `shape` are those from `moveStarts[shape]` up to `moveStarts[shape + 1]`.
 * `packedTurns[move]` is `topSteps << 4 | bottomSteps`. `distances` counts slices to a goal shape.
 */
export function buildShapeTables(job) {
  const layers = listLayers();
  const moveStarts = new Uint32Array(SHAPE_COUNT + 1);
  const distances = new Uint8Array(SHAPE_COUNT).fill(UNKNOWN_DISTANCE);
  const [shapes, packedTurns, nextShapes] = [[], [], []];

  function addMove(packedTurn, nextShape) {
    packedTurns.push(packedTurn);
    nextShapes.push(nextShape);
  }

  layers.forEach((top, topLayer) => {
    job.checkCancelled();
    layers.forEach((bottom, bottomLayer) => {
      for (let parity = 0; parity < 2; parity++) {
        const shape = getShapeIndex(topLayer, bottomLayer, parity);
        if (top.pattern.length + bottom.pattern.length === PIECES.length) {
          shapes.push(shape);
          forEachMove(top, bottom, parity, addMove);
          if (isGoal(top, bottom, parity)) distances[shape] = 0;
        }
        moveStarts[shape + 1] = nextShapes.length;
      }
    });
  });

  const tables = {
    moveStarts,
    distances,
    packedTurns: new Uint8Array(packedTurns),
    nextShapes: new Uint16Array(nextShapes),
  };
  fillDistances(tables, shapes, job);
  return tables;
}

/** Returns the shape of layers whose cut is clear. */
export function getLayersShape({ top, bottom }) {
  const piecesByLayer = [top, bottom].map((slots) =>
    listPlacements(slots).map(({ piece }) => piece),
  );
  const [topLayer, bottomLayer] = piecesByLayer.map((pieces) => {
    const pattern = pieces.map((piece) => (isCorner(piece) ? 'C' : 'e')).join('');
    return getLayerIndex(...splitPattern(pattern));
  });
  const parity = getPermutationParity(piecesByLayer.flat().map((piece) => PIECES.indexOf(piece)));
  return getShapeIndex(topLayer, bottomLayer, parity);
}
