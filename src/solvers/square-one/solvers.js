export const solvers = [];
