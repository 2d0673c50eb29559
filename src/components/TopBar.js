import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { MAX_DENSE_FONT_SCALE, MAX_FONT_SCALE, SPACING, TOUCH_TARGET_SIZE } from '../theme/tokens';
import AppText from './AppText';
import Icon from './Icon';
import IconButton from './IconButton';
import Touchable from './Touchable';

// Below this window width, only a short title fits beside two buttons at its full size.
const NARROW_WINDOW_WIDTH = 360;
const MAX_SHORT_TITLE_LENGTH = 11;

/** The compact header. `children` are its icon buttons; `onPressTitle` makes the title a menu. */
export default function TopBar({ title, subtitle, onPressTitle, children }) {
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  const isNarrow = width < NARROW_WINDOW_WIDTH;
  const isTight = isNarrow && title.length > MAX_SHORT_TITLE_LENGTH;
  // A text that does not fit shrinks. The lower limit keeps the subtitle from outgrowing the title.
  const fittingProps = {
    numberOfLines: 1,
    adjustsFontSizeToFit: true,
    maxFontSizeMultiplier: isNarrow ? MAX_DENSE_FONT_SCALE : MAX_FONT_SCALE,
  };
  const TitleContainer = onPressTitle ? Touchable : View;
  return (
    <View style={styles.bar}>
      <IconButton icon="chevron-left" label="Back" onPress={() => navigation.goBack()} />
      <TitleContainer
        style={styles.titleContainer}
        {...(onPressTitle && { onPress: onPressTitle })}
      >
        <View style={styles.titleRow}>
          <AppText
            role="heading"
            variant={isTight ? 'strong' : 'title'}
            {...fittingProps}
            style={styles.title}
          >
            {title}
          </AppText>
          {onPressTitle && <Icon name="chevron-down" size={20} color="mutedText" />}
        </View>
        {Boolean(subtitle) && (
          <AppText variant="secondary" {...fittingProps}>
            {subtitle}
          </AppText>
        )}
      </TitleContainer>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: SPACING.smallGap },
  titleContainer: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    marginLeft: 4,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  title: { flexShrink: 1 },
});
