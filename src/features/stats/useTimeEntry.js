import { useMemo } from 'react';
import { useAppStore } from '../../store/useAppStore';

/** Returns the stored entry of `entryId`, or undefined if that is null or the entry is deleted. */
export function useTimeEntry(entryId) {
  const times = useAppStore((store) => (entryId === null ? null : store.times));
  return useMemo(() => times?.findLast(({ id }) => id === entryId), [times, entryId]);
}
