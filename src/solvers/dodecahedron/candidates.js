import { getPuzzle } from '../../puzzles/catalog';
import { hashIntegers } from '../search/hashIntegers';
import { getRotations, moveLocations, readLocations } from './model';

/**
 * A candidate is a partial solution, `{ moves, locations, heldCodes, blockEnds }`. The tables fit one
 * orientation only, so `locations` is rotated to suit them, and `heldCodes[code]` is the face of the
 * user's puzzle that is now at `code`. `moves` and `blockEnds` name the user's faces.
 *
 * `blockEnds` has `{ end, faceCodes }` for each step so far: the length of `moves` after it, and the
 * faces that still had to be turned.
 */

function listFirstOfEachKey(items, getKey) {
  const seenKeys = new Set();
  return items.filter((item) => {
    const key = getKey(item);
    const isFirst = !seenKeys.has(key);
    seenKeys.add(key);
    return isFirst;
  });
}

/** Returns the empty solutions of `state`. Without centers, every orientation of the goal has one. */
export function listStartCandidates(state) {
  const { faces } = getPuzzle(state.puzzleId).geometry;
  const locations = readLocations(state);
  const heldCodes = Object.fromEntries(faces.map(({ code }) => [code, code]));
  const goalLocations =
    faces[0].centerStickerIndex === null
      ? getRotations(state.puzzleId).map(({ sources }) => moveLocations(sources, locations))
      : [locations];
  return goalLocations.map((item) => ({ moves: [], locations: item, heldCodes, blockEnds: [] }));
}

/** Returns the rotations that exchange the faces of `subgroup` among themselves, the identity first. */
export function listSubgroupRotations(puzzleId, { faceCodes }) {
  return getRotations(puzzleId).filter(({ sourceCodes }) =>
    faceCodes.every((code) => faceCodes.includes(sourceCodes[code])),
  );
}

/** Returns one rotation for each block of the step's shape that the remaining faces could solve. */
export function listBlockRotations(puzzleId, subgroup, nextSubgroup) {
  return listFirstOfEachKey(listSubgroupRotations(puzzleId, subgroup), ({ sourceCodes }) =>
    nextSubgroup.faceCodes
      .map((code) => sourceCodes[code])
      .sort()
      .join(),
  );
}

function rotateCandidate(candidate, { sources, targets, sourceCodes }) {
  const { locations } = candidate;
  const heldCodes = {};
  for (const code of Object.keys(sourceCodes)) {
    heldCodes[code] = candidate.heldCodes[sourceCodes[code]];
  }
  return {
    ...candidate,
    heldCodes,
    locations: sources.map((solvedIndex) => targets[locations[solvedIndex]]),
  };
}

/** Returns each of `candidates` under each of `rotations`, still in order of length. */
export function rotateCandidates(candidates, rotations, job) {
  return candidates.flatMap((candidate) => {
    job.checkCancelled();
    return rotations.map((rotation) => rotateCandidate(candidate, rotation));
  });
}

/** Returns `candidate` after `subgroupMoves`, which leave only `remainingCodes` to be turned. */
export function extendCandidate(candidate, subgroupMoves, remainingCodes) {
  const { heldCodes, blockEnds } = candidate;
  const moves = candidate.moves.concat(
    subgroupMoves.map(({ faceCode, suffix }) => heldCodes[faceCode] + suffix),
  );
  const faceCodes = remainingCodes.map((code) => heldCodes[code]);
  return {
    moves,
    locations: subgroupMoves
      .map(({ targets }) => targets)
      .reduce(moveLocations, candidate.locations),
    heldCodes,
    blockEnds: [...blockEnds, { end: moves.length, faceCodes }],
  };
}

/** Keeps the first candidate for each state. Others differ only in the order of commuting moves. */
export function removeDuplicateCandidates(candidates) {
  return listFirstOfEachKey(candidates, ({ locations }) => hashIntegers(locations));
}
