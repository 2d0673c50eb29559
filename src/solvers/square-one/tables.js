import { parseOrder, SOLVED_ORDER } from '../../puzzles/square-one/layers';
import { buildPairKeys, createPathWalker, createPosition } from './pathWalker';
import { buildShapeTables } from './shapeTables';

/** The perimeter holds the states within this many slices of solved that keep both layers square. */
export const PERIMETER_DEPTH = 5;
export const PERIMETER_MASK = 2 ** 22 - 1;

const OUTSIDE_DISTANCE = 255;
const SHAPE_PROGRESS = 0.3;

/** Returns the distances by `hash & PERIMETER_MASK`. A collision keeps the lower distance. */
function buildPerimeter(tables, job) {
  const perimeter = new Uint8Array(PERIMETER_MASK + 1).fill(OUTSIDE_DISTANCE);
  const solvedPosition = createPosition(parseOrder(SOLVED_ORDER), tables);
  perimeter[solvedPosition.hash & PERIMETER_MASK] = 0;

  createPathWalker(tables, job).walkPaths(solvedPosition, PERIMETER_DEPTH, {
    maxDistances: new Array(PERIMETER_DEPTH).fill(0),
    onMove(hash, shape, remainingCount) {
      const index = hash & PERIMETER_MASK;
      const distance = PERIMETER_DEPTH - remainingCount;
      if (distance < perimeter[index]) perimeter[index] = distance;
      return remainingCount > 0;
    },
  });
  return perimeter;
}

export const SQUARE_ONE_TABLE_SET = {
  id: 'square-one',
  version: 1,
  build(job) {
    const tables = { ...buildShapeTables(job), pairKeys: buildPairKeys() };
    job.reportProgress(SHAPE_PROGRESS);
    return { ...tables, perimeter: buildPerimeter(tables, job) };
  },
};
