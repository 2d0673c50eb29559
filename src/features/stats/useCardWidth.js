import { useWindowDimensions } from 'react-native';
import { MAX_COLUMN_WIDTH, SPACING } from '../../theme/tokens';

const BORDER_WIDTH = 1;

/** Returns the width inside a card that spans the screen's column. */
export function useCardWidth() {
  const { width } = useWindowDimensions();
  return Math.min(width, MAX_COLUMN_WIDTH) - 2 * (SPACING.screen + SPACING.card + BORDER_WIDTH);
}
