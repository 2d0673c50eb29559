import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Dialog from '../../components/Dialog';
import Notice from '../../components/Notice';
import { isUnfinishedDraft } from '../../store/documents/entry';
import { useAppStore } from '../../store/useAppStore';
import HoldHint from './HoldHint';
import { getPuzzleNoun } from './playerText';

/** Rules out a wrong hold, the usual cause of a mismatch, before the user gives up the solution. */
export default function MismatchDialog({ puzzle, state, onEdit, onClose }) {
  const noun = getPuzzleNoun(puzzle);
  const draft = useAppStore((store) => store.entry.drafts[puzzle.id]);
  return (
    <Dialog
      title={`Check your ${noun}`}
      onClose={onClose}
      actions={
        <>
          {draft && isUnfinishedDraft(draft) && (
            <Notice
              tone="warning"
              message={`Correcting replaces your unfinished ${puzzle.name} entry.`}
            />
          )}
          <Button label="Correct what is different" onPress={onEdit} />
          <Button variant="text" label="It matches now" onPress={onClose} />
        </>
      }
    >
      <HoldHint puzzle={puzzle} state={state} />
      <AppText color="mutedText">
        Still different? Start from what your {noun} should look like now, change what does not
        match, and get a new solution.
      </AppText>
    </Dialog>
  );
}
