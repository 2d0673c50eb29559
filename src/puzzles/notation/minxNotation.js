import { createFaceNotation } from './axisNotation';

const SCRAMBLE_MOVE_PATTERN = /^([RD])(\+\+|--)$/;
/** A scramble move turns everything except one face, as seen from the opposite face. */
const SCRAMBLE_BLOCKS = {
  R: { axisCode: 'DBR', fixedFaceName: 'left' },
  D: { axisCode: 'D', fixedFaceName: 'top' },
};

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

  function describeMove(move) {
    const match = SCRAMBLE_MOVE_PATTERN.exec(move);
    if (!match) return faceNotation.describeMove(move);
    const { fixedFaceName } = SCRAMBLE_BLOCKS[match[1]];
    const direction = match[2] === '++' ? 'clockwise' : 'anticlockwise';
    return `Hold the ${fixedFaceName} face still and turn the rest two steps ${direction}, as seen from the opposite face`;
  }

  return { ...faceNotation, parseMove, invertMove, describeMove };
}
