import { clampValue } from '../../puzzles/clampValue';

/** Positions are `[x, y]` in sticker widths from the centre of the top face, with y down. */

const FACE_RADIUS = 1.5;
const STICKER_GAP = 0.12;
const ARROW_END_GAP = 0.1;
const ARROWHEAD_LENGTH = 0.36;
const ARROWHEAD_HALF_WIDTH = 0.2;
const CENTER_ROW = 2;
const BLANK_DIAGRAM = '... ..... ..... ..... ...';

/** The direction of each side colour's centre in a diagram. */
const SIDE_DIRECTIONS = { B: [0, -1], L: [1, 0], F: [0, 1], R: [-1, 0] };

const isSideCoordinate = (coordinate) => Math.abs(coordinate) > 1;

function createRectangle([centerX, centerY], halfWidth, halfHeight) {
  return [
    [centerX - halfWidth, centerY - halfHeight],
    [centerX + halfWidth, centerY - halfHeight],
    [centerX + halfWidth, centerY + halfHeight],
    [centerX - halfWidth, centerY + halfHeight],
  ];
}

/** Returns `{ code, x, y }` per sticker. A side sticker has one coordinate of 2 or -2. */
function parseDiagram(diagram) {
  return diagram.split(' ').flatMap((row, rowIndex) =>
    [...row].map((code, columnIndex) => ({
      code,
      x: columnIndex - (row.length - 1) / 2,
      y: rowIndex - CENTER_ROW,
    })),
  );
}

/** Returns the width of a whole diagram whose side stickers are `sideThickness` thick. */
export function getDiagramWidth(sideThickness) {
  return 2 * (FACE_RADIUS + sideThickness + STICKER_GAP);
}

/** Returns the corners of the square that the top stickers fill. */
export function layOutTopFace() {
  const radius = FACE_RADIUS - STICKER_GAP / 2;
  return createRectangle([0, 0], radius, radius);
}

/** Returns `{ isSide, center, polygon }` for each character of a diagram, spaces aside. */
export function layOutStickers(sideThickness) {
  function measureSpan(coordinate) {
    if (!isSideCoordinate(coordinate)) return [coordinate, (1 - STICKER_GAP) / 2];
    const distance = FACE_RADIUS + (STICKER_GAP + sideThickness) / 2;
    return [Math.sign(coordinate) * distance, sideThickness / 2];
  }

  return parseDiagram(BLANK_DIAGRAM).map(({ x, y }) => {
    const [centerX, halfWidth] = measureSpan(x);
    const [centerY, halfHeight] = measureSpan(y);
    const center = [centerX, centerY];
    const polygon = createRectangle(center, halfWidth, halfHeight);
    return { isSide: [x, y].some(isSideCoordinate), center, polygon };
  });
}

/** Returns `{ from, to }` for each piece of a PLL `diagram` that is not at its solved position. */
export function listPieceMoves(diagram) {
  const clampToFace = (coordinate) => clampValue(coordinate, -1, 1);
  const pieces = new Map();
  for (const { code, x, y } of parseDiagram(diagram)) {
    if (!SIDE_DIRECTIONS[code]) continue;
    const from = [x, y].map(clampToFace);
    // A piece belongs at the sum of the directions of its side colours.
    const partialSum = pieces.get(String(from))?.to ?? [0, 0];
    const to = partialSum.map((coordinate, axis) => coordinate + SIDE_DIRECTIONS[code][axis]);
    pieces.set(String(from), { from, to });
  }
  return [...pieces.values()].filter(({ from, to }) => String(from) !== String(to));
}

/** Returns the `shaft` line and the `head` triangle of the arrow for a piece move. */
export function layOutArrow({ from, to }) {
  const length = Math.hypot(to[0] - from[0], to[1] - from[1]);
  const [unitX, unitY] = [(to[0] - from[0]) / length, (to[1] - from[1]) / length];
  const getPoint = (distance, offset = 0) => [
    from[0] + unitX * distance - unitY * offset,
    from[1] + unitY * distance + unitX * offset,
  ];
  const tipDistance = length - ARROW_END_GAP;
  const baseDistance = tipDistance - ARROWHEAD_LENGTH;
  return {
    // The shaft starts clear of the tip of the opposite arrow in a swap.
    shaft: [getPoint(ARROW_END_GAP + ARROWHEAD_LENGTH / 2), getPoint(baseDistance)],
    head: [
      getPoint(tipDistance),
      getPoint(baseDistance, ARROWHEAD_HALF_WIDTH),
      getPoint(baseDistance, -ARROWHEAD_HALF_WIDTH),
    ],
  };
}
