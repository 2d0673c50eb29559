export const SESSION = {
  id: 'main',
  puzzleId: '333',
  name: 'Main',
  createdAt: '2024-01-01T00:00:00.000Z',
};

/**
 * Returns one entry of SESSION per item of `results`, a minute apart. An item is a number of
 * seconds, 'DNF', or the fields that differ from the defaults.
 */
export function createEntries(results, sharedFields = {}) {
  return results.map((result, index) => ({
    id: `entry-${index}`,
    sessionId: SESSION.id,
    puzzleId: SESSION.puzzleId,
    ms: typeof result === 'number' ? Math.round(result * 1000) : 10000,
    penalty: result === 'DNF' ? 'dnf' : 'none',
    scramble: "R U F2 D' L B2 R' U2 F D2 L' B U' R2 F' D L2 B' U R",
    source: 'timer',
    createdAt: new Date(Date.parse(SESSION.createdAt) + index * 60000).toISOString(),
    ...sharedFields,
    ...(typeof result === 'object' && result),
  }));
}
