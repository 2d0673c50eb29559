import { StyleSheet, TextInput, View } from 'react-native';
import { FONTS, MAX_FONT_SCALE, RADII, SPACING, TOUCH_TARGET_SIZE } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import AppText from './AppText';

export default function TextField({ label, error, style, ...inputProps }) {
  const { colors, isDark } = useTheme();
  const colorStyle = {
    color: colors.text,
    backgroundColor: colors.surfaceVariant,
    borderColor: error ? colors.error : colors.border,
  };
  return (
    <View style={styles.field}>
      <AppText variant="label">{label}</AppText>
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.mutedText}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        style={[styles.input, colorStyle, style]}
        {...inputProps}
      />
      {error ? (
        <AppText role="alert" variant="secondary" color="error">
          {error}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  input: {
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.gap,
    paddingVertical: 10,
    borderWidth: 1,
    borderRadius: RADII.iconButton,
    fontFamily: FONTS.regular,
    fontSize: 16,
  },
});
