import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';
import { createPieceDrawing } from '../../../../components/diagrams/squareOneLayout';
import SquareOnePieces from '../../../../components/diagrams/SquareOnePieces';
import Touchable from '../../../../components/Touchable';
import { formatColorText } from '../../../../puzzles/palette';
import { getPieceName } from '../../../../puzzles/square-one/validateOrder';

const USED_OPACITY = 0.3;
// The longest extent of a piece, with its outline, in half sides of the cube.
const PIECE_EXTENT = 1.48;

function getMidpoint(values) {
  return (Math.min(...values) + Math.max(...values)) / 2;
}

/** A piece in the tray, turned as it would lie at `position`, which is `{ layerName, slot }`. */
export default function PieceButton({ piece, position, palette, size, isUsed, style, onPress }) {
  const scale = size / PIECE_EXTENT;
  const { outline } = createPieceDrawing(piece, position, (point) => point);
  const [centerX, centerY] = [0, 1].map((axis) => getMidpoint(outline.map((point) => point[axis])));
  const drawing = createPieceDrawing(piece, position, ([x, y]) => [
    size / 2 + (x - centerX) * scale,
    size / 2 - (y - centerY) * scale,
  ]);

  return (
    <Touchable
      testID={`piece-${piece}`}
      aria-label={formatColorText(getPieceName(piece), palette)}
      disabled={isUsed}
      style={[styles.button, style]}
      onPress={onPress}
    >
      <Svg width={size} height={size} style={isUsed && styles.used}>
        <SquareOnePieces drawings={[drawing]} palette={palette} scale={scale} />
      </Svg>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  used: { opacity: USED_OPACITY },
});
