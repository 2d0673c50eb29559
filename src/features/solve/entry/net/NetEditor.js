import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import IconButton from '../../../../components/IconButton';
import { useHaptics } from '../../../../components/useHaptics';
import { useIsVeryCompact } from '../../../../components/useIsCompact';
import { useSafeHeight } from '../../../../components/useSafeHeight';
import { SPACING } from '../../../../theme/tokens';
import { usePalette } from '../../../../theme/usePalette';
import StepButtons from '../StepButtons';
import ColorPalette from './ColorPalette';
import FaceEditor from './FaceEditor';
import { getFace, getStepCount, isTiltStep } from './faces';
import HeightGuideButton from './heights/HeightGuideButton';
import HoldGuide from './HoldGuide';
import NetOverview from './NetOverview';
import { getFillIndices, paintEntry } from './painting';
import TiltStep from './tilts/TiltStep';

// On a short screen, the stickers of a larger puzzle need the overview's height to be tappable.
const MAX_COMPACT_STICKER_COUNT = 120;
const MIN_TALL_SCREEN_HEIGHT = 720;

function getNextLabel(puzzle, faceIndex) {
  if (isTiltStep(puzzle, faceIndex)) return 'First face';
  return isTiltStep(puzzle, faceIndex + 1) && puzzle.hasTilts ? 'Gear tilts' : 'Next face';
}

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
  const isTall = useSafeHeight() >= MIN_TALL_SCREEN_HEIGHT;
  const isVeryCompact = useIsVeryCompact();
  const palette = usePalette(puzzle);
  const playTick = useHaptics();
  const [colorCode, setColorCode] = useState(Object.keys(palette)[0]);
  const [isOverviewVisible, setIsOverviewVisible] = useState(
    isTall || (!isVeryCompact && puzzle.stickerCount <= MAX_COMPACT_STICKER_COUNT),
  );
  // The stickers under the current touch. They are drawn at once and stored when it ends.
  const [strokeIndices, setStrokeIndices] = useState([]);
  const visibleState = useMemo(
    () => paintEntry(puzzle, state, strokeIndices, colorCode),
    [puzzle, state, strokeIndices, colorCode],
  );
  const face = getFace(puzzle, faceIndex);

  function commitPaint(stickerIndices) {
    setStrokeIndices([]);
    if (stickerIndices.length === 0) return;
    playTick();
    onEdit(
      (latestState) => paintEntry(puzzle, latestState, stickerIndices, colorCode),
      stickerIndices,
    );
  }

  const showOverviewButton = !isOverviewVisible && (
    <IconButton
      icon="cube-unfolded"
      label="Show overview"
      onPress={() => setIsOverviewVisible(true)}
    />
  );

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
      {isTiltStep(puzzle, faceIndex) ? (
        <TiltStep puzzle={puzzle} state={state} markedIndices={markedIndices} onEdit={onEdit}>
          {showOverviewButton}
        </TiltStep>
      ) : (
        <>
          <View style={styles.row}>
            <HoldGuide puzzle={puzzle} state={state} faceCode={face.code} />
            {showOverviewButton}
            {puzzle.hasHeights ? (
              <HeightGuideButton puzzle={puzzle} />
            ) : (
              <IconButton
                icon="format-color-fill"
                label={`Fill face with ${palette[colorCode].name}`}
                onPress={() => commitPaint(getFillIndices(puzzle.geometry, state, face))}
              />
            )}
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
        </>
      )}
      <StepButtons
        stepIndex={faceIndex}
        stepCount={getStepCount(puzzle)}
        previousLabel="Previous face"
        nextLabel={getNextLabel(puzzle, faceIndex)}
        onSelectStep={onSelectFace}
      >
        {solveButton}
      </StepButtons>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.smallGap },
});
