import { ActivityIndicator, StyleSheet } from 'react-native';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import ProgressBar from '../../components/ProgressBar';
import { SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

/** The spinner is a native view, so it keeps turning while one long call holds the JS thread. */
export default function TaskProgress({ title, fraction, onCancel }) {
  const { colors } = useTheme();
  return (
    <EmptyState
      picture={<ActivityIndicator aria-hidden size="large" color={colors.primary} />}
      title={title}
      message="If you cancel, your data stays as it was."
    >
      <ProgressBar label={title} fraction={fraction} style={styles.progressBar} />
      {/* Not in `actions`, where the second tap of a double tap on Import would press it. */}
      <Button compact variant="text" label="Cancel" onPress={onCancel} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  progressBar: { width: '100%', maxWidth: 280, marginTop: SPACING.smallGap },
});
