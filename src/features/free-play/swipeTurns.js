import { clampValue } from '../../puzzles/clampValue';
import { getLayerIndex } from '../../puzzles/geometry/axes';
import {
  addVectors,
  areVectorsEqual,
  getCrossProduct,
  scaleVector,
} from '../../puzzles/geometry/vector';

/** Distances are in view points. A fraction is a part of a quarter turn. */
export const SWIPE_TUNING = {
  minDistance: 5,
  quarterTurnDistance: 118,
  commitFraction: 0.22,
  flickPointsPerSecond: 520,
  /** A touch this far outside the cube, as a part of the view's shorter side, still turns it. */
  marginRatio: 0.12,
};

/** The middle layer turned clockwise about each face. */
const SLICE_MOVES = { L: 'M', R: "M'", D: 'E', U: "E'", F: 'S', B: "S'" };
const TANGENT_STEP = 0.01;

function findAxis(geometry, direction) {
  return geometry.axes.find((axis) => areVectorsEqual(axis.direction, direction));
}

function formatLayer(axisCode, layerIndex) {
  return layerIndex === 0 ? axisCode : `${layerIndex + 1}${axisCode}`;
}

/** Returns the move that turns the layer at `layerIndex` clockwise about `axis`. */
function getClockwiseMove(geometry, axis, layerIndex) {
  const oppositeAxis = findAxis(geometry, scaleVector(axis.direction, -1));
  const oppositeLayerIndex = axis.cuts.length - layerIndex;
  if (layerIndex === oppositeLayerIndex) return SLICE_MOVES[axis.code];
  if (layerIndex < oppositeLayerIndex) return formatLayer(axis.code, layerIndex);
  return `${formatLayer(oppositeAxis.code, oppositeLayerIndex)}'`;
}

/** Returns every move that a swipe can make, each followed by its inverse, outer layers first. */
export function listLayerMoves({ geometry, invertMoves }) {
  const layerCount = geometry.axes[0].cuts.length + 1;
  return Array.from({ length: layerCount }, (_, layerIndex) =>
    geometry.axes.map((axis) => getClockwiseMove(geometry, axis, layerIndex)),
  )
    .flat()
    .filter((move) => !move.endsWith("'"))
    .flatMap((move) => [move, ...invertMoves([move])]);
}

/**
 * Returns the four turns that move a sticker across its face, as `{ move, direction }`.
 * `direction` is the unit vector, in the view, along which the sticker starts to move.
 */
export function listSwipeTurns(geometry, projection, stickerIndex) {
  const { faceCode, center } = geometry.stickers[stickerIndex];
  const { normal, neighborCodes } = geometry.facesByCode[faceCode];
  const [startX, startY] = projection.projectPoint(center);

  return neighborCodes.map((neighborCode) => {
    const tangent = geometry.facesByCode[neighborCode].normal;
    const axis = findAxis(geometry, getCrossProduct(tangent, normal));
    const [x, y] = projection.projectPoint(addVectors(center, scaleVector(tangent, TANGENT_STEP)));
    const length = Math.hypot(x - startX, y - startY);
    return {
      move: getClockwiseMove(geometry, axis, getLayerIndex(axis, center)),
      direction: [(x - startX) / length, (y - startY) / length],
    };
  });
}

function measureAlongTurn({ direction }, [x, y]) {
  return direction[0] * x + direction[1] * y;
}

/** Returns the one of `turns` whose direction is closest to that of the view vector `drag`. */
export function chooseTurn(turns, drag) {
  return turns.reduce((closestTurn, turn) =>
    measureAlongTurn(turn, drag) > measureAlongTurn(closestTurn, drag) ? turn : closestTurn,
  );
}

/** Returns how far `drag` has made `turn`, from -1 to 1. */
export function getTurnFraction(turn, drag) {
  const fraction = measureAlongTurn(turn, drag) / SWIPE_TUNING.quarterTurnDistance;
  return clampValue(fraction, -1, 1);
}

/** A flick completes a released turn or takes it back; otherwise its `fraction` decides. */
export function shouldCompleteTurn(turn, fraction, velocity) {
  const speed = measureAlongTurn(turn, velocity);
  if (Math.abs(speed) > SWIPE_TUNING.flickPointsPerSecond) return speed * fraction > 0;
  return Math.abs(fraction) > SWIPE_TUNING.commitFraction;
}
