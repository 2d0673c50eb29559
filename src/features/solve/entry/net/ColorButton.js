import { StyleSheet, View } from 'react-native';
import AppText from '../../../../components/AppText';
import Touchable from '../../../../components/Touchable';
import { getGlyphColor } from '../../../../rendering/stickerColors';
import { useAppStore } from '../../../../store/useAppStore';
import { MAX_DENSE_FONT_SCALE, RADII } from '../../../../theme/tokens';
import { useTheme } from '../../../../theme/useTheme';
import HeightSymbol from './heights/HeightSymbol';

function getCountColorRole(count, expectedCount) {
  if (count > expectedCount) return 'error';
  return count === expectedCount ? 'success' : 'mutedText';
}

/** One colour or height of the palette, over the number of stickers that have it. */
export default function ColorButton({
  puzzle,
  color,
  count,
  expectedCount,
  isSelected,
  isCompact,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const showLetters = useAppStore((store) => store.settings.showLetters);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${color.name}, ${count} of ${expectedCount}`}
      style={[styles.button, style]}
      {...touchableProps}
    >
      <View
        style={[
          styles.ring,
          isCompact ? styles.compactRing : styles.regularRing,
          isCompact && puzzle.hasHeights && styles.compactHeightRing,
          { borderColor: isSelected ? colors.text : 'transparent' },
        ]}
      >
        <View style={[styles.swatch, { backgroundColor: color.hex, borderColor: colors.border }]}>
          {puzzle.hasHeights && (
            <HeightSymbol puzzle={puzzle} tile={color} size={isCompact ? 29 : 35} />
          )}
          {showLetters && !puzzle.hasHeights && (
            <AppText
              variant="caption"
              allowFontScaling={false}
              style={{ color: getGlyphColor(color.hex) }}
            >
              {color.letter}
            </AppText>
          )}
        </View>
      </View>
      <AppText
        variant="caption"
        color={getCountColorRole(count, expectedCount)}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}
        style={[styles.count, isCompact && styles.compactCount]}
      >
        {count}/{expectedCount}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center' },
  ring: { padding: 2, borderWidth: 2, borderRadius: RADII.card },
  regularRing: { width: 50, height: 50 },
  compactRing: { width: 44, height: 31 },
  compactHeightRing: { height: 42 },
  swatch: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADII.token,
  },
  count: { fontVariant: ['tabular-nums'] },
  compactCount: { fontSize: 11, lineHeight: 14 },
});
