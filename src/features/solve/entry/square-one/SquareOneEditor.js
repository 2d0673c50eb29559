import { StyleSheet, View } from 'react-native';
import Button from '../../../../components/Button';
import { useIsCompact } from '../../../../components/useIsCompact';
import { SPACING } from '../../../../theme/tokens';
import LayerStep from './LayerStep';
import MiddleStep from './MiddleStep';
import SquareOneOverview from './SquareOneOverview';
import { STEPS } from './steps';

/** Enters the pieces one layer at a time. editors.js describes the props. */
export default function SquareOneEditor({ faceIndex, solveButton, onSelectFace, ...stepProps }) {
  const { puzzle, state, markedIndices } = stepProps;
  const isCompact = useIsCompact();
  const step = STEPS[faceIndex];
  const Step = step.layerName === 'middle' ? MiddleStep : LayerStep;
  const selectStep = (offset) => onSelectFace((faceIndex + offset + STEPS.length) % STEPS.length);

  return (
    <>
      {!isCompact && (
        <SquareOneOverview
          puzzle={puzzle}
          state={state}
          view={step.view}
          markedIndices={markedIndices}
        />
      )}
      <Step key={step.name} step={step} {...stepProps} />
      <View style={styles.buttons}>
        <Button
          aria-label="Previous layer"
          icon="arrow-left"
          variant="secondary"
          style={styles.iconButton}
          onPress={() => selectStep(-1)}
        />
        <Button
          label="Next layer"
          variant="secondary"
          style={styles.wideButton}
          onPress={() => selectStep(1)}
        />
        {solveButton}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: SPACING.smallGap },
  iconButton: { gap: 0 },
  wideButton: { flexGrow: 1, flexShrink: 1 },
});
