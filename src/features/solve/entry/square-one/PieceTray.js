import { StyleSheet } from 'react-native';
import Card from '../../../../components/Card';
import { useIsCompact } from '../../../../components/useIsCompact';
import { isCorner, PIECES } from '../../../../puzzles/square-one/layers';
import PieceButton from './PieceButton';

const TRAY_PIECES = [...PIECES.filter(isCorner), ...PIECES.filter((piece) => !isCorner(piece))];
const BUTTON_SIZES = { regular: 54, compact: 44 };

/** All 16 pieces, corners first. Those in `usedPieces` keep their position but are disabled. */
export default function PieceTray({ usedPieces, position, palette, onSelect }) {
  const size = BUTTON_SIZES[useIsCompact() ? 'compact' : 'regular'];
  return (
    <Card role="group" aria-label="Remaining pieces" style={styles.tray}>
      {TRAY_PIECES.map((piece) => (
        <PieceButton
          key={piece}
          piece={piece}
          position={position}
          palette={palette}
          size={size}
          isUsed={usedPieces.includes(piece)}
          style={styles.button}
          onPress={() => onSelect(piece)}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  tray: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', padding: 3 },
  button: { width: '16.6%' },
});
