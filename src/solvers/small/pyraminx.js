import { getPuzzle } from '../../puzzles/catalog';
import { getRandomItem } from '../../puzzles/random';
import { createRandomMoves } from '../../puzzles/randomMoves';
import { createPuzzleSearch, createSearchModel } from './puzzleSearch';
import { PYRAMINX_SEARCH } from './searchDefinitions';

// A tip turns with the corner under it and affects nothing else, so the search leaves tips out.

const SCRAMBLE_LENGTH = 25;

const isTipGroup = ([move]) => move === move.toLowerCase();
const listTipGroups = (puzzle) => puzzle.moveGroups.filter(isTipGroup);
const listLayerGroups = (puzzle) => puzzle.moveGroups.filter((group) => !isTipGroup(group));

export const pyraminxSearch = createPuzzleSearch(PYRAMINX_SEARCH, (puzzle) =>
  createSearchModel(puzzle, { moveGroups: listLayerGroups(puzzle) }),
);

/** Returns the moves that line each tip up with the corner under it. */
export function findTipMoves({ stickers }) {
  const puzzle = getPuzzle(pyraminxSearch.puzzleId);
  const { geometry, getMovePermutation } = puzzle;

  return listTipGroups(puzzle).flatMap((tipMoves) => {
    const tipPermutation = getMovePermutation(tipMoves[0]);
    const layerPermutation = getMovePermutation(tipMoves[0].toUpperCase());
    const tipIndex = tipPermutation.findIndex((source, index) => source !== index);
    const face = geometry.facesByCode[geometry.stickers[tipIndex].faceCode];
    const cornerIndex = face.stickerIndices.find(
      (index) =>
        layerPermutation[index] !== index &&
        geometry.pieces[geometry.stickers[index].pieceIndex].kind === 'axial',
    );
    return tipMoves.filter(
      (move) => stickers[getMovePermutation(move)[tipIndex]] === stickers[cornerIndex],
    );
  });
}

/** Returns random layer moves, then each tip in one of its three orientations. */
export function createPyraminxMoves(puzzle, random) {
  const layerModel = { ...puzzle, moveGroups: listLayerGroups(puzzle) };
  const layerMoves = createRandomMoves(layerModel, SCRAMBLE_LENGTH, random);
  const tipMoves = listTipGroups(puzzle).map((moves) => getRandomItem([null, ...moves], random));
  return [...layerMoves, ...tipMoves.filter(Boolean)];
}
