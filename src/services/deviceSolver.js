import { fileTableCache } from './fileTableCache';
import { createSolverClient } from './solverClient';
import { createWorkletTransport } from './workletTransport';

/** Returns the phone's `solver` service. `createSeed()` returns three random 32-bit integers. */
export function createDeviceSolver({ createSeed }) {
  return createSolverClient({
    transport: createWorkletTransport(),
    tableCache: fileTableCache,
    createSeed,
  });
}
