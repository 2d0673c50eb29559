/** The faces that may still turn are always the first few of these. They form a compact cap. */
export const FACE_ORDER = ['U', 'R', 'F', 'L', 'BR', 'BL', 'DR', 'DL', 'DBR', 'DBL', 'B', 'D'];

/**
 * A plan has:
 * - `shortSearchOptions`: for a lightly scrambled puzzle (see search/shortSolution.js)
 * - `faceCounts`: how many faces each step turns. The last step is the finish, the others are blocks.
 * - `beamOptions`: for every block (see search/beamSearch.js)
 * - `finish`: see finishTables.js and finishSearch.js
 * - `finishShare`: the part of a solve's time that the finish takes, for progress reports
 * - `scrambleLineCount`: see scramble.js
 * - `stages`: what the user sees. A stage ends when `remainingFaceCount` faces are left to turn.
 */
export const KILOMINX_PLAN = {
  puzzleId: 'kilominx',
  shortSearchOptions: { width: 150, attemptCount: 2, levelLimit: 12, maxEdgeMismatch: 0.95 },
  faceCounts: [12, 6, 3],
  beamOptions: { width: 160, pathLimit: 160 },
  finish: {
    pieceIndexGroups: [
      [0, 1, 2],
      [3, 4, 5],
      [6, 7, 8],
    ],
    radius: 7,
    bitCount: 2 ** 25,
    typicalExpansionCount: 5e3,
  },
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
  shortSearchOptions: { width: 120, attemptCount: 3, levelLimit: 18, maxEdgeMismatch: 0.88 },
  faceCounts: [12, 9, 8, 7, 6, 5, 4, 3, 2],
  beamOptions: { width: 700, pathLimit: 300 },
  finish: {
    // Six of the eight corners and four of the nine edges. More would outgrow the processor's cache.
    pieceIndexGroups: [
      [0, 1, 2],
      [3, 4, 5],
      [8, 9, 10, 11],
    ],
    radius: 12,
    bitCount: 2 ** 27,
    typicalExpansionCount: 2e5,
  },
  finishShare: 0.4,
  scrambleLineCount: 7,
  stages: [
    { name: 'First face', remainingFaceCount: 6 },
    { name: 'Around the sides', remainingFaceCount: 3 },
    { name: 'Last three faces', remainingFaceCount: 2 },
    { name: 'Last two faces', remainingFaceCount: 0 },
  ],
};
