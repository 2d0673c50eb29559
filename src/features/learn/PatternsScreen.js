import { FlatList, StyleSheet, View } from 'react-native';
import Screen from '../../components/Screen';
import TopBar from '../../components/TopBar';
import PATTERNS from '../../data/patterns.json';
import { SPACING } from '../../theme/tokens';
import PatternCard from './PatternCard';

const CELL_PADDING = SPACING.smallGap / 2;
// Drawing every picture in one render takes over 100 ms on Hermes.
const ROWS_PER_RENDER = 4;

export default function PatternsScreen() {
  return (
    <Screen header={<TopBar title="Patterns" subtitle="Start from a solved 3×3" />}>
      <FlatList
        data={PATTERNS}
        numColumns={2}
        initialNumToRender={ROWS_PER_RENDER}
        maxToRenderPerBatch={ROWS_PER_RENDER}
        style={styles.list}
        contentContainerStyle={styles.grid}
        renderItem={({ item }) => (
          <View style={styles.cell}>
            <PatternCard pattern={item} />
          </View>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -SPACING.screen },
  grid: { paddingHorizontal: SPACING.screen - CELL_PADDING },
  cell: { width: '50%', paddingHorizontal: CELL_PADDING, paddingBottom: SPACING.smallGap },
});
