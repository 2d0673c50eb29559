import { createMemoryStorage } from './memoryStorage';
import { createTestCamera } from './testCamera';
import { createTestFiles } from './testFiles';
import { createTestSolver } from './testSolver';

let idCount = 0;

export function createTestServices(overrides = {}) {
  let seedCount = 0;
  return {
    storage: createMemoryStorage(),
    solver: createTestSolver(),
    haptics: { playTick: jest.fn() },
    camera: createTestCamera(),
    files: createTestFiles(),
    createId: () => `id-${++idCount}`,
    createSeed: () => [++seedCount],
    ...overrides,
  };
}
