import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../../theme/tokens';
import Chip from '../Chip';
import { findStageIndex } from './timeline';

// Keeps part of the previous chip in view, which shows that the row scrolls.
const SCROLL_MARGIN = 72;

function getChipProps(stage, { moveIndex, timeline }) {
  if (stage.skipped) {
    return { label: `${stage.name} · skipped`, icon: 'debug-step-over', tone: 'primary' };
  }
  const moveCount = timeline.moveCounts[stage.end] - timeline.moveCounts[stage.start];
  const label = moveCount > 0 ? `${stage.name} · ${moveCount}` : stage.name;
  return moveIndex >= stage.end ? { label, icon: 'check', tone: 'success' } : { label };
}

/** A row of the timeline's stages that follows the current one. Tapping a stage seeks to it. */
export default function StageChips({ playback }) {
  const { stages } = playback.timeline;
  const scrollViewRef = useRef(null);
  const [chipOffsets, setChipOffsets] = useState({});
  const currentIndex = findStageIndex(stages, playback.moveIndex);
  const currentOffset = chipOffsets[currentIndex === -1 ? stages.length - 1 : currentIndex] ?? 0;

  useEffect(() => {
    scrollViewRef.current.scrollTo({ x: Math.max(0, currentOffset - SCROLL_MARGIN) });
  }, [currentOffset]);

  function saveChipOffset(index, { x }) {
    setChipOffsets((offsets) => ({ ...offsets, [index]: x }));
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.row}
    >
      {stages.map((stage, index) => (
        <Chip
          key={index}
          {...getChipProps(stage, playback)}
          selected={index === currentIndex}
          onLayout={(event) => saveChipOffset(index, event.nativeEvent.layout)}
          onPress={() => playback.seek(stage.start)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.screen },
  row: { gap: 6, paddingHorizontal: SPACING.screen },
});
