import { ScrollView, StyleSheet, View } from 'react-native';
import { useHaptics } from '../../../../../components/useHaptics';
import { SPACING } from '../../../../../theme/tokens';
import { usePalette } from '../../../../../theme/usePalette';
import StepGuide from '../../StepGuide';
import TiltRow from './TiltRow';

/** The step after the faces: one tilt for each slice of gears. `children` follow the sentence. */
export default function TiltStep({ puzzle, state, markedIndices, onEdit, children }) {
  const palette = usePalette(puzzle);
  const playTick = useHaptics();
  const { slices, stickers } = puzzle.geometry;
  const markedTeeth = markedIndices.filter((index) => stickers[index].isDerived);

  function selectTilt(sliceIndex, tilt) {
    playTick();
    onEdit((latestState) => puzzle.setTilt(latestState, sliceIndex, tilt));
  }

  return (
    <ScrollView style={styles.fill} contentContainerStyle={styles.content}>
      <View style={styles.header}>
        <StepGuide
          hold={puzzle.describeHold(state, palette)}
          hint="Look straight at each of these gears and pick its picture"
          style={styles.fill}
        />
        {children}
      </View>
      {slices.map(({ sampleName, stickerIndices }, sliceIndex) => (
        <TiltRow
          key={sampleName}
          puzzle={puzzle}
          state={state}
          sliceIndex={sliceIndex}
          isMarked={stickerIndices.some((index) => markedTeeth.includes(index))}
          onSelect={(tilt) => selectTilt(sliceIndex, tilt)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { gap: 6 },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.smallGap },
});
