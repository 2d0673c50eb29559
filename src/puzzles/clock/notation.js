import { getSignedResidue } from '../modular';
import { formatCount } from '../text';
import { CORNERS, DIAL_NAMES, HOUR_COUNT, PINS } from './dials';

export const FLIP_MOVE = 'y2';

const { UL, UR, DL, DR } = PINS;

/** The first nine names are the WCA's. The others are those that speedcubers use. */
const PIN_SETS = {
  UR: { pins: UR, text: 'only the top right pin' },
  DR: { pins: DR, text: 'only the bottom right pin' },
  DL: { pins: DL, text: 'only the bottom left pin' },
  UL: { pins: UL, text: 'only the top left pin' },
  U: { pins: UL | UR, text: 'only the two top pins' },
  R: { pins: UR | DR, text: 'only the two right pins' },
  D: { pins: DL | DR, text: 'only the two bottom pins' },
  L: { pins: UL | DL, text: 'only the two left pins' },
  ALL: { pins: UL | UR | DL | DR, text: 'all four pins' },
  ur: { pins: UL | DL | DR, text: 'every pin but the top right' },
  dr: { pins: UL | UR | DL, text: 'every pin but the bottom right' },
  dl: { pins: UL | UR | DR, text: 'every pin but the bottom left' },
  ul: { pins: UR | DL | DR, text: 'every pin but the top left' },
  '/': { pins: UR | DL, text: 'only the top right and bottom left pins' },
  '\\': { pins: UL | DR, text: 'only the top left and bottom right pins' },
};

const TURN_PATTERN = /^(\D+)([0-6])([+-])$/;
// Older WCA scrambles end with the pins that are left up. Pins are not part of the state.
const PIN_POSITION_PATTERN = /^[UD][RL]$/;

export const NOTATION_GUIDE = {
  intro:
    'The letters name the pins to raise towards you; push the others down. Then turn a wheel ' +
    'beside a raised pin by that many hours: + is clockwise and - is anticlockwise. Small ' +
    'letters name the one pin that stays down. In the pictures, the raised pins and the wheel ' +
    'to turn are yellow.',
  moves: ['UR3+', 'DL2-', 'U4+', 'ALL1-', 'ul5+', '/2+', FLIP_MOVE],
};

/** Returns `{ pins, hours, pinText }` for any move but the flip. `hours` is positive clockwise. */
export function parseTurn(move) {
  const [, name, amount, sign] = move.match(TURN_PATTERN) ?? [];
  if (!Object.hasOwn(PIN_SETS, name)) {
    throw new RangeError(`move "${move}" is not valid for puzzle "clock"`);
  }
  const { pins, text } = PIN_SETS[name];
  return { pins, hours: Number(sign + amount), pinText: text };
}

export function formatTurn({ pins, hours }) {
  const name = Object.keys(PIN_SETS).find((key) => PIN_SETS[key].pins === pins);
  const signedHours = getSignedResidue(hours, HOUR_COUNT);
  return `${name}${Math.abs(signedHours)}${signedHours < 0 ? '-' : '+'}`;
}

export function parseMoves(text) {
  const moves = text.split(/\s+/).filter((token) => token && !PIN_POSITION_PATTERN.test(token));
  moves.filter((move) => move !== FLIP_MOVE).forEach(parseTurn);
  return moves;
}

export function invertMove(move) {
  if (move === FLIP_MOVE) return move;
  const { pins, hours } = parseTurn(move);
  return formatTurn({ pins, hours: -hours });
}

/** Returns the corner whose wheel the player shows. Any wheel beside a raised pin would do. */
export function getWheelCorner(pins) {
  const wheelPin = [UR, UL, DL, DR].find((pin) => pins & pin);
  return CORNERS.find(({ pin }) => pin === wheelPin);
}

export function describeMove(move) {
  if (move === FLIP_MOVE) return 'Flip it over like a page, keeping 12 o’clock at the top';
  const { pins, hours, pinText } = parseTurn(move);
  const wheelName = DIAL_NAMES[getWheelCorner(pins).dialIndex];
  const amount = formatCount(Math.abs(hours), 'hour');
  const direction = hours < 0 ? 'anticlockwise' : 'clockwise';
  return `Raise ${pinText}. Turn the ${wheelName} wheel ${amount} ${direction}`;
}
