import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Dialog from '../../components/Dialog';
import Icon from '../../components/Icon';
import PuzzlePicture from '../../components/PuzzlePicture';
import { RADII, SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

const PICTURE_SIZE = 84;
const PICTURE_FRACTION = 0.3;
const HINTS = [
  {
    title: 'Turn a layer',
    text: 'Swipe along any row or column with one finger.',
    icon: 'gesture-swipe-up',
    move: 'R',
  },
  {
    title: 'Look around',
    text: 'Drag with two fingers, or with one finger on the background.',
    icon: 'gesture-two-tap',
    move: "y'",
  },
];

export default function HintDialog({ puzzle, onClose }) {
  const { colors } = useTheme();
  return (
    <Dialog
      title="How to play"
      onClose={onClose}
      actions={<Button label="Got it" onPress={onClose} />}
    >
      {HINTS.map(({ title, text, icon, move }) => (
        <View key={title} style={styles.hint}>
          <View>
            <PuzzlePicture
              puzzle={puzzle}
              state={puzzle.createSolvedState()}
              move={move}
              fraction={PICTURE_FRACTION}
              size={PICTURE_SIZE}
            />
            <View style={[styles.gesture, { backgroundColor: colors.primary }]}>
              <Icon name={icon} color="onPrimary" />
            </View>
          </View>
          <View style={styles.texts}>
            <AppText variant="strong">{title}</AppText>
            <AppText color="mutedText">{text}</AppText>
          </View>
        </View>
      ))}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  hint: { flexDirection: 'row', alignItems: 'center', gap: SPACING.card },
  gesture: { position: 'absolute', right: -4, bottom: 0, padding: 5, borderRadius: RADII.pill },
  texts: { flex: 1 },
});
