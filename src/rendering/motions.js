import { addVectors, subtractVectors } from '../puzzles/geometry/vector';
import { applyRotation, composeRotations, createRotation } from './quaternions';

export const IDENTITY_TRANSFORM = { rotation: [0, 0, 0, 1], translation: [0, 0, 0] };
const ORIGIN = [0, 0, 0];

/** Returns the rigid transform of a motion's pieces at `fraction` of the move. */
export function getMotionTransform(motion, fraction) {
  return motion.rotations.reduce((transform, { axis, angle, origin = ORIGIN }) => {
    const rotation = createRotation(axis, angle * fraction);
    return {
      rotation: composeRotations(transform.rotation, rotation),
      translation: addVectors(
        origin,
        applyRotation(rotation, subtractVectors(transform.translation, origin)),
      ),
    };
  }, IDENTITY_TRANSFORM);
}

export function transformPoint({ rotation, translation }, point) {
  return addVectors(applyRotation(rotation, point), translation);
}

/** Returns the rotation that the arrow shows: the last one of the first motion. */
export function getMainRotation(motions) {
  const { rotations } = motions[0];
  return { origin: ORIGIN, ...rotations[rotations.length - 1] };
}

/** Returns the motions that the user makes: the first one, and any other with `hasArrow`. */
export function listArrowMotions(motions) {
  return motions.filter((motion, index) => index === 0 || motion.hasArrow);
}
