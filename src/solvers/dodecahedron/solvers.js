import { createSolver } from './createSolver';
import { KILOMINX_PLAN, MEGAMINX_PLAN } from './plans';

export const solvers = [createSolver(KILOMINX_PLAN), createSolver(MEGAMINX_PLAN)];
