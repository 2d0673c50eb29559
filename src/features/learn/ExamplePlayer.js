import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import AppText from '../../components/AppText';
import IconButton from '../../components/IconButton';
import CompactPlaybackCard from '../../components/playback/CompactPlaybackCard';
import { usePlayback } from '../../components/playback/usePlayback';
import { useSafeHeight } from '../../components/useSafeHeight';
import PuzzleView from '../../rendering/PuzzleView';

const MIN_CAPTION_SCREEN_HEIGHT = 640;

function describeCurrentMove({ timeline, moveIndex, isPlaying }, isTurning) {
  const move = timeline.moves[moveIndex];
  if (!move) return 'Drag the cube to look around it';
  const sentence = timeline.puzzle.describeMove(move);
  return isPlaying || isTurning ? sentence : `Next: ${sentence}`;
}

/** A step's example in 3D, then `children`, then its moves. Tapping a move plays it. */
export default function ExamplePlayer({ puzzle, example, children }) {
  const { state, moves, highlightedIndices } = example;
  const playback = usePlayback({ puzzle, state, moves, highlightedIndices });
  const { viewController } = playback;
  const isTurning = useStore(playback.engine.statusStore, (status) => status.isTurning);
  const showsCaption = useSafeHeight() >= MIN_CAPTION_SCREEN_HEIGHT;

  useEffect(() => {
    viewController.showView(example.view);
  }, [viewController, example]);

  function playMove(moveIndex) {
    playback.engine.seekToMove(moveIndex);
    playback.engine.stepForward();
  }

  return (
    <>
      <View style={styles.puzzleArea}>
        <PuzzleView
          rotatable
          puzzle={puzzle}
          frameStore={playback.engine.frameStore}
          viewController={viewController}
          accessibilityLabel="The example in 3D. Drag to look around it."
          style={styles.puzzle}
        />
        {showsCaption && (
          <AppText variant="secondary" align="center" numberOfLines={1}>
            {describeCurrentMove(playback, isTurning)}
          </AppText>
        )}
        <IconButton
          plain
          icon="camera-flip-outline"
          label="Reset view"
          color="mutedText"
          style={styles.resetButton}
          onPress={() => viewController.showView(example.view)}
        />
      </View>
      {children}
      {moves.length > 0 && <CompactPlaybackCard playback={playback} onPressMove={playMove} />}
    </>
  );
}

const styles = StyleSheet.create({
  puzzleArea: { flex: 1, minHeight: 132, justifyContent: 'center' },
  puzzle: { flex: 1, maxHeight: 360 },
  resetButton: { position: 'absolute', top: 0, right: 0 },
});
