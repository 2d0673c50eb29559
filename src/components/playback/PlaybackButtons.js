import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { RADII, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import Icon from '../Icon';
import IconButton from '../IconButton';
import Touchable from '../Touchable';

/** Reset, step back, play or pause, and step forward. They do not render from move to move. */
function PlaybackButtons({ engine, isPlaying, isAtStart, isAtEnd }) {
  const { colors } = useTheme();
  const stepButtonStyle = [styles.stepButton, { backgroundColor: colors.surfaceVariant }];
  return (
    <>
      <IconButton
        plain
        icon="restart"
        label="Reset to the start"
        disabled={isAtStart}
        onPress={() => engine.seekToMove(0)}
      />
      <IconButton
        plain
        icon="skip-previous"
        label="Previous move"
        disabled={isAtStart}
        style={stepButtonStyle}
        onPress={engine.stepBack}
      />
      <Touchable
        aria-label={isPlaying ? 'Pause' : 'Play'}
        style={[styles.playButton, { backgroundColor: colors.primary }]}
        onPress={isPlaying ? engine.pausePlayback : engine.startPlayback}
      >
        <Icon name={isPlaying ? 'pause' : 'play'} size={30} color="onPrimary" />
      </Touchable>
      <IconButton
        plain
        icon="skip-next"
        label="Next move"
        disabled={isAtEnd}
        style={stepButtonStyle}
        onPress={engine.stepForward}
      />
    </>
  );
}

export default memo(PlaybackButtons);

const styles = StyleSheet.create({
  stepButton: { width: 64, minWidth: TOUCH_TARGET_SIZE, flexShrink: 1, borderRadius: RADII.card },
  playButton: {
    width: 54,
    height: 54,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
