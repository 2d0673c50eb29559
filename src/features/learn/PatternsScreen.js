import { StyleSheet, View } from 'react-native';
import Screen from '../../components/Screen';
import TopBar from '../../components/TopBar';
import PATTERNS from '../../data/patterns.json';
import { SPACING } from '../../theme/tokens';
import PatternCard from './PatternCard';

const CELL_PADDING = SPACING.smallGap / 2;

export default function PatternsScreen() {
  return (
    <Screen scrollable header={<TopBar title="Patterns" subtitle="Start from a solved 3×3" />}>
      <View style={styles.grid}>
        {PATTERNS.map((pattern) => (
          <View key={pattern.id} style={styles.cell}>
            <PatternCard pattern={pattern} />
          </View>
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { width: '50%', padding: CELL_PADDING },
});
