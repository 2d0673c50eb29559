import { useState } from 'react';
import { ScrollView, StyleSheet, Text, View } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import { useLayoutSize } from '../../components/useLayoutSize';
import { FONTS, RADII, SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { splitStepText } from './lessons';

const BOTTOM_PADDING = SPACING.gap;

/** A step's text. It scrolls when it does not fit, and a chevron shows while more lies below. */
export default function StepText({ template, palette, variant }) {
  const { colors } = useTheme();
  const [viewportSize, handleLayout] = useLayoutSize();
  const [contentHeight, setContentHeight] = useState(0);
  const [scrollY, setScrollY] = useState(0);
  const hasTextBelow =
    viewportSize !== null && scrollY + viewportSize.height < contentHeight - BOTTOM_PADDING;

  return (
    <>
      <ScrollView
        testID="step-text"
        alwaysBounceVertical={false}
        scrollEventThrottle={50}
        style={styles.scrollView}
        contentContainerStyle={styles.content}
        onLayout={handleLayout}
        onContentSizeChange={(_, height) => setContentHeight(height)}
        onScroll={({ nativeEvent }) => setScrollY(nativeEvent.contentOffset.y)}
      >
        <AppText variant={variant} color="text">
          {splitStepText(template, palette).map(({ text, isNotation }, index) => (
            <Text key={index} style={isNotation && [styles.notation, { color: colors.primary }]}>
              {text}
            </Text>
          ))}
        </AppText>
      </ScrollView>
      {hasTextBelow && (
        <View testID="more-text" style={[styles.chevron, { backgroundColor: colors.primary }]}>
          <Icon name="chevron-down" size={14} color="onPrimary" />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0 },
  content: { paddingHorizontal: SPACING.card, paddingBottom: BOTTOM_PADDING },
  notation: { fontFamily: FONTS.notation },
  chevron: {
    position: 'absolute',
    bottom: -SPACING.smallGap,
    alignSelf: 'center',
    paddingHorizontal: SPACING.smallGap,
    borderRadius: RADII.pill,
    pointerEvents: 'none',
  },
});
