import { memoizeFunction } from '../memoizeFunction';
import { createPalette, formatColorText } from '../palette';
import { findFix } from '../validation/findFix';
import { createStickers, readEntry, TILTS, writeEntry } from './gearEntry';
import { createReachabilityTests } from './reachability';
import { createStickerLocator } from './stickerPositions';

/** Only a tilt sets the outer teeth, so a problem that lists them opens the tilt step. */
function listOuterTeeth({ stickers }, slices) {
  return slices
    .flatMap(({ stickerIndices }) => stickerIndices)
    .filter((index) => stickers[index].isDerived);
}

function listMainIndices({ cells }, pieces) {
  return pieces.flatMap(({ cellIndices }) => cellIndices.map((index) => cells[index].mainIndex));
}

/** Reports the slices without a tilt, then those whose teeth contradict their tilt. */
function checkTeeth(geometry, stickers, entry) {
  const unenteredSlices = geometry.slices.filter(({ stickerIndices }) =>
    stickerIndices.some((index) => stickers[index] === null),
  );
  if (unenteredSlices.length > 0) {
    const stickerIndices = listOuterTeeth(geometry, unenteredSlices);
    const message = 'The colours are done. Now choose how the gears are tilted.';
    return [{ code: 'unentered', message, stickerIndices }];
  }
  const expectedStickers = createStickers(geometry, entry);
  return geometry.slices
    .filter(({ stickerIndices }) => stickerIndices.some((i) => stickers[i] !== expectedStickers[i]))
    .map((slice) => ({
      code: 'unevenTilt',
      message: `The four gears in ${slice.name} always have the same tilt. Choose it again.`,
      stickerIndices: listOuterTeeth(geometry, [slice]),
    }));
}

function createKindProblem(geometry, kind, code, message) {
  const pieces = geometry.pieces.filter((piece) => piece.kind === kind);
  return { code, message, stickerIndices: listMainIndices(geometry, pieces) };
}

/** Returns `{ validateState, suggestFix, locateStickers }`. `cube` is the 3x3 model of the cells. */
export function createGearValidation(cube, geometry, getMoveTargets) {
  const getTests = memoizeFunction(() => createReachabilityTests(geometry, getMoveTargets));
  const locateStickers = createStickerLocator(cube.geometry, geometry);
  const toMainIndices = (cellIndices) => cellIndices.map((i) => geometry.cells[i].mainIndex);

  function checkSlice(entry, positions, sliceIndex) {
    const { isOrderReachable, isSpinReachable } = getTests().sliceTests[sliceIndex];
    if (isSpinReachable(positions)) return [];
    const slice = geometry.slices[sliceIndex];
    const stickerIndices = listMainIndices(geometry, slice.gears);
    if (!isOrderReachable(positions)) {
      const message = `The gears in ${slice.name} cannot be in those places. Check their colours.`;
      return [{ code: 'gearOrder', message, stickerIndices }];
    }
    const fitsOtherTilt = TILTS.some((tilt) =>
      isSpinReachable(locateStickers({ ...entry, tilts: entry.tilts.map(() => tilt) })),
    );
    if (!fitsOtherTilt) {
      const message =
        `A gear in ${slice.name} is the wrong way round. On each face, enter the colour of its ` +
        'middle tooth.';
      return [{ code: 'gearFlip', message, stickerIndices }];
    }
    const expectedTilt = entry.tilts[sliceIndex] === 0 ? 'tilted' : 'flat';
    const message = `With these colours, the ${slice.sampleName.toLowerCase()} must be ${expectedTilt}. Check its tilt.`;
    return [{ code: 'gearTilt', message, stickerIndices: listOuterTeeth(geometry, [slice]) }];
  }

  /** Stops at the first failing level, because the later ones are relative to it. */
  function checkPositions(entry) {
    const { areCornersReachable, areCentersReachable } = getTests();
    const positions = locateStickers(entry);
    if (!areCornersReachable(positions)) {
      const message = 'No turns can put the corners like this. Check the highlighted corners.';
      return [createKindProblem(geometry, 'corner', 'cornerOrder', message)];
    }
    const sliceProblems = geometry.slices.flatMap((_, i) => checkSlice(entry, positions, i));
    if (sliceProblems.length > 0 || areCentersReachable(positions)) return sliceProblems;
    const message = 'The centres do not match the other pieces. Check the colour of each centre.';
    return [createKindProblem(geometry, 'center', 'centerOrder', message)];
  }

  function validateState(state, palette) {
    const entry = readEntry(geometry, state);
    const cellProblems = cube.validateState({ stickers: entry.colors }, palette);
    if (cellProblems.length > 0) {
      return cellProblems.map(({ code, message, stickerIndices }) => ({
        code,
        message: message.replace(/edge/g, 'gear'),
        stickerIndices: toMainIndices(stickerIndices),
      }));
    }
    const toothProblems = checkTeeth(geometry, state.stickers, entry);
    return toothProblems.length > 0 ? toothProblems : checkPositions(entry);
  }

  function suggestFix(state, palette = createPalette(cube.colorSchemeId)) {
    const { colors, tilts } = readEntry(geometry, state);
    const createState = (cellColors) => writeEntry(geometry, state, { colors: cellColors, tilts });
    const isLegal = (cellColors) => validateState(createState(cellColors)).length === 0;
    const fix = findFix(cube.geometry, colors, isLegal);
    if (!fix) return null;
    return {
      message: formatColorText(fix.message, palette),
      state: createState(fix.stickers),
      stickerIndices: toMainIndices(fix.stickerIndices),
    };
  }

  return {
    validateState,
    suggestFix,
    locateStickers: (state) => locateStickers(readEntry(geometry, state)),
  };
}
