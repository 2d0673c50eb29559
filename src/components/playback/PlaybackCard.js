import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/tokens';
import Card from '../Card';
import PlaybackControls from './PlaybackControls';
import SpeedSlider from './SpeedSlider';

/** The playback controls above the speed slider. */
export default function PlaybackCard({ playback }) {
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
  speedRow: { paddingHorizontal: 4 },
});
