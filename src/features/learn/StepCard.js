import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import IconButton from '../../components/IconButton';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useIsVeryCompact } from '../../components/useIsCompact';
import { useSafeHeight } from '../../components/useSafeHeight';
import { formatColorText } from '../../puzzles/palette';
import {
  MAX_DENSE_FONT_SCALE,
  MAX_FONT_SCALE,
  SPACING,
  TOUCH_TARGET_SIZE,
} from '../../theme/tokens';
import { formatStepPosition } from './lessons';
import StepText from './StepText';

// Not scaled by the font size, so that a larger system font never selects smaller text.
const MIN_FULL_TEXT_HEIGHT = 700;

/** The position, title and text of a lesson's step, and the way back to the previous one. */
export default function StepCard({ lesson, stepIndex, palette, onPrevious }) {
  const isShortScreen = useSafeHeight() < MIN_FULL_TEXT_HEIGHT;
  const maxHeaderScale = useIsVeryCompact() ? MAX_DENSE_FONT_SCALE : MAX_FONT_SCALE;
  const step = lesson.steps[stepIndex];
  const position = formatStepPosition(lesson, stepIndex);
  const title = formatColorText(step.title, palette);
  useAnnouncement(`${position}. ${title}`);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View collapsable={false} aria-live="polite" style={styles.titles}>
          <AppText variant="label" maxFontSizeMultiplier={maxHeaderScale}>
            {position}
          </AppText>
          <AppText
            role="heading"
            variant={isShortScreen ? 'strong' : 'title'}
            maxFontSizeMultiplier={maxHeaderScale}
          >
            {title}
          </AppText>
        </View>
        {stepIndex > 0 && (
          <IconButton
            plain
            icon="arrow-left"
            label="Previous step"
            color="primary"
            onPress={onPrevious}
          />
        )}
      </View>
      <StepText
        key={stepIndex}
        template={step.text}
        palette={palette}
        variant={isShortScreen ? 'secondary' : 'body'}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1, padding: 0, paddingTop: 6 },
  header: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.card,
    paddingRight: 4,
  },
  titles: { flex: 1 },
});
