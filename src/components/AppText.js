import { Text } from 'react-native';
import { MAX_FONT_SCALE, TEXT_STYLES } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

const MUTED_VARIANTS = ['secondary', 'label'];

/** `variant` is a key of TEXT_STYLES, and `color` a colour role of the theme. */
export default function AppText({ variant = 'body', color, align, style, ...textProps }) {
  const { colors } = useTheme();
  const colorRole = color ?? (MUTED_VARIANTS.includes(variant) ? 'mutedText' : 'text');
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[TEXT_STYLES[variant], { color: colors[colorRole], textAlign: align }, style]}
      {...textProps}
    />
  );
}
