import { Text } from 'react-native';
import { MAX_FONT_SCALE, TEXT_STYLES } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

const MUTED_VARIANTS = ['secondary', 'label'];

// Native text fitting scales the font but not `lineHeight`. On iOS, a frame that rounding leaves
// shorter than the line then never fits, and the font drops to 4 points.
function getFittingStyle({ lineHeight, ...fontStyle }) {
  return { ...fontStyle, minHeight: lineHeight, includeFontPadding: false };
}

/** `variant` is a key of TEXT_STYLES, and `color` a colour role of the theme. */
export default function AppText({ variant = 'body', color, align, style, ...textProps }) {
  const { colors } = useTheme();
  const colorRole = color ?? (MUTED_VARIANTS.includes(variant) ? 'mutedText' : 'text');
  const variantStyle = textProps.adjustsFontSizeToFit
    ? getFittingStyle(TEXT_STYLES[variant])
    : TEXT_STYLES[variant];
  return (
    <Text
      // Unlike View, a native Text ignores `aria-live`.
      accessibilityLiveRegion={textProps['aria-live']}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[variantStyle, { color: colors[colorRole], textAlign: align }, style]}
      {...textProps}
    />
  );
}
