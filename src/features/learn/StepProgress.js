import { StyleSheet, View } from 'react-native';
import { RADII } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

/** One segment a step, filled up to the current one. StepCard states the same in words. */
export default function StepProgress({ stepIndex, stepCount }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.row}>
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            { backgroundColor: index <= stepIndex ? colors.primary : colors.border },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 4 },
  segment: { flex: 1, height: 5, borderRadius: RADII.pill },
});
