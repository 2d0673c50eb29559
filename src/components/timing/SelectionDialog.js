import { useState } from 'react';
import { listPuzzles } from '../../puzzles/catalog';
import Dialog from '../Dialog';
import PuzzleGrid from '../PuzzleGrid';
import SegmentedControl from '../SegmentedControl';

const TABS = [
  { value: 'puzzle', label: 'Puzzle' },
  { value: 'session', label: 'Session' },
];

/** Chooses a puzzle, or one of its sessions. `children` is the content of the Session tab. */
export default function SelectionDialog({
  puzzleId,
  initialTab = 'puzzle',
  onSelectPuzzle,
  onClose,
  children,
}) {
  const [tab, setTab] = useState(initialTab);
  return (
    <Dialog title="Puzzle and session" onClose={onClose}>
      <SegmentedControl label="Choose" options={TABS} value={tab} onChange={setTab} />
      {tab === 'puzzle' ? (
        <PuzzleGrid
          puzzles={listPuzzles()}
          selectedId={puzzleId}
          iconSize={48}
          onSelect={onSelectPuzzle}
        />
      ) : (
        children
      )}
    </Dialog>
  );
}
