import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Figure from '../../components/timing/Figure';
import { formatNumber } from '../../puzzles/text';
import { SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

export default function ImportSummary({ preview, newCount }) {
  const { colors } = useTheme();
  const counts = {
    New: newCount,
    'Already here': preview.duplicateCount,
    Skipped: preview.skippedRows.length,
  };
  return (
    <Card style={[styles.card, { backgroundColor: colors.primary, borderColor: colors.primary }]}>
      <AppText variant="strong" color="onPrimary">
        {preview.formatName}
      </AppText>
      <View style={styles.figures}>
        {Object.entries(counts).map(([label, count]) => (
          <View key={label} style={styles.figure}>
            <Figure
              label={label}
              value={formatNumber(count)}
              variant="headline"
              color="onPrimary"
            />
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.gap },
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.smallGap },
  figure: { flexGrow: 1 },
});
