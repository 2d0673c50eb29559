import { applyPermutation, createFaceRotation } from '../geometry/permutations';
import { checkUnentered, countColors } from './colorChecks';

function listStickerFixes(stickers, excessCode, deficitCode) {
  return [...stickers.keys()]
    .filter((index) => stickers[index] === excessCode)
    .map((index) => ({
      message: `The highlighted {${excessCode}} sticker is probably {${deficitCode}}.`,
      stickers: stickers.map((color, otherIndex) => (otherIndex === index ? deficitCode : color)),
      stickerIndices: [index],
    }));
}

function describeFaceFix(face, stickers, stepCount) {
  const name =
    face.centerStickerIndex === null
      ? `${face.name} face`
      : `face with the {${stickers[face.centerStickerIndex]}} centre`;
  const rotationText = 2 * stepCount === face.polygon.length ? 'upside down' : 'the wrong way up';
  return `The ${name} was probably entered ${rotationText}.`;
}

function listFaceFixes(geometry, stickers) {
  const fixes = [];
  for (const face of geometry.faces) {
    for (let stepCount = 1; stepCount < face.polygon.length; stepCount++) {
      const permutation = createFaceRotation(geometry, face, stepCount);
      if (!permutation) continue;
      fixes.push({
        message: describeFaceFix(face, stickers, stepCount),
        stickers: applyPermutation(stickers, permutation),
        stickerIndices: face.stickerIndices,
      });
    }
  }
  return fixes;
}

/** Changing a sticker always changes the color counts, and rotating a face never does. */
function listCandidateFixes(geometry, stickers) {
  const wrongCounts = countColors(geometry, stickers)
    .map(({ code, count, expectedCount }) => ({ code, excess: count - expectedCount }))
    .filter(({ excess }) => excess !== 0)
    .sort((a, b) => b.excess - a.excess);
  if (wrongCounts.length === 0) return listFaceFixes(geometry, stickers);
  if (wrongCounts.length > 2 || wrongCounts[0].excess > 1) return [];
  return listStickerFixes(stickers, wrongCounts[0].code, wrongCounts[1].code);
}

/**
 * Returns `{ message, stickers, stickerIndices }` if changing one sticker or rotating one face of
 * illegal `stickers` gives exactly one state that passes `isLegal`, and null otherwise.
 */
export function findFix(geometry, stickers, isLegal) {
  if (checkUnentered(geometry, stickers).length > 0 || isLegal(stickers)) return null;
  const fixes = listCandidateFixes(geometry, stickers).filter((fix) => isLegal(fix.stickers));
  const distinctStates = new Set(fixes.map((fix) => fix.stickers.join()));
  return distinctStates.size === 1 ? fixes[0] : null;
}
