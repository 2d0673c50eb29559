import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Dialog from '../../components/Dialog';
import PuzzlePicture from '../../components/PuzzlePicture';
import { SPACING } from '../../theme/tokens';

const PICTURE_TURN_FRACTION = 0.25;

/** The puzzle's notation guide, with each sample move drawn part-way through its turn. */
export default function NotationDialog({ puzzle, onClose }) {
  const { intro, moves } = puzzle.notationGuide;
  const solvedState = useMemo(() => puzzle.createSolvedState(), [puzzle]);
  return (
    <Dialog
      title="How to read the moves"
      onClose={onClose}
      actions={<Button label="Got it" onPress={onClose} />}
    >
      <AppText color="mutedText">{intro}</AppText>
      {moves.map((move) => (
        <View key={move} style={styles.row}>
          <PuzzlePicture
            puzzle={puzzle}
            state={solvedState}
            size={60}
            move={move}
            fraction={PICTURE_TURN_FRACTION}
          />
          <View style={styles.texts}>
            <AppText variant="notation" color="primary">
              {move}
            </AppText>
            <AppText variant="secondary" color="text">
              {puzzle.describeMove(move)}
            </AppText>
          </View>
        </View>
      ))}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  texts: { flex: 1 },
});
