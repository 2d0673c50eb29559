import CLOCK from '../../data/puzzles/clock.json';
import { createClock } from '../clock/createClock';

export const CLOCK_ENTRIES = [{ definition: CLOCK, create: createClock }];
