import { EPSILON, getDotProduct } from './geometry/vector';
import { formatColorText } from './palette';
import { getKindName, joinColors } from './text';

const FRONT_CODE = 'F';
const TOP_CODE = 'U';
const DEFAULT_ENTRY_HOLD = 'Pick a face as the front and hold it facing you';

/** Each function returns a `formatColorText` template from sticker codes. */
const COLOR_WORDING = {
  describeCenters: (frontCode, upperCodes) =>
    `{${frontCode}} centre facing you, ${joinColors(upperCodes)} on top`,
  describePiece: ({ codes, kindName, position, frontCode }) =>
    `${joinColors(codes)} ${kindName} at the ${position}, its {${frontCode}} side facing you`,
};

/** Returns the neighbor above `face`, or the two that meet there when a vertex is on top. */
function getUpperNeighbors({ facesByCode }, { neighborCodes, up }) {
  const neighbors = neighborCodes.map((code) => facesByCode[code]);
  const maxHeight = Math.max(...neighbors.map(({ normal }) => getDotProduct(normal, up)));
  return neighbors.filter(({ normal }) => getDotProduct(normal, up) > maxHeight - EPSILON);
}

function describeByCenters(stickers, face, upperNeighbors, wording) {
  const codes = [face, ...upperNeighbors].map((item) => stickers[item.centerStickerIndex]);
  if (codes.includes(null)) return null;
  const [frontCode, ...upperCodes] = codes;
  return wording.describeCenters(frontCode, upperCodes);
}

/** Names the highest piece of `face` that shows several colors, the leftmost of a tie. */
function describeByPiece(geometry, stickers, face, wording) {
  if (stickers.includes(null)) return null;
  const [{ index, piece, x }] = face.stickerIndices
    .map((stickerIndex) => {
      const { center, pieceIndex } = geometry.stickers[stickerIndex];
      const [right, height] = [face.right, face.up].map((axis) => getDotProduct(center, axis));
      return { index: stickerIndex, piece: geometry.pieces[pieceIndex], x: right, height };
    })
    .filter((candidate) => candidate.piece.kind !== 'center')
    .sort((a, b) => (Math.abs(a.height - b.height) > EPSILON ? b.height - a.height : a.x - b.x));
  const side = x < 0 ? 'top left' : 'top right';
  return wording.describePiece({
    codes: piece.stickerIndices.map((stickerIndex) => stickers[stickerIndex]),
    kindName: getKindName(piece.kind),
    position: Math.abs(x) < EPSILON ? 'top' : side,
    frontCode: stickers[index],
  });
}

function describeByPosition(face, upperNeighbors, entryHold) {
  if (face.code === FRONT_CODE) return entryHold;
  const facing = `${face.name} face towards you`;
  if (upperNeighbors.length === 1) return `${facing}, ${upperNeighbors[0].name} face above it`;
  const leftNeighbor = upperNeighbors.find(({ normal }) => getDotProduct(normal, face.right) < 0);
  return `${facing}, point up, ${leftNeighbor.name} face to its upper left`;
}

/**
 * Returns a sentence on holding the puzzle with `faceCode` towards the user. It names the fixed
 * centers, otherwise a piece of a complete state, otherwise the positions of the faces. A puzzle
 * that fits its net only in some orientations says which in the `entryHold` of its definition.
 */
export function describeHold(
  geometry,
  { stickers },
  palette,
  faceCode = FRONT_CODE,
  { entryHold = DEFAULT_ENTRY_HOLD, wording = COLOR_WORDING } = {},
) {
  const face = geometry.facesByCode[faceCode];
  const upperNeighbors = getUpperNeighbors(geometry, face);
  const colorTemplate =
    face.centerStickerIndex === null
      ? describeByPiece(geometry, stickers, face, wording)
      : describeByCenters(stickers, face, upperNeighbors, wording);
  return formatColorText(
    colorTemplate ?? describeByPosition(face, upperNeighbors, entryHold),
    palette,
  );
}

/** Returns a sentence on holding a complete octahedron with a corner towards the user. */
export function describeCornerHold(geometry, { stickers }, palette) {
  const getFaceCode = (index) => geometry.stickers[index].faceCode;
  const { stickerIndices } = geometry.pieces.find(({ stickerIndices: indices }) =>
    [TOP_CODE, FRONT_CODE].every((code) => indices.map(getFaceCode).includes(code)),
  );
  const colors = joinColors(stickerIndices.map((index) => stickers[index]));
  const topColor = stickers[stickerIndices.find((index) => getFaceCode(index) === TOP_CODE)];
  return formatColorText(`${colors} corner pointing at you, {${topColor}} side on top`, palette);
}
