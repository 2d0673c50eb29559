import StatsScreen from './StatsScreen';
import StatsTile from './StatsTile';

export const statsFeature = { Tile: StatsTile, screens: { Stats: { component: StatsScreen } } };
