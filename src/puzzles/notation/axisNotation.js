import { splitMove } from './suffixes';

const SUFFIXES_BY_TURN_ORDER = { 3: ['', "'"], 5: ['', "'", '2', "2'"] };

/** Lists every move of the first group and the clockwise move of each other one. */
function listGuideMoves([firstGroup, ...otherGroups]) {
  return [...firstGroup, ...otherGroups.map(([move]) => move)];
}

/**
 * Returns a notation for axes of order 3 or 5, in which a letter names a block of layers.
 * `blocks[letter]` is `{ axisCode, lastLayer, name }`, where `name` follows the word "Turn".
 */
export function createAxisNotation({ axes }, { blocks, intro }) {
  const suffixes = SUFFIXES_BY_TURN_ORDER[axes[0].turnOrder];
  const moveGroups = Object.keys(blocks).map((letter) => suffixes.map((suffix) => letter + suffix));

  function parseMove(move) {
    const { block, suffix, stepCount } = splitMove(move);
    if (!Object.hasOwn(blocks, block) || !suffixes.includes(suffix)) return null;
    const { axisCode, lastLayer } = blocks[block];
    return { axisCode, firstLayer: 0, lastLayer, stepCount };
  }

  function describeMove(move) {
    const { block, stepCount } = splitMove(move);
    const amount = Math.abs(stepCount) === 2 ? 'two steps ' : '';
    const direction = stepCount > 0 ? 'clockwise' : 'anticlockwise';
    return `Turn ${blocks[block].name} ${amount}${direction}, as you look at it`;
  }

  return {
    parseMove,
    invertMove: (move) => (move.endsWith("'") ? move.slice(0, -1) : `${move}'`),
    describeMove,
    moveGroups,
    guide: { intro, moves: listGuideMoves(moveGroups) },
  };
}

function createOuterBlocks({ axes }, getName) {
  return Object.fromEntries(
    axes.map((axis) => [axis.code, { axisCode: axis.code, lastLayer: 0, name: getName(axis) }]),
  );
}

function createIntro(subject, fraction) {
  return (
    `Each letter names a ${subject}. Turn it ${fraction} of a turn clockwise, as if you were ` +
    "looking straight at it. A ' means anticlockwise."
  );
}

/** The notation of a face-turning octahedron or dodecahedron. */
export function createFaceNotation(geometry) {
  const hasDoubleSteps = geometry.axes[0].turnOrder === 5;
  return createAxisNotation(geometry, {
    blocks: createOuterBlocks(
      geometry,
      ({ code }) => `the ${geometry.facesByCode[code].name} face`,
    ),
    intro: hasDoubleSteps
      ? `${createIntro('face', 'a fifth')} A 2 means two steps.`
      : createIntro('face', 'a third'),
  });
}

const DIAMOND_FRONT_FACE_COUNT = 4;

/**
 * Turning a face of a Skewb Diamond equals turning the opposite one, so scrambles and solutions use
 * only the four faces around the corner that points at the viewer.
 */
export function createDiamondNotation(geometry) {
  const notation = createFaceNotation(geometry);
  const moveGroups = notation.moveGroups.slice(0, DIAMOND_FRONT_FACE_COUNT);
  const intro = `${notation.guide.intro} Half of the puzzle turns with the face.`;
  return { ...notation, moveGroups, guide: { intro, moves: listGuideMoves(moveGroups) } };
}

const CORNER_WORD_ORDER = ['U', 'D', 'F', 'B', 'L', 'R'];

/** The notation of a corner-turning cube. */
export function createCornerNotation(geometry) {
  function getCornerName({ faceCodes }) {
    const codes = CORNER_WORD_ORDER.filter((code) => faceCodes.includes(code));
    return `the ${codes.map((code) => geometry.facesByCode[code].name).join(' ')} corner`;
  }
  return createAxisNotation(geometry, {
    blocks: createOuterBlocks(geometry, getCornerName),
    intro: createIntro('corner', 'a third'),
  });
}

export function createSkewbNotation(geometry) {
  const notation = createCornerNotation(geometry);
  const intro =
    `${notation.guide.intro} Half of the cube turns with the corner. ` +
    'Hold the top front right corner still throughout.';
  return { ...notation, guide: { ...notation.guide, intro } };
}

const PYRAMINX_CORNER_NAMES = { U: 'top', L: 'left', R: 'right', B: 'back' };

export function createPyraminxNotation(geometry) {
  const corners = Object.entries(PYRAMINX_CORNER_NAMES);
  return createAxisNotation(geometry, {
    blocks: Object.fromEntries([
      ...corners.map(([axisCode, name]) => [
        axisCode,
        { axisCode, lastLayer: 1, name: `both layers of the ${name} corner` },
      ]),
      ...corners.map(([axisCode, name]) => [
        axisCode.toLowerCase(),
        { axisCode, lastLayer: 0, name: `only the ${name} tip` },
      ]),
    ]),
    intro: `${createIntro('corner', 'a third')} A capital turns two layers, a small letter only the tip.`,
  });
}
