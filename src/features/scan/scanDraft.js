import { findIndices } from '../../puzzles/arrays';
import { getPuzzle } from '../../puzzles/catalog';
import { formatColorText } from '../../puzzles/palette';
import { joinColors } from '../../puzzles/text';
import { classifyStickers } from './classifyStickers';
import { isCaptured } from './scanSession';
import { getScanSteps, SCAN_PUZZLE_ID } from './scanSteps';

/** Returns the `field` of each cell of `faces` by sticker index; null for a face without a photo. */
function listByStickerIndex(faces, field) {
  const values = [];
  getScanSteps().forEach(({ stickerIndices }, step) => {
    stickerIndices.forEach((index, cell) => {
      values[index] = isCaptured(faces[step]) ? faces[step][field][cell] : null;
    });
  });
  return values;
}

/** Returns a draft that opens on the first face with one of `focusIndices`. */
function createScanDraft({ stickers, flaggedIndices, notice, focusIndices }) {
  const { entryOrder, facesByCode } = getPuzzle(SCAN_PUZZLE_ID).geometry;
  const faceIndex = entryOrder.findIndex((code) =>
    facesByCode[code].stickerIndices.some((index) => focusIndices.includes(index)),
  );
  const state = { puzzleId: SCAN_PUZZLE_ID, stickers, source: 'scan' };
  return { state, flaggedIndices, notice, faceIndex: Math.max(faceIndex, 0) };
}

function describeChange({ rotatedFaceCodes, isReordered }) {
  if (isReordered) return 'The faces were rearranged to fit your cube.';
  if (rotatedFaceCodes.length === 0) return null;
  const subject = rotatedFaceCodes.length === 1 ? 'face was' : 'faces were';
  return `The ${joinColors(rotatedFaceCodes)} ${subject} rotated to fit.`;
}

function describeResult(result, palette) {
  const hasFlags = result.lowConfidenceIndices.length > 0;
  const change = describeChange(result);
  if (!change) return hasFlags ? null : 'Scan complete. Check it, then tap Solve.';
  return formatColorText(hasFlags ? `${change} Check the highlighted stickers.` : change, palette);
}

/** Classifies six captured `faces` together and returns the draft. */
export function createCompleteDraft(faces, palette) {
  const result = classifyStickers(
    listByStickerIndex(faces, 'samples'),
    listByStickerIndex(faces, 'corrections'),
  );
  return createScanDraft({
    stickers: result.stickers,
    flaggedIndices: result.lowConfidenceIndices,
    notice: describeResult(result, palette),
    focusIndices: result.lowConfidenceIndices,
  });
}

/** Returns a draft with the reviewed colors of the captured `faces`, and the other faces blank. */
export function createPartialDraft(faces) {
  const blankStickers = getPuzzle(SCAN_PUZZLE_ID).createEntryState().stickers;
  const stickers = listByStickerIndex(faces, 'colours').map(
    (code, index) => code ?? blankStickers[index],
  );
  return createScanDraft({
    stickers,
    flaggedIndices: findIndices(listByStickerIndex(faces, 'uncertainFlags'), Boolean),
    notice: null,
    focusIndices: findIndices(stickers, (code) => code === null),
  });
}
