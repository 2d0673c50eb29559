import { StyleSheet } from 'react-native';
import { MAX_DENSE_FONT_SCALE } from '../../theme/tokens';
import AppText from '../AppText';
import { getMoveNumber } from './timeline';

/** The number of the current move out of all moves. Its width does not change during playback. */
export default function MoveCounter({ playback: { timeline, moveIndex } }) {
  const moveCount = timeline.moveCounts.at(-1);
  return (
    <AppText
      adjustsFontSizeToFit
      variant="caption"
      align="center"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}
      style={[styles.counter, moveCount >= 100 && styles.wideCounter]}
    >
      {moveCount > 0 && `${getMoveNumber(timeline, moveIndex)} / ${moveCount}`}
    </AppText>
  );
}

const styles = StyleSheet.create({
  counter: { width: 54, flexShrink: 0, fontVariant: ['tabular-nums'] },
  wideCounter: { width: 68 },
});
