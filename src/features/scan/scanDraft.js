import { getPuzzle } from '../../puzzles/catalog';
import { formatColorText } from '../../puzzles/palette';
import { joinColors } from '../../puzzles/text';
import { classifyStickers } from './classifyStickers';
import { CENTER_CELL } from './faceGrid';
import { matchCenters } from './matchPalette';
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

function describeResult(rotatedCodes, flagCount, palette) {
  if (rotatedCodes.length === 0) {
    return flagCount > 0 ? null : 'All six faces are scanned. Check them, then tap Solve.';
  }
  const subject = rotatedCodes.length === 1 ? 'face was' : 'faces were';
  const sentence = `The ${joinColors(rotatedCodes)} ${subject} rotated to fit.`;
  const text = flagCount > 0 ? `${sentence} Check the highlighted stickers.` : sentence;
  return formatColorText(text, palette);
}

/** Classifies six captured `faces` together and returns the draft, in palette codes. */
export function createCompleteDraft(faces, palette) {
  const centerCodes = matchCenters(faces, palette);
  const getCode = (faceId) => centerCodes[faces.findIndex((face) => face.faceId === faceId)];
  const getFaceId = (code) => faces[centerCodes.indexOf(code)].faceId;
  const corrections = listByStickerIndex(faces, 'corrections').map(
    (code) => code && getFaceId(code),
  );
  const { stickers, lowConfidenceIndices, rotatedFaceCodes } = classifyStickers(
    listByStickerIndex(faces, 'samples'),
    corrections,
  );
  return createScanDraft({
    stickers: stickers.map(getCode),
    flaggedIndices: lowConfidenceIndices,
    notice: describeResult(rotatedFaceCodes.map(getCode), lowConfidenceIndices.length, palette),
    focusIndices: lowConfidenceIndices,
  });
}

/** Returns a draft with the reviewed colors of the captured `faces`, and the other faces blank. */
export function createPartialDraft(faces) {
  const stickers = listByStickerIndex(faces, 'colours');
  const usedCodes = faces.filter(isCaptured).map(({ colours }) => colours[CENTER_CELL]);
  const spareCodes = faces
    .map(({ faceId }) => faceId)
    .filter((code, step) => isCaptured(faces[step]) && !usedCodes.includes(code));
  getScanSteps().forEach(({ faceId, stickerIndices }) => {
    stickers[stickerIndices[CENTER_CELL]] ??= usedCodes.includes(faceId)
      ? spareCodes.pop()
      : faceId;
  });
  const listIndices = (flags) => flags.flatMap((flag, index) => (flag ? index : []));
  return createScanDraft({
    stickers,
    flaggedIndices: listIndices(listByStickerIndex(faces, 'uncertainFlags')),
    notice: null,
    focusIndices: listIndices(stickers.map((code) => code === null)),
  });
}
