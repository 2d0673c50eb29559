import { scaleVector } from '../geometry/vector';
import { createParts } from './createParts';
import { CORNERS, DIAL_COUNT, flipDials, getDialSteps, mirrorPins, SIDE_DIAL_COUNT } from './dials';
import { CLOCK_COLORS, getDialCenter, HOUR_ANGLE } from './layout';
import { FLIP_MOVE, getWheelCorner, parseTurn } from './notation';

// The shape is two copies of the clock: a large one as the user holds it, and a small flipped one
// that shows the other side. They lie on the diagonal of the square view and reach into its corners.
const VIEW_RADIUS = 2.95;
const COPIES = [
  { center: [-0.9, 0.8], scale: 1, plateColor: CLOCK_COLORS.plates[0] },
  { center: [1.82, -1.88], scale: 0.58, plateColor: CLOCK_COLORS.plates[1] },
];

// The pieces of one copy are its wheels, its case, its hands and its pins, in that order.
const CASE_INDEX = CORNERS.length;
const FIRST_HAND_INDEX = CASE_INDEX + 1;
const FIRST_PIN_INDEX = FIRST_HAND_INDEX + DIAL_COUNT;
const COPY_PIECE_COUNT = FIRST_PIN_INDEX + 2 * CORNERS.length;
const ALL_PINS = 0b1111;
// The arrow lies just outside the wheel. A part of the wheel's distance from the center.
const ARROW_OFFSET_RATIO = 0.76;

function listIndices(start, count) {
  return Array.from({ length: count }, (_, offset) => start + offset);
}

/** Returns a function that builds each piece once, so the renderer can reuse its triangles. */
function createPieceGetter(parts) {
  const piecesByKey = new Map();
  return (builderName, ...parameters) => {
    const key = [builderName, ...parameters].join();
    if (!piecesByKey.has(key)) piecesByKey.set(key, parts[builderName](...parameters));
    return piecesByKey.get(key);
  };
}

/** `raisedPins` has the raised pins of each side, or null. `wheelPin` selects the active wheel. */
function listPieces(getPiece, { dials, raisedPins, wheelPin }) {
  const getPinPosition = (pin, sideIndex) => {
    if (!raisedPins) return 'idle';
    return raisedPins[sideIndex] & pin ? 'raised' : 'lowered';
  };
  return [
    ...CORNERS.map(({ pin }, index) => getPiece('createWheel', index, pin === wheelPin)),
    getPiece('createCase'),
    ...dials.map((hour, index) => getPiece('createHand', index, hour ?? 0)),
    ...[0, 1].flatMap((sideIndex) =>
      CORNERS.map(({ pin }, index) =>
        getPiece('createPin', index, sideIndex, getPinPosition(pin, sideIndex)),
      ),
    ),
  ];
}

/** Returns one motion for each turning dial of a copy. A corner dial takes its wheel along. */
function listDialMotions(parts, steps, firstPieceIndex) {
  return steps.flatMap((step, dialIndex) => {
    if (step === 0) return [];
    const wheelIndex = CORNERS.findIndex((corner) => corner.dialIndex === dialIndex);
    const indices = [FIRST_HAND_INDEX + dialIndex, ...(wheelIndex === -1 ? [] : [wheelIndex])];
    return {
      dialIndex,
      pieceIndices: indices.map((index) => firstPieceIndex + index),
      rotations: [{ ...parts.getDialAxis(dialIndex), angle: -step * HOUR_ANGLE }],
    };
  });
}

function listFlipMotions() {
  return COPIES.map(({ center }, copyIndex) => ({
    pieceIndices: listIndices(copyIndex * COPY_PIECE_COUNT, COPY_PIECE_COUNT),
    rotations: [{ axis: [0, 1, 0], angle: -Math.PI, origin: [...center, 0] }],
  }));
}

/** Returns `{ getShape, getMotions }`. The shape shows the pins and the wheel of `move`. */
export function createShapeMethods() {
  const [largeParts, smallParts] = COPIES.map(createParts);
  const [getLargePiece, getSmallPiece] = [largeParts, smallParts].map(createPieceGetter);
  const pictureGroups = [
    listIndices(0, CORNERS.length),
    [CASE_INDEX],
    listIndices(FIRST_HAND_INDEX, SIDE_DIAL_COUNT),
    listIndices(FIRST_PIN_INDEX, CORNERS.length),
  ];

  function getShape({ dials }, move) {
    const pins = move && move !== FLIP_MOVE ? parseTurn(move).pins : null;
    const backPins = pins && mirrorPins(ALL_PINS ^ pins);
    const wheelPin = pins && getWheelCorner(pins).pin;
    const pieces = [
      ...listPieces(getLargePiece, { dials, raisedPins: pins && [pins, backPins], wheelPin }),
      ...listPieces(getSmallPiece, {
        dials: flipDials(dials),
        raisedPins: pins && [backPins, pins],
        wheelPin: pins && mirrorPins(wheelPin),
      }),
    ];
    return { radius: VIEW_RADIUS, stickerInset: 0, pieces, pictureGroups };
  }

  function getMotions(state, move) {
    if (move === FLIP_MOVE) return listFlipMotions();
    const turn = parseTurn(move);
    const steps = getDialSteps(turn);
    const largeMotions = listDialMotions(largeParts, steps, 0);
    const wheelDialIndex = getWheelCorner(turn.pins).dialIndex;
    const isWheel = ({ dialIndex }) => dialIndex === wheelDialIndex;
    const arrowOffset = scaleVector([...getDialCenter(wheelDialIndex), 0], ARROW_OFFSET_RATIO);
    return [
      ...largeMotions.filter(isWheel).map((motion) => ({ ...motion, arrowOffset })),
      ...largeMotions.filter((motion) => !isWheel(motion)),
      ...listDialMotions(smallParts, flipDials(steps), COPY_PIECE_COUNT),
    ];
  }

  return { getShape, getMotions };
}
