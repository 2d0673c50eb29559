import { deviceHaptics } from '../deviceHaptics';

const mockImpactAsync = jest.fn(async () => {});

// expo-haptics runs for real, on a mock of its native module.
jest.mock('expo-haptics/src/ExpoHaptics', () => ({
  impactAsync: (style) => mockImpactAsync(style),
}));

it('plays a light impact', async () => {
  await deviceHaptics.playTick();

  expect(mockImpactAsync).toHaveBeenLastCalledWith('light');
});

it('resolves when the native call rejects', async () => {
  mockImpactAsync.mockRejectedValueOnce(new Error('No vibrator'));

  await expect(deviceHaptics.playTick()).resolves.toBeUndefined();
});
