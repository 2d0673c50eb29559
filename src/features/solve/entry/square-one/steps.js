import { MIDDLE_INDEX, SLOT_COUNT } from '../../../../puzzles/square-one/layers';

const YAW = -0.5;

function listSlotIndices(firstIndex) {
  return Array.from({ length: SLOT_COUNT }, (_, slot) => firstIndex + slot);
}

/** The middle layer comes first, because it decides how the puzzle is held. */
export const STEPS = [
  { name: 'Middle', layerName: 'middle', indices: [MIDDLE_INDEX], view: { yaw: YAW, pitch: 0.4 } },
  {
    name: 'Top',
    layerName: 'top',
    indices: listSlotIndices(0),
    view: { yaw: YAW / 2, pitch: 0.75 },
    hold: 'Look down on the top, front nearest you',
  },
  {
    name: 'Bottom',
    layerName: 'bottom',
    indices: listSlotIndices(SLOT_COUNT),
    view: { yaw: YAW / 2, pitch: -0.75 },
    hold: 'Tip the front up and look at the bottom',
  },
];
