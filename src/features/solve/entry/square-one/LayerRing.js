import { StyleSheet, View } from 'react-native';
import { Path, Text } from 'react-native-svg';
import SquareOneLayer, { LAYER_RADIUS } from '../../../../components/diagrams/SquareOneLayer';
import { createLayerLayout } from '../../../../components/diagrams/squareOneLayout';
import { formatColorText } from '../../../../puzzles/palette';
import { listPlacements } from '../../../../puzzles/square-one/layers';
import { getPieceName } from '../../../../puzzles/square-one/validateOrder';
import { containsPoint, createStickerPath, measurePolygon } from '../../../../rendering/polygons';
import { FONTS, TEXT_STYLES } from '../../../../theme/tokens';
import { useTheme } from '../../../../theme/useTheme';
import ScreenReaderTarget from '../ScreenReaderTarget';

const { fontSize: LABEL_SIZE } = TEXT_STYLES.label;
// The label sits in a corner of the view, which no piece reaches.
const LABEL_BASELINE_MARGIN = 2;

/** The enlarged layer, with its next free slot highlighted. A tap on a piece removes it. */
export default function LayerRing({ slots, layerName, palette, size, markedIndices, onRemove }) {
  const { colors } = useTheme();
  const layout = createLayerLayout(layerName, size, LAYER_RADIUS);
  const nextSlot = slots.indexOf(null);
  const isTop = layerName === 'top';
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
          <Path d={createStickerPath(layout.getSlotOutline(nextSlot), 2)} fill={colors.primary} />
        )}
        <Text
          x={0}
          y={isTop ? size - LABEL_BASELINE_MARGIN : LABEL_SIZE}
          fontFamily={FONTS.bold}
          fontSize={LABEL_SIZE}
          fill={colors.mutedText}
        >
          {isTop ? 'FRONT ↓' : 'FRONT ↑'}
        </Text>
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
