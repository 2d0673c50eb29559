import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useAppStore } from '../../store/useAppStore';
import { formatEntry } from '../../times/results';
import Button from '../Button';
import Dialog from '../Dialog';
import TextField from '../TextField';

const MAX_NOTE_LENGTH = 500;

/** Edits the note of a time `entry`. Every way of closing the dialog saves it. */
export default function NoteDialog({ entry, onClose }) {
  const updateTime = useAppStore((store) => store.updateTime);
  const savedNote = entry.note ?? '';
  const [note, setNote] = useState(savedNote);

  function saveNote() {
    if (note !== savedNote) updateTime(entry.id, { note: note.trim() });
    onClose();
  }

  return (
    <Dialog
      title={formatEntry(entry)}
      actions={<Button label="Save" onPress={saveNote} />}
      onClose={saveNote}
    >
      <TextField
        autoFocus
        multiline
        label="Note"
        placeholder="PLL skip, easy cross…"
        // An imported note can be longer than a typed one.
        maxLength={Math.max(MAX_NOTE_LENGTH, savedNote.length)}
        value={note}
        style={styles.input}
        onChangeText={setNote}
      />
    </Dialog>
  );
}

// At this height the whole dialog fits above the keyboard of a 568 pt screen.
const styles = StyleSheet.create({ input: { height: 88, textAlignVertical: 'top' } });
