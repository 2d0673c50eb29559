import { STANDARD_CUBE_ENTRIES } from './entries/standardCube';
import { memoize } from './memoize';

/** An entry is `{ definition, create() }`; `definition` holds the PuzzleType fields. */
const ENTRIES = [...STANDARD_CUBE_ENTRIES];

/** Returns the PuzzleType record of every puzzle, without building any geometry. */
export function listPuzzles() {
  return ENTRIES.map(({ definition }) => {
    const { id, name, faceCount, stickerCount, inputKind, scannable, freePlay } = definition;
    return { id, name, faceCount, stickerCount, inputKind, scannable, freePlay };
  });
}

/** Returns the model of `puzzleId`, built on first use. */
export const getPuzzle = memoize((puzzleId) => {
  const entry = ENTRIES.find(({ definition }) => definition.id === puzzleId);
  if (!entry) throw new RangeError(`puzzleId "${puzzleId}" is not in the catalog`);
  return entry.create();
});
