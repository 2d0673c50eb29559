import { StyleSheet, Text, useWindowDimensions } from 'react-native';
import { FONTS, MAX_COLUMN_WIDTH, SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

const DEFAULT_SIZE = 96;
const FRACTION_SCALE = 0.66;
const DIGIT_WIDTH_RATIO = 0.66;
const LINE_HEIGHT_RATIO = 1.15;

/** A formatted time in large digits, with smaller hundredths. `color` is a colour role. */
export default function TimeDigits({ text, size = DEFAULT_SIZE, color }) {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const [wholePart, fraction = ''] = text.split(/(?=\.)/);
  const maxWidth = Math.min(width, MAX_COLUMN_WIDTH) - 2 * SPACING.screen;
  const digitCount = wholePart.length + fraction.length * FRACTION_SCALE;
  const fontSize = Math.min(size, Math.floor(maxWidth / (digitCount * DIGIT_WIDTH_RATIO)));
  const lineHeight = Math.round(size * LINE_HEIGHT_RATIO);
  return (
    <Text
      role="timer"
      allowFontScaling={false}
      style={[styles.digits, { fontSize, lineHeight, color: colors[color ?? 'text'] }]}
    >
      {wholePart}
      <Text style={{ fontSize: fontSize * FRACTION_SCALE, color: colors[color ?? 'mutedText'] }}>
        {fraction}
      </Text>
    </Text>
  );
}

const styles = StyleSheet.create({
  digits: {
    fontFamily: FONTS.bold,
    fontVariant: ['tabular-nums'],
    letterSpacing: -1,
    textAlign: 'center',
    userSelect: 'none',
  },
});
