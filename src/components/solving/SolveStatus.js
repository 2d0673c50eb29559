import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import AppText from '../AppText';
import Button from '../Button';
import EmptyState from '../EmptyState';
import ProgressBar from '../ProgressBar';
import { useAnnouncement } from '../useAnnouncement';

const CONTENT_BY_STATUS = {
  solving: {
    icon: 'cube-scan',
    title: 'Finding a solution',
    message: 'The first solve of each kind of puzzle takes a little longer.',
  },
  failed: {
    icon: 'alert-circle-outline',
    title: 'The solver stopped',
    message: 'Something went wrong while solving. Your puzzle is still as you entered it.',
  },
  cancelled: {
    icon: 'stop-circle-outline',
    title: 'Solve cancelled',
    message: 'Your puzzle is still as you entered it.',
  },
};

/**
 * Shows an unfinished result of `useSolution`: progress with Cancel, or the reason it ended with
 * Retry. It fills the screen, under an optional `picture`, or is a single row with `compact`.
 */
export default function SolveStatus({ solving, picture, compact }) {
  const { colors } = useTheme();
  const { status, progress, cancel, retry } = solving;
  const content = CONTENT_BY_STATUS[status];
  useAnnouncement(content?.title ?? null);
  if (!content) return null;

  const isSolving = status === 'solving';
  const action = isSolving
    ? { label: 'Cancel', variant: 'secondary', onPress: cancel }
    : { label: 'Retry', icon: 'refresh', onPress: retry };
  const progressRow = isSolving && (
    <View style={styles.progressRow}>
      <ActivityIndicator aria-hidden color={colors.primary} />
      <ProgressBar label={content.title} fraction={progress} style={styles.flexible} />
    </View>
  );

  if (!compact) {
    return (
      <EmptyState {...content} picture={picture} actions={<Button {...action} />}>
        {progressRow}
      </EmptyState>
    );
  }
  return (
    <View style={styles.row}>
      <View style={styles.flexible}>
        <AppText
          aria-live="polite"
          variant="caption"
          color={status === 'failed' ? 'error' : 'mutedText'}
        >
          {content.title}
        </AppText>
        {progressRow}
      </View>
      <Button compact {...action} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  flexible: { flex: 1 },
  progressRow: {
    width: '100%',
    maxWidth: 320,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.smallGap,
    marginTop: 4,
  },
});
