import { useState } from 'react';
import { StyleSheet } from 'react-native';
import ColorTile from './ColorTile';
import CorrectionDialog from './CorrectionDialog';
import ReviewPanel from './ReviewPanel';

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

/** The colours read from a photo, each open to correction. */
export default function FaceReview({ face, palette, onCorrect }) {
  const [selectedCell, setSelectedCell] = useState(null);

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
    <>
      <ReviewPanel renderCell={renderSticker} />
      {selectedCell !== null && (
        <CorrectionDialog
          title={`${CELL_NAMES[selectedCell]} sticker`}
          palette={palette}
          selectedCode={face.colours[selectedCell]}
          onSelect={selectColor}
          onClose={() => setSelectedCell(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ cell: { flex: 1 } });
