import { StyleSheet, View } from 'react-native';
import { MAX_DENSE_FONT_SCALE, SPACING } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import AppText from './AppText';
import Card from './Card';
import PuzzleIcon from './PuzzleIcon';

const CELL_PADDING = SPACING.smallGap / 2;

/** Three puzzles a row. `puzzles` comes from `listPuzzles`, and `onSelect` receives an id. */
export default function PuzzleGrid({ puzzles, selectedId, iconSize = 64, onSelect }) {
  const { colors } = useTheme();
  const selectedStyle = { borderColor: colors.primary, backgroundColor: colors.primaryContainer };
  return (
    <View style={styles.grid}>
      {puzzles.map(({ id, name }) => (
        <View key={id} style={styles.cell}>
          <Card
            aria-label={name}
            aria-selected={id === selectedId}
            style={[styles.card, id === selectedId && selectedStyle]}
            onPress={() => onSelect(id)}
          >
            <PuzzleIcon puzzleId={id} size={iconSize} />
            <AppText variant="caption" align="center" maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}>
              {name}
            </AppText>
          </Card>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { width: '33.33%', padding: CELL_PADDING },
  card: { flexGrow: 1, alignItems: 'center', gap: 4, paddingVertical: 10, paddingHorizontal: 2 },
});
