import { renderHook } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { useAnnouncement } from '../useAnnouncement';

/** Returns what is announced while the hook receives `initialText`, then each of `nextTexts`. */
function listAnnouncements(initialText, ...nextTexts) {
  const { mock } = AccessibilityInfo.announceForAccessibilityWithOptions.mockClear();
  const { rerender } = renderHook(useAnnouncement, { initialProps: initialText });
  for (const text of nextTexts) rerender(text);
  return mock.calls.map(([text]) => text);
}

it('announces only a changed text', () => {
  expect(listAnnouncements('First', 'First', 'Second', 'Second')).toEqual(['Second']);
});

it('announces nothing for null', () => {
  expect(listAnnouncements('First', null)).toEqual([]);
});
