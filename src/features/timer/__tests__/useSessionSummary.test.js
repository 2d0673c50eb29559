import { renderHook, waitFor } from '@testing-library/react-native';
import { createEntries, SESSION } from '../../../times/__tests__/support/entries';
import { createSessionSummarizer, ENTRIES_PER_BATCH } from '../../../times/records';
import { useSessionSummary } from '../useSessionSummary';

it('summarizes a history of several batches', async () => {
  const [bestEntry, entry] = createEntries([9, 12]);
  const times = [bestEntry, ...Array(2 * ENTRIES_PER_BATCH).fill(entry)];
  const summarize = createSessionSummarizer({ puzzleId: SESSION.puzzleId, sessionId: SESSION.id });

  const { result } = await renderHook(() => useSessionSummary(summarize, times));

  await waitFor(() => expect(result.current).toMatchObject({ count: times.length, bestMs: 9000 }));
});
