import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/tokens';
import Card from '../Card';
import MoveCounter from './MoveCounter';
import PlaybackControls from './PlaybackControls';
import SpeedButton from './SpeedButton';
import SpeedSlider from './SpeedSlider';

/** The playback controls above the speed slider. `singleRow` moves the slider to a dialog. */
export default function PlaybackCard({ playback, singleRow }) {
  if (singleRow) {
    return (
      <Card style={styles.singleRowCard}>
        <PlaybackControls playback={playback}>
          <SpeedButton>
            <MoveCounter playback={playback} />
          </SpeedButton>
        </PlaybackControls>
      </Card>
    );
  }
  return (
    <Card style={styles.card}>
      <PlaybackControls playback={playback} />
      <View style={styles.speedRow}>
        <SpeedSlider />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.smallGap, paddingBottom: 0 },
  singleRowCard: { padding: 4 },
  speedRow: { paddingHorizontal: 4 },
});
