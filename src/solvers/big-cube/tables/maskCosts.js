import { getRanking } from '../masks';
import { createMaskRotations } from '../rotations';
import { getCost } from './cost';

const MASKS_PER_POLL = 1024;

/**
 * Returns the costs of reaching `goalMask` of `orbit` with `maskMoves`, indexed by rank (see masks.js).
 * Every rotation that keeps `goalMask` must also keep the set of moves.
 */
export function buildMaskCosts({ orbit, maskMoves, goalMask, maxDistance }, job) {
  const { low, middle, high } = maskMoves;
  const { lowRanks, highRanks, count } = getRanking(goalMask);
  const moveCount = low[0].length - 1;
  const unvisited = getCost(maxDistance + 1);
  const costs = new Uint8Array(count).fill(unvisited);
  const rotations = createMaskRotations(orbit, goalMask);

  function markRotatedMasks(mask, cost) {
    const lowRow = rotations.low[mask & 0xff];
    const middleRow = rotations.middle[(mask >> 8) & 0xff];
    const highRow = rotations.high[mask >> 16];
    for (let rotation = lowRow.length - 1; rotation >= 0; rotation--) {
      const image = lowRow[rotation] | middleRow[rotation] | highRow[rotation];
      costs[highRanks[image >> 12] + lowRanks[image & 0xfff]] = cost;
    }
  }

  markRotatedMasks(goalMask, 0);
  let frontier = [goalMask];
  for (let distance = 1; distance <= maxDistance; distance++) {
    const cost = getCost(distance);
    const nextFrontier = [];
    for (let index = 0; index < frontier.length; index++) {
      if (index % MASKS_PER_POLL === 0) {
        job.checkCancelled();
        job.reportProgress((distance - 1 + index / frontier.length) / maxDistance);
      }
      const mask = frontier[index];
      const lowRow = low[mask & 0xff];
      const middleRow = middle[(mask >> 8) & 0xff];
      const highRow = high[mask >> 16];
      for (let move = 0; move < moveCount; move++) {
        const nextMask = lowRow[move] | middleRow[move] | highRow[move];
        const rank = highRanks[nextMask >> 12] + lowRanks[nextMask & 0xfff];
        if (costs[rank] !== unvisited) continue;
        markRotatedMasks(nextMask, cost);
        if (distance < maxDistance) nextFrontier.push(nextMask);
      }
    }
    frontier = nextFrontier;
  }
  return costs;
}
