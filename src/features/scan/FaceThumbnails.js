import { StyleSheet, View } from 'react-native';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import { formatColorText } from '../../puzzles/palette';
import { RADII } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import CellGrid from './CellGrid';
import { CENTER_CELL } from './faceGrid';
import { isCaptured } from './scanSession';

function describeFaceStatus(face) {
  if (face.confirmed) return 'scanned';
  return isCaptured(face) ? 'not checked' : 'not scanned';
}

/** One button per face. It opens the review of a captured face, and otherwise the camera. */
export default function FaceThumbnails({ session, palette, disabled, onSelect }) {
  const { colors } = useTheme();

  function getCellColor(face, cell) {
    if (isCaptured(face)) return palette[face.colours[cell]].hex;
    return cell === CENTER_CELL ? palette[face.faceId].hex : colors.border;
  }

  return (
    <View style={styles.row}>
      {session.faces.map((face, step) => {
        const isSelected = step === session.step;
        return (
          <Touchable
            key={face.faceId}
            aria-label={formatColorText(
              `{${face.faceId}} face, ${describeFaceStatus(face)}`,
              palette,
            )}
            aria-selected={isSelected}
            disabled={disabled}
            style={[styles.thumbnail, { borderColor: isSelected ? colors.primary : 'transparent' }]}
            onPress={() => onSelect(step)}
          >
            <CellGrid
              gap={2}
              style={styles.grid}
              renderCell={(cell) => (
                <View
                  key={cell}
                  style={[styles.cell, { backgroundColor: getCellColor(face, cell) }]}
                />
              )}
            />
            {isCaptured(face) && !face.confirmed && !isSelected && (
              <View style={[styles.badge, { backgroundColor: colors.background }]}>
                <Icon name="alert-circle" size={16} color="warning" />
              </View>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  thumbnail: {
    width: '15.5%',
    maxWidth: 56,
    aspectRatio: 1,
    padding: 3,
    borderWidth: 2,
    borderRadius: RADII.iconButton,
  },
  grid: { flex: 1 },
  cell: { flex: 1, borderRadius: 3 },
  badge: { position: 'absolute', top: -2, right: -2, borderRadius: RADII.pill },
});
