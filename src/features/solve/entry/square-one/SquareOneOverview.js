import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import Card from '../../../../components/Card';
import PuzzleDiagram from '../../../../components/PuzzleDiagram';
import { createFrameStore } from '../../../../rendering/frameStore';
import PuzzleView from '../../../../rendering/PuzzleView';
import { useViewController } from '../../../../rendering/viewController';

const CONTENT_HEIGHT = 116;
const DIAGRAM_WIDTH = 200;

/** All three layers, beside a 3D preview that turns to `view`. */
export default function SquareOneOverview({ puzzle, state, view, markedIndices }) {
  const viewController = useViewController(puzzle);
  const [frameStore] = useState(() => createFrameStore({ state }));
  useEffect(() => frameStore.setState({ state }), [frameStore, state]);
  useEffect(() => viewController.showView(view), [viewController, view]);

  return (
    <Card style={styles.card}>
      <PuzzleDiagram
        puzzle={puzzle}
        state={state}
        width={DIAGRAM_WIDTH}
        height={CONTENT_HEIGHT}
        markedIndices={markedIndices}
      />
      <PuzzleView
        rotatable
        accessibilityLabel="3D preview of your entry"
        style={styles.preview}
        puzzle={puzzle}
        viewController={viewController}
        frameStore={frameStore}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', padding: 8 },
  preview: { flex: 1 },
});
