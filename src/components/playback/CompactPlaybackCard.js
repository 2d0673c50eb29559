import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme/tokens';
import Card from '../Card';
import MoveGrid from './MoveGrid';
import PlaybackControls from './PlaybackControls';
import { useMoveGridSize } from './useMoveGridSize';

/** One row of moves above the playback controls, for a short example. Tapping a move seeks to it. */
export default function CompactPlaybackCard({ playback, onPressMove = playback.seek }) {
  const { gridSize, onLayout } = useMoveGridSize(playback.timeline.moves, 2 * SPACING.smallGap);
  return (
    <Card style={styles.card} onLayout={onLayout}>
      <MoveGrid
        playback={playback}
        gridSize={gridSize}
        visibleRowCount={1}
        onPressMove={onPressMove}
      />
      <PlaybackControls playback={playback} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.smallGap, paddingTop: 2, gap: 2 },
});
