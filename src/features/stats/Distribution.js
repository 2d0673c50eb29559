import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Section from '../../components/Section';
import { formatCount, formatNumber } from '../../puzzles/text';
import { SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

/** One bar for each of the `bins` from `computeHistogram`. */
export default function Distribution({ bins }) {
  const { colors } = useTheme();
  const maxCount = Math.max(...bins.map(({ count }) => count));
  if (bins.length === 0) return null;
  return (
    <Section title="Distribution">
      {bins.map(({ label, count }) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${formatCount(count, 'solve')}`}
          style={styles.row}
        >
          <AppText variant="secondary" style={styles.label}>
            {label}
          </AppText>
          <View style={styles.track}>
            <View
              style={[
                styles.bar,
                { width: `${(100 * count) / maxCount}%`, backgroundColor: colors.primary },
              ]}
            />
          </View>
          <AppText variant="caption" align="right" style={styles.count}>
            {formatNumber(count)}
          </AppText>
        </View>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.smallGap },
  label: { width: '26%' },
  track: { flex: 1 },
  bar: { height: 14, borderRadius: 4 },
  count: { width: '19%' },
});
