import { inferSolvedFromCenters, inferSolvedFromPieces } from './arrangement';
import {
  checkColorCounts,
  checkDistinctCenters,
  checkUnentered,
  getCenterIndices,
} from './colorChecks';
import { checkPieces } from './pieceChecks';
import { readOrbits } from './pieceModel';

/** Two exchanged stickers damage two pieces. Each further one multiplies the search time. */
const MAX_DAMAGED_PIECE_COUNT = 2;

/**
 * Returns `{ findProblems, isLegal, inferSolvedStickers }`, each a function of a sticker array.
 * Counts, centers, piece existence and duplicates follow from `pieceModel`; `invariants` adds the
 * rules of the puzzle (see invariants.js).
 */
export function createValidator(pieceModel, invariants) {
  const { geometry } = pieceModel;
  const centerIndices = getCenterIndices(geometry);
  const hasFixedCenters = centerIndices.length > 0;

  function inferSolvedStickers(stickers, maxDamagedCount = 0) {
    return hasFixedCenters
      ? inferSolvedFromCenters(geometry, stickers)
      : inferSolvedFromPieces(pieceModel, stickers, maxDamagedCount);
  }

  function checkInvariants(stickers, solvedStickers) {
    const orbits = readOrbits(pieceModel, stickers, solvedStickers);
    return invariants.flatMap((checkInvariant) => checkInvariant(orbits));
  }

  function createArrangementProblem() {
    return {
      code: 'arrangement',
      message:
        'These pieces do not belong to one puzzle. Check that each face was entered the right way up.',
      stickerIndices: geometry.pieces
        .filter(({ kind }) => kind !== 'center')
        .flatMap(({ stickerIndices }) => stickerIndices),
    };
  }

  function createCenterOrderProblem() {
    return {
      code: 'centerOrder',
      message:
        'The centres do not match the other pieces. Check that each centre has the same colour ' +
        'as on your puzzle.',
      stickerIndices: centerIndices,
    };
  }

  function findSuspectIndices(stickers, centerProblems) {
    const solvedStickers = inferSolvedStickers(stickers, MAX_DAMAGED_PIECE_COUNT);
    if (!solvedStickers) return [];
    const problems =
      centerProblems.length > 0
        ? centerProblems
        : checkPieces(pieceModel, stickers, solvedStickers);
    return problems.flatMap(({ stickerIndices }) => stickerIndices);
  }

  function findPieceProblems(stickers) {
    const solvedStickers = inferSolvedStickers(stickers, MAX_DAMAGED_PIECE_COUNT);
    if (!solvedStickers) return [createArrangementProblem()];
    const problems = checkPieces(pieceModel, stickers, solvedStickers);
    if (problems.length === 0) return checkInvariants(stickers, solvedStickers);
    return hasFixedCenters && areOnlyCentersWrong(stickers, solvedStickers)
      ? [createCenterOrderProblem()]
      : problems;
  }

  function areOnlyCentersWrong(stickers, solvedFromCenters) {
    const solvedFromPieces = inferSolvedFromPieces(pieceModel, stickers);
    if (!solvedFromPieces) return false;
    return checkPieces(pieceModel, solvedFromPieces, solvedFromCenters).some(
      ({ code }) => code === 'impossiblePiece',
    );
  }

  /** Stops at the first failing level, because its errors make the later ones meaningless. */
  function findProblems(stickers) {
    const unenteredProblems = checkUnentered(geometry, stickers);
    if (unenteredProblems.length > 0) return unenteredProblems;
    const centerProblems = checkDistinctCenters(geometry, stickers);
    const getSuspectIndices = () => findSuspectIndices(stickers, centerProblems);
    const colorProblems = [
      ...checkColorCounts(geometry, stickers, { getSuspectIndices, isLegal }),
      ...centerProblems,
    ];
    return colorProblems.length > 0 ? colorProblems : findPieceProblems(stickers);
  }

  /** Equals an empty `findProblems` for complete `stickers`, without the search for a cause. */
  function isLegal(stickers) {
    if (checkDistinctCenters(geometry, stickers).length > 0) return false;
    const solvedStickers = inferSolvedStickers(stickers);
    return (
      solvedStickers !== null &&
      checkPieces(pieceModel, stickers, solvedStickers).length === 0 &&
      checkInvariants(stickers, solvedStickers).length === 0
    );
  }

  return { findProblems, isLegal, inferSolvedStickers };
}
