import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Dialog from '../../components/Dialog';
import IconButton from '../../components/IconButton';
import Notice from '../../components/Notice';
import SegmentedControl from '../../components/SegmentedControl';
import TextField from '../../components/TextField';
import ScrambleDiagram from '../../components/timing/ScrambleDiagram';
import { getPuzzle } from '../../puzzles/catalog';
import { formatCount } from '../../puzzles/text';
import { useAppStore } from '../../store/useAppStore';
import { SPACING } from '../../theme/tokens';
import { formatEntry } from '../../times/results';
import { MAX_NOTE_LENGTH } from '../../times/timeEntry';
import { getScrambleState } from './scrambleState';
import { formatDayAndTime } from './timeRows';

const DIAGRAM_HEIGHT = 130;
const PENALTY_OPTIONS = [
  { value: 'none', label: 'No penalty' },
  { value: 'plus2', label: '+2' },
  { value: 'dnf', label: 'DNF' },
];

/** Shows and edits one entry. The note is saved when its field or the dialog is left. */
export default function TimeDialog({ entry, today, onDelete, onShowSolution, onClose }) {
  const updateTime = useAppStore((store) => store.updateTime);
  const session = useAppStore((store) => store.sessions.find(({ id }) => id === entry.sessionId));
  const savedNote = entry.note ?? '';
  const [note, setNote] = useState(savedNote);
  const puzzle = getPuzzle(entry.puzzleId);
  const state = useMemo(() => getScrambleState(puzzle, entry.scramble), [puzzle, entry.scramble]);
  const details = [
    formatDayAndTime(new Date(entry.createdAt), today),
    session?.name ?? 'Free play',
    entry.turnCount !== undefined && formatCount(entry.turnCount, 'turn'),
  ];

  function saveNote() {
    if (note !== savedNote) updateTime(entry.id, { note });
  }

  function closeDialog() {
    saveNote();
    onClose();
  }

  function showSolution() {
    saveNote();
    onShowSolution(state);
  }

  const actions = (
    <View style={styles.actions}>
      <IconButton
        icon="trash-can-outline"
        label="Delete solve"
        color="error"
        onPress={() => onDelete({ ...entry, note })}
      />
      <Button
        compact
        label="Show a solution"
        disabled={!state}
        style={styles.mainAction}
        onPress={showSolution}
      />
    </View>
  );

  return (
    <Dialog title={formatEntry(entry)} actions={actions} onClose={closeDialog}>
      <AppText variant="secondary" style={styles.details}>
        {details.filter(Boolean).join(' · ')}
      </AppText>
      <SegmentedControl
        label="Penalty"
        options={PENALTY_OPTIONS}
        value={entry.penalty}
        onChange={(penalty) => updateTime(entry.id, { penalty })}
      />
      <TextField
        label="Note"
        placeholder="Add a note"
        returnKeyType="done"
        maxLength={Math.max(MAX_NOTE_LENGTH, savedNote.length)}
        value={note}
        onChangeText={setNote}
        onBlur={saveNote}
      />
      {entry.scramble.trim() !== '' && (
        <AppText selectable variant="notation">
          {entry.scramble.trim()}
        </AppText>
      )}
      {state ? (
        <ScrambleDiagram puzzle={puzzle} state={state} height={DIAGRAM_HEIGHT} />
      ) : (
        <Notice
          tone="neutral"
          message={
            entry.scramble.trim() === ''
              ? 'No scramble was saved with this solve.'
              : `This is not ${puzzle.name} notation that Quarterturn can read, so it has no picture or solution.`
          }
        />
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  details: { marginBottom: -4 },
  actions: { flexDirection: 'row', gap: SPACING.smallGap },
  mainAction: { flex: 1 },
});
