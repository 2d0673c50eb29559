import { useState } from 'react';
import Button from '../../components/Button';
import Dialog from '../../components/Dialog';
import TextField from '../../components/TextField';

/**
 * Asks for one text. `getError(text)` returns a message if the trimmed text cannot be saved.
 * Other props go to the TextField.
 */
export default function TextDialog({
  title,
  initialText = '',
  getError = () => null,
  onSave,
  onClose,
  ...fieldProps
}) {
  const [text, setText] = useState(initialText);
  const [error, setError] = useState(null);

  function changeText(newText) {
    setText(newText);
    setError(null);
  }

  function saveText() {
    const newError = getError(text.trim());
    setError(newError);
    if (newError) return;
    onSave(text.trim());
    onClose();
  }

  return (
    <Dialog
      title={title}
      closesOnBackdrop={text === initialText}
      actions={<Button label="Save" onPress={saveText} />}
      onClose={onClose}
    >
      <TextField
        autoFocus
        returnKeyType="done"
        value={text}
        error={error}
        onChangeText={changeText}
        onSubmitEditing={saveText}
        {...fieldProps}
      />
    </Dialog>
  );
}
