import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Dialog from '../../components/Dialog';
import ScrambleDiagram from '../../components/timing/ScrambleDiagram';
import { useLayoutSize } from '../../components/useLayoutSize';
import { SPACING } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import ScrambleText from './ScrambleText';

const DIAGRAM_HEIGHT = 220;

/** The scramble's picture and moves, large enough to check a big puzzle against. */
export default function ScrambleDialog({ puzzle, scramble, onClose }) {
  const palette = usePalette(puzzle);
  const [size, handleLayout] = useLayoutSize();
  return (
    <Dialog title="Scramble" onClose={onClose}>
      <ScrambleDiagram puzzle={puzzle} state={scramble.state} height={DIAGRAM_HEIGHT} />
      <View style={styles.instructions} onLayout={handleLayout}>
        <AppText variant="label">Start from solved</AppText>
        <AppText>{puzzle.describeHold(puzzle.createSolvedState(), palette)}</AppText>
        {size && <ScrambleText scramble={scramble} width={size.width} height={Infinity} />}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({ instructions: { gap: SPACING.gap } });
