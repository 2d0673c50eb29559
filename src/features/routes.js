import { playerFeature } from './player/feature';
import { settingsFeature } from './settings/feature';
import { solveFeature } from './solve/feature';

/** A feature is `{ Tile?, screens: { [routeName]: props of Stack.Screen } }`, in Home's order. */
const FEATURES = [solveFeature, playerFeature, settingsFeature];

export const HOME_TILES = FEATURES.flatMap((feature) => feature.Tile ?? []);

export const SCREENS = Object.assign({}, ...FEATURES.map((feature) => feature.screens));
