import { useAppStore } from '../../store/useAppStore';
import { useCrossColorCode } from './useCrossColorCode';

/** Returns the `prefs` of `solvePuzzle` from the user's settings. */
export function useSolverPrefs() {
  const colourNeutral = useAppStore((store) => store.settings.colourNeutral);
  const algPrefs = useAppStore((store) => store.algPrefs);
  const crossColorCode = useCrossColorCode();
  return { colourNeutral, algPrefs, crossColorCode };
}
