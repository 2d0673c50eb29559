import { memo, useDeferredValue, useMemo } from 'react';
import { View } from 'react-native';
import { getPuzzle } from '../puzzles/catalog';
import PuzzlePicture from './PuzzlePicture';

/**
 * The solved puzzle. The picture follows in a deferred render, in which React yields between
 * icons, so a grid of them does not block the thread while their geometry is built.
 */
function PuzzleIcon({ puzzleId, size }) {
  const deferredPuzzleId = useDeferredValue(puzzleId, null);
  const puzzle = deferredPuzzleId && getPuzzle(deferredPuzzleId);
  const state = useMemo(() => puzzle?.createSolvedState(), [puzzle]);

  return (
    <View style={{ width: size, height: size }}>
      {puzzle && <PuzzlePicture decorative puzzle={puzzle} state={state} size={size} />}
    </View>
  );
}

export default memo(PuzzleIcon);
