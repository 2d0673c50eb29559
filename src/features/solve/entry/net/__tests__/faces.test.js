import { getPuzzle } from '../../../../../puzzles/catalog';
import { findFaceIndex } from '../faces';

const gear = getPuzzle('gear');
const [MIDDLE_TOOTH_INDEX] = gear.geometry.slices[0].sampleIndices;

it('shows a middle tooth on its face', () => {
  expect(findFaceIndex(gear, [MIDDLE_TOOTH_INDEX], 0)).toBe(gear.geometry.entryOrder.indexOf('U'));
});

it('shows an outer tooth on the tilt step', () => {
  expect(findFaceIndex(gear, [MIDDLE_TOOTH_INDEX + 1], 0)).toBe(6);
});
