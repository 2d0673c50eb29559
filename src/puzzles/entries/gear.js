import GEAR from '../../data/puzzles/gear.json';
import { createGearCube } from '../gear/createGearCube';

export const GEAR_ENTRIES = [
  { definition: GEAR, create: (definition) => createGearCube(definition) },
];
