import { StyleSheet } from 'react-native';
import Card from '../../../../components/Card';
import { useIsCompact } from '../../../../components/useIsCompact';
import { usePalette } from '../../../../theme/usePalette';
import ColorButton from './ColorButton';
import { countColor, getExpectedCount } from './painting';

// Six touch targets of 44 points fit the narrowest phone.
const MAX_COLUMN_COUNT = 6;

export default function ColorPalette({ puzzle, state, selectedCode, onSelect }) {
  const palette = usePalette(puzzle);
  const isCompact = useIsCompact();
  const codes = Object.keys(palette);
  const rowCount = Math.ceil(codes.length / MAX_COLUMN_COUNT);
  const columnCount = Math.ceil(codes.length / rowCount);
  return (
    <Card
      role="radiogroup"
      aria-label={puzzle.hasHeights ? 'Heights' : 'Colours'}
      style={[styles.card, isCompact && styles.compact]}
    >
      {codes.map((code) => (
        <ColorButton
          key={code}
          testID={`color-${code}`}
          puzzle={puzzle}
          color={palette[code]}
          count={countColor(puzzle, state, code)}
          expectedCount={getExpectedCount(puzzle, state, code)}
          isSelected={code === selectedCode}
          isCompact={isCompact}
          style={{ width: `${Math.floor(1000 / columnCount) / 10}%` }}
          onPress={() => onSelect(code)}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', padding: 6 },
  compact: { padding: 2 },
});
