/**
 * A rotation of the whole cube that keeps a stage's moves and goal also keeps every distance. The
 * cost tables therefore search one state out of each set of rotated ones.
 */
import { CENTER_STICKERS } from '../cube/cubeLayout';
import { createMove } from './blockMoves';
import { createMask, createMaskMoves } from './masks';
import { getCubePuzzle, getSlotTargets, getStickerFace } from './slots';

/** Returns, for each of the 24 rotations, the face that it brings to each face. */
export function listFaceRotations() {
  return getCubePuzzle(3)
    .getRotations()
    .map((sources) => CENTER_STICKERS.map((index) => getStickerFace(3, sources[index])));
}

/**
 * Returns `images[moveIndex][rotation]`, the index of each move's image under the rotations that keep
 * the set of `moves` and the axis `keptAxis`. The identity follows the last move.
 */
export function listMoveImages(moves, keptAxis) {
  const names = moves.map(({ name }) => name);
  const isOnKeptAxis = ({ axis }) => axis === keptAxis;
  const imageLists = listFaceRotations()
    .map((faces) => moves.map((move) => createMove({ ...move, face: faces[move.face] })))
    .filter((images) =>
      images.every(
        (image, index) =>
          names.includes(image.name) && isOnKeptAxis(image) === isOnKeptAxis(moves[index]),
      ),
    );
  return [
    ...moves.map((_, index) => imageLists.map((images) => names.indexOf(images[index].name))),
    imageLists.map(() => moves.length),
  ];
}

/** Returns the rotations that keep `goalMask` of `orbit`, in the form of `createMaskMoves`. */
export function createMaskRotations(orbit, goalMask) {
  const isGoalSlot = (_, slot) => (goalMask & (1 << slot)) !== 0;
  return createMaskMoves(
    getCubePuzzle(orbit.size)
      .getRotations()
      .map((sources) => getSlotTargets(orbit, sources))
      .filter((targets) => createMask(targets.filter(isGoalSlot)) === goalMask),
  );
}
