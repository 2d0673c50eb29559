import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { usePalette } from '../../theme/usePalette';
import { computeInstructionLayout } from './instructionLayout';
import { listMoveLabels } from './playerText';

/** Returns the `sentences` and `labels` of every move of `timeline`, and the `layout` they fit. */
export function useInstructions(timeline) {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const palette = usePalette(timeline.puzzle);
  return useMemo(() => {
    const { puzzle, moves, states } = timeline;
    const sentences = moves.map((move, index) =>
      puzzle.describeMove(move, { state: states[index], palette }),
    );
    const labels = listMoveLabels(timeline, palette);
    const layout = computeInstructionLayout({ moves, sentences, labels, windowWidth, fontScale });
    return { sentences, labels, layout };
  }, [timeline, palette, windowWidth, fontScale]);
}
