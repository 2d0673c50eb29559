import { getDefaultColorIds } from '../../puzzles/palette';
import { useAppStore } from '../../store/useAppStore';

/** Returns the `prefs` of `solvePuzzle` from the user's settings. */
export function useSolverPrefs() {
  const colourNeutral = useAppStore((store) => store.settings.colourNeutral);
  const algPrefs = useAppStore((store) => store.algPrefs);
  const colorIds =
    useAppStore((store) => store.settings.faceColours.cube) ?? getDefaultColorIds('cube');
  const crossColorCode = Object.keys(colorIds).find((code) => colorIds[code] === 'white') ?? 'U';
  return { colourNeutral, algPrefs, crossColorCode };
}
