import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 300;

/**
 * Takes the touches on its parent for a moment after it mounts. A control that has just appeared
 * under the finger then does not receive the second tap of a double tap.
 */
export default function DoubleTapCover() {
  const [isCovering, setIsCovering] = useState(true);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsCovering(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  if (!isCovering) return null;
  return <View testID="double-tap-cover" collapsable={false} style={StyleSheet.absoluteFill} />;
}
