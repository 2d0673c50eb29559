import SQUARE_ONE from '../../data/puzzles/sq1.json';
import { createSquareOne } from '../square-one/createSquareOne';

export const SQUARE_ONE_ENTRIES = [{ definition: SQUARE_ONE, create: createSquareOne }];
