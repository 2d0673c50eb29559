import { parseOrder } from '../../../../../puzzles/square-one/layers';
import { addPiece, findFreeSlots, removePiece } from '../editLayer';

function parseSlots(text) {
  return parseOrder(text).top;
}

it('gives a corner the next two slots', () => {
  expect(addPiece(parseSlots('UF'), 'UFL')).toEqual(parseSlots('UF UFL UFL'));
});

it('leaves a gap where a piece is removed', () => {
  expect(removePiece(parseSlots('UFL UFL UL'), 'UFL')).toEqual(parseSlots('- - UL'));
});

it('fills the first gap before the end', () => {
  expect(addPiece(parseSlots('UF - UL'), 'DB')).toEqual(parseSlots('UF DB UL'));
});

it('has no room for a corner in a gap of one slot', () => {
  expect(findFreeSlots(parseSlots('UF - UL'), 'UFL')).toBeNull();
});

it('puts a corner back across the front of the cut', () => {
  const slots = parseSlots('- UF UFL UFL UL ULB ULB UB UBR UBR UR -');

  expect(findFreeSlots(slots, 'URF')).toEqual([0, 11]);
});
