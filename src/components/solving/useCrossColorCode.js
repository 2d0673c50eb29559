import { getDefaultColorIds } from '../../puzzles/palette';
import { useAppStore } from '../../store/useAppStore';

/** Returns the code of white in the user's cube colors, or "U" if they have no white. */
export function useCrossColorCode() {
  const colorIds =
    useAppStore((store) => store.settings.faceColours.cube) ?? getDefaultColorIds('cube');
  return Object.keys(colorIds).find((code) => colorIds[code] === 'white') ?? 'U';
}
