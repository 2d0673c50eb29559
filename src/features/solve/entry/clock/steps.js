import { listSideIndices } from '../../../../puzzles/clock/dials';

export const STEPS = [
  {
    name: 'Front',
    indices: listSideIndices(0),
    hold: 'Either side facing you, 12 o’clock on top',
    hint: 'Tap or drag a dial to point its hand, or pick its number below. 0 is straight up.',
  },
  {
    name: 'Back',
    indices: listSideIndices(1),
    hold: 'Flip it like a page, 12 o’clock still on top',
    hint: 'The corner dials mirror the front ones, so setting one also sets its partner.',
  },
];
