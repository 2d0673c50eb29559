import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Dialog from '../../../components/Dialog';
import Notice from '../../../components/Notice';
import PuzzleDiagram from '../../../components/PuzzleDiagram';
import { useIsCompact } from '../../../components/useIsCompact';
import { usePalette } from '../../../theme/usePalette';

const DIAGRAM_SIZES = {
  regular: { width: 280, height: 200 },
  compact: { width: 250, height: 140 },
};

/** Explains why `state` cannot be solved, and offers the fix when there is exactly one. */
export default function ProblemDialog({ puzzle, state, problem, onApplyFix, onReview }) {
  const palette = usePalette(puzzle);
  const isCompact = useIsCompact();
  const fix = useMemo(() => puzzle.suggestFix(state, palette), [puzzle, state, palette]);
  const { stickerIndices } = fix ?? problem;
  return (
    <Dialog
      title={problem.isIncomplete ? 'Not finished yet' : 'Something isn’t right'}
      onClose={() => onReview(stickerIndices)}
      actions={
        <>
          {fix && <Button label="Apply this fix" onPress={() => onApplyFix(fix)} />}
          <Button
            label={problem.isIncomplete ? 'Carry on' : 'Check my entry'}
            variant={fix ? 'secondary' : 'primary'}
            onPress={() => onReview(stickerIndices)}
          />
        </>
      }
    >
      {problem.messages.map((message) => (
        <AppText key={message} role="alert">
          {message}
        </AppText>
      ))}
      {fix && <Notice message={fix.message} />}
      <View style={styles.diagram}>
        <PuzzleDiagram
          puzzle={puzzle}
          state={state}
          markedIndices={stickerIndices}
          {...DIAGRAM_SIZES[isCompact ? 'compact' : 'regular']}
        />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({ diagram: { alignItems: 'center' } });
