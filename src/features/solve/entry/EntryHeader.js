import { useWindowDimensions } from 'react-native';
import IconButton from '../../../components/IconButton';
import TopBar from '../../../components/TopBar';
import { EDITORS } from './editors';

const MIN_WIDTH_FOR_FULL_TITLE = 370;

/** With nothing to undo, `onShowEarlier` takes the position of Undo. */
export default function EntryHeader({
  puzzle,
  faceIndex,
  canUndo,
  canClear,
  onScan,
  onUndo,
  onShowEarlier,
  onClear,
}) {
  const { width, fontScale } = useWindowDimensions();
  const { title, describeStep } = EDITORS[puzzle.inputKind];
  const step = describeStep(puzzle, faceIndex);
  const titles =
    width / fontScale < MIN_WIDTH_FOR_FULL_TITLE
      ? { title: puzzle.name, subtitle: step }
      : { title: puzzle.entryTitle ?? title, subtitle: `${puzzle.name} · ${step.toLowerCase()}` };
  return (
    <TopBar {...titles}>
      {onScan && <IconButton icon="camera-outline" label="Scan with camera" onPress={onScan} />}
      {!canUndo && onShowEarlier ? (
        <IconButton icon="history" label="Earlier entries" onPress={onShowEarlier} />
      ) : (
        <IconButton icon="undo" label="Undo" disabled={!canUndo} onPress={onUndo} />
      )}
      <IconButton icon="eraser" label="Clear" disabled={!canClear} onPress={onClear} />
    </TopBar>
  );
}
