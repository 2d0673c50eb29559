/**
 * Disorder measures how mixed a puzzle is, whatever its orientation and color arrangement.
 *
 * A junction is a point at which four stickers meet: all on one face, or two on each side of an edge.
 * Disorder is the sum of the junctions' costs, and is 0 only when the puzzle is solved. A turn changes
 * only the junctions on its cut.
 */
import { areVectorsEqual } from '../../puzzles/geometry/vector';
import { memoizeFunction } from '../../puzzles/memoizeFunction';

const JUNCTION_SIZE = 4;
const MAX_COLOR_COUNT = 12;

/** An edge junction costs this much unless the stickers match on both of its faces. */
const EDGE_COST = 4;
/** A face junction with two stickers of each of two colors, as one turn leaves along its cut. */
const TWO_PAIRS_COST = 2;
/**
 * Any other face junction, by its number of colors. Three stickers of one color cost the most,
 * because undoing two inner turns in the wrong order leaves isolated stickers and little else.
 */
const COSTS_BY_COLOR_COUNT = [0, 0, 6, 3, 4];

/** Returns each junction as `{ stickerIndices, isOnEdge }`, with its stickers in order of face. */
export function listJunctions({ stickers }, job) {
  const vertices = [];
  stickers.forEach(({ polygon }, stickerIndex) => {
    job.checkCancelled();
    for (const point of polygon) {
      const vertex = vertices.find((item) => areVectorsEqual(item.point, point));
      if (vertex) vertex.stickerIndices.push(stickerIndex);
      else vertices.push({ point, stickerIndices: [stickerIndex] });
    }
  });
  return vertices
    .filter(({ stickerIndices }) => stickerIndices.length === JUNCTION_SIZE)
    .map(({ stickerIndices }) => ({
      stickerIndices,
      isOnEdge: new Set(stickerIndices.map((index) => stickers[index].faceCode)).size > 1,
    }));
}

/** Returns the colors that `createDisorderMeter` reads, one bit for each. */
export function readColorBits({ faces }, stickers) {
  const faceCodes = faces.map(({ code }) => code);
  return stickers.map((code) => 1 << faceCodes.indexOf(code));
}

const getCostsByColorMask = memoizeFunction(() => {
  const colorCounts = [0];
  for (let mask = 1; mask < 2 ** MAX_COLOR_COUNT; mask++) {
    colorCounts[mask] = colorCounts[mask >> 1] + (mask & 1);
  }
  return colorCounts.map((colorCount) => COSTS_BY_COLOR_COUNT[colorCount]);
});

/**
 * Returns `measureDisorder(colorBits)` for `junctions`. With a `permutation`, it measures them as they
 * will be after that move.
 */
export function createDisorderMeter(junctions, permutation = null) {
  const [faceIndices, edgeIndices] = [false, true].map((isOnEdge) =>
    junctions
      .filter((junction) => junction.isOnEdge === isOnEdge)
      .flatMap(({ stickerIndices }) => stickerIndices)
      .map((index) => (permutation ? permutation[index] : index)),
  );
  const costsByColorMask = getCostsByColorMask();

  return function measureDisorder(colorBits) {
    let disorder = 0;
    for (let offset = 0, end = faceIndices.length; offset < end; offset += JUNCTION_SIZE) {
      const first = colorBits[faceIndices[offset]];
      const second = colorBits[faceIndices[offset + 1]];
      const third = colorBits[faceIndices[offset + 2]];
      const fourth = colorBits[faceIndices[offset + 3]];
      const colorMask = first | second | third | fourth;
      if (colorMask === first) continue;
      // The bits cancel only if every color occurs twice.
      disorder += first ^ second ^ third ^ fourth ? costsByColorMask[colorMask] : TWO_PAIRS_COST;
    }
    for (let offset = 0, end = edgeIndices.length; offset < end; offset += JUNCTION_SIZE) {
      const isMatched =
        colorBits[edgeIndices[offset]] === colorBits[edgeIndices[offset + 1]] &&
        colorBits[edgeIndices[offset + 2]] === colorBits[edgeIndices[offset + 3]];
      if (!isMatched) disorder += EDGE_COST;
    }
    return disorder;
  };
}

/** Returns the share of the edge junctions that do not match, which is over 0.9 in a random state. */
export function measureEdgeMismatch(junctions, colorBits) {
  const edgeJunctions = junctions.filter(({ isOnEdge }) => isOnEdge);
  return createDisorderMeter(edgeJunctions)(colorBits) / (EDGE_COST * edgeJunctions.length);
}
