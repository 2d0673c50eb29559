const SOLVING_ROUTE_NAMES = ['PuzzlePicker', 'Input', 'MethodChoice', 'SolveAnalysis', 'Player'];

/** Returns to the screen on which the user asked for the solution, such as Home or Free play. */
export function closeSolution(navigation) {
  const { routes } = navigation.getState();
  const originIndex = routes.findLastIndex(({ name }) => !SOLVING_ROUTE_NAMES.includes(name));
  navigation.pop(routes.length - 1 - originIndex);
}
