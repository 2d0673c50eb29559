import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Dialog from '../../components/Dialog';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import SegmentedControl from '../../components/SegmentedControl';
import NoteDialog from '../../components/timing/NoteDialog';
import ScrambleDiagram from '../../components/timing/ScrambleDiagram';
import { getPuzzle } from '../../puzzles/catalog';
import { formatCount } from '../../puzzles/text';
import { useAppStore } from '../../store/useAppStore';
import { SPACING } from '../../theme/tokens';
import { formatEntry } from '../../times/results';
import { getScrambleState } from './scrambleState';
import { formatDayAndTime } from './timeRows';

const DIAGRAM_HEIGHT = 130;
const PENALTY_OPTIONS = [
  { value: 'none', label: 'No penalty' },
  { value: 'plus2', label: '+2' },
  { value: 'dnf', label: 'DNF' },
];

/** Shows and edits one entry. It must be inside a DialogWindow, which its NoteDialog shares. */
export default function TimeDialog({ entry, today, onDelete, onShowSolution, onClose }) {
  const updateTime = useAppStore((store) => store.updateTime);
  const session = useAppStore((store) => store.sessions.find(({ id }) => id === entry.sessionId));
  const [isEditingNote, setIsEditingNote] = useState(false);
  const scramble = entry.scramble.trim();
  const puzzle = getPuzzle(entry.puzzleId);
  const state = useMemo(() => getScrambleState(puzzle, scramble), [puzzle, scramble]);
  const details = [
    formatDayAndTime(new Date(entry.createdAt), today),
    session?.name ?? 'Free play',
    entry.turnCount !== undefined && formatCount(entry.turnCount, 'turn'),
  ];

  if (isEditingNote) return <NoteDialog entry={entry} onClose={() => setIsEditingNote(false)} />;

  const actions = (
    <View style={styles.actions}>
      <IconButton
        icon="trash-can-outline"
        label="Delete solve"
        color="error"
        onPress={() => onDelete(entry)}
      />
      <Button
        compact
        label="Show a solution"
        disabled={!state}
        style={styles.mainAction}
        onPress={() => onShowSolution(state)}
      />
    </View>
  );

  return (
    <Dialog title={formatEntry(entry)} actions={actions} onClose={onClose}>
      <AppText variant="secondary" style={styles.details}>
        {details.filter(Boolean).join(' · ')}
      </AppText>
      <SegmentedControl
        label="Penalty"
        options={PENALTY_OPTIONS}
        value={entry.penalty}
        onChange={(penalty) => updateTime(entry.id, { penalty })}
      />
      <ListRow
        icon={entry.note ? 'note-text-outline' : 'note-edit-outline'}
        label={entry.note || 'Add a note'}
        color={entry.note ? undefined : 'primary'}
        onPress={() => setIsEditingNote(true)}
      />
      {scramble !== '' && (
        <AppText selectable variant="notation">
          {scramble}
        </AppText>
      )}
      {state ? (
        <ScrambleDiagram puzzle={puzzle} state={state} height={DIAGRAM_HEIGHT} />
      ) : (
        <Notice
          tone="neutral"
          message={
            scramble === ''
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
