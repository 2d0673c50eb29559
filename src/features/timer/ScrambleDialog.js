import AppText from '../../components/AppText';
import Dialog from '../../components/Dialog';
import ScrambleDiagram from '../../components/timing/ScrambleDiagram';
import { usePalette } from '../../theme/usePalette';

const DIAGRAM_HEIGHT = 220;

/** The scramble's picture, large enough to check a big puzzle against. */
export default function ScrambleDialog({ puzzle, scramble, onClose }) {
  const palette = usePalette(puzzle);
  return (
    <Dialog title="Scramble" onClose={onClose}>
      <ScrambleDiagram puzzle={puzzle} state={scramble.state} height={DIAGRAM_HEIGHT} />
      <AppText variant="label">Start from solved</AppText>
      <AppText>{puzzle.describeHold(puzzle.createSolvedState(), palette)}</AppText>
      <AppText variant="notation">{scramble.moves.join(' ')}</AppText>
    </Dialog>
  );
}
