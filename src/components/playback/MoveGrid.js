import { StyleSheet, View } from 'react-native';
import { getFirstVisibleRow } from './moveGridLayout';
import MoveToken from './MoveToken';

function createRange(start, length) {
  return Array.from({ length }, (_, offset) => start + offset);
}

function getMoveStatus(index, currentIndex) {
  if (index === currentIndex) return 'current';
  return index < currentIndex ? 'done' : 'upcoming';
}

/** Renders only the `visibleRowCount` rows at the current move, however long the sequence is. */
export default function MoveGrid({ playback, gridSize, visibleRowCount, onPressMove }) {
  const { moves, stages } = playback.timeline;
  const { columnCount } = gridSize;
  const firstRow = getFirstVisibleRow(playback.moveIndex, gridSize, visibleRowCount);

  function renderCell(index) {
    if (index >= moves.length) return <View key={index} style={styles.emptyCell} />;
    return (
      <MoveToken
        key={index}
        move={moves[index]}
        moveIndex={index}
        status={getMoveStatus(index, playback.moveIndex)}
        startsStage={index > 0 && stages.some((stage) => stage.start === index)}
        onPress={onPressMove}
      />
    );
  }

  return createRange(firstRow, visibleRowCount).map((row) => (
    <View key={row} style={styles.row}>
      {createRange(row * columnCount, columnCount).map(renderCell)}
    </View>
  ));
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  emptyCell: { flex: 1 },
});
