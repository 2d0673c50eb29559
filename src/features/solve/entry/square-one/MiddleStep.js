import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import AppText from '../../../../components/AppText';
import Button from '../../../../components/Button';
import { MIDDLE_INDEX, MIDDLE_SHAPES, parseOrder } from '../../../../puzzles/square-one/layers';
import { SPACING } from '../../../../theme/tokens';
import { usePalette } from '../../../../theme/usePalette';
import ColorMatchDialog from '../ColorMatchDialog';
import StepGuide from '../StepGuide';
import { updateLayer } from './editLayer';
import MiddleOption from './MiddleOption';

const HINT = 'Turn the top and bottom until the right half is free to flip, and leave them there.';
const COLOR_MATCH_PARAGRAPHS = [
  'Hold a short part of the middle layer facing you, on the left. That half shows your Front, ' +
    'Left and Back colours. The fourth colour in the middle layer is Right.',
  'Now find the corner whose sides read Front, then Left, going clockwise as you look at its ' +
    'flat end. That end is Top, and the last colour is Bottom.',
];

/** Shows how to hold the puzzle, and asks for the shape of its middle layer. */
export default function MiddleStep({ puzzle, state, markedIndices, notice, onEdit }) {
  const palette = usePalette(puzzle);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const selectedMiddle = parseOrder(state.sq1Order).middle;

  return (
    <>
      {notice}
      <ScrollView contentContainerStyle={styles.content}>
        <StepGuide hold={puzzle.describeHold(state, palette)} hint={HINT} />
        <AppText role="heading" variant="label">
          What shape is the middle layer?
        </AppText>
        <View role="radiogroup" aria-label="Shape of the middle layer" style={styles.options}>
          {MIDDLE_SHAPES.map((middle) => (
            <MiddleOption
              key={middle}
              puzzle={puzzle}
              middle={middle}
              isSelected={middle === selectedMiddle}
              isMarked={markedIndices.includes(MIDDLE_INDEX)}
              onPress={() => onEdit((latest) => updateLayer(latest, 'middle', () => middle))}
            />
          ))}
        </View>
        <Button
          compact
          variant="text"
          icon="palette-outline"
          label="My colours are different"
          onPress={() => setIsDialogOpen(true)}
        />
      </ScrollView>
      {isDialogOpen && (
        <ColorMatchDialog
          puzzle={puzzle}
          paragraphs={COLOR_MATCH_PARAGRAPHS}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.gap },
  options: { flexDirection: 'row', gap: SPACING.smallGap },
});
