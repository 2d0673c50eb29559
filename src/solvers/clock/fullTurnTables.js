import { HOUR_COUNT, PINS } from '../../puzzles/clock/dials';
import { getResidue } from '../../puzzles/modular';
import {
  buildPairDifferences,
  CORNER_RANGE,
  createSubtraction,
  getTurnCorners,
  listCornerVectors,
} from './corners';

// A full turn moves the center and all four edge dials of its side together. The effect of several
// is therefore their total `hours` and a corner vector: 12⁵ cases, few enough for a table.

const { UL, UR, DL, DR } = PINS;
const FULL_PIN_SETS = [
  ...[UL | DR, UR | DL],
  ...[UL | UR | DL, UL | UR | DR, UL | DL | DR, UR | DL | DR],
  UL | UR | DL | DR,
];
const UNREACHED_COUNT = FULL_PIN_SETS.length + 1;
const BUCKETS_PER_HOUR = UNREACHED_COUNT + 1;
const VECTORS_PER_POLL = 2048;

/** Lowers `turnCounts` by allowing one turn with `pins`, which links the cases in cycles of 12. */
function addPinSet(turnCounts, pins, { vectors, subtractCorners }, job) {
  const backwardStep = getTurnCorners(pins, HOUR_COUNT - 1);
  const [hourCount, cornerRange] = [HOUR_COUNT, CORNER_RANGE];
  const cycle = new Uint32Array(hourCount);
  vectors.forEach((firstCorners, vectorIndex) => {
    if (vectorIndex % VECTORS_PER_POLL === 0) job.checkCancelled();
    let minCount = UNREACHED_COUNT;
    for (let hours = 0, corners = firstCorners; hours < hourCount; hours++) {
      const index = hours * cornerRange + corners;
      cycle[hours] = index;
      if (turnCounts[index] < minCount) minCount = turnCounts[index];
      corners = subtractCorners(corners, backwardStep);
    }
    if (minCount === UNREACHED_COUNT) return;
    for (let hours = 0; hours < hourCount; hours++) {
      if (turnCounts[cycle[hours]] > minCount) turnCounts[cycle[hours]] = minCount + 1;
    }
  });
}

/** Groups the corner vectors by `hours`, then by turn count. */
function buildBuckets(turnCounts, vectors, job) {
  const bucketCorners = new Uint16Array(HOUR_COUNT * vectors.length);
  const bucketStarts = [0];
  for (let hours = 0; hours < HOUR_COUNT; hours++) {
    job.checkCancelled();
    const counts = turnCounts.subarray(hours * CORNER_RANGE);
    const buckets = Array.from({ length: BUCKETS_PER_HOUR }, () => []);
    for (const corners of vectors) buckets[counts[corners]].push(corners);
    for (const bucket of buckets) {
      const start = bucketStarts[bucketStarts.length - 1];
      bucketCorners.set(bucket, start);
      bucketStarts.push(start + bucket.length);
    }
  }
  return { bucketCorners, bucketStarts: Uint32Array.from(bucketStarts) };
}

export const FULL_TURN_TABLE_SET = {
  id: 'clock-full-turns',
  version: 1,
  build(job) {
    const pairDifferences = buildPairDifferences();
    const subtractCorners = createSubtraction(pairDifferences);
    const vectors = listCornerVectors();
    const turnCounts = new Uint8Array(HOUR_COUNT * CORNER_RANGE).fill(UNREACHED_COUNT);
    turnCounts[0] = 0;
    FULL_PIN_SETS.forEach((pins, index) => {
      job.reportProgress(index / FULL_PIN_SETS.length);
      addPinSet(turnCounts, pins, { vectors, subtractCorners }, job);
    });
    return { pairDifferences, turnCounts, ...buildBuckets(turnCounts, vectors, job) };
  },
};

/** Returns the corner vectors for which `turnCount` full turns that total `hours` are the fewest. */
export function listFullTurnCorners({ bucketCorners, bucketStarts }, hours, turnCount) {
  if (turnCount >= UNREACHED_COUNT) return [];
  const bucket = hours * BUCKETS_PER_HOUR + turnCount;
  return bucketCorners.subarray(bucketStarts[bucket], bucketStarts[bucket + 1]);
}

/** Returns the fewest full turns, as `{ pins, hours }`, that total `totalHours` and `corners`. */
export function findFullTurns(tables, totalHours, corners) {
  const { turnCounts, pairDifferences } = tables;
  const turnCount = turnCounts[totalHours * CORNER_RANGE + corners];
  if (turnCount === 0) return [];

  const subtractCorners = createSubtraction(pairDifferences);
  for (const pins of FULL_PIN_SETS) {
    for (let hours = 1; hours < HOUR_COUNT; hours++) {
      const remainingHours = getResidue(totalHours - hours, HOUR_COUNT);
      const remainingCorners = subtractCorners(corners, getTurnCorners(pins, hours));
      if (turnCounts[remainingHours * CORNER_RANGE + remainingCorners] < turnCount) {
        return [{ pins, hours }, ...findFullTurns(tables, remainingHours, remainingCorners)];
      }
    }
  }
  throw new RangeError(`No full turns total ${totalHours} hours with corners ${corners}`);
}
