import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from './AppText';
import Button from './Button';
import Dialog from './Dialog';

const DOUBLE_TAP_INTERVAL_MS = 300;

/**
 * Asks before a destructive action. The confirm button is covered at first, because it may appear
 * under the second tap of a double tap on the control that opened the dialog.
 */
export default function ConfirmDialog({ title, message, confirmLabel, onConfirm, onCancel }) {
  const [isCovered, setIsCovered] = useState(true);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsCovered(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return (
    <Dialog
      title={title}
      onClose={onCancel}
      actions={
        <>
          <View>
            <Button variant="destructive" label={confirmLabel} onPress={onConfirm} />
            {isCovered && <View collapsable={false} style={StyleSheet.absoluteFill} />}
          </View>
          <Button variant="text" label="Cancel" onPress={onCancel} />
        </>
      }
    >
      <AppText color="mutedText">{message}</AppText>
    </Dialog>
  );
}
