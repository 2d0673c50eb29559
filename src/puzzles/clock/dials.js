import { getResidue } from '../modular';

// `dials` holds hours clockwise from 12: nine for the side that faces the user, row by row, then
// nine for the other side as it is seen after a flip.

export const HOUR_COUNT = 12;
export const SIDE_DIAL_COUNT = 9;
export const DIAL_COUNT = 2 * SIDE_DIAL_COUNT;

export const DIAL_NAMES = [
  ...['top left', 'top', 'top right'],
  ...['left', 'centre', 'right'],
  ...['bottom left', 'bottom', 'bottom right'],
];

/** A set of pins is a sum of these bits. */
export const PINS = { UL: 1, UR: 2, DL: 4, DR: 8 };

/**
 * Each corner has a pin and a wheel. The wheel turns `dialIndex` and, in the opposite direction,
 * `backDialIndex`. A raised pin couples the corner to `coupledIndices`.
 */
export const CORNERS = [
  { pin: PINS.UL, dialIndex: 0, backDialIndex: 11, coupledIndices: [1, 3, 4] },
  { pin: PINS.UR, dialIndex: 2, backDialIndex: 9, coupledIndices: [1, 4, 5] },
  { pin: PINS.DL, dialIndex: 6, backDialIndex: 17, coupledIndices: [3, 4, 7] },
  { pin: PINS.DR, dialIndex: 8, backDialIndex: 15, coupledIndices: [4, 5, 7] },
];

function listCorners(pins) {
  return CORNERS.filter(({ pin }) => pins & pin);
}

/** Returns `pins` with left and right exchanged, as seen from the other side. */
export function mirrorPins(pins) {
  return ((pins & (PINS.UL | PINS.DL)) << 1) | ((pins & (PINS.UR | PINS.DR)) >> 1);
}

/** Returns the dial indices of side 0, which faces the user, or of side 1. */
export function listSideIndices(sideIndex) {
  return DIAL_NAMES.map((_, index) => sideIndex * SIDE_DIAL_COUNT + index);
}

export function flipDials(dials) {
  return [...dials.slice(SIDE_DIAL_COUNT), ...dials.slice(0, SIDE_DIAL_COUNT)];
}

/** Returns the signed hours by which each dial advances in a turn beside one of the raised `pins`. */
export function getDialSteps({ pins, hours }) {
  const steps = new Array(DIAL_COUNT).fill(0);
  for (const { dialIndex, backDialIndex, coupledIndices } of listCorners(pins)) {
    for (const index of [dialIndex, ...coupledIndices]) steps[index] = hours;
    steps[backDialIndex] = -hours;
  }
  return steps;
}

export function turnDials(dials, turn) {
  return getDialSteps(turn).map((step, index) => getResidue(dials[index] + step, HOUR_COUNT));
}

/** Returns `dials` with `index` at `hour`. A corner also sets its counterpart on the other side. */
export function setDial(dials, index, hour) {
  const nextDials = [...dials];
  const mirroredHour = getResidue(-hour, HOUR_COUNT);
  nextDials[index] = hour;
  for (const { dialIndex, backDialIndex } of CORNERS) {
    if (index === dialIndex) nextDials[backDialIndex] = mirroredHour;
    if (index === backDialIndex) nextDials[dialIndex] = mirroredHour;
  }
  return nextDials;
}
