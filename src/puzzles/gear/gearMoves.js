import { createMoveMethods } from '../createPuzzle';
import { getLayerIndex } from '../geometry/axes';
import { applyPermutation } from '../geometry/permutations';
import { areVectorsEqual, rotateVector } from '../geometry/vector';
import { memoizeFunction } from '../memoizeFunction';
import { GEAR_NOTATION, TURN_ORDER } from './gearNotation';
import { TOOTH_ANGLE } from './outlines';

/**
 * An outer layer is a ring of 20 teeth. A half turn carries it a quarter turn past the slice, which
 * rolls each gear five teeth: counter-clockwise from outside, when the turn is clockwise.
 */
const GEAR_SPIN_ANGLE = 5 * TOOTH_ANGLE;

function createMotions({ axes, pieces }, { faceCode, turnCount }) {
  const axis = axes.find(({ code }) => code === faceCode);
  const listLayer = (layerIndex) =>
    [...pieces.keys()].filter((index) => getLayerIndex(axis, pieces[index].center) === layerIndex);
  const isGear = (index) => pieces[index].kind === 'edge';
  const faceRotation = { axis: axis.direction, angle: -Math.PI * turnCount };
  const sliceRotation = { axis: axis.direction, angle: faceRotation.angle / 2 };
  const sliceIndices = listLayer(1);
  return [
    { pieceIndices: listLayer(0), rotations: [faceRotation] },
    { pieceIndices: sliceIndices.filter((index) => !isGear(index)), rotations: [sliceRotation] },
    ...sliceIndices.filter(isGear).map((index) => ({
      pieceIndices: [index],
      rotations: [{ axis: pieces[index].axle, angle: GEAR_SPIN_ANGLE * turnCount }, sliceRotation],
    })),
  ];
}

/** Returns one point per sticker. Those of a gear's six teeth are evenly spaced about its axle. */
function createStickerPoints({ cells, stickers, pieces }) {
  const points = [];
  for (const { stickerIndices, mainIndex } of cells) {
    const { center, pieceIndex } = stickers[mainIndex];
    for (const index of stickerIndices) {
      points[index] = rotateVector(
        center,
        pieces[pieceIndex].axle,
        (index - mainIndex) * TOOTH_ANGLE,
      );
    }
  }
  return points;
}

/** Returns the permutation that `motions` cause, where `permutation[target]` is the source index. */
function createPermutation(geometry, motions) {
  const points = createStickerPoints(geometry);
  const permutation = [...points.keys()];
  for (const { pieceIndices, rotations } of motions) {
    for (const index of pieceIndices.flatMap((i) => geometry.pieces[i].stickerIndices)) {
      const target = rotations.reduce(
        (point, { axis, angle }) => rotateVector(point, axis, angle),
        points[index],
      );
      permutation[points.findIndex((point) => areVectorsEqual(point, target))] = index;
    }
  }
  return permutation;
}

/** Returns the move methods of a puzzle. Permutations follow from the animated motions. */
export function createGearMoveMethods(puzzleId, geometry) {
  const getTurnPermutation = memoizeFunction((faceCode) =>
    createPermutation(geometry, createMotions(geometry, { faceCode, turnCount: 1 })),
  );
  const methods = createMoveMethods(puzzleId, GEAR_NOTATION, (turn) => ({
    isRotation: false,
    motions: createMotions(geometry, turn),
    permutation: new Array((turn.turnCount + TURN_ORDER) % TURN_ORDER)
      .fill(getTurnPermutation(turn.faceCode))
      .reduce(applyPermutation),
  }));

  return {
    ...methods,
    /** Returns, for each sticker index, the index to which `move` carries it. */
    getMoveTargets: (move) => methods.getMovePermutation(GEAR_NOTATION.invertMove(move)),
    // The `tilts` of an entry describe the state before the moves, so they are dropped.
    applyMoves: ({ tilts, ...state }, moves) => methods.applyMoves(state, moves),
  };
}
