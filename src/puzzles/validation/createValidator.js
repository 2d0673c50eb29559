import { memoizeFunction } from '../memoizeFunction';
import { memoizeLastItems } from '../memoizeLastItems';
import { createPieceInference, inferSolvedFromCenters } from './arrangement';
import {
  checkColorCounts,
  checkDistinctCenters,
  checkUnentered,
  getCenterIndices,
} from './colorChecks';
import { checkPieces } from './pieceChecks';
import { listStickerIndices, readOrbits } from './pieceModel';

/** Two exchanged stickers damage two pieces. Each further one multiplies the search time. */
const MAX_DAMAGED_PIECE_COUNT = 2;

/**
 * Returns `{ findProblems, isLegal, readPieces }`, each a function of a sticker array. Counts,
 * centers, piece existence and duplicates follow from `pieceModel`; `invariants` adds the rules of
 * the puzzle (see invariants.js).
 */
export function createValidator(pieceModel, invariants) {
  const { geometry } = pieceModel;
  const stickerCount = geometry.stickers.length;
  const centerIndices = getCenterIndices(geometry);
  const hasFixedCenters = centerIndices.length > 0;
  const getPieceInference = memoizeFunction(() => createPieceInference(pieceModel));

  function inferSolvedStickers(stickers, maxDamagedCount) {
    return hasFixedCenters
      ? inferSolvedFromCenters(geometry, stickers)
      : getPieceInference()(stickers, maxDamagedCount);
  }

  function hasEveryCenterColor(stickers) {
    return geometry.faces.every(({ code }) => centerIndices.some((i) => stickers[i] === code));
  }

  /**
   * Returns `{ solvedStickers, orbits }` (see `readOrbits`), or null unless `stickers` shows every
   * piece of one puzzle. A solver reads the state that was just validated, so that result is kept.
   */
  const readPieces = memoizeLastItems((stickers) => {
    if (stickers.length > stickerCount) {
      throw new RangeError(`stickers.length must be ${stickerCount}, received ${stickers.length}`);
    }
    if (hasFixedCenters && !hasEveryCenterColor(stickers)) return null;
    const solvedStickers = inferSolvedStickers(stickers, 0);
    const orbits = solvedStickers && readOrbits(pieceModel, stickers, solvedStickers);
    return orbits && { solvedStickers, orbits };
  });

  function createArrangementProblem() {
    return {
      code: 'arrangement',
      message:
        'These pieces do not belong to one puzzle. Check that each face was entered the right way up.',
      stickerIndices: listStickerIndices(geometry.pieces.filter(({ kind }) => kind !== 'center')),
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
    return hasFixedCenters && areOnlyCentersWrong(stickers, solvedStickers)
      ? [createCenterOrderProblem()]
      : checkPieces(pieceModel, stickers, solvedStickers);
  }

  function areOnlyCentersWrong(stickers, solvedFromCenters) {
    const solvedFromPieces = getPieceInference()(stickers);
    if (!solvedFromPieces) return false;
    return checkPieces(pieceModel, solvedFromPieces, solvedFromCenters).some(
      ({ code }) => code === 'impossiblePiece',
    );
  }

  /** Stops at the first failing level, because its errors make the later ones meaningless. */
  function findEntryProblems(stickers) {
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

  function checkInvariants({ orbits }) {
    return invariants.flatMap((checkInvariant) => checkInvariant(orbits));
  }

  function findProblems(stickers) {
    const pieces = readPieces(stickers);
    return pieces ? checkInvariants(pieces) : findEntryProblems(stickers);
  }

  /** Equals an empty `findProblems`, without the search for a cause. */
  function isLegal(stickers) {
    const pieces = readPieces(stickers);
    return pieces !== null && checkInvariants(pieces).length === 0;
  }

  return { findProblems, isLegal, readPieces };
}
