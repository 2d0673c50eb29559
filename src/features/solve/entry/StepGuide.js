import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { useIsCompact, useIsVeryCompact } from '../../../components/useIsCompact';
import { MAX_DENSE_FONT_SCALE, MAX_FONT_SCALE } from '../../../theme/tokens';

/** How to hold the puzzle for a step of an editor, over a hint on what to do. */
export default function StepGuide({ hold, hint, style }) {
  const isCompact = useIsCompact();
  const maxFontScale = useIsVeryCompact() ? MAX_DENSE_FONT_SCALE : MAX_FONT_SCALE;
  useAnnouncement(`${hold}. ${hint}`);
  return (
    <View accessible aria-live="polite" style={[styles.guide, style]}>
      <AppText variant={isCompact ? 'caption' : 'strong'} maxFontSizeMultiplier={maxFontScale}>
        {hold}
      </AppText>
      <AppText variant="secondary" maxFontSizeMultiplier={maxFontScale}>
        {hint}
      </AppText>
    </View>
  );
}

// Three lines are reserved, so that the editor below keeps its size when the text changes.
const styles = StyleSheet.create({ guide: { minHeight: 54, justifyContent: 'center' } });
