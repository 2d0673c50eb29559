import { useIsFocused } from '@react-navigation/native';
import { GLView } from 'expo-gl';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { createFrameLoop } from './frameLoop';
import { createSceneRenderer } from './sceneRenderer';

/** One square GL surface. Its drawing buffer never resizes, so a new `size` needs a new key. */
export default function PuzzleCanvas({ puzzleScene, frameStore, viewController, size, scale }) {
  const isFocused = useIsFocused();
  const [frameLoop] = useState(() => createFrameLoop(createSceneRenderer));
  const [layout, setLayout] = useState(null);

  useEffect(() => {
    if (!isFocused) return undefined;

    function drawScene(renderer) {
      const frame = frameStore.getState();
      if (!puzzleScene.prepare(frame)) {
        frameLoop.requestFrame();
        return;
      }
      puzzleScene.update(frame, viewController.getOrientation());
      renderer.render(puzzleScene.scene);
    }
    const handleAppState = (appState) =>
      frameLoop.setDraw(appState === 'active' ? drawScene : null);

    handleAppState(AppState.currentState);
    const appStateSubscription = AppState.addEventListener('change', handleAppState);
    const unsubscribeFromFrames = frameStore.subscribe(frameLoop.requestFrame);
    const unsubscribeFromView = viewController.subscribe(frameLoop.requestFrame);
    return () => {
      appStateSubscription.remove();
      unsubscribeFromFrames();
      unsubscribeFromView();
      frameLoop.setDraw(null);
    };
  }, [frameLoop, frameStore, isFocused, puzzleScene, viewController]);

  // GLView can clear its surface when it commits a layout, so the frame must follow that commit.
  useEffect(() => frameLoop.requestFrame(), [frameLoop, layout]);

  useEffect(() => () => frameLoop.setContext(null), [frameLoop]);

  return (
    <GLView
      style={{ width: size, height: size, transform: [{ scale }] }}
      msaaSamples={0}
      onContextCreate={frameLoop.setContext}
      onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}
    />
  );
}
