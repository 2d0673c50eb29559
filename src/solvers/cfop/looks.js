/**
 * A look is one recognition of the last layer, followed by one algorithm:
 * `{ set, name, goal, stickerIndices, readPattern(state), includesCase(lastLayerCase) }`.
 * Two states need the same algorithm, from the same angle, exactly when their patterns are equal.
 */
import { CENTER_STICKERS, CORNER_STICKERS, EDGE_STICKERS } from '../cube/cubeLayout';

const TOP_PIECE_COUNT = 4;
const [TOP_CENTER, RIGHT_CENTER, FRONT_CENTER, , LEFT_CENTER, BACK_CENTER] = CENTER_STICKERS;
const SIDE_CENTERS = [FRONT_CENTER, RIGHT_CENTER, BACK_CENTER, LEFT_CENTER];

// The first sticker of each of these pieces is on the top face.
const CORNERS = CORNER_STICKERS.slice(0, TOP_PIECE_COUNT);
const EDGES = EDGE_STICKERS.slice(0, TOP_PIECE_COUNT);

/** The OLL cases whose algorithms serve for the edges alone: the dot, the L and the line. */
const EDGE_CASE_IDS = ['OLL2', 'OLL44', 'OLL45'];
/** The PLL cases whose algorithms serve for the corners alone: an adjacent and a diagonal swap. */
const CORNER_CASE_IDS = ['PLL-T', 'PLL-Y'];

function createOrientationLook(name, goal, pieces, includesCase) {
  const stickerIndices = pieces.flat();
  const readPattern = ({ stickers }) =>
    stickerIndices.map((index) => (stickers[index] === stickers[TOP_CENTER] ? 1 : 0)).join('');
  return { set: 'OLL', name, goal, stickerIndices, readPattern, includesCase };
}

/** Side colours are read relative to the first, so that the final top turn makes no difference. */
function createPermutationLook(name, goal, pieces, includesCase) {
  const sideIndices = pieces.flatMap((stickerIndices) => stickerIndices.slice(1));
  function readPattern({ stickers }) {
    const sideColors = SIDE_CENTERS.map((index) => stickers[index]);
    const sides = sideIndices.map((index) => sideColors.indexOf(stickers[index]));
    return sides.map((side) => (side - sides[0] + sideColors.length) % sideColors.length).join('');
  }
  return { set: 'PLL', name, goal, stickerIndices: pieces.flat(), readPattern, includesCase };
}

const ALL_PIECES = [...CORNERS, ...EDGES];
const isEdgeCase = ({ id }) => EDGE_CASE_IDS.includes(id);
const isCornerCase = ({ id }) => CORNER_CASE_IDS.includes(id);

export const FULL_LOOKS = [
  createOrientationLook('OLL', 'Top face', ALL_PIECES, () => true),
  createPermutationLook('PLL', 'Last layer', ALL_PIECES, () => true),
];

export const TWO_LOOKS = [
  createOrientationLook('OLL edges', 'Top cross', EDGES, isEdgeCase),
  createOrientationLook(
    'OLL corners',
    'Top face',
    ALL_PIECES,
    (item) => item.isTwoLook && !isEdgeCase(item),
  ),
  createPermutationLook('PLL corners', 'Top corners', CORNERS, isCornerCase),
  createPermutationLook(
    'PLL edges',
    'Top edges',
    ALL_PIECES,
    (item) => item.isTwoLook && !isCornerCase(item),
  ),
];
