import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import PuzzlePicture from '../../components/PuzzlePicture';
import { RADII, SPACING } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { useTheme } from '../../theme/useTheme';

/**
 * Shows how to hold the puzzle in `state`, as a sentence and, unless `narrow`, a picture.
 * `onConfirm` adds an OK button.
 */
export default function HoldHint({ puzzle, state, narrow, style, onLayout, onConfirm }) {
  const { colors } = useTheme();
  const palette = usePalette(puzzle);
  return (
    <View
      style={[styles.hint, { backgroundColor: colors.primaryContainer }, style]}
      onLayout={onLayout}
    >
      {!narrow && <PuzzlePicture puzzle={puzzle} state={state} size={44} />}
      <View style={styles.texts}>
        <AppText variant="label" color="primary">
          Hold it like this
        </AppText>
        <AppText variant="caption">{puzzle.describeHold(state, palette)}</AppText>
      </View>
      {onConfirm && (
        <Button compact label="OK" variant={narrow ? 'primary' : 'text'} onPress={onConfirm} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.smallGap,
    paddingHorizontal: SPACING.smallGap,
    paddingVertical: 4,
    borderRadius: RADII.card,
  },
  texts: { flex: 1 },
});
