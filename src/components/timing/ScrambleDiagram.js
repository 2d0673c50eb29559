import { StyleSheet, View } from 'react-native';
import PuzzleDiagram from '../PuzzleDiagram';
import { useLayoutSize } from '../useLayoutSize';

/** Draws a scrambled `state` across the available width. A null `state` leaves the space empty. */
export default function ScrambleDiagram({ puzzle, state, height }) {
  const [{ width }, handleLayout] = useLayoutSize({ width: 0 });
  return (
    <View
      accessible
      role="img"
      aria-label="The scrambled puzzle"
      style={{ height }}
      onLayout={handleLayout}
    >
      {state && width > 0 && (
        <View style={styles.drawing}>
          <PuzzleDiagram puzzle={puzzle} state={state} width={width} height={height} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ drawing: { position: 'absolute', pointerEvents: 'none' } });
