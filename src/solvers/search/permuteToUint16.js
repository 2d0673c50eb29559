/**
 * Returns `applyPermutation(values, permutation)` as a typed array, which Hermes fills about three
 * times faster than a plain one. Values are integers below 65,536, and `length` may leave room for more.
 */
export function permuteToUint16(values, permutation, length = permutation.length) {
  const result = new Uint16Array(length);
  for (let index = 0, count = permutation.length; index < count; index++) {
    result[index] = values[permutation[index]];
  }
  return result;
}
