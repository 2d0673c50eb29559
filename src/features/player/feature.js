import PlayerScreen from './PlayerScreen';

export const playerFeature = {
  screens: { Player: { component: PlayerScreen, options: { gestureEnabled: false } } },
};
