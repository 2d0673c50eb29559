import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import { MAX_DENSE_FONT_SCALE, TOUCH_TARGET_SIZE } from '../../theme/tokens';

/** A small text button. `narrow` shows `shortLabel` on two lines, to fit beside the puzzle. */
export default function PlayerLink({
  label,
  shortLabel = label,
  icon,
  align = 'left',
  narrow,
  onPress,
}) {
  return (
    <Touchable aria-label={label} style={[styles.link, narrow && styles.narrow]} onPress={onPress}>
      {!narrow && <Icon name={icon} size={18} color="primary" />}
      <AppText
        variant="caption"
        color="primary"
        align={align}
        maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}
        style={styles.label}
      >
        {narrow ? shortLabel : label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  narrow: { maxWidth: 76 },
  label: { flexShrink: 1 },
});
