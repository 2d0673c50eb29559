import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import AppText from '../../components/AppText';
import Notice from '../../components/Notice';
import { MAX_FONT_SCALE, SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { layOutScramble } from './scrambleLayout';

const FONT_SIZE = 19;

/** Shows a result of `useScramble` within `width` by `height`. */
export default function ScrambleText({ scramble, width, height }) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();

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
  if (!scramble.moves) {
    return (
      <View style={styles.waiting}>
        <ActivityIndicator aria-hidden color={colors.mutedText} />
        <AppText color="mutedText">Making a scramble…</AppText>
      </View>
    );
  }
  const maxFontSize = FONT_SIZE * Math.min(fontScale, MAX_FONT_SCALE);
  const { lines, ...fontStyle } = layOutScramble(scramble.moves, { width, height, maxFontSize });
  return (
    <AppText
      testID="scramble"
      variant="notation"
      align="center"
      allowFontScaling={false}
      style={fontStyle}
    >
      {lines.join('\n')}
    </AppText>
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
