import { getPuzzle } from '../../puzzles/catalog';

/** Opens the Player for `state`, by way of Method choice if there is a choice left to make. */
export function openSolution(navigation, state, method) {
  const { methods } = getPuzzle(state.puzzleId);
  if (method || methods.includes('generic')) {
    navigation.navigate('Player', { state, method: method ?? 'generic' });
  } else {
    navigation.navigate('MethodChoice', { state });
  }
}
