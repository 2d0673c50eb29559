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
