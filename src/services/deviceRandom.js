import { getRandomValues, randomUUID } from 'expo-crypto';

const SEED_WORD_COUNT = 3;

export function createId() {
  return randomUUID();
}

/** Returns a seed for `createRandom`. */
export function createSeed() {
  return Array.from(getRandomValues(new Uint32Array(SEED_WORD_COUNT)));
}
