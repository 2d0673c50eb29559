import { StyleSheet, View } from 'react-native';
import { GRID_SIZE } from './faceGrid';

const POSITIONS = [0, 1, 2];

/** Lays out `renderCell(cell)` for the nine cells of a face. Each cell should have `flex: 1`. */
export default function CellGrid({ gap, style, renderCell }) {
  return (
    <View style={[{ gap }, style]}>
      {POSITIONS.map((row) => (
        <View key={row} style={[styles.row, { gap }]}>
          {POSITIONS.map((column) => renderCell(row * GRID_SIZE + column))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flex: 1, flexDirection: 'row' } });
