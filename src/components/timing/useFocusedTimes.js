import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useAppStore } from '../../store/useAppStore';

/**
 * Returns the history, frozen while another screen covers this one, so that recording a solve
 * does not recompute statistics that nobody can see.
 */
export function useFocusedTimes() {
  const isFocused = useIsFocused();
  const [frozenTimes, setFrozenTimes] = useState([]);
  const times = useAppStore((store) => (isFocused ? store.times : frozenTimes));
  if (times !== frozenTimes) setFrozenTimes(times);
  return times;
}
