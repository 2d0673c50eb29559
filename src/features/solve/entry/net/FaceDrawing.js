import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { createLinePath, createStickerPath } from '../../../../rendering/polygons';
import { getPuzzleColors } from '../../../../rendering/stickerColors';
import { useTheme } from '../../../../theme/useTheme';

const BLANK_STICKER_COLOR = '#4a4e58';
const MARKED_STICKER_COLOR = '#ffffff';
const MARK_FILL_RATIO = 0.75;

/** Draws a layout from createFaceLayout in the colours of `codes`, one per sticker. */
export default function FaceDrawing({ size, layout, codes, palette, markedIndices }) {
  const { colors, isDark } = useTheme();
  const { bodyMargin, markWidth, cornerRatio } = layout.frame;

  function getHex(stickerIndex) {
    return palette[codes[stickerIndex]]?.hex;
  }

  return (
    <View aria-hidden style={styles.drawing}>
      <Svg {...size} strokeLinejoin="round" strokeLinecap="round">
        <Path
          d={createStickerPath(layout.outline, -bodyMargin, cornerRatio)}
          fill={getPuzzleColors(isDark).body}
          stroke={colors.border}
        />
        {layout.drawnStickers.map(({ index, path }) => (
          <Path
            key={index}
            d={path}
            fill={getHex(index) ?? BLANK_STICKER_COLOR}
            stroke={markedIndices.includes(index) ? MARKED_STICKER_COLOR : 'none'}
            strokeWidth={2.5}
          />
        ))}
        {layout.neighborMarks.map(({ index, line }, position) => (
          <G key={position}>
            <Path
              d={createLinePath(line)}
              stroke={colors.mutedText}
              strokeOpacity={getHex(index) ? 0.6 : 0}
              strokeWidth={markWidth}
            />
            <Path
              d={createLinePath(line)}
              stroke={getHex(index) ?? colors.border}
              strokeWidth={markWidth * MARK_FILL_RATIO}
            />
          </G>
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ drawing: { position: 'absolute', pointerEvents: 'none' } });
