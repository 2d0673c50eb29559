import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Dialog from '../../components/Dialog';
import HoldHint from './HoldHint';
import { getPuzzleNoun } from './playerText';

/** Rules out a wrong hold, the usual cause of a mismatch, before the user gives up the solution. */
export default function MismatchDialog({ puzzle, state, onEdit, onClose }) {
  const noun = getPuzzleNoun(puzzle);
  return (
    <Dialog
      title={`Check your ${noun}`}
      onClose={onClose}
      actions={
        <>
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
