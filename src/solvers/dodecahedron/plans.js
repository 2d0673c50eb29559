/** The faces that may still turn are always the first few of these. They form a compact cap. */
export const FACE_ORDER = ['U', 'R', 'F', 'L', 'BR', 'BL', 'DR', 'DL', 'DBR', 'DBL', 'B', 'D'];

/**
 * A plan has:
 * - `faceCounts`: how many faces each step turns. The last step is the finish, the others are blocks.
 * - `beamOptions`: for every block (see search/beamSearch.js)
 * - `finish`: see finishTables.js and finishSearch.js
 * - `finishShare`: the part of a solve's time that the finish takes, for progress reports
 * - `scrambleLineCount`: see scramble.js
 * - `stages`: what the user sees. A stage ends when `remainingFaceCount` faces are left to turn.
 */
export const KILOMINX_PLAN = {
  puzzleId: 'kilominx',
  faceCounts: [12, 6, 3],
  beamOptions: { width: 2000, pathLimit: 1000 },
  finish: { groupSizes: [3, 3, 2, 2], radius: 7, bitCount: 2 ** 26, typicalNodeCount: 1e4 },
  finishShare: 0.1,
  scrambleLineCount: 4,
  stages: [
    { name: 'First face', remainingFaceCount: 6 },
    { name: 'Next five corners', remainingFaceCount: 3 },
    { name: 'Last three faces', remainingFaceCount: 0 },
  ],
};

export const MEGAMINX_PLAN = {
  puzzleId: 'megaminx',
  faceCounts: [12, 9, 8, 7, 6, 5, 4, 3, 2],
  beamOptions: { width: 1000, pathLimit: 400 },
  // Eight corners and seven edges. Parity determines the other two edges.
  finish: { groupSizes: [3, 3, 4, 5], radius: 11, bitCount: 2 ** 27, typicalNodeCount: 1e6 },
  finishShare: 0.5,
  scrambleLineCount: 7,
  stages: [
    { name: 'First face', remainingFaceCount: 6 },
    { name: 'Around the sides', remainingFaceCount: 3 },
    { name: 'Last three faces', remainingFaceCount: 2 },
    { name: 'Last two faces', remainingFaceCount: 0 },
  ],
};
