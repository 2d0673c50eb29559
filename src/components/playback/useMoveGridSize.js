import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { MAX_COLUMN_WIDTH, SPACING } from '../../theme/tokens';
import { computeGridSize } from './moveGridLayout';

/**
 * Returns `{ gridSize, onLayout }` for a grid that is `reservedWidth` narrower than the view that
 * receives `onLayout`. Until that view is measured, it is taken to fill the screen's column.
 */
export function useMoveGridSize(moves, reservedWidth) {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [measuredWidth, setMeasuredWidth] = useState(0);
  const width = measuredWidth || Math.min(windowWidth, MAX_COLUMN_WIDTH) - 2 * SPACING.screen;
  const gridSize = useMemo(
    () => computeGridSize(moves, width - reservedWidth, fontScale),
    [moves, width, reservedWidth, fontScale],
  );
  return { gridSize, onLayout: (event) => setMeasuredWidth(event.nativeEvent.layout.width) };
}
