import { useEffect, useMemo } from 'react';
import { AppState } from 'react-native';
import { Gesture, State } from 'react-native-gesture-handler';
import { createTouchTracker } from './touchTracker';

const MIN_PAN_DISTANCE = 2;

function getPoint({ changedTouches: [{ x, y }] }) {
  return [x, y];
}

// Positions come from the touch callbacks. The pan's own translation omits the distance before it
// activates, and a swipe with no move event between down and up never activates it.
function createGesture(tracker) {
  return Gesture.Pan()
    .withTestId('turn-cube')
    .runOnJS(true)
    .minDistance(MIN_PAN_DISTANCE)
    .averageTouches(true)
    .onTouchesDown((event) => tracker.startTouch(getPoint(event), event.numberOfTouches))
    .onTouchesMove((event) => tracker.moveTouch(getPoint(event)))
    .onTouchesUp((event) => tracker.moveTouch(getPoint(event)))
    .onChange(({ changeX, changeY }) => tracker.rotateView(changeX, changeY))
    .onFinalize(({ state, velocityX, velocityY }) => {
      if (state === State.CANCELLED) tracker.cancelTouch();
      else tracker.endTouch([velocityX, velocityY]);
    });
}

/** Returns the gesture that turns and rotates the cube in a view of `width` by `height` points. */
export function useCubeGesture({ game, viewController, width, height }) {
  const tracker = useMemo(
    () => createTouchTracker({ game, viewController, width, height }),
    [game, viewController, width, height],
  );

  // A touch that is interrupted by leaving the app may never get its end event.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', tracker.cancelTouch);
    return () => {
      subscription.remove();
      tracker.cancelTouch();
    };
  }, [tracker]);

  return useMemo(() => createGesture(tracker), [tracker]);
}
