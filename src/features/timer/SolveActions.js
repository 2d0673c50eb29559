import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import { SPACING } from '../../theme/tokens';
import PenaltyButton from './PenaltyButton';

const PENALTY_LABELS = { plus2: '+2', dnf: 'DNF' };

/** The controls for the latest solve, `entry`. Without one, only manual entry is offered. */
export default function SolveActions({
  entry,
  onPenaltyChange,
  onEditNote,
  onDelete,
  onEnterTime,
}) {
  if (!entry) {
    return (
      <View style={styles.row}>
        <Button
          compact
          variant="text"
          icon="keyboard-outline"
          label="Enter a time"
          onPress={onEnterTime}
        />
      </View>
    );
  }
  return (
    <View style={styles.row}>
      {Object.entries(PENALTY_LABELS).map(([penalty, label]) => (
        <PenaltyButton
          key={penalty}
          label={label}
          selected={entry.penalty === penalty}
          onPress={() => onPenaltyChange(entry.penalty === penalty ? 'none' : penalty)}
        />
      ))}
      <IconButton
        icon={entry.note ? 'note-text-outline' : 'note-edit-outline'}
        label={entry.note ? 'Edit note' : 'Add a note'}
        selected={Boolean(entry.note)}
        onPress={onEditNote}
      />
      <IconButton icon="trash-can-outline" label="Delete solve" onPress={onDelete} />
      <IconButton icon="keyboard-outline" label="Enter a time" onPress={onEnterTime} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.smallGap },
});
