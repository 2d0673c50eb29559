import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/useTheme';
import CellGrid from './CellGrid';

/** A grid of `renderCell(cell)` that covers the camera preview. */
export default function ReviewPanel({ renderCell }) {
  const { colors } = useTheme();
  return (
    <View style={[StyleSheet.absoluteFill, styles.panel, { backgroundColor: colors.surface }]}>
      <CellGrid gap={6} style={styles.grid} renderCell={renderCell} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: 'center', justifyContent: 'center' },
  grid: { width: '90%', height: '90%' },
});
