import Svg, { G, Path, Rect } from 'react-native-svg';
import { createHalfGearRim, TOOTH_ANGLE } from '../../../../../puzzles/gear/outlines';
import { createPolygonPath } from '../../../../../rendering/polygons';
import { PUZZLE_BODY_COLOR } from '../../../../../theme/tokens';

// In a view box of 100 by 100 around the gear's axle.
const GEAR_SCALE = 78;
const CORNER_XS = [-50, 22];
const CORNER_COLOR = '#6d7380';
const TOOTH_DEGREES = (TOOTH_ANGLE * 180) / Math.PI;

/**
 * A gear seen along its axle, between the two corners of its edge. `hexes` color its upper and its
 * lower half, or its left and its right half if `isEdgeUpright`.
 */
export default function GearPicture({ tilt, hexes, isEdgeUpright, size }) {
  const lowerHalf = createPolygonPath(
    createHalfGearRim().map(([x, y]) => [x * GEAR_SCALE, -y * GEAR_SCALE]),
  );
  return (
    <Svg width={size} height={size} viewBox="-50 -50 100 100">
      <G
        transform={`rotate(${isEdgeUpright ? -90 : 0})`}
        stroke={PUZZLE_BODY_COLOR}
        strokeWidth={3}
        strokeLinejoin="round"
      >
        {CORNER_XS.flatMap((x) =>
          [-20, 0].map((y) => (
            <Rect
              key={`${x} ${y}`}
              x={x + 2}
              y={y}
              width={24}
              height={20}
              rx={3}
              fill={CORNER_COLOR}
            />
          )),
        )}
        {hexes.map((hex, index) => (
          <Path
            key={index}
            d={lowerHalf}
            fill={hex}
            transform={`rotate(${tilt * TOOTH_DEGREES + (index === 0 ? 180 : 0)})`}
          />
        ))}
      </G>
    </Svg>
  );
}
