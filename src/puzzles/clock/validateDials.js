import { findIndices } from '../arrays';
import { CORNERS, DIAL_COUNT, DIAL_NAMES, HOUR_COUNT } from './dials';

function isHour(value) {
  return Number.isInteger(value) && value >= 0 && value < HOUR_COUNT;
}

function findCornerProblems(dials) {
  return CORNERS.filter(
    ({ dialIndex, backDialIndex }) => (dials[dialIndex] + dials[backDialIndex]) % HOUR_COUNT !== 0,
  ).map(({ dialIndex, backDialIndex }) => ({
    code: 'cornerMismatch',
    message:
      `The ${DIAL_NAMES[dialIndex]} dial shares a wheel with the one behind it, so the two ` +
      'must mirror each other. Set either of them again.',
    stickerIndices: [dialIndex, backDialIndex],
  }));
}

/** Returns the problems of `dials`; `stickerIndices` are dial indices. Any other state is solvable. */
export function validateDials(dials) {
  if (!Array.isArray(dials) || dials.length !== DIAL_COUNT) {
    return [{ code: 'dialCount', message: 'A Clock has nine dials a side.', stickerIndices: [] }];
  }

  const blankIndices = findIndices(dials, (value) => value === null);
  if (blankIndices.length > 0) {
    const subject = blankIndices.length === 1 ? '1 dial is' : `${blankIndices.length} dials are`;
    const message = `${subject} still blank. Set every dial on both sides.`;
    return [{ code: 'unentered', message, stickerIndices: blankIndices }];
  }

  const invalidIndices = findIndices(dials, (value) => !isHour(value));
  if (invalidIndices.length > 0) {
    const message = 'Each dial must point to a whole hour, from 0 to 11.';
    return [{ code: 'dialRange', message, stickerIndices: invalidIndices }];
  }
  return findCornerProblems(dials);
}
