/** Returns `value` modulo `modulus`, from 0 to `modulus - 1` even if `value` is negative. */
export function getResidue(value, modulus) {
  return ((value % modulus) + modulus) % modulus;
}

/** Returns the residue nearest to 0, from -5 to 6 for a `modulus` of 12. */
export function getSignedResidue(value, modulus) {
  const residue = getResidue(value, modulus);
  return residue > modulus / 2 ? residue - modulus : residue;
}
