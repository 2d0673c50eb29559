import { solveBeginner } from './solveBeginner';

export const solvers = [
  {
    puzzleId: '333',
    method: 'beginner',
    tableSets: [],
    solve: ({ state, prefs }, job) => solveBeginner(state, prefs.crossColorCode, job),
  },
];
