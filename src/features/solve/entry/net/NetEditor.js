import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../../../../components/Button';
import IconButton from '../../../../components/IconButton';
import { useHaptics } from '../../../../components/useHaptics';
import { SPACING } from '../../../../theme/tokens';
import { usePalette } from '../../../../theme/usePalette';
import ColorPalette from './ColorPalette';
import FaceEditor from './FaceEditor';
import { getFace } from './faces';
import HoldGuide from './HoldGuide';
import NetOverview from './NetOverview';
import { getFillIndices, paintStickers } from './painting';

/** Enters sticker colours one face at a time. editors.js describes the props. */
export default function NetEditor({
  puzzle,
  state,
  faceIndex,
  markedIndices,
  notice,
  solveButton,
  onEdit,
  onSelectFace,
}) {
  const { entryOrder } = puzzle.geometry;
  const palette = usePalette(puzzle);
  const playTick = useHaptics();
  const [colorCode, setColorCode] = useState(Object.keys(palette)[0]);
  const [isOverviewVisible, setIsOverviewVisible] = useState(true);
  // The stickers under the current touch. They are drawn at once and stored when it ends.
  const [strokeIndices, setStrokeIndices] = useState([]);
  const visibleState = useMemo(
    () => paintStickers(state, strokeIndices, colorCode),
    [state, strokeIndices, colorCode],
  );
  const face = getFace(puzzle, faceIndex);

  function commitPaint(stickerIndices) {
    setStrokeIndices([]);
    if (stickerIndices.length === 0) return;
    playTick();
    onEdit((latestState) => paintStickers(latestState, stickerIndices, colorCode), stickerIndices);
  }

  function stepFace(offset) {
    onSelectFace((faceIndex + offset + entryOrder.length) % entryOrder.length);
  }

  return (
    <>
      {isOverviewVisible && (
        <NetOverview
          puzzle={puzzle}
          state={visibleState}
          faceCode={face.code}
          markedIndices={markedIndices}
          onSelectFace={(faceCode) => onSelectFace(entryOrder.indexOf(faceCode))}
          onHide={() => setIsOverviewVisible(false)}
        />
      )}
      {notice}
      <View style={styles.row}>
        <HoldGuide puzzle={puzzle} state={state} faceCode={face.code} />
        {!isOverviewVisible && (
          <IconButton
            icon="cube-unfolded"
            label="Show overview"
            onPress={() => setIsOverviewVisible(true)}
          />
        )}
        <IconButton
          icon="format-color-fill"
          label={`Fill face with ${palette[colorCode].name}`}
          onPress={() => commitPaint(getFillIndices(state, face))}
        />
      </View>
      <FaceEditor
        puzzle={puzzle}
        state={visibleState}
        face={face}
        markedIndices={markedIndices}
        onStrokeChange={setStrokeIndices}
        onPaint={commitPaint}
      />
      <ColorPalette
        puzzle={puzzle}
        state={visibleState}
        selectedCode={colorCode}
        onSelect={setColorCode}
      />
      <View style={styles.row}>
        <Button
          icon="arrow-left"
          aria-label="Previous face"
          variant="secondary"
          style={styles.previousButton}
          onPress={() => stepFace(-1)}
        />
        <Button
          label="Next face"
          variant="secondary"
          style={styles.nextButton}
          onPress={() => stepFace(1)}
        />
        {solveButton}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.smallGap },
  previousButton: { gap: 0 },
  nextButton: { flex: 1 },
});
