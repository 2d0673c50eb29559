import { StyleSheet, View } from 'react-native';
import { MOVE_SECONDS_RANGE } from '../../store/documents/settings';
import { useAppStore } from '../../store/useAppStore';
import { SPACING } from '../../theme/tokens';
import Card from '../Card';
import SliderRow from '../SliderRow';
import PlaybackControls from './PlaybackControls';

/** The playback controls above the speed slider. */
export default function PlaybackCard({ playback }) {
  const moveSeconds = useAppStore((store) => store.settings.moveSeconds);
  const updateSettings = useAppStore((store) => store.updateSettings);
  return (
    <Card style={styles.card}>
      <PlaybackControls playback={playback} />
      <View style={styles.speedRow}>
        <SliderRow
          inline
          label="Speed"
          valueText={`${moveSeconds.toFixed(2)} s per move`}
          range={MOVE_SECONDS_RANGE}
          value={moveSeconds}
          onChange={(value) => updateSettings({ moveSeconds: value })}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.smallGap, paddingBottom: 0 },
  speedRow: { paddingHorizontal: 4 },
});
