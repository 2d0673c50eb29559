import { createRandom, getRandomIndex } from '../../../puzzles/random';
import { FACE_MOVES } from '../../cube/cubeMoves';
import { createJob } from '../../search/job';
import { getTables } from '../../search/tableStore';
import { MARGIN_INDEX_MASK } from '../perimeter';
import { PHASE_1_RADIUS, PHASE_1_TABLE_SET } from '../phase1Tables';
import { PHASE_2_MOVES, PHASE_2_RADIUS, PHASE_2_TABLE_SET } from '../phase2Tables';

const SAMPLE_COUNT = 20000;

/** Returns the lower bound that the perimeter gives after each of many random move sequences. */
function sampleLowerBounds({ tableSet, moveCount, radius }, length) {
  const tables = getTables(tableSet, createJob());
  const random = createRandom(length);
  return Array.from({ length: SAMPLE_COUNT }, () => {
    let [primary, secondary, tertiary] = [0, 0, 0];
    for (let index = 0; index < length; index++) {
      const move = getRandomIndex(moveCount, random);
      primary = tables.primaryMoves[primary * moveCount + move];
      secondary = tables.secondaryMoves[secondary * moveCount + move];
      tertiary = tables.tertiaryMoves[tertiary * moveCount + move];
    }
    const symmetry = tables.classKeys[primary] & 15;
    const hash =
      (tables.classKeys[primary] >> 4) ^
      tables.secondaryKeys[secondary * 16 + symmetry] ^
      tables.tertiaryKeys[tertiary * 16 + symmetry];
    const isInside = (tables.bitmap[hash >> 3] >> (hash & 7)) & 1;
    return isInside ? radius - tables.margins[hash & MARGIN_INDEX_MASK] : radius + 1;
  });
}

describe.each([
  { phase: 1, tableSet: PHASE_1_TABLE_SET, moveCount: FACE_MOVES.length, radius: PHASE_1_RADIUS },
  {
    phase: 2,
    tableSet: PHASE_2_TABLE_SET,
    moveCount: PHASE_2_MOVES.length,
    radius: PHASE_2_RADIUS,
  },
])('the perimeter of phase $phase', (phase) => {
  it('never overestimates a distance', () => {
    for (let length = 0; length <= phase.radius; length++) {
      expect(Math.max(...sampleLowerBounds(phase, length))).toBeLessThanOrEqual(length);
    }
  });

  it('excludes at least 95% of distant states', () => {
    const excludedBounds = sampleLowerBounds(phase, 80).filter((bound) => bound > phase.radius);

    expect(excludedBounds.length / SAMPLE_COUNT).toBeGreaterThan(0.95);
  });
});
