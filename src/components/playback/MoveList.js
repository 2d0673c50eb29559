import { useCallback, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { TOUCH_TARGET_SIZE } from '../../theme/tokens';
import Card from '../Card';
import IconButton from '../IconButton';
import MoveGrid from './MoveGrid';
import { getFirstVisibleRow, MOVE_ROW_HEIGHT } from './moveGridLayout';
import { useMoveGridSize } from './useMoveGridSize';

const CARD_BORDER_WIDTH = 1;
const CARD_PADDING = 2;
const CARD_INSET = CARD_BORDER_WIDTH + CARD_PADDING;

/**
 * A card of at most `maxRowCount` rows that follows the current move, above `children`. It expands
 * over them to show every move, so the 3D view among them keeps its size and its GL context.
 */
export default function MoveList({ playback, maxRowCount = 2, children }) {
  const { engine, timeline, moveIndex } = playback;
  const [isExpanded, setIsExpanded] = useState(false);
  const scrollViewRef = useRef(null);
  const { gridSize, onLayout } = useMoveGridSize(
    timeline.moves,
    TOUCH_TARGET_SIZE + CARD_INSET + CARD_BORDER_WIDTH,
  );
  const collapsedRowCount = Math.min(maxRowCount, gridSize.rowCount);

  const selectMove = useCallback(
    (index) => {
      engine.seekToMove(index);
      setIsExpanded(false);
    },
    [engine],
  );

  function toggleExpansion() {
    engine.pausePlayback();
    setIsExpanded(!isExpanded);
  }

  const scrollY = getFirstVisibleRow(moveIndex, gridSize, collapsedRowCount) * MOVE_ROW_HEIGHT;
  const scrollToCurrentMove = useCallback(
    () => scrollViewRef.current?.scrollTo({ y: scrollY, animated: false }),
    [scrollY],
  );
  useEffect(() => {
    scrollToCurrentMove();
  }, [scrollToCurrentMove]);

  const grid = (
    <MoveGrid
      playback={playback}
      gridSize={gridSize}
      visibleRowCount={isExpanded ? gridSize.rowCount : collapsedRowCount}
      onPressMove={selectMove}
    />
  );
  const paddingTop = collapsedRowCount * MOVE_ROW_HEIGHT + 2 * CARD_INSET;

  return (
    <View style={styles.container} onLayout={onLayout}>
      <Card style={styles.card}>
        {isExpanded ? (
          <ScrollView
            ref={scrollViewRef}
            style={styles.grid}
            onContentSizeChange={scrollToCurrentMove}
          >
            {grid}
          </ScrollView>
        ) : (
          <View style={styles.grid}>{grid}</View>
        )}
        {gridSize.rowCount > collapsedRowCount && (
          <IconButton
            plain
            icon={isExpanded ? 'chevron-up' : 'chevron-down'}
            label={isExpanded ? 'Show fewer moves' : 'Show all moves'}
            color="mutedText"
            onPress={toggleExpansion}
          />
        )}
      </Card>
      <View style={[styles.container, { paddingTop }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  card: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    maxHeight: '100%',
    flexDirection: 'row',
    padding: CARD_PADDING,
    paddingRight: 0,
  },
  grid: { flex: 1 },
});
