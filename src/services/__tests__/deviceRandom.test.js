import { createId, createSeed } from '../deviceRandom';

// expo-crypto runs for real. Like its native module, this mock overwrites the array's bytes in place.
jest.mock('expo-crypto/build/ExpoCrypto', () => ({
  randomUUID: () => '1b9d6bcd-bbfd-4b2d-9b5d-ab8dfbbd4bed',
  getRandomValues(array) {
    new Uint8Array(array.buffer).fill(0xff);
  },
}));

it('returns the native UUID synchronously', () => {
  expect(createId()).toBe('1b9d6bcd-bbfd-4b2d-9b5d-ab8dfbbd4bed');
});

it('returns 96 native random bits as a plain array', () => {
  expect(createSeed()).toStrictEqual([0xffffffff, 0xffffffff, 0xffffffff]);
});
