import {
  CORNER_NAMES,
  CORNER_STICKERS,
  EDGE_NAMES,
  EDGE_STICKERS,
  FACE_CODES,
} from '../../solvers/cube/cubeLayout';
import { getCubeStickers } from '../../solvers/cube/cubeStickers';

const PARITY_COUNT = 2;

function getPieceColors(pieceName) {
  return [...pieceName].map((faceCode) => FACE_CODES.indexOf(faceCode));
}

const CORNERS = { slots: CORNER_STICKERS, pieces: CORNER_NAMES.map(getPieceColors) };
const EDGES = { slots: EDGE_STICKERS, pieces: EDGE_NAMES.map(getPieceColors) };

export const ORBITS = [CORNERS, EDGES];

/**
 * Returns the cost of each piece and orientation, indexed `piece * modulus + orientation`, for a
 * slot whose stickers have the per-color costs `slotCosts`.
 */
export function getPlacementCosts(pieces, slotCosts) {
  const modulus = slotCosts.length;
  const placementCosts = [];
  for (let piece = 0; piece < pieces.length; piece++) {
    for (let orientation = 0; orientation < modulus; orientation++) {
      let cost = 0;
      for (let offset = 0; offset < modulus; offset++) {
        cost += slotCosts[(offset + orientation) % modulus][pieces[piece][offset]];
      }
      placementCosts.push(cost);
    }
  }
  return placementCosts;
}

/**
 * Fills the slots in order by dynamic programming. A node is a bit mask of the pieces used, their
 * orientation sum and their permutation parity. Returns the cheapest `{ cost, orbit }` for each
 * final `orientationSum * PARITY_COUNT + parity`; `orbit` is null where the cost is infinite.
 */
function assignOrbit({ slots, pieces }, costs) {
  const modulus = slots[0].length;
  const costsBySlot = slots.map((indices) =>
    getPlacementCosts(
      pieces,
      indices.map((index) => costs[index]),
    ),
  );
  const classCount = modulus * PARITY_COUNT;
  const nodeCount = (1 << pieces.length) * classCount;
  const totals = new Float64Array(nodeCount).fill(Infinity);
  const previousNodes = new Int32Array(nodeCount);
  const lastPlacements = new Uint8Array(nodeCount);
  const depths = new Uint8Array(nodeCount);
  totals[0] = 0;

  for (let node = 0; node < nodeCount - classCount; node++) {
    const total = totals[node];
    if (total === Infinity) continue;
    const mask = (node / classCount) | 0;
    const orientationSum = (node % classCount) >> 1;
    const placementCosts = costsBySlot[depths[node]];
    let parity = node & 1;
    for (let piece = pieces.length - 1; piece >= 0; piece--) {
      if (mask & (1 << piece)) {
        // Each used piece with a higher index is one inversion for the pieces below it.
        parity ^= 1;
        continue;
      }
      const firstNode = (mask | (1 << piece)) * classCount + parity;
      for (let orientation = 0; orientation < modulus; orientation++) {
        const placement = piece * modulus + orientation;
        const nextTotal = total + placementCosts[placement];
        const nextNode = firstNode + ((orientationSum + orientation) % modulus) * PARITY_COUNT;
        if (nextTotal < totals[nextNode]) {
          totals[nextNode] = nextTotal;
          previousNodes[nextNode] = node;
          lastPlacements[nextNode] = placement;
          depths[nextNode] = depths[node] + 1;
        }
      }
    }
  }

  function traceOrbit(finalNode) {
    const orbit = { permutation: [], orientation: [] };
    for (let node = finalNode; node > 0; node = previousNodes[node]) {
      orbit.permutation.unshift(Math.floor(lastPlacements[node] / modulus));
      orbit.orientation.unshift(lastPlacements[node] % modulus);
    }
    return orbit;
  }

  return Array.from({ length: classCount }, (_, classIndex) => {
    const node = nodeCount - classCount + classIndex;
    return { cost: totals[node], orbit: totals[node] < Infinity ? traceOrbit(node) : null };
  });
}

function getCheapest(candidates) {
  return candidates.reduce((best, candidate) => (candidate.cost < best.cost ? candidate : best));
}

/**
 * Returns the face codes of the solvable cube with the lowest total of `costs[sticker][color]`, or
 * null if each one has an infinite cost.
 */
export function findLegalStickers(costs) {
  const cornerResults = assignOrbit(CORNERS, costs).slice(0, PARITY_COUNT);
  if (getCheapest(cornerResults).cost === Infinity) return null;
  const edgeResults = assignOrbit(EDGES, costs);
  const cube = getCheapest(
    cornerResults.map(({ cost, orbit }, parity) => ({
      cost: cost + edgeResults[parity].cost,
      corners: orbit,
      edges: edgeResults[parity].orbit,
    })),
  );
  return cube.cost < Infinity ? getCubeStickers(cube) : null;
}

/** Like `findLegalStickers`, but allows a twist, a flip or a swap. */
export function findAssembledStickers(costs) {
  const [corners, edges] = ORBITS.map((orbit) => getCheapest(assignOrbit(orbit, costs)).orbit);
  return corners && edges && getCubeStickers({ corners, edges });
}
