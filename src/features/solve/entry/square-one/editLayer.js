import {
  formatOrder,
  isCorner,
  parseOrder,
  SLOT_COUNT,
} from '../../../../puzzles/square-one/layers';

/** Returns `state` with `computeValue` applied to the slots of a layer, or to the middle's shape. */
export function updateLayer(state, layerName, computeValue) {
  const layers = parseOrder(state.sq1Order);
  const value = computeValue(layers[layerName]);
  return { ...state, sq1Order: formatOrder({ ...layers, [layerName]: value }) };
}

/** Returns the slots that `piece` would fill in the first gap, or null if it does not fit there. */
export function findFreeSlots(slots, piece) {
  const slot = slots.indexOf(null);
  if (slot === -1) return null;
  if (!isCorner(piece)) return [slot];
  // A corner that lay across the front of the cut leaves the first and the last slot blank.
  const otherSlot = [slot + 1, (slot + SLOT_COUNT - 1) % SLOT_COUNT].find(
    (neighbor) => slots[neighbor] === null,
  );
  return otherSlot === undefined ? null : [slot, otherSlot];
}

export function addPiece(slots, piece) {
  const freeSlots = findFreeSlots(slots, piece) ?? [];
  return slots.map((other, slot) => (freeSlots.includes(slot) ? piece : other));
}

/** Leaves a gap, so that the other pieces stay where they are on the puzzle. */
export function removePiece(slots, piece) {
  return slots.map((other) => (other === piece ? null : other));
}
