import { StyleSheet, View } from 'react-native';
import { RADII } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

/** `fraction` runs from 0 to 1, and `color` is a colour role of the theme. */
export default function ProgressBar({ label, fraction, color = 'primary', style }) {
  const { colors } = useTheme();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors.border }, style]}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: RADII.pill, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: RADII.pill },
});
