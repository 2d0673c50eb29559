import { View } from 'react-native';
import Svg, { G, Path, Rect, Text } from 'react-native-svg';
import { FONTS } from '../../../../../theme/tokens';
import { useTheme } from '../../../../../theme/useTheme';
import { getHeightFraction } from './heightScale';

const VIEW_WIDTH = 280;
const VIEW_HEIGHT = 132;
const CUT_Y = 96;
const MAX_BLOCK_HEIGHT = 78;
const BLOCK_WIDTH = 62;
const BLOCK_PITCH = 65;
const LOWER_LAYER_HEIGHT = 28;
const LABEL_X = 222;
const BLOCK_COLOR = '#3a3f4a';
const ARROW_COLOR = '#ffffff';

function createArrowPath(x, topY, bottomY) {
  const createHead = (y, direction) => `M${x - 4} ${y + direction}l4 ${-direction}l4 ${direction}`;
  return `M${x} ${topY}V${bottomY}${createHead(topY, 5)}${createHead(bottomY, -5)}`;
}

/** A row of blocks seen from the side, each measured from the cut to one of `tiles`. */
export default function HeightDiagram({ puzzle, tiles }) {
  const { colors } = useTheme();
  const firstX = LABEL_X - 14 - tiles.length * BLOCK_PITCH;
  const blocks = tiles.map((tile, index) => ({
    tile,
    x: firstX + index * BLOCK_PITCH,
    topY: CUT_Y - MAX_BLOCK_HEIGHT * getHeightFraction(puzzle, tile.extent),
  }));
  const labelStyle = { x: LABEL_X, fontFamily: FONTS.semibold, fontSize: 13 };
  const lastTopY = blocks.at(-1).topY;

  return (
    <View
      accessible
      role="img"
      aria-label="Blocks seen from the side. Arrows run from the cut up to each tile."
    >
      <Svg width="100%" height={VIEW_HEIGHT} viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}>
        {blocks.map(({ tile, x, topY }) => (
          <G key={tile.letter}>
            <Rect
              x={x}
              y={CUT_Y + 3}
              width={BLOCK_WIDTH}
              height={LOWER_LAYER_HEIGHT}
              rx={3}
              fill={colors.border}
            />
            <Rect
              x={x}
              y={topY}
              width={BLOCK_WIDTH}
              height={CUT_Y - topY - 2}
              rx={3}
              fill={BLOCK_COLOR}
            />
            <Rect x={x} y={topY - 4} width={BLOCK_WIDTH} height={6} rx={3} fill={colors.primary} />
            <Path
              d={createArrowPath(x + 21, topY + 5, CUT_Y - 5)}
              fill="none"
              stroke={ARROW_COLOR}
              strokeWidth={1.5}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
            <Text
              x={x + 34}
              y={(topY + CUT_Y) / 2 + 6}
              fontFamily={FONTS.bold}
              fontSize={16}
              fill={ARROW_COLOR}
            >
              {tile.letter}
            </Text>
          </G>
        ))}
        <Path
          d={`M${firstX - 10} ${CUT_Y + 0.5}H${LABEL_X - 5}`}
          stroke={colors.text}
          strokeWidth={1.5}
          strokeDasharray="5 4"
        />
        <Text {...labelStyle} y={lastTopY + 4} fill={colors.primary}>
          Tile
        </Text>
        <Text {...labelStyle} y={CUT_Y + 5} fill={colors.text}>
          Cut
        </Text>
      </Svg>
    </View>
  );
}
