import { StyleSheet, useWindowDimensions } from 'react-native';
import AppText from '../../components/AppText';
import ScrambleStatus from '../../components/timing/ScrambleStatus';
import { MAX_FONT_SCALE } from '../../theme/tokens';
import { layOutScramble } from './scrambleLayout';

const FONT_SIZE = 19;

/** Shows a result of `useScramble` within `width` by `height`. */
export default function ScrambleText({ scramble, width, height }) {
  const { fontScale } = useWindowDimensions();

  if (scramble.hasFailed || !scramble.moves) return <ScrambleStatus scramble={scramble} />;

  const maxFontSize = FONT_SIZE * Math.min(fontScale, MAX_FONT_SCALE);
  const { lines, ...textStyle } = layOutScramble(scramble.moves, { width, height, maxFontSize });
  return (
    <AppText
      testID="scramble"
      variant="notation"
      allowFontScaling={false}
      style={[styles.text, textStyle]}
    >
      {lines.join('\n')}
    </AppText>
  );
}

const styles = StyleSheet.create({ text: { alignSelf: 'center' } });
