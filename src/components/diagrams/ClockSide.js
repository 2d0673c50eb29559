import Svg, { Circle, Path } from 'react-native-svg';
import { CORNERS, listSideIndices } from '../../puzzles/clock/dials';
import {
  CASE_RADIUS,
  CLOCK_COLORS,
  createCircle,
  createHandOutline,
  createNoonMarkOutline,
  createTickOutlines,
  createWheelOutline,
  DIAL_RADIUS,
  getDialCenter,
  getPinCenter,
  HAND_HUB_RADIUS,
  PIN_RADIUS,
  PLATE_RADIUS,
} from '../../puzzles/clock/layout';
import { createPolygonPath } from '../../rendering/polygons';
import { LIGHT_COLORS } from '../../theme/tokens';
import CenteredText from './CenteredText';

const CIRCLE_VERTEX_COUNT = 48;
const BLANK_DIAL_COLOR = '#b9bec8';
const MARK_COLOR = '#ff5a5a';

// In units of the distance between two dials.
const RING_RADIUS = DIAL_RADIUS + 0.025;
const RING_WIDTH = 0.07;
const NUMBER_SIZE = 0.17;

/** Returns the distance between two dials, and the mapping to points, for a square of `size`. */
export function getSideLayout(size) {
  const scale = size / (2 * CASE_RADIUS);
  return { scale, toView: ([x, y]) => [size / 2 + x * scale, size / 2 - y * scale] };
}

/** One side of a Clock, head-on. `selectedIndex` and `markedIndices` are indices of `dials`. */
export default function ClockSide({
  dials,
  sideIndex,
  size,
  selectedIndex,
  markedIndices = [],
  showNumbers = false,
}) {
  const { scale, toView } = getSideLayout(size);
  const toPath = (outlines) =>
    outlines.map((outline) => createPolygonPath(outline.map(toView))).join('');
  const toCirclesPath = (items, radius) =>
    toPath(items.map(({ center }) => createCircle(center, radius, CIRCLE_VERTEX_COUNT)));

  const sideDials = listSideIndices(sideIndex).map((index) => ({
    index,
    center: getDialCenter(index),
    hour: dials[index],
  }));
  const enteredDials = sideDials.filter(({ hour }) => hour !== null);
  const markedDials = sideDials.filter(({ index }) => markedIndices.includes(index));
  const selectedDials = sideDials.filter(({ index }) => index === selectedIndex);
  const pins = CORNERS.map((corner) => ({ center: getPinCenter(corner) }));
  const ringProps = { fill: 'none', strokeWidth: RING_WIDTH * scale };

  return (
    <Svg width={size} height={size}>
      <Path d={toPath(CORNERS.map(createWheelOutline))} fill={CLOCK_COLORS.metal} />
      <Circle cx={size / 2} cy={size / 2} r={CASE_RADIUS * scale} fill={CLOCK_COLORS.rim} />
      <Circle
        cx={size / 2}
        cy={size / 2}
        r={PLATE_RADIUS * scale}
        fill={CLOCK_COLORS.plates[sideIndex]}
      />
      <Path d={toCirclesPath(pins, PIN_RADIUS)} fill={CLOCK_COLORS.metal} />
      <Path d={toCirclesPath(sideDials, DIAL_RADIUS)} fill={BLANK_DIAL_COLOR} />
      <Path d={toCirclesPath(enteredDials, DIAL_RADIUS)} fill={CLOCK_COLORS.dial} />
      <Path d={toCirclesPath(markedDials, RING_RADIUS)} stroke={MARK_COLOR} {...ringProps} />
      <Path
        d={toCirclesPath(selectedDials, RING_RADIUS)}
        stroke={CLOCK_COLORS.active}
        {...ringProps}
      />
      <Path
        d={toPath(sideDials.flatMap(({ center }) => createTickOutlines(center)))}
        fill={LIGHT_COLORS.mutedText}
      />
      <Path
        d={toPath(sideDials.map(({ center }) => createNoonMarkOutline(center)))}
        fill={CLOCK_COLORS.noonMark}
      />
      <Path
        d={toPath(enteredDials.map(({ center, hour }) => createHandOutline(center, hour)))}
        fill={CLOCK_COLORS.hand}
      />
      {showNumbers && (
        <Path d={toCirclesPath(enteredDials, HAND_HUB_RADIUS)} fill={CLOCK_COLORS.hand} />
      )}
      {showNumbers &&
        sideDials.map(({ index, center, hour }) => (
          <CenteredText
            key={index}
            center={toView(center)}
            text={String(hour ?? '?')}
            fontSize={NUMBER_SIZE * scale}
            color={hour === null ? CLOCK_COLORS.hand : CLOCK_COLORS.dial}
          />
        ))}
    </Svg>
  );
}
