import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';
import { useAppStore } from '../store/useAppStore';
import { usePalette } from '../theme/usePalette';
import { useTheme } from '../theme/useTheme';
import { createOrientation, createProjection } from './projection';
import PuzzleBackdrop from './PuzzleBackdrop';
import PuzzleCanvas from './PuzzleCanvas';
import { createPuzzleScene } from './puzzleScene';

// Within these limits a layout change scales the GL surface; replacing it would blank a frame.
const MIN_SURFACE_SCALE = 0.6;
const MAX_SURFACE_SCALE = 1.2;

/** Returns the lowest point of the solved puzzle in its default view, in a view of side 1. */
function measureGroundY(puzzle) {
  const { radius, pieces } = puzzle.getShape(puzzle.createSolvedState());
  const orientation = createOrientation(puzzle.defaultView);
  const { projectPoint } = createProjection({ width: 1, height: 1, radius, orientation });
  const vertices = pieces.flatMap((piece) => piece.stickers.flatMap(({ polygon }) => polygon));
  return Math.max(...vertices.map((vertex) => projectPoint(vertex)[1]));
}

/**
 * Draws the frame in `frameStore` from the orientation in `viewController`, centred in the
 * largest square that fits. `viewProps` need an `accessibilityLabel`, and a `style` with a size.
 */
export default function PuzzleView({
  puzzle,
  frameStore,
  viewController,
  rotatable = false,
  ...viewProps
}) {
  const { isDark } = useTheme();
  const palette = usePalette(puzzle);
  const showLetters = useAppStore((store) => store.settings.showLetters);
  const [{ size, surfaceSize }, setSizes] = useState({ size: 0, surfaceSize: 0 });
  const groundY = useMemo(() => measureGroundY(puzzle), [puzzle]);

  const puzzleScene = useMemo(
    () => createPuzzleScene(puzzle, { palette, isDark, showLetters }),
    [puzzle, palette, isDark, showLetters],
  );
  useEffect(() => puzzleScene.dispose, [puzzleScene]);

  const rotateGesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('rotate-puzzle')
        .enabled(rotatable)
        .minDistance(2)
        .runOnJS(true)
        .onChange(({ changeX, changeY }) => viewController.rotateBy(changeX, changeY)),
    [rotatable, viewController],
  );

  function handleLayout({ nativeEvent: { layout } }) {
    const nextSize = Math.floor(Math.min(layout.width, layout.height));
    // A covered screen can report an empty layout; the surface is kept for its return.
    if (nextSize <= 0) return;
    const scale = nextSize / surfaceSize;
    const keepsSurface = scale >= MIN_SURFACE_SCALE && scale <= MAX_SURFACE_SCALE;
    setSizes({ size: nextSize, surfaceSize: keepsSurface ? surfaceSize : nextSize });
  }

  return (
    <GestureDetector gesture={rotateGesture}>
      <View
        accessible
        accessibilityRole="image"
        collapsable={false}
        onLayout={handleLayout}
        {...viewProps}
      >
        {size > 0 && (
          <>
            <View style={styles.layer}>
              <Svg width={size} height={size}>
                {!puzzle.hidesBackdrop && (
                  <PuzzleBackdrop size={size} groundY={groundY * size} isDark={isDark} />
                )}
              </Svg>
            </View>
            <View style={styles.layer}>
              <PuzzleCanvas
                key={surfaceSize}
                puzzleScene={puzzleScene}
                frameStore={frameStore}
                viewController={viewController}
                size={surfaceSize}
                scale={size / surfaceSize}
              />
            </View>
          </>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  layer: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
