import { MAX_FONT_SCALE, TEXT_STYLES, TOUCH_TARGET_SIZE } from '../../theme/tokens';

export const MOVE_ROW_HEIGHT = TOUCH_TARGET_SIZE;

/** The advance width of every character of the notation font, in em. */
export const NOTATION_CHARACTER_WIDTH = 0.6;

const TOKEN_PADDING = 12;

/** Returns the width of a cell that fits the longest of `moves`. */
export function computeCellWidth(moves, fontScale) {
  const fontSize = TEXT_STYLES.notation.fontSize * Math.min(fontScale, MAX_FONT_SCALE);
  const maxLength = Math.max(0, ...moves.map((move) => move.length));
  const textWidth = maxLength * fontSize * NOTATION_CHARACTER_WIDTH;
  return Math.max(TOUCH_TARGET_SIZE, textWidth + TOKEN_PADDING);
}

/** Returns `{ columnCount, rowCount }` for equal cells of `moves` within `width`. */
export function computeGridSize(moves, width, fontScale) {
  const columnCount = Math.max(1, Math.floor(width / computeCellWidth(moves, fontScale)));
  return { columnCount, rowCount: Math.ceil(moves.length / columnCount) };
}

/** Returns the first of `visibleRowCount` rows that show `moveIndex` and the moves after it. */
export function getFirstVisibleRow(moveIndex, { columnCount, rowCount }, visibleRowCount) {
  return Math.max(0, Math.min(Math.floor(moveIndex / columnCount), rowCount - visibleRowCount));
}
