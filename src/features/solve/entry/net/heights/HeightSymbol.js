import { StyleSheet, Text, View } from 'react-native';
import { getGlyphColor } from '../../../../../rendering/stickerColors';
import { FONTS } from '../../../../../theme/tokens';
import HeightBlock from './HeightBlock';

const MIN_FONT_SIZE = 12;

/** The block and the number of the palette entry `tile`, for a background of its `hex`. */
export default function HeightSymbol({ puzzle, tile, size }) {
  const fontSize = Math.max(MIN_FONT_SIZE, 0.42 * size);
  return (
    <View style={[styles.symbol, { gap: 0.08 * size }]}>
      <HeightBlock puzzle={puzzle} tile={tile} size={size} />
      <Text
        allowFontScaling={false}
        selectable={false}
        style={[styles.number, { fontSize, color: getGlyphColor(tile.hex) }]}
      >
        {tile.letter}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  symbol: { flexDirection: 'row', alignItems: 'flex-end', pointerEvents: 'none' },
  number: { fontFamily: FONTS.bold },
});
