import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import {
  createGlyphPath,
  getGlyphAttributes,
  getMarkStrokes,
  getTextStrokes,
} from '../rendering/glyphs';
import { createNetLayout, findStickerIndex } from '../rendering/netLayout';
import {
  createFlatStickerPath,
  createStickerPath,
  measurePolygon,
  mergePathsByFill,
} from '../rendering/polygons';
import { getGlyphColor } from '../rendering/stickerColors';
import { useAppStore } from '../store/useAppStore';
import { usePalette } from '../theme/usePalette';
import { useTheme } from '../theme/useTheme';

const OUTLINE_WIDTH = 2;
const SELECTION_CORNER_RATIO = 0.26;
const EMPTY_COLORS = { light: '#d5d9e0', dark: '#43464f' };
// Keeps white and yellow stickers distinct from a light card.
const STICKER_EDGE_COLOR = 'rgba(16, 20, 30, 0.22)';

/** The unfolded puzzle. `onPressSticker` receives a sticker index. */
export default function PuzzleNet({
  puzzle,
  state,
  width,
  height,
  selectedFaceCode,
  markedIndices,
  onPressSticker,
}) {
  const { colors, isDark } = useTheme();
  const palette = usePalette(puzzle);
  const showLetters = useAppStore((store) => store.settings.showLetters);
  const layout = useMemo(
    () => createNetLayout(puzzle.geometry, width, height, OUTLINE_WIDTH),
    [puzzle, width, height],
  );
  const stickers = useMemo(
    () =>
      layout.stickers.map(({ index, polygon }) => ({
        index,
        path: createFlatStickerPath(puzzle.geometry.stickers[index], polygon),
        ...measurePolygon(polygon),
      })),
    [puzzle, layout],
  );

  const codes = puzzle.getStickerCodes(state);
  const getFill = ({ index }) =>
    palette[codes[index]]?.hex ?? EMPTY_COLORS[isDark ? 'dark' : 'light'];
  const getGlyphStroke = (sticker) => getGlyphColor(getFill(sticker));
  const markedStickers = stickers.filter(({ index }) => markedIndices?.includes(index));
  const hasLetter = ({ index }) =>
    palette[codes[index]] && !puzzle.geometry.stickers[index].isDerived;
  // Heights are all shades of one colour, so they always show their numbers.
  const letteredStickers = showLetters || puzzle.hasHeights ? stickers.filter(hasLetter) : [];
  const glyphPaths = [
    ...mergePathsByFill(letteredStickers, getGlyphStroke, (sticker) =>
      createGlyphPath(getTextStrokes(palette[codes[sticker.index]].letter), sticker),
    ),
    ...mergePathsByFill(markedStickers, getGlyphStroke, (sticker) =>
      createGlyphPath(getMarkStrokes(), sticker),
    ),
  ];
  const selectedFace = layout.faces.find((face) => face.code === selectedFaceCode);

  function handlePress({ nativeEvent: { locationX, locationY } }) {
    const stickerIndex = findStickerIndex(layout, [locationX, locationY]);
    if (stickerIndex !== null) onPressSticker(stickerIndex);
  }

  return (
    <View
      testID="puzzle-net"
      style={[styles.net, { width, height }]}
      onStartShouldSetResponder={() => Boolean(onPressSticker)}
      onResponderRelease={handlePress}
    >
      <Svg width={width} height={height}>
        {mergePathsByFill(stickers, getFill, (sticker) => sticker.path).map(({ d, fill }) => (
          <Path key={fill} d={d} fill={fill} stroke={STICKER_EDGE_COLOR} strokeWidth={0.75} />
        ))}
        {glyphPaths.map(({ d, fill }, index) => (
          <Path key={index} d={d} {...getGlyphAttributes(fill, stickers[0].inradius)} />
        ))}
        {selectedFace && (
          <Path
            d={createStickerPath(selectedFace.polygon, 0, SELECTION_CORNER_RATIO)}
            fill="none"
            stroke={colors.primary}
            strokeWidth={OUTLINE_WIDTH}
          />
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  // The touch location is relative to the touched view, so the children must not be targets.
  net: { pointerEvents: 'box-only' },
});
