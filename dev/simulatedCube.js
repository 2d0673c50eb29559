import { createRandom } from '../src/puzzles/random';
import { createRandomCube } from '../src/solvers/cube/cube';
import { getCubeStickers } from '../src/solvers/cube/cubeStickers';

const SEED = 7;

/** Returns the stickers of the scrambled cube in front of the simulated camera. */
export function getSimulatedStickers() {
  return getCubeStickers(createRandomCube(createRandom(SEED)));
}
