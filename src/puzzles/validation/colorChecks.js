import { groupItems } from '../arrays';
import { joinWords } from '../text';

// A problem is `{ code, message, stickerIndices }`. Until `validateState` formats it, `message`
// holds `{code}` placeholders for color names.

export function checkUnentered({ stickers: positions, facesByCode }, stickers) {
  const stickerIndices = positions
    .map((_, index) => index)
    .filter((index) => !Object.hasOwn(facesByCode, stickers[index]));
  if (stickerIndices.length === 0) return [];
  const message =
    stickerIndices.length === 1
      ? 'One sticker has no colour yet. Fill in the highlighted sticker.'
      : `${stickerIndices.length} stickers have no colour yet. Fill in the highlighted stickers.`;
  return [{ code: 'unentered', message, stickerIndices }];
}

/**
 * Returns `[{ code, count, expectedCount }]`. Where faces differ in size, the rarest colors are
 * taken to belong to the smallest faces.
 */
export function countColors({ faces }, stickers) {
  const faceSizes = faces.map(({ stickerIndices }) => stickerIndices.length).sort((a, b) => a - b);
  return faces
    .map(({ code }) => ({ code, count: stickers.filter((color) => color === code).length }))
    .sort((a, b) => a.count - b.count)
    .map((entry, index) => ({ ...entry, expectedCount: faceSizes[index] }));
}

function describeCounts(entries) {
  return joinWords(
    entries.map(({ code, count, expectedCount }) => `{${code}} (${count} of ${expectedCount})`),
  );
}

/** Returns those of `indices` at which the one missing color would make `stickers` legal. */
function listExplainingIndices(stickers, indices, deficits, isLegal) {
  const [{ code, count, expectedCount }] = deficits;
  if (deficits.length > 1 || expectedCount - count > 1) return [];
  return indices.filter((index) => isLegal(Object.assign([...stickers], { [index]: code })));
}

/**
 * Highlights the stickers of the excess colors, narrowed to `getSuspectIndices()` and then to those
 * that explain the mistake on their own, as long as any remain.
 */
export function checkColorCounts(geometry, stickers, { getSuspectIndices, isLegal }) {
  const counts = countColors(geometry, stickers);
  const excesses = counts.filter(({ count, expectedCount }) => count > expectedCount);
  const deficits = counts.filter(({ count, expectedCount }) => count < expectedCount);
  if (excesses.length === 0) return [];

  const hasExcessColor = (index) => excesses.some(({ code }) => code === stickers[index]);
  const suspectIndices = getSuspectIndices().filter(hasExcessColor);
  const stickerIndices = [
    listExplainingIndices(stickers, suspectIndices, deficits, isLegal),
    suspectIndices,
    [...stickers.keys()].filter(hasExcessColor),
  ].find((indices) => indices.length > 0);
  return [
    {
      code: 'colorCount',
      message:
        `Too many ${describeCounts(excesses)} and too few ${describeCounts(deficits)}. ` +
        'Check the highlighted stickers.',
      stickerIndices,
    },
  ];
}

export function getCenterIndices({ faces }) {
  return faces.map((face) => face.centerStickerIndex).filter((index) => index !== null);
}

export function checkDistinctCenters(geometry, stickers) {
  return [...groupItems(getCenterIndices(geometry), (index) => stickers[index])]
    .filter(([, stickerIndices]) => stickerIndices.length > 1)
    .map(([color, stickerIndices]) => ({
      code: 'duplicateCenter',
      message: `More than one centre is {${color}}. Every centre has its own colour.`,
      stickerIndices,
    }));
}
