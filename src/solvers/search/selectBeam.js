/** Returns the `width` candidates with the lowest `getScore(candidate)`, lowest first. */
export function selectBeam(candidates, width, getScore) {
  // The index breaks ties, so that the result does not depend on the engine's sort.
  return candidates
    .map((candidate, index) => ({ candidate, index, score: getScore(candidate) }))
    .sort((first, second) => first.score - second.score || first.index - second.index)
    .slice(0, width)
    .map(({ candidate }) => candidate);
}
