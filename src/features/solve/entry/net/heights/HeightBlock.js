import Svg, { Path } from 'react-native-svg';
import { createPolygonPath } from '../../../../../rendering/polygons';
import { getHeightFraction } from './heightScale';

// In a view box of 20 by 32.
const BOTTOM_Y = 31;
const MAX_BLOCK_HEIGHT = 23;
const TILE_HALF_DEPTH = 3.5;
const FILLS = { tile: '#f4f6f9', left: '#4b515d', right: '#2a2d35' };
const EDGE_COLOR = '#1b1d22';

/** A block with a tile on top, as tall as the palette entry `tile`. `size` is the view's height. */
export default function HeightBlock({ puzzle, tile, size }) {
  const frontY = BOTTOM_Y - MAX_BLOCK_HEIGHT * getHeightFraction(puzzle, tile.extent);
  const sideY = frontY - TILE_HALF_DEPTH;
  const createSide = (x) => [
    [x, sideY],
    [10, frontY],
    [10, BOTTOM_Y],
    [x, BOTTOM_Y - TILE_HALF_DEPTH],
  ];
  const tilePolygon = [
    [1, sideY],
    [10, sideY - TILE_HALF_DEPTH],
    [19, sideY],
    [10, frontY],
  ];
  return (
    <Svg
      width={(size * 20) / 32}
      height={size}
      viewBox="0 0 20 32"
      stroke={EDGE_COLOR}
      strokeWidth={0.8}
      strokeLinejoin="round"
    >
      <Path d={createPolygonPath(createSide(1))} fill={FILLS.left} />
      <Path d={createPolygonPath(createSide(19))} fill={FILLS.right} />
      <Path d={createPolygonPath(tilePolygon)} fill={FILLS.tile} />
    </Svg>
  );
}
