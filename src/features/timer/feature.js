import TimerScreen from './TimerScreen';
import TimerTile from './TimerTile';

export const timerFeature = {
  Tile: TimerTile,
  screens: { Timer: { component: TimerScreen, options: { gestureEnabled: false } } },
};
