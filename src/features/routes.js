import { algorithmsFeature } from './algorithms/feature';
import { backupFeature } from './backup/feature';
import { freePlayFeature } from './free-play/feature';
import { learnFeature } from './learn/feature';
import { playerFeature } from './player/feature';
import { scanFeature } from './scan/feature';
import { settingsFeature } from './settings/feature';
import { solveFeature } from './solve/feature';
import { statsFeature } from './stats/feature';
import { timerFeature } from './timer/feature';

/** A feature is `{ Tile?, screens: { [routeName]: props of Stack.Screen } }`, in Home's order. */
const FEATURES = [
  solveFeature,
  scanFeature,
  playerFeature,
  freePlayFeature,
  learnFeature,
  algorithmsFeature,
  timerFeature,
  statsFeature,
  backupFeature,
  settingsFeature,
];

export const HOME_TILES = FEATURES.flatMap((feature) => feature.Tile ?? []);

export const SCREENS = Object.assign({}, ...FEATURES.map((feature) => feature.screens));
