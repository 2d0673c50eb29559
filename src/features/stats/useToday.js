import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

function getDayStartMs() {
  return startOfDay(Date.now()).getTime();
}

/** Returns the start of the local day in milliseconds, and renders again when the day changes. */
export function useToday() {
  const [today, setToday] = useState(getDayStartMs);

  useEffect(() => {
    let timeoutId;
    function updateDay() {
      clearTimeout(timeoutId);
      setToday(getDayStartMs());
      timeoutId = setTimeout(updateDay, addDays(getDayStartMs(), 1) - Date.now());
    }
    updateDay();
    // A timeout does not run while the app is suspended.
    const subscription = AppState.addEventListener('change', updateDay);
    return () => {
      clearTimeout(timeoutId);
      subscription.remove();
    };
  }, []);

  return today;
}
