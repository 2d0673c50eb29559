import Button from '../../components/Button';
import Dialog from '../../components/Dialog';
import PuzzleGrid from '../../components/PuzzleGrid';
import { listPuzzles } from '../../puzzles/catalog';

/** `onChoose` receives `{ puzzleId }` or `{ isExcluded: true }`. */
export default function SessionChoiceDialog({ session, onChoose, onClose }) {
  return (
    <Dialog
      title={`Puzzle for “${session.name}”`}
      onClose={onClose}
      actions={
        <Button
          variant="secondary"
          label="Leave this session out"
          onPress={() => onChoose({ isExcluded: true })}
        />
      }
    >
      <PuzzleGrid
        puzzles={listPuzzles()}
        selectedId={session.isExcluded ? null : session.puzzleId}
        iconSize={48}
        onSelect={(puzzleId) => onChoose({ puzzleId })}
      />
    </Dialog>
  );
}
