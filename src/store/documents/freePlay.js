import { listPuzzles } from '../../puzzles/catalog';
import { MAX_SOLVE_MS } from '../../times/results';
import { parseMap } from '../storedFormat';

// Moves are checked by pattern, because building the puzzle models would delay start-up.
const LAYER_MOVE_PATTERN = /^(?:[URFDLB]w?|2[URFDLB]|[xyz])['2]?$/;
const SLICE_MOVE_PATTERN = /^[MES]['2]?$/;
const PUZZLE_IDS_WITH_SLICES = ['333', '555'];
const UNIT_LENGTH_TOLERANCE = 1e-3;

export const UNSCRAMBLED_CUBE = { scramble: [], moves: [], race: null };

export function listFreePlayPuzzles() {
  return listPuzzles().filter((puzzle) => puzzle.freePlay);
}

function isFreePlayPuzzleId(puzzleId) {
  return listFreePlayPuzzles().some(({ id }) => id === puzzleId);
}

function isValidMoveList(moves, puzzleId) {
  const hasSlices = PUZZLE_IDS_WITH_SLICES.includes(puzzleId);
  const isValidMove = (move) =>
    typeof move === 'string' &&
    (LAYER_MOVE_PATTERN.test(move) || (hasSlices && SLICE_MOVE_PATTERN.test(move)));
  return Array.isArray(moves) && moves.every(isValidMove);
}

function isValidRace(race) {
  if (race === null || race?.elapsedMs === null) return true;
  return Number.isFinite(race?.elapsedMs) && race.elapsedMs >= 0 && race.elapsedMs <= MAX_SOLVE_MS;
}

function isValidCube(cube, puzzleId) {
  return (
    isFreePlayPuzzleId(puzzleId) &&
    isValidMoveList(cube?.scramble, puzzleId) &&
    isValidMoveList(cube.moves, puzzleId) &&
    isValidRace(cube.race)
  );
}

function isValidOrientation(orientation, puzzleId) {
  return (
    isFreePlayPuzzleId(puzzleId) &&
    Array.isArray(orientation) &&
    orientation.length === 4 &&
    orientation.every(Number.isFinite) &&
    Math.abs(Math.hypot(...orientation) - 1) < UNIT_LENGTH_TOLERANCE
  );
}

/**
 * `{ lastPuzzleId, hasSeenHint, cubes, orientations }`, the last two by puzzle id. A cube is
 * `{ scramble, moves, race }`, and its state is the solved state after `scramble` and then `moves`.
 * `race` is null or `{ elapsedMs }`, in which `elapsedMs` is null until the first turn. An
 * orientation is the unit quaternion of the cube's view.
 */
export const freePlayDocument = {
  key: 'freePlay',
  migrations: [],

  parse: (data, reportInvalid) => ({
    lastPuzzleId: isFreePlayPuzzleId(data?.lastPuzzleId) ? data.lastPuzzleId : null,
    hasSeenHint: data?.hasSeenHint === true,
    cubes: parseMap(data?.cubes, isValidCube, reportInvalid),
    orientations: parseMap(data?.orientations, isValidOrientation, reportInvalid),
  }),

  /** Adds the sizes that `current` lacks, without their races, which could be recorded twice. */
  merge(current, imported) {
    const importedCubes = Object.entries(imported.cubes).map(([puzzleId, cube]) => [
      puzzleId,
      { ...cube, race: null },
    ]);
    return { ...current, cubes: { ...Object.fromEntries(importedCubes), ...current.cubes } };
  },

  createActions: (updateValue) => ({
    selectFreePlayPuzzle: (lastPuzzleId) => updateValue((value) => ({ ...value, lastPuzzleId })),

    dismissFreePlayHint: () => updateValue((value) => ({ ...value, hasSeenHint: true })),

    saveFreePlayCube: (puzzleId, cube) =>
      updateValue((value) => ({ ...value, cubes: { ...value.cubes, [puzzleId]: cube } })),

    saveFreePlayOrientation: (puzzleId, orientation) =>
      updateValue((value) => ({
        ...value,
        orientations: { ...value.orientations, [puzzleId]: orientation },
      })),
  }),
};
