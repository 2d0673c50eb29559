import { StyleSheet, View } from 'react-native';
import { LAYER_NAMES, MIDDLE_INDEX, parseOrder } from '../../puzzles/square-one/layers';
import { PUZZLE_BODY_COLOR } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { useTheme } from '../../theme/useTheme';
import SquareOneLayer from './SquareOneLayer';

// Parts of the side of one layer's drawing.
const MIDDLE_HEIGHT = 0.16;
const MIDDLE_UNIT_WIDTH = 0.25;

/** The color code and the relative width of each sticker on the front of the middle layer. */
const MIDDLE_STICKERS = {
  square: [
    ['F', 1],
    ['F', 1.73],
  ],
  flipped: [
    ['F', 1],
    ['B', 1],
  ],
};

/** The top and the bottom layer of a Square-1, over the front of its middle layer. */
export default function SquareOneDiagram({ puzzle, state, width, height, markedIndices = [] }) {
  const { colors } = useTheme();
  const palette = usePalette(puzzle);
  const layers = parseOrder(state.sq1Order);
  const size = Math.min(width / 2, height / (1 + MIDDLE_HEIGHT));
  const stickers = MIDDLE_STICKERS[layers.middle];
  const frameColor = stickers ? PUZZLE_BODY_COLOR : 'transparent';
  const middleStyle = {
    height: size * MIDDLE_HEIGHT,
    backgroundColor: frameColor,
    borderColor: markedIndices.includes(MIDDLE_INDEX) ? colors.error : frameColor,
  };

  return (
    <View testID="square-one-diagram" style={[styles.diagram, { width, height }]}>
      <View style={styles.layers}>
        {LAYER_NAMES.map((layerName) => (
          <SquareOneLayer
            key={layerName}
            slots={layers[layerName]}
            layerName={layerName}
            palette={palette}
            size={size}
            markedIndices={markedIndices}
          />
        ))}
      </View>
      <View style={[styles.middle, middleStyle]}>
        {(stickers ?? MIDDLE_STICKERS.square).map(([code, relativeWidth], index) => (
          <View
            key={index}
            style={[
              styles.sticker,
              {
                width: size * MIDDLE_UNIT_WIDTH * relativeWidth,
                backgroundColor: stickers ? palette[code].hex : colors.border,
              },
            ]}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  diagram: { alignItems: 'center', justifyContent: 'center' },
  layers: { flexDirection: 'row' },
  middle: { flexDirection: 'row', gap: 1.5, borderWidth: 1.5, borderRadius: 3 },
  sticker: { borderRadius: 2 },
});
