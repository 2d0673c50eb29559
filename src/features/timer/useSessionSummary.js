import { useEffect, useMemo, useState } from 'react';

/**
 * Returns the result of `summarize` (see times/records.js), or null until it is computed. A long
 * history takes several calls, with a return to the event loop after each. `times` is null while
 * the history loads.
 */
export function useSessionSummary(summarize, times, latestEntry) {
  const firstCall = useMemo(
    () => ({ summary: times && summarize(times, latestEntry) }),
    [summarize, times, latestEntry],
  );
  const [lastCall, setLastCall] = useState(null);

  useEffect(() => {
    if (!times || firstCall.summary) return;
    const intervalId = setInterval(() => {
      const summary = summarize(times, latestEntry);
      if (!summary) return;
      clearInterval(intervalId);
      setLastCall({ firstCall, summary });
    }, 0);
    return () => clearInterval(intervalId);
  }, [firstCall, summarize, times, latestEntry]);

  return lastCall?.firstCall === firstCall ? lastCall.summary : firstCall.summary;
}
