import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { SPACING, TOUCH_TARGET_SIZE } from '../theme/tokens';
import AppText from './AppText';
import Icon from './Icon';
import IconButton from './IconButton';
import Touchable from './Touchable';

/** The compact header. `children` are its icon buttons; `onPressTitle` makes the title a menu. */
export default function TopBar({ title, subtitle, onPressTitle, children }) {
  const navigation = useNavigation();
  const TitleContainer = onPressTitle ? Touchable : View;
  return (
    <View style={styles.bar}>
      <IconButton icon="chevron-left" label="Back" onPress={() => navigation.goBack()} />
      <TitleContainer
        style={styles.titleContainer}
        {...(onPressTitle && { onPress: onPressTitle })}
      >
        <View style={styles.titleRow}>
          <AppText role="heading" variant="title" numberOfLines={1} style={styles.title}>
            {title}
          </AppText>
          {onPressTitle && <Icon name="chevron-down" size={20} color="mutedText" />}
        </View>
        {subtitle && (
          <AppText variant="secondary" numberOfLines={1}>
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
