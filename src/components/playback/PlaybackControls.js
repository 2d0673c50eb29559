import { StyleSheet, View } from 'react-native';
import MoveCounter from './MoveCounter';
import PlaybackButtons from './PlaybackButtons';

/** A row of the playback buttons, followed by `children` or the move counter. */
export default function PlaybackControls({ playback, children }) {
  const { engine, timeline, moveIndex, isPlaying, isAtStart } = playback;
  return (
    <View style={styles.row}>
      <PlaybackButtons
        engine={engine}
        isPlaying={isPlaying}
        isAtStart={isAtStart}
        isAtEnd={moveIndex === timeline.moves.length}
      />
      {children ?? <MoveCounter playback={playback} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 4 },
});
