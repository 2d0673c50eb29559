import { useMemo } from 'react';
import { createPalette } from '../puzzles/palette';
import { useAppStore } from '../store/useAppStore';

/** Returns `{ [code]: { name, letter, hex } }` for a puzzle, in the user's colours. */
export function usePalette({ colorSchemeId }) {
  const colorIds = useAppStore((store) => store.settings.faceColours[colorSchemeId]);
  return useMemo(() => createPalette(colorSchemeId, colorIds), [colorSchemeId, colorIds]);
}
