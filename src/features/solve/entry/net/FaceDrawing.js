import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { createLinePath, createStickerPath } from '../../../../rendering/polygons';
import { getPuzzleColors } from '../../../../rendering/stickerColors';
import { useTheme } from '../../../../theme/useTheme';
import { BODY_MARGIN, NEIGHBOR_WIDTH } from './faceLayout';

const BLANK_STICKER_COLOR = '#4a4e58';
const BODY_CORNER_RATIO = 0.14;
const MARK_COLOR = '#ffffff';

/** Draws a layout from createFaceLayout in the colours of `codes`, one per sticker. */
export default function FaceDrawing({ size, layout, codes, palette, markedIndices }) {
  const { colors, isDark } = useTheme();

  function getHex(stickerIndex) {
    return palette[codes[stickerIndex]]?.hex;
  }

  return (
    <View aria-hidden style={styles.drawing}>
      <Svg {...size} strokeLinejoin="round" strokeLinecap="round">
        <Path
          d={createStickerPath(layout.outline, -BODY_MARGIN, BODY_CORNER_RATIO)}
          fill={getPuzzleColors(isDark).body}
          stroke={colors.border}
        />
        {layout.drawnStickers.map(({ index, path }) => (
          <Path
            key={index}
            d={path}
            fill={getHex(index) ?? BLANK_STICKER_COLOR}
            stroke={markedIndices.includes(index) ? MARK_COLOR : 'none'}
            strokeWidth={2.5}
          />
        ))}
        {layout.neighborMarks.map(({ index, line }, position) => (
          <G key={position}>
            <Path
              d={createLinePath(line)}
              stroke={colors.mutedText}
              strokeOpacity={getHex(index) ? 0.6 : 0}
              strokeWidth={NEIGHBOR_WIDTH + 1}
            />
            <Path
              d={createLinePath(line)}
              stroke={getHex(index) ?? colors.border}
              strokeWidth={NEIGHBOR_WIDTH - 1}
            />
          </G>
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ drawing: { position: 'absolute', pointerEvents: 'none' } });
