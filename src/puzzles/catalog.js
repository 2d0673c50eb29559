import { CUBE_ENTRIES } from './entries/cubes';
import { DODECAHEDRON_ENTRIES } from './entries/dodecahedra';
import { SMALL_PUZZLE_ENTRIES } from './entries/smallPuzzles';
import { SPECIAL_PUZZLE_ENTRIES } from './entries/specialPuzzles';
import { memoizeFunction } from './memoizeFunction';

const DISPLAY_ORDER = [
  ...['222', '333', '444', '555', '666', '777'],
  ...['pyraminx', 'megaminx', 'kilominx', 'skewb', 'skewb-diamond', 'dino', 'ivy', '223'],
  ...['mirror-333', 'mirror-222', 'gear', 'clock', 'sq1'],
];

/** An entry is `{ definition, create(definition) }`; `definition` holds the PuzzleType fields. */
const ENTRIES = [
  ...CUBE_ENTRIES,
  ...SMALL_PUZZLE_ENTRIES,
  ...DODECAHEDRON_ENTRIES,
  ...SPECIAL_PUZZLE_ENTRIES,
];

/**
 * Returns the PuzzleType record of every puzzle, without building any geometry. `entryStepCount` is
 * defined only where entry has more steps than the puzzle has faces.
 */
export function listPuzzles() {
  return ENTRIES.map(({ definition }) => {
    const { id, name, faceCount, stickerCount, inputKind, scannable, freePlay } = definition;
    const { entryStepCount } = definition;
    return { id, name, faceCount, stickerCount, inputKind, scannable, freePlay, entryStepCount };
  }).sort((a, b) => DISPLAY_ORDER.indexOf(a.id) - DISPLAY_ORDER.indexOf(b.id));
}

/** Returns the model of `puzzleId`, built on first use. */
export const getPuzzle = memoizeFunction((puzzleId) => {
  const entry = ENTRIES.find(({ definition }) => definition.id === puzzleId);
  if (!entry) throw new RangeError(`puzzleId "${puzzleId}" is not in the catalog`);
  return entry.create(entry.definition);
});
