import { StyleSheet, Text, View } from 'react-native';
import Icon from '../../../../components/Icon';
import { getGlyphColor } from '../../../../rendering/stickerColors';
import { useAppStore } from '../../../../store/useAppStore';
import { FONTS, LIGHT_COLORS } from '../../../../theme/tokens';
import ScreenReaderTarget from '../ScreenReaderTarget';
import HeightSymbol from './heights/HeightSymbol';

const MAX_SYMBOL_SIZE = 24;
const MAX_HEIGHT_SYMBOL_SIZE = 72;

/**
 * Lies over a sticker, with its letter or height and its warning mark. A screen reader calls
 * `onActivate`. `color` is a palette entry, undefined while blank.
 */
export default function StickerLabel({ puzzle, sticker, name, color, isMarked, onActivate }) {
  const showLetters = useAppStore((store) => store.settings.showLetters);
  const { index, center, inradius, squareSize } = sticker;
  const hasHeight = puzzle.hasHeights && color !== undefined;
  const hasLetter = showLetters && color !== undefined && !hasHeight;
  const symbolSize = Math.min(
    inradius * ((hasLetter || hasHeight) && isMarked ? 0.7 : 0.95),
    MAX_SYMBOL_SIZE,
  );
  return (
    <ScreenReaderTarget
      testID={`sticker-${index}`}
      aria-label={`${name}, ${color?.name ?? 'blank'}${isMarked ? ', needs checking' : ''}`}
      center={center}
      size={squareSize}
      style={styles.label}
      onActivate={onActivate}
    >
      {hasHeight && (
        <HeightSymbol
          puzzle={puzzle}
          tile={color}
          size={Math.min(1.15 * inradius, MAX_HEIGHT_SYMBOL_SIZE)}
        />
      )}
      {hasLetter && (
        <Text
          allowFontScaling={false}
          selectable={false}
          style={[styles.letter, { fontSize: symbolSize, color: getGlyphColor(color.hex) }]}
        >
          {color.letter}
        </Text>
      )}
      {isMarked && color && (
        <View style={[styles.mark, hasHeight && styles.cornerMark]}>
          <Icon name="alert-circle" size={symbolSize} color={LIGHT_COLORS.text} />
        </View>
      )}
    </ScreenReaderTarget>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 2 },
  letter: { fontFamily: FONTS.bold },
  mark: { borderRadius: MAX_SYMBOL_SIZE, backgroundColor: LIGHT_COLORS.surface },
  cornerMark: { position: 'absolute', top: '10%', right: '10%' },
});
