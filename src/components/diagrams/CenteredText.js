import { Text } from 'react-native-svg';
import { FONTS } from '../../theme/tokens';

// Half the height of a capital, in em.
const BASELINE_OFFSET = 0.36;

/** SVG text whose capitals are centred on the point `center`. */
export default function CenteredText({ center: [x, y], text, fontSize, color }) {
  return (
    <Text
      x={x}
      y={y + BASELINE_OFFSET * fontSize}
      textAnchor="middle"
      fontFamily={FONTS.bold}
      fontSize={fontSize}
      fill={color}
    >
      {text}
    </Text>
  );
}
