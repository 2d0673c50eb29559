import { useCallback, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../../theme/tokens';
import StageChip from './StageChip';
import { findStageIndex } from './timeline';

// Keeps part of the previous chip in view, which shows that the row scrolls.
const SCROLL_MARGIN = 72;

function getStageStatus({ start, end, skipped }, moveIndex) {
  if (skipped) return 'skipped';
  if (moveIndex >= end) return 'done';
  return moveIndex >= start ? 'current' : 'upcoming';
}

/** A row of the timeline's stages that follows the current one. Tapping a stage seeks to it. */
export default function StageChips({ playback }) {
  const { stages, moveCounts } = playback.timeline;
  const scrollViewRef = useRef(null);
  const [chipOffsets, setChipOffsets] = useState({});
  const currentIndex = findStageIndex(stages, playback.moveIndex);
  const currentOffset = chipOffsets[currentIndex === -1 ? stages.length - 1 : currentIndex] ?? 0;

  useEffect(() => {
    scrollViewRef.current.scrollTo({ x: Math.max(0, currentOffset - SCROLL_MARGIN) });
  }, [currentOffset]);

  const saveChipOffset = useCallback(
    (index, x) => setChipOffsets((offsets) => ({ ...offsets, [index]: x })),
    [],
  );

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.row}
    >
      {stages.map((stage, index) => (
        <StageChip
          key={index}
          stage={stage}
          stageIndex={index}
          moveCount={moveCounts[stage.end] - moveCounts[stage.start]}
          status={getStageStatus(stage, playback.moveIndex)}
          onMeasure={saveChipOffset}
          onSeek={playback.engine.seekToMove}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.screen },
  row: { gap: 6, paddingHorizontal: SPACING.screen },
});
