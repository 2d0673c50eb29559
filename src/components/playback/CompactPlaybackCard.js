import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '../../theme/tokens';
import Card from '../Card';
import MoveGrid from './MoveGrid';
import { computeCellWidth } from './moveGridLayout';
import PlaybackControls from './PlaybackControls';

const VISIBLE_DONE_MOVE_COUNT = 3;

/** A scrolling row of moves above the playback controls, for a short example. */
export default function CompactPlaybackCard({
  playback,
  onPressMove = playback.engine.seekToMove,
}) {
  const { moves } = playback.timeline;
  const scrollViewRef = useRef(null);
  const cellWidth = computeCellWidth(moves, useWindowDimensions().fontScale);
  const scrollX = Math.max(0, playback.moveIndex - VISIBLE_DONE_MOVE_COUNT) * cellWidth;

  useEffect(() => {
    scrollViewRef.current.scrollTo({ x: scrollX });
  }, [scrollX]);

  return (
    <Card style={styles.card}>
      <ScrollView ref={scrollViewRef} horizontal showsHorizontalScrollIndicator={false}>
        <View style={{ width: moves.length * cellWidth }}>
          <MoveGrid
            playback={playback}
            gridSize={{ columnCount: moves.length, rowCount: 1 }}
            visibleRowCount={1}
            onPressMove={onPressMove}
          />
        </View>
      </ScrollView>
      <PlaybackControls playback={playback} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.smallGap, paddingTop: 2, gap: 2 },
});
