import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useLayoutSize } from '../../components/useLayoutSize';
import PuzzleView from '../../rendering/PuzzleView';
import { SPACING } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { listCubeActions } from './cubeActions';
import { useCubeGesture } from './useCubeGesture';

/** The 3D cube and the area that takes its touches. A screen reader gets actions instead. */
function CubeArea({ game, viewController }) {
  const [{ width, height }, handleLayout] = useLayoutSize({ width: 0, height: 0 });
  const gesture = useCubeGesture({ game, viewController, width, height });
  const palette = usePalette(game.puzzle);
  const actions = useMemo(
    () => listCubeActions({ game, viewController, palette }),
    [game, viewController, palette],
  );

  function handleAction({ nativeEvent: { actionName } }) {
    actions.find(({ name }) => name === actionName).performAction();
  }

  return (
    <GestureDetector gesture={gesture}>
      <View testID="cube-area" collapsable={false} style={styles.area} onLayout={handleLayout}>
        <PuzzleView
          puzzle={game.puzzle}
          frameStore={game.frameStore}
          viewController={viewController}
          accessibilityLabel={`${game.puzzle.name} cube`}
          accessibilityHint="Use its actions to turn a layer or read a face"
          accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
          onAccessibilityAction={handleAction}
          style={styles.cube}
        />
      </View>
    </GestureDetector>
  );
}

export default memo(CubeArea);

const styles = StyleSheet.create({
  // Any wider and the cube's corners would reach well into Android's back gesture zone.
  area: { flex: 1, marginHorizontal: -SPACING.smallGap },
  cube: { flex: 1 },
});
