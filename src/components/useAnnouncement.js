import { useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/**
 * Makes VoiceOver read `text` each time it changes to a value other than null. Use it beside
 * `aria-live`, which React Native implements only on Android.
 */
export function useAnnouncement(text) {
  const previousTextRef = useRef(text);

  useEffect(() => {
    const hasChanged = text !== previousTextRef.current;
    previousTextRef.current = text;
    if (!hasChanged || text === null || Platform.OS !== 'ios') return;
    // Queued, so that it does not collide with VoiceOver's feedback for the pressed button.
    AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  }, [text]);
}
