import { createRandom, getRandomIndex } from '../../puzzles/random';
import { IDENTITY_SYMMETRY, mapFaceMove, mapFaces } from '../cube/cubeSymmetry';

export const SYMMETRY_COUNT = 16;
export const SYMMETRY_BIT_COUNT = 4;
export const HASH_BIT_COUNT = 25;

const U_AXIS_QUARTER_ROTATION = 'UFLDBR';
const F_AXIS_HALF_ROTATION = 'DLFURB';
const LEFT_RIGHT_REFLECTION = 'ULFDRB';
const HASH_SEED = 1;
const VALUES_PER_POLL = 2048;

/** Returns the 16 symmetries that keep the U-D axis. They preserve distances in both phases. */
export function listSymmetries() {
  const generators = [U_AXIS_QUARTER_ROTATION, F_AXIS_HALF_ROTATION, LEFT_RIGHT_REFLECTION];
  const symmetries = [IDENTITY_SYMMETRY];
  for (let index = 0; index < symmetries.length; index++) {
    const products = generators.map((generator) => mapFaces(symmetries[index], generator));
    symmetries.push(...products.filter((product) => !symmetries.includes(product)));
  }
  return symmetries;
}

/** Returns, for each of `moves`, the index of its image under each symmetry. */
export function listMoveImages(moves) {
  const symmetries = listSymmetries();
  const names = moves.map(({ name }) => name);
  return names.map((name) =>
    symmetries.map((symmetry) => names.indexOf(mapFaceMove(name, symmetry))),
  );
}

/**
 * Groups the values of a coordinate into symmetry classes, each represented by its least value.
 * - `representatives[value]` is that least value.
 * - `symmetryMasks[value]` has a bit for each symmetry that maps `value` to it.
 * - `classKeys[value]` is a random hash of the class, followed by 4 bits for the first such symmetry.
 */
export function buildClassTables(conjugationTable, job) {
  const size = conjugationTable.length / SYMMETRY_COUNT;
  const representatives = new Uint16Array(size);
  const symmetryMasks = new Uint16Array(size);
  const classKeys = new Int32Array(size);
  const random = createRandom(HASH_SEED);

  for (let value = 0; value < size; value++) {
    if (value % VALUES_PER_POLL === 0) job.checkCancelled();
    let representative = size;
    let firstSymmetry = 0;
    let symmetryMask = 0;
    for (let symmetry = 0; symmetry < SYMMETRY_COUNT; symmetry++) {
      const image = conjugationTable[value * SYMMETRY_COUNT + symmetry];
      if (image > representative) continue;
      if (image < representative) {
        representative = image;
        firstSymmetry = symmetry;
        symmetryMask = 0;
      }
      symmetryMask |= 1 << symmetry;
    }
    const classHash =
      representative === value
        ? getRandomIndex(2 ** HASH_BIT_COUNT, random)
        : classKeys[representative] >> SYMMETRY_BIT_COUNT;
    representatives[value] = representative;
    symmetryMasks[value] = symmetryMask;
    classKeys[value] = (classHash << SYMMETRY_BIT_COUNT) | firstSymmetry;
  }
  return { representatives, symmetryMasks, classKeys };
}
