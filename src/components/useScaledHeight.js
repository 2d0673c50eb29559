import { useWindowDimensions } from 'react-native';
import { useSafeHeight } from './useSafeHeight';

/** Returns the safe area's height divided by the system font scale: larger text leaves less room. */
export function useScaledHeight() {
  const { fontScale } = useWindowDimensions();
  return useSafeHeight() / fontScale;
}
