import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING, TOUCH_TARGET_SIZE } from '../theme/tokens';
import AppText from './AppText';
import Icon from './Icon';
import IconButton from './IconButton';
import Touchable from './Touchable';

// Below this window width, only a short title fits beside two buttons at its full size.
const NARROW_WINDOW_WIDTH = 360;
const MAX_SHORT_TITLE_LENGTH = 11;
// A text that still does not fit, as with a large system font, shrinks.
const ONE_LINE_PROPS = { numberOfLines: 1, adjustsFontSizeToFit: true };

/** The compact header. `children` are its icon buttons; `onPressTitle` makes the title a menu. */
export default function TopBar({ title, subtitle, onPressTitle, children }) {
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  const isTight = width < NARROW_WINDOW_WIDTH && title.length > MAX_SHORT_TITLE_LENGTH;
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
            {...ONE_LINE_PROPS}
            style={styles.title}
          >
            {title}
          </AppText>
          {onPressTitle && <Icon name="chevron-down" size={20} color="mutedText" />}
        </View>
        {Boolean(subtitle) && (
          <AppText variant="secondary" {...ONE_LINE_PROPS}>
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
