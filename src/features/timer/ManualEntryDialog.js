import { Platform } from 'react-native';
import { MAX_SOLVE_MS, parseTime } from '../../times/results';
import TextDialog from './TextDialog';

export const TOO_LONG_MESSAGE = 'A solve over 24 hours cannot be saved.';
const MIN_SOLVE_MS = 10;

function getError(text) {
  const ms = parseTime(text);
  if (ms === null || ms < MIN_SOLVE_MS) return 'Enter a time such as 12.34 or 1:02.50.';
  return ms > MAX_SOLVE_MS ? TOO_LONG_MESSAGE : null;
}

/** `onSave` receives milliseconds. */
export default function ManualEntryDialog({ onSave, onClose }) {
  return (
    <TextDialog
      title="Enter a time"
      label="Time"
      placeholder="12.34 or 1:02.50"
      // The numeric keypads have no colon. These two keyboards show digits and punctuation.
      keyboardType={Platform.select({
        ios: 'numbers-and-punctuation',
        android: 'visible-password',
      })}
      autoCorrect={false}
      maxLength={12}
      getError={getError}
      onSave={(text) => onSave(parseTime(text))}
      onClose={onClose}
    />
  );
}
