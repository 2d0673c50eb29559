import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import CellGrid from './CellGrid';
import ColorTile from './ColorTile';
import CorrectionDialog from './CorrectionDialog';

const CELL_NAMES = [
  'Top left',
  'Top middle',
  'Top right',
  'Middle left',
  'Centre',
  'Middle right',
  'Bottom left',
  'Bottom middle',
  'Bottom right',
];

/** The colours read from a photo, each open to correction; for a problem, what the camera saw. */
export default function FaceReview({ face, palette, onCorrect }) {
  const { colors } = useTheme();
  const [selectedCell, setSelectedCell] = useState(null);

  function renderSample(cell) {
    const backgroundColor = `rgb(${face.samples[cell].join()})`;
    const colorStyle = { backgroundColor, borderColor: colors.border };
    return <View key={cell} style={[styles.cell, styles.sample, colorStyle]} />;
  }

  function renderSticker(cell) {
    const color = palette[face.colours[cell]];
    const isFlagged = face.uncertainFlags[cell];
    return (
      <ColorTile
        key={cell}
        aria-label={`${CELL_NAMES[cell]}, ${color.name}${isFlagged ? ', needs checking' : ''}`}
        color={color}
        badgeIcon={isFlagged ? 'alert-circle' : undefined}
        style={styles.cell}
        onPress={() => setSelectedCell(cell)}
      />
    );
  }

  function selectColor(code) {
    onCorrect(selectedCell, code);
    setSelectedCell(null);
  }

  return (
    <View style={[StyleSheet.absoluteFill, styles.panel, { backgroundColor: colors.surface }]}>
      <CellGrid
        gap={6}
        style={styles.grid}
        renderCell={face.problem ? renderSample : renderSticker}
      />
      {selectedCell !== null && (
        <CorrectionDialog
          title={`${CELL_NAMES[selectedCell]} sticker`}
          palette={palette}
          selectedCode={face.colours[selectedCell]}
          onSelect={selectColor}
          onClose={() => setSelectedCell(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: 'center', justifyContent: 'center' },
  grid: { width: '86%', height: '86%' },
  cell: { flex: 1 },
  sample: { borderWidth: 1, borderRadius: RADII.card },
});
