import { View } from 'react-native';
import AppText from './AppText';
import Button from './Button';
import Dialog from './Dialog';
import DoubleTapCover from './DoubleTapCover';

/** Asks before a destructive action. */
export default function ConfirmDialog({ title, message, confirmLabel, onConfirm, onCancel }) {
  return (
    <Dialog
      title={title}
      onClose={onCancel}
      actions={
        <>
          <View>
            <Button variant="destructive" label={confirmLabel} onPress={onConfirm} />
            <DoubleTapCover />
          </View>
          <Button variant="text" label="Cancel" onPress={onCancel} />
        </>
      }
    >
      <AppText color="mutedText">{message}</AppText>
    </Dialog>
  );
}
