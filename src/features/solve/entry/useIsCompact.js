import { useWindowDimensions } from 'react-native';
import { useSafeHeight } from '../../../components/useSafeHeight';

const MIN_REGULAR_HEIGHT = 740;

/** Returns true when the safe area is too short for full-size controls around the editor. */
export function useIsCompact() {
  const { fontScale } = useWindowDimensions();
  return useSafeHeight() / fontScale < MIN_REGULAR_HEIGHT;
}
