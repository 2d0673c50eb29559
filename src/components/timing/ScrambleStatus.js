import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import AppText from '../AppText';
import Notice from '../Notice';

/** Stands in for a `scramble` that has no moves, because it is pending or has failed. */
export default function ScrambleStatus({ scramble }) {
  const { colors } = useTheme();

  if (scramble.hasFailed) {
    return (
      <Notice
        tone="error"
        message="A scramble could not be made."
        actionLabel="Retry"
        onAction={scramble.advance}
      />
    );
  }
  return (
    <View style={styles.waiting}>
      <ActivityIndicator aria-hidden color={colors.mutedText} />
      <AppText color="mutedText">Making a scramble…</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  waiting: {
    height: 56,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.smallGap,
  },
});
