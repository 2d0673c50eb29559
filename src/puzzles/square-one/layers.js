import { getResidue } from '../modular';

// `sq1Order` is "top | bottom | middle". A layer lists 12 slots of 30°, from the front end of the
// cut, clockwise when looking at that layer. A slot names its piece by colors: the top or bottom
// color, then the side colors clockwise. A corner fills two slots. "-" is not entered yet.

export const SLOT_COUNT = 12;
export const HALF_SLOT_COUNT = SLOT_COUNT / 2;
export const LAYER_NAMES = ['top', 'bottom'];
export const MIDDLE_SHAPES = ['square', 'flipped'];

/** Validation reports top slots from 0, bottom slots from 12, and the middle layer as this. */
export const MIDDLE_INDEX = 2 * SLOT_COUNT;

export const SOLVED_ORDER = [
  'UFL UFL UL ULB ULB UB UBR UBR UR URF URF UF',
  'DF DFR DFR DR DRB DRB DB DBL DBL DL DLF DLF',
  'square',
].join(' | ');

/** The 16 pieces, in their solved order. */
export const PIECES = [...new Set(SOLVED_ORDER.match(/[A-Z]+/g))];

const BLANK = '-';

export function isCorner(piece) {
  return piece.length === 3;
}

export function getSlotCount(piece) {
  return isCorner(piece) ? 2 : 1;
}

/** Returns `{ top, bottom, middle }`, with null for whatever is not entered. */
export function parseOrder(sq1Order) {
  const [top, bottom = [], [middle = null] = []] = sq1Order
    .split('|')
    .map((part) => (part.match(/\S+/g) ?? []).map((token) => (token === BLANK ? null : token)));
  const padSlots = (slots) =>
    Array.from({ length: Math.max(SLOT_COUNT, slots.length) }, (_, slot) => slots[slot] ?? null);
  return { top: padSlots(top), bottom: padSlots(bottom), middle };
}

export function formatOrder({ top, bottom, middle }) {
  return [top, bottom, [middle]]
    .map((tokens) => tokens.map((token) => token ?? BLANK).join(' '))
    .join(' | ');
}

export function hasOnlyKnownPieces(sq1Order) {
  const { top, bottom } = parseOrder(sq1Order);
  return [...top, ...bottom].every((piece) => piece === null || PIECES.includes(piece));
}

/** Tests whether one corner fills `slot` and the slot before it. */
function continuesCorner(slots, slot) {
  const piece = slots[slot];
  return piece !== null && isCorner(piece) && slots.at(slot - 1) === piece;
}

/** Returns `{ piece, slot }` for each piece of a layer, where `slot` is the first that it fills. */
export function listPlacements(slots) {
  return slots.flatMap((piece, slot) =>
    piece === null || continuesCorner(slots, slot) ? [] : { piece, slot },
  );
}

/** Tests whether no corner of the layer lies across the cut. */
export function isCutClear(slots) {
  return !continuesCorner(slots, 0) && !continuesCorner(slots, HALF_SLOT_COUNT);
}

/** Tests whether corners and edges alternate, which makes the layer a square. */
export function isSquare(slots) {
  const kinds = listPlacements(slots).map(({ piece }) => isCorner(piece));
  return kinds.every((kind, index) => kind !== kinds.at(index - 1));
}

/** Turns a layer clockwise by `stepCount` slots. */
export function turnLayer(slots, stepCount) {
  return slots.map((_, slot) => slots[getResidue(slot - stepCount, SLOT_COUNT)]);
}

export function turnLayers({ top, bottom, middle }, [topSteps, bottomSteps]) {
  return { top: turnLayer(top, topSteps), bottom: turnLayer(bottom, bottomSteps), middle };
}

/** Turns the right half: top slots 6 to 11, bottom slots 0 to 5 and half of the middle layer. */
export function sliceLayers(layers) {
  const { top, bottom, middle } = layers;
  if (!isCutClear(top) || !isCutClear(bottom)) {
    throw new RangeError(`A corner blocks move "/" in sq1Order "${formatOrder(layers)}"`);
  }
  return {
    top: [...top.slice(0, HALF_SLOT_COUNT), ...bottom.slice(0, HALF_SLOT_COUNT)],
    bottom: [...top.slice(HALF_SLOT_COUNT), ...bottom.slice(HALF_SLOT_COUNT)],
    middle: middle === 'square' ? 'flipped' : 'square',
  };
}
