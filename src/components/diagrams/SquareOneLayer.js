import Svg, { Path } from 'react-native-svg';
import {
  HALF_SLOT_COUNT,
  LAYER_NAMES,
  listPlacements,
  SLOT_COUNT,
} from '../../puzzles/square-one/layers';
import { createLinePath, createStickerPath } from '../../rendering/polygons';
import { useTheme } from '../../theme/useTheme';
import { createLayerLayout } from './squareOneLayout';
import SquareOnePieces from './SquareOnePieces';

/** A little more than the distance from the center to the tip of a corner. */
export const LAYER_RADIUS = 1.46;

const SLOT_INSET = 0.022;
const CUT_RADIUS = 1.36;

/** The top or bottom layer of a Square-1, with its cut. `children` are drawn over it. */
export default function SquareOneLayer({
  slots,
  layerName,
  palette,
  size,
  markedIndices = [],
  children,
}) {
  const { colors } = useTheme();
  const layout = createLayerLayout(layerName, size, LAYER_RADIUS);
  const firstIndex = LAYER_NAMES.indexOf(layerName) * SLOT_COUNT;
  const createSlotsPath = (predicate) =>
    slots
      .flatMap((piece, slot) => (predicate(piece, slot) ? slot : []))
      .map((slot) => createStickerPath(layout.getSlotOutline(slot), SLOT_INSET * layout.scale))
      .join('');

  return (
    <Svg width={size} height={size}>
      <Path
        d={createLinePath([0, HALF_SLOT_COUNT].map((slot) => layout.getPoint(slot, CUT_RADIUS)))}
        stroke={colors.mutedText}
        strokeWidth={1.5}
        strokeDasharray="4 3"
      />
      <Path d={createSlotsPath((piece) => piece === null)} fill={colors.border} />
      <SquareOnePieces
        drawings={listPlacements(slots).map(layout.drawPiece)}
        palette={palette}
        scale={layout.scale}
      />
      <Path
        d={createSlotsPath((_, slot) => markedIndices.includes(firstIndex + slot))}
        fill="none"
        stroke={colors.error}
        strokeWidth={1.5}
      />
      {children}
    </Svg>
  );
}
