/**
 * Returns a 52-bit hash of the 32-bit integers `values`, made of two polynomial hashes. The
 * multipliers are primes below 2^21, so each product is exact without the slower `Math.imul`.
 */
export function hashIntegers(values) {
  let high = 0;
  let low = 0;
  for (let index = 0, count = values.length; index < count; index++) {
    const value = values[index];
    high = ((high + value) * 1299709) | 0;
    // The shift carries the upper bits downwards, which multiplication alone never does.
    low = (((low ^ (low >> 15)) + value) * 1742537) | 0;
  }
  return high * 0x100000 + (low >>> 12);
}
