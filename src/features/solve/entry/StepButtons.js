import { StyleSheet, View } from 'react-native';
import Button from '../../../components/Button';
import { getResidue } from '../../../puzzles/modular';
import { SPACING } from '../../../theme/tokens';

/** The previous and the next step of an editor, which wrap round, followed by `children`. */
export default function StepButtons({
  stepIndex,
  stepCount,
  previousLabel,
  nextLabel,
  onSelectStep,
  children,
}) {
  const selectStep = (offset) => onSelectStep(getResidue(stepIndex + offset, stepCount));
  return (
    <View style={styles.row}>
      <Button
        icon="arrow-left"
        aria-label={previousLabel}
        variant="secondary"
        style={styles.previousButton}
        onPress={() => selectStep(-1)}
      />
      <Button
        label={nextLabel}
        variant="secondary"
        style={styles.nextButton}
        onPress={() => selectStep(1)}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.smallGap },
  previousButton: { gap: 0 },
  nextButton: { flexGrow: 1, flexShrink: 1 },
});
