import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export const deviceHaptics = {
  // A device without a vibration motor rejects; a missing tick needs no handling.
  playTick: () => impactAsync(ImpactFeedbackStyle.Light).catch(() => {}),
};
