import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import PuzzleIcon from '../../components/PuzzleIcon';
import Touchable from '../../components/Touchable';
import { MAX_DENSE_FONT_SCALE, SPACING } from '../../theme/tokens';

/** `children` is a second action at the end of the card. */
export default function FeaturedPuzzleCard({ label, puzzle, onPress, children }) {
  return (
    <Card style={styles.card}>
      <Touchable aria-label={`${label}: ${puzzle.name}`} style={styles.button} onPress={onPress}>
        <PuzzleIcon puzzleId={puzzle.id} size={60} />
        <View style={styles.texts}>
          <AppText variant="label" maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}>
            {label}
          </AppText>
          <AppText variant="title" maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}>
            {puzzle.name}
          </AppText>
        </View>
      </Touchable>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.smallGap },
  button: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  texts: { flex: 1 },
});
