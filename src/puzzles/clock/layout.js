import { HOUR_COUNT, SIDE_DIAL_COUNT } from './dials';

// The outlines that the 3D shape and the flat diagram share. Points are `[x, y]` with y up, in
// units of the distance between two dials; outlines are counter-clockwise.

export const HOUR_ANGLE = (2 * Math.PI) / HOUR_COUNT;
export const CASE_RADIUS = 2;
export const PLATE_RADIUS = 1.93;
export const DIAL_RADIUS = 0.44;
export const PIN_RADIUS = 0.18;
/** In the editor, the middle of a hand shows its hour, and a tap there only selects the dial. */
export const HAND_HUB_RADIUS = 0.15;

/** `plates` are for the side that faces the user and for the other side. */
export const CLOCK_COLORS = {
  plates: ['#1f6fe0', '#596173'],
  rim: '#343945',
  dial: '#fafafa',
  hand: '#1b1b1d',
  noonMark: '#e0262c',
  metal: '#c3c8d2',
  loweredPin: '#23262e',
  active: '#ffc400',
};

const WHEEL_RADII = [0.84, 0.77];
const WHEEL_TOOTH_COUNT = 24;

// These point to 12 o'clock from the center of a dial.
const HAND_OUTLINE = [
  [0, 0.38],
  [-0.085, 0],
  [0, -0.11],
  [0.085, 0],
];
const TICK_OUTLINE = [
  [0.016, 0.41],
  [-0.016, 0.41],
  [-0.016, 0.35],
  [0.016, 0.35],
];
const NOON_MARK_OUTLINE = [
  [0.075, 0.5],
  [-0.075, 0.5],
  [0, 0.33],
];

/** Returns the center of a dial on its own side. */
export function getDialCenter(dialIndex) {
  const position = dialIndex % SIDE_DIAL_COUNT;
  return [(position % 3) - 1, 1 - Math.floor(position / 3)];
}

export function getPinCenter({ dialIndex }) {
  return getDialCenter(dialIndex).map((coordinate) => coordinate / 2);
}

function createRadialOutline([centerX, centerY], vertexCount, getRadius) {
  return Array.from({ length: vertexCount }, (_, index) => {
    const angle = (2 * Math.PI * index) / vertexCount;
    const radius = getRadius(index);
    return [centerX + radius * Math.cos(angle), centerY + radius * Math.sin(angle)];
  });
}

export function createCircle(center, radius, vertexCount) {
  return createRadialOutline(center, vertexCount, () => radius);
}

export function createWheelOutline({ dialIndex }) {
  const getRadius = (index) => WHEEL_RADII[index % 2];
  return createRadialOutline(getDialCenter(dialIndex), 2 * WHEEL_TOOTH_COUNT, getRadius);
}

function rotateOutline(outline, [centerX, centerY], hour) {
  const cosine = Math.cos(hour * HOUR_ANGLE);
  const sine = Math.sin(hour * HOUR_ANGLE);
  return outline.map(([x, y]) => [
    centerX + x * cosine + y * sine,
    centerY - x * sine + y * cosine,
  ]);
}

export function createHandOutline(center, hour) {
  return rotateOutline(HAND_OUTLINE, center, hour);
}

export function createNoonMarkOutline(center) {
  return rotateOutline(NOON_MARK_OUTLINE, center, 0);
}

/** Returns the marks of the hours from 1 to 11. */
export function createTickOutlines(center) {
  return Array.from({ length: HOUR_COUNT - 1 }, (_, index) =>
    rotateOutline(TICK_OUTLINE, center, index + 1),
  );
}
