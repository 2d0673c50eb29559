import { formatColorText } from '../palette';
import { createFaceNotation } from './axisNotation';
import { splitMove } from './suffixes';

const SCRAMBLE_MOVE_PATTERN = /^([RD])(\+\+|--)$/;
/** A scramble move turns everything except one face, as seen from the opposite face. */
const SCRAMBLE_BLOCKS = {
  R: { axisCode: 'DBR', fixedFaceName: 'left' },
  D: { axisCode: 'D', fixedFaceName: 'top' },
};

const HOLD_ADVICE =
  ' The letters are positions, so keep the same top and front while the picture turns to show ' +
  'each face.';

/** Returns the face of `geometry` that `move` turns, or undefined for a scramble move. */
export function getTurningFace({ facesByCode }, move) {
  return facesByCode[splitMove(move).block];
}

/** The face turns of a dodecahedron, plus the scramble moves `R++ R-- D++ D--`. */
export function createMinxNotation(geometry) {
  const faceNotation = createFaceNotation(geometry);

  function parseMove(move) {
    const match = SCRAMBLE_MOVE_PATTERN.exec(move);
    if (!match) return faceNotation.parseMove(move);
    const { axisCode } = SCRAMBLE_BLOCKS[match[1]];
    return { axisCode, firstLayer: 0, lastLayer: 1, stepCount: match[2] === '++' ? 2 : -2 };
  }

  function invertMove(move) {
    const match = SCRAMBLE_MOVE_PATTERN.exec(move);
    if (!match) return faceNotation.invertMove(move);
    return match[1] + (match[2] === '++' ? '--' : '++');
  }

  /** Twelve positions are hard to tell apart, so a center's color names the face if it is known. */
  function describeFaceMove(move, { state, palette } = {}) {
    const sentence = faceNotation.describeMove(move);
    const { name, centerStickerIndex } = getTurningFace(geometry, move);
    if (!state || centerStickerIndex === null) return sentence;
    const colorName = `face with the {${state.stickers[centerStickerIndex]}} centre`;
    return formatColorText(sentence.replace(`${name} face`, colorName), palette);
  }

  function describeMove(move, context) {
    const match = SCRAMBLE_MOVE_PATTERN.exec(move);
    if (!match) return describeFaceMove(move, context);
    const { fixedFaceName } = SCRAMBLE_BLOCKS[match[1]];
    const direction = match[2] === '++' ? 'clockwise' : 'anticlockwise';
    return `Hold the ${fixedFaceName} face still and turn the rest two steps ${direction}, as seen from the opposite face`;
  }

  const guide = {
    intro: faceNotation.guide.intro + HOLD_ADVICE,
    moves: [...faceNotation.guide.moves, 'R++', 'D++'],
  };
  return { ...faceNotation, parseMove, invertMove, describeMove, guide };
}
