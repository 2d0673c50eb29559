import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Dialog from '../../../components/Dialog';
import PuzzleDiagram from '../../../components/PuzzleDiagram';
import { MAX_DENSE_FONT_SCALE, SPACING } from '../../../theme/tokens';

const DIAGRAM_SIZE = { width: 144, height: 108 };
const AGE_NAMES = ['Latest', 'Older', 'Oldest'];

/** Offers `states`, the entries that were cleared or replaced, newest first. */
export default function EarlierEntriesDialog({ puzzle, states, onRestore, onClose }) {
  return (
    <Dialog title="Earlier entries" onClose={onClose}>
      <AppText color="mutedText">
        Bring back one that you cleared or replaced. What you have entered now is kept here too.
      </AppText>
      {states.map((state, index) => (
        <Card
          key={index}
          aria-label={`Restore the ${AGE_NAMES[index].toLowerCase()} entry`}
          style={styles.card}
          onPress={() => onRestore(state)}
        >
          <PuzzleDiagram puzzle={puzzle} state={state} {...DIAGRAM_SIZE} />
          <View style={styles.texts}>
            <AppText variant="label" maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}>
              {AGE_NAMES[index]}
            </AppText>
            <AppText variant="strong" color="primary" maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}>
              Restore
            </AppText>
          </View>
        </Card>
      ))}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: SPACING.smallGap },
  texts: { flex: 1, alignItems: 'center' },
});
