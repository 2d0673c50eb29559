import { StyleSheet, View } from 'react-native';
import { RADII, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import Icon from '../Icon';
import IconButton from '../IconButton';
import Touchable from '../Touchable';
import MoveCounter from './MoveCounter';

/** Reset, step back, play or pause, step forward, and `children` or the move counter. */
export default function PlaybackControls({ playback, children }) {
  const { colors } = useTheme();
  const { timeline, moveIndex, isPlaying, isTurning } = playback;
  const isAtStart = moveIndex === 0 && !isTurning;
  const isAtEnd = moveIndex === timeline.moves.length;
  const stepButtonStyle = [styles.stepButton, { backgroundColor: colors.surfaceVariant }];

  return (
    <View style={styles.row}>
      <IconButton
        plain
        icon="restart"
        label="Reset to the start"
        disabled={isAtStart}
        onPress={() => playback.seek(0)}
      />
      <IconButton
        plain
        icon="skip-previous"
        label="Previous move"
        disabled={isAtStart}
        style={stepButtonStyle}
        onPress={playback.stepBack}
      />
      <Touchable
        aria-label={isPlaying ? 'Pause' : 'Play'}
        style={[styles.playButton, { backgroundColor: colors.primary }]}
        onPress={isPlaying ? playback.pause : playback.play}
      >
        <Icon name={isPlaying ? 'pause' : 'play'} size={30} color="onPrimary" />
      </Touchable>
      <IconButton
        plain
        icon="skip-next"
        label="Next move"
        disabled={isAtEnd}
        style={stepButtonStyle}
        onPress={playback.stepForward}
      />
      {children ?? <MoveCounter playback={playback} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 4,
  },
  stepButton: { width: 64, minWidth: TOUCH_TARGET_SIZE, flexShrink: 1, borderRadius: RADII.card },
  playButton: {
    width: 54,
    height: 54,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
