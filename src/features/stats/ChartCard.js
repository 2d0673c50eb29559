import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Chip from '../../components/Chip';
import { useSteps } from '../../components/timing/useSteps';
import { formatCount } from '../../puzzles/text';
import { SPACING, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { getAverageName } from '../../times/averages';
import { DNF } from '../../times/results';
import { selectChartPoints } from './chartLayout';
import TimeChart, { CHART_HEIGHT, SINGLES_OPACITY } from './TimeChart';
import UpdatingIndicator from './UpdatingIndicator';

const RECENT_COUNT = 100;

function chooseAverageSize(solveCount) {
  if (solveCount < 25) return 5;
  return solveCount < 500 ? 12 : 100;
}

export default function ChartCard({ statistics: { results } }) {
  const { colors } = useTheme();
  const [showsAll, setShowsAll] = useState(false);
  const solveCount = showsAll ? results.length : Math.min(results.length, RECENT_COUNT);
  const startIndex = results.length - solveCount;
  const averageSize = chooseAverageSize(solveCount);
  const createSteps = useCallback(
    () => selectChartPoints(results, averageSize, startIndex),
    [results, averageSize, startIndex],
  );
  const { result: points, isPending } = useSteps(createSteps);
  const hasAverage = results.length >= averageSize;
  const title = `${showsAll ? 'All' : 'Last'} ${formatCount(solveCount, 'solve')}`;
  const legend = [
    { label: 'single', opacity: hasAverage ? SINGLES_OPACITY : 1 },
    ...(hasAverage ? [{ label: getAverageName(averageSize), opacity: 1 }] : []),
  ];

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        {results.length > RECENT_COUNT ? (
          <View style={styles.ranges}>
            <Chip label="Last 100" selected={!showsAll} onPress={() => setShowsAll(false)} />
            <Chip label="All time" selected={showsAll} onPress={() => setShowsAll(true)} />
          </View>
        ) : (
          <AppText variant="label">{title}</AppText>
        )}
        <View style={styles.legend}>
          {legend.map(({ label, opacity }) => (
            <View key={label} style={styles.legendItem}>
              <View style={[styles.swatch, { opacity, backgroundColor: colors.primary }]} />
              <AppText variant="secondary">{label}</AppText>
            </View>
          ))}
        </View>
      </View>
      {results.findLastIndex((ms) => ms !== DNF) >= startIndex ? (
        <View accessible role="img" aria-label={`Chart: ${title}`} style={styles.chart}>
          {points && <TimeChart {...points} />}
          {isPending && <UpdatingIndicator />}
        </View>
      ) : (
        <AppText color="mutedText">Finish a solve without a DNF to start the chart.</AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 2 },
  chart: { height: CHART_HEIGHT },
  header: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
  },
  ranges: { flexDirection: 'row', gap: 6 },
  legend: { flexDirection: 'row', gap: SPACING.smallGap },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  swatch: { width: 10, height: 3, borderRadius: 2 },
});
