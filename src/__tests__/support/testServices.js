import { createMemoryStorage } from './memoryStorage';
import { createTestCamera } from './testCamera';
import { createTestSolver } from './testSolver';

let idCount = 0;

export function createTestServices(overrides = {}) {
  let seedCount = 0;
  return {
    storage: createMemoryStorage(),
    solver: createTestSolver(),
    haptics: { playTick: jest.fn() },
    camera: createTestCamera(),
    createId: () => `id-${++idCount}`,
    createSeed: () => [++seedCount],
    ...overrides,
  };
}
