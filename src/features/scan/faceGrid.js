/** The side of the grid as a ratio of the side of the camera preview. */
export const GRID_FRACTION = 0.74;
export const GRID_SIZE = 3;
export const CELL_INDICES = [0, 1, 2, 3, 4, 5, 6, 7, 8];
export const CENTER_CELL = 4;
export const QUARTER_TURN_COUNTS = [0, 1, 2, 3];

const CLOCKWISE_SOURCE_CELLS = [6, 3, 0, 7, 4, 1, 8, 5, 2];

/** Returns the nine `cells` of a face, listed by rows, after `turnCount` clockwise quarter turns. */
export function rotateCells(cells, turnCount = 1) {
  if (turnCount === 0) return cells;
  return rotateCells(
    CLOCKWISE_SOURCE_CELLS.map((sourceCell) => cells[sourceCell]),
    turnCount - 1,
  );
}

/** Returns the `[x, y]` of the middle of `cell`, in cells from the top left of the grid. */
export function getCellMiddle(cell) {
  return [(cell % GRID_SIZE) + 0.5, Math.floor(cell / GRID_SIZE) + 0.5];
}

/** Returns the color of an RGBA image of the grid at `x`, `y`, which are in cells. */
export function readPixel({ width, height, data }, x, y) {
  const column = Math.floor((x * width) / GRID_SIZE);
  const row = Math.floor((y * height) / GRID_SIZE);
  const offset = 4 * (row * width + column);
  return [data[offset], data[offset + 1], data[offset + 2]];
}
