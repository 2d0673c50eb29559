import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import Figure from '../../components/timing/Figure';
import { formatCount, formatNumber } from '../../puzzles/text';
import { SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { getAverageName } from '../../times/averages';
import { formatTime } from '../../times/results';

const NARROW_BELOW_WIDTH = 360;

/** The six headline figures. `onOpenAverage` receives `{ size, kind }`. */
export default function SummaryGrid({ statistics, streak, onOpenBest, onOpenAverage }) {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const variant = width < NARROW_BELOW_WIDTH ? 'headline' : 'statistic';
  const filledStyle = { backgroundColor: colors.primary, borderColor: colors.primary };

  function renderAverage(size) {
    const { best } = statistics.averages[size];
    const label = `Best ${getAverageName(size)}`;
    return (
      <Card
        style={styles.card}
        {...(best && { onPress: () => onOpenAverage({ size, kind: 'best' }) })}
      >
        <Figure variant={variant} label={label} value={formatTime(best?.ms ?? null)} />
      </Card>
    );
  }

  return (
    <View style={styles.grid}>
      <Card style={[styles.card, filledStyle]} onPress={onOpenBest}>
        <Figure
          variant={variant}
          color="onPrimary"
          label="Best single"
          value={formatTime(statistics.bestMs)}
        />
      </Card>
      <Card style={styles.card}>
        <Figure variant={variant} label="Mean" value={formatTime(statistics.meanMs)} />
      </Card>
      {renderAverage(5)}
      {renderAverage(12)}
      <Card style={styles.card}>
        <Figure variant={variant} label="Solves" value={formatNumber(statistics.results.length)} />
      </Card>
      <Card style={styles.card}>
        <Figure variant={variant} label="Streak" value={formatCount(streak, 'day')} />
        <View style={styles.streakIcon}>
          <Icon name="fire" size={20} color={streak > 0 ? 'warning' : 'mutedText'} />
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.smallGap },
  card: { flexGrow: 1, flexBasis: '40%', paddingVertical: SPACING.gap },
  streakIcon: { position: 'absolute', top: SPACING.smallGap, right: SPACING.smallGap },
});
