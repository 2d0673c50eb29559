import { memo, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import IconButton from '../../components/IconButton';
import PuzzleView from '../../rendering/PuzzleView';
import { SPACING } from '../../theme/tokens';
import HoldHint from './HoldHint';

const MemoizedPuzzleView = memo(PuzzleView);

/** The 3D puzzle, below the way to hold it while `showsHold` is true. */
export default function PuzzleArea({ playback, showsHold }) {
  const { timeline, moveIndex, isHighlighting } = playback;
  const { puzzle } = timeline;
  const [areaHeight, setAreaHeight] = useState(0);
  const [hintBottom, setHintBottom] = useState(0);
  const targetInset = showsHold ? hintBottom : 0;
  const inset = useSharedValue(0);

  useEffect(() => {
    inset.set(withTiming(targetInset));
  }, [inset, targetInset]);

  // A transform makes room for the hint, because a large resize replaces the GL context.
  const puzzleStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: inset.get() / 2 },
      { scale: areaHeight > 0 ? 1 - inset.get() / areaHeight : 1 },
    ],
  }));

  return (
    <View style={styles.fill} onLayout={(event) => setAreaHeight(event.nativeEvent.layout.height)}>
      <Animated.View style={[styles.fill, puzzleStyle]}>
        <MemoizedPuzzleView
          rotatable
          puzzle={puzzle}
          frameStore={playback.engine.frameStore}
          viewController={playback.viewController}
          accessibilityLabel={`${puzzle.name} in 3D. Drag to look around it.`}
          style={styles.fill}
        />
      </Animated.View>
      {showsHold && (
        <HoldHint
          puzzle={puzzle}
          state={timeline.states[moveIndex]}
          style={styles.hint}
          onConfirm={playback.confirmHold}
          onLayout={({ nativeEvent: { layout } }) => setHintBottom(layout.y + layout.height)}
        />
      )}
      {timeline.hasHighlights && moveIndex < timeline.moves.length && (
        <IconButton
          plain
          icon={isHighlighting ? 'eye-outline' : 'eye-off-outline'}
          label={isHighlighting ? 'Show all colours' : 'Highlight this stage'}
          color="mutedText"
          style={[styles.highlightButton, { top: targetInset }]}
          onPress={playback.engine.toggleHighlighting}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hint: { position: 'absolute', top: SPACING.smallGap, left: 0, right: 0 },
  highlightButton: { position: 'absolute', right: 0 },
});
