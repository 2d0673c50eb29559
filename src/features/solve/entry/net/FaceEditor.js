import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useLayoutSize } from '../../../../components/useLayoutSize';
import { usePalette } from '../../../../theme/usePalette';
import FaceDrawing from './FaceDrawing';
import { BLEED, createFaceLayout } from './faceLayout';
import StickerLabel from './StickerLabel';
import { createStrokeTracker } from './stroke';

/**
 * The enlarged face. A touch reports the stickers it has crossed to `onStrokeChange` while it
 * lasts, and to `onPaint` when it ends.
 */
export default function FaceEditor({
  puzzle,
  state,
  face,
  markedIndices,
  onStrokeChange,
  onPaint,
}) {
  const palette = usePalette(puzzle);
  const [size, handleLayout] = useLayoutSize();
  const [tracker] = useState(createStrokeTracker);
  const layout = useMemo(
    () => size && createFaceLayout(puzzle.geometry, face, size),
    [puzzle, face, size],
  );
  const stickers = layout?.stickers ?? [];

  // One gesture on the whole view, because SVG press events are inaccurate on Android.
  const paintGesture = Gesture.Pan()
    .withTestId('paint-gesture')
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin(({ x, y }) => {
      tracker.beginStroke(stickers, [x, y]);
      onStrokeChange(tracker.getIndices());
    })
    .onUpdate(({ x, y }) => {
      tracker.extendStroke(stickers, [x, y]);
      onStrokeChange(tracker.getIndices());
    })
    .onEnd((_, isCompleted) => {
      // Android's back swipe begins as a drag in the app, which the system then cancels.
      if (!isCompleted) tracker.discardStroke();
    })
    // A tap never activates the gesture, so it reaches only this callback, as not completed.
    .onFinalize(({ x, y }, isCompleted) => {
      if (isCompleted) tracker.extendStroke(stickers, [x, y]);
      onPaint(tracker.endStroke());
    });

  return (
    <GestureDetector gesture={paintGesture}>
      <View testID="face-editor" collapsable={false} style={styles.editor} onLayout={handleLayout}>
        {layout && (
          <FaceDrawing
            size={size}
            layout={layout}
            codes={puzzle.getStickerCodes(state)}
            palette={palette}
            markedIndices={markedIndices}
          />
        )}
        {stickers.map((sticker, position) => (
          <StickerLabel
            key={sticker.index}
            puzzle={puzzle}
            sticker={sticker}
            name={`${puzzle.hasHeights ? 'Tile' : 'Sticker'} ${position + 1} of ${stickers.length}`}
            color={palette[state.stickers[sticker.index]]}
            isMarked={markedIndices.includes(sticker.index)}
            onActivate={() => onPaint([sticker.index])}
          />
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  editor: { flex: 1, marginHorizontal: -BLEED.horizontal, marginVertical: -BLEED.vertical },
});
