import { computeGridSize, getFirstVisibleRow } from '../moveGridLayout';

it('gives short moves cells of the touch target size', () => {
  expect(computeGridSize(Array(20).fill('R2'), 308, 1)).toEqual({ columnCount: 7, rowCount: 3 });
});

it('widens every cell for the longest move', () => {
  expect(computeGridSize(['/', '(-3,-2)'], 308, 1).columnCount).toBe(4);
});

it('widens the cells for a larger font', () => {
  expect(computeGridSize(["3Rw'"], 308, 1.3).columnCount).toBe(5);
});

it.each([
  [0, 0],
  [100, 14],
  [200, 27],
])('shows moveIndex %i from row %i', (moveIndex, expectedRow) => {
  expect(getFirstVisibleRow(moveIndex, { columnCount: 7, rowCount: 29 }, 2)).toBe(expectedRow);
});
