import FreePlayScreen from './FreePlayScreen';
import FreePlayTile from './FreePlayTile';

export const freePlayFeature = {
  Tile: FreePlayTile,
  screens: { FreePlay: { component: FreePlayScreen, options: { gestureEnabled: false } } },
};
