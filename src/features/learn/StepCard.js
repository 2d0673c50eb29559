import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import IconButton from '../../components/IconButton';
import { useSafeHeight } from '../../components/useSafeHeight';
import { formatColorText } from '../../puzzles/palette';
import { FONTS, SPACING, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { splitStepText } from './lessons';

const MIN_FULL_TEXT_HEIGHT = 700;

/** A step's title and text. The text scrolls when the screen leaves too little room for it. */
export default function StepCard({ step, stepIndex, stepCount, palette, onPrevious }) {
  const scrollViewRef = useRef(null);
  const isShortScreen = useSafeHeight() < MIN_FULL_TEXT_HEIGHT;
  const textVariant = isShortScreen ? 'secondary' : 'body';

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View collapsable={false} aria-live="polite" style={styles.titles}>
          <AppText variant="label">{`Step ${stepIndex + 1} of ${stepCount}`}</AppText>
          <AppText role="heading" variant={isShortScreen ? 'strong' : 'title'}>
            {formatColorText(step.title, palette)}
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
      <ScrollView
        key={stepIndex}
        ref={scrollViewRef}
        persistentScrollbar
        alwaysBounceVertical={false}
        style={styles.scrollView}
        contentContainerStyle={styles.text}
        onContentSizeChange={() => scrollViewRef.current?.flashScrollIndicators()}
      >
        <AppText variant={textVariant} color="text">
          {splitStepText(step.text, palette).map(({ text, isNotation }, index) =>
            isNotation ? (
              <AppText key={index} variant={textVariant} color="primary" style={styles.notation}>
                {text}
              </AppText>
            ) : (
              text
            ),
          )}
        </AppText>
      </ScrollView>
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
  scrollView: { flexGrow: 0 },
  text: { paddingHorizontal: SPACING.card, paddingBottom: SPACING.gap },
  notation: { fontFamily: FONTS.notation },
});
