import { StyleSheet, View } from 'react-native';
import { Path } from 'react-native-svg';
import CenteredText from '../../../../components/diagrams/CenteredText';
import SquareOneLayer, { LAYER_RADIUS } from '../../../../components/diagrams/SquareOneLayer';
import { createLayerLayout } from '../../../../components/diagrams/squareOneLayout';
import { formatColorText } from '../../../../puzzles/palette';
import { listPlacements } from '../../../../puzzles/square-one/layers';
import { getPieceName } from '../../../../puzzles/square-one/validateOrder';
import { containsPoint, createStickerPath, measurePolygon } from '../../../../rendering/polygons';
import { useTheme } from '../../../../theme/useTheme';
import ScreenReaderTarget from '../ScreenReaderTarget';

const NEXT_SLOT_INSET = 2;
const PLUS_DISTANCE = 0.74;

/** The enlarged layer, with its next free slot highlighted. A tap on a piece removes it. */
export default function LayerRing({ slots, layerName, palette, size, markedIndices, onRemove }) {
  const { colors } = useTheme();
  const layout = createLayerLayout(layerName, size, LAYER_RADIUS);
  const nextSlot = slots.indexOf(null);
  const pieces = listPlacements(slots).map((placement) => ({
    ...placement,
    outline: layout.drawPiece(placement).outline,
  }));

  function handleRelease({ nativeEvent: { locationX, locationY } }) {
    const target = pieces.find(({ outline }) => containsPoint(outline, [locationX, locationY]));
    if (target) onRemove(target.piece);
  }

  return (
    <View
      testID="layer-ring"
      style={[styles.ring, { width: size, height: size }]}
      onStartShouldSetResponder={() => true}
      onResponderRelease={handleRelease}
    >
      <SquareOneLayer
        slots={slots}
        layerName={layerName}
        palette={palette}
        size={size}
        markedIndices={markedIndices}
      >
        {nextSlot !== -1 && (
          <>
            <Path
              d={createStickerPath(layout.getSlotOutline(nextSlot), NEXT_SLOT_INSET)}
              fill={colors.primaryContainer}
              stroke={colors.primary}
              strokeWidth={2}
            />
            <CenteredText
              center={layout.getPoint(nextSlot + 0.5, PLUS_DISTANCE)}
              text="+"
              fontSize={layout.scale / 4}
              color={colors.primary}
            />
          </>
        )}
      </SquareOneLayer>
      {pieces.map(({ piece, slot, outline }) => (
        <ScreenReaderTarget
          key={slot}
          testID={`placed-${piece}`}
          aria-label={formatColorText(`Remove the ${getPieceName(piece)}`, palette)}
          center={measurePolygon(outline).center}
          size={layout.scale / 3}
          onActivate={() => onRemove(piece)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The touch location is relative to the touched view, so the children must not be targets.
  ring: { pointerEvents: 'box-only' },
});
