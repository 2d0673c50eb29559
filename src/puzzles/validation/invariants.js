// An invariant is `(orbits) => problems`, where `orbits` comes from `readOrbits`. Twist, flip and
// parity are sums that identify no piece, so each highlights every piece of the orbits it covers.

/** Returns 0 for an even `permutation` and 1 for an odd one. */
export function getParity(permutation) {
  let inversionCount = 0;
  permutation.forEach((value, index) => {
    inversionCount += permutation.slice(0, index).filter((earlier) => earlier > value).length;
  });
  return inversionCount % 2;
}

function createOrientationInvariant(kind, code, message) {
  return (orbits) =>
    orbits
      .filter((orbit) => orbit.kind === kind)
      .filter(({ orientation, pieces }) => {
        const sum = orientation.reduce((total, value) => total + value, 0);
        return sum % pieces[0].stickerIndices.length !== 0;
      })
      .map(({ stickerIndices }) => ({ code, message, stickerIndices }));
}

export const checkCornerTwist = createOrientationInvariant(
  'corner',
  'cornerTwist',
  'One corner is twisted. Check the highlighted pieces. If they match your puzzle, twist one ' +
    'corner in place by hand and enter it again.',
);

export const checkEdgeFlip = createOrientationInvariant(
  'edge',
  'edgeFlip',
  'One edge is flipped. Check the highlighted pieces. If they match your puzzle, take one edge ' +
    'out, put it back the other way round and enter it again.',
);

/** Returns the invariant that the orbits passing `isIncluded` form an even permutation together. */
export function createParityInvariant(isIncluded) {
  return (orbits) => {
    const includedOrbits = orbits.filter(isIncluded);
    const sum = includedOrbits.reduce(
      (total, { permutation }) => total + getParity(permutation),
      0,
    );
    if (sum % 2 === 0) return [];
    return [
      {
        code: 'parity',
        message:
          'Two pieces are swapped. Check the highlighted pieces. If they match your puzzle, take ' +
          'two pieces of the same shape out, swap them and enter them again.',
        stickerIndices: includedOrbits.flatMap(({ stickerIndices }) => stickerIndices),
      },
    ];
  };
}

const MIDDLE_EDGE_COUNT = 12;

/** The invariants of a cube with an odd layer count. An even cube has only `checkCornerTwist`. */
export const ODD_CUBE_INVARIANTS = [
  checkCornerTwist,
  checkEdgeFlip,
  createParityInvariant(
    ({ kind, pieces }) =>
      kind === 'corner' || (kind === 'edge' && pieces.length === MIDDLE_EDGE_COUNT),
  ),
];
