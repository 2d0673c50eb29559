import { createSolverClient } from '../src/services/solverClient';
import { indexedDbTableCache } from './indexedDbTableCache';
import { createWebWorkerTransport } from './webWorkerTransport';

/** Returns the `solver` service for the browser preview. */
export function createPreviewSolver({ createSeed }) {
  return createSolverClient({
    transport: createWebWorkerTransport(),
    tableCache: indexedDbTableCache,
    createSeed,
  });
}
