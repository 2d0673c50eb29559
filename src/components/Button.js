import { StyleSheet } from 'react-native';
import {
  MAX_DENSE_FONT_SCALE,
  MAX_FONT_SCALE,
  RADII,
  SPACING,
  TONES,
  TOUCH_TARGET_SIZE,
} from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const VARIANTS = {
  primary: TONES.selected,
  secondary: TONES.primary,
  destructive: TONES.error,
  text: { foreground: 'primary' },
};

/** `compact` lowers the button. `dense` keeps its label on one line when it shares a row. */
export default function Button({
  label,
  icon,
  variant = 'primary',
  compact,
  dense,
  style,
  ...props
}) {
  const { colors } = useTheme();
  const { foreground, background } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      style={[
        styles.button,
        compact && styles.compact,
        dense && styles.dense,
        { backgroundColor: colors[background] },
        style,
      ]}
      {...props}
    >
      {icon && <Icon name={icon} size={20} color={foreground} />}
      <AppText
        variant="strong"
        color={foreground}
        align="center"
        maxFontSizeMultiplier={dense ? MAX_DENSE_FONT_SCALE : MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.smallGap,
    paddingHorizontal: SPACING.card,
    paddingVertical: 4,
    borderRadius: RADII.card,
  },
  compact: { minHeight: TOUCH_TARGET_SIZE },
  dense: { paddingHorizontal: SPACING.smallGap },
  label: { flexShrink: 1 },
});
