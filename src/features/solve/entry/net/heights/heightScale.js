import HEIGHTS from '../../../../../data/heights.json';

const MAX_EXTENT = Math.max(...Object.values(HEIGHTS).map(({ extent }) => extent));

/** Returns the height of a tile at `extent` from the core, as a part of the greatest height. */
export function getHeightFraction({ heightBase }, extent) {
  return (extent - heightBase) / (MAX_EXTENT - heightBase);
}
