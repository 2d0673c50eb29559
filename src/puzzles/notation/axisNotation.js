import { areVectorsEqual, rotateVector } from '../geometry/vector';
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
function createAxisNotation({ axes }, { blocks, intro }) {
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
    return `Turn ${blocks[block].name} ${amount}${direction}, as if facing it`;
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

/** Named for the hold in which the corner that they share points at the viewer. */
const DIAMOND_FACE_NAMES = { U: 'top', R: 'front right', L: 'front left', F: 'lower front' };

/** Turning a face equals turning the opposite one, so solutions use only the four in view. */
export function createDiamondNotation(geometry) {
  const notation = createAxisNotation(geometry, {
    blocks: createOuterBlocks(
      geometry,
      ({ code }) => `the ${DIAMOND_FACE_NAMES[code] ?? geometry.facesByCode[code].name} face`,
    ),
    intro: `${createIntro('face', 'a third')} Half of the puzzle turns with the face.`,
  });
  const moveGroups = notation.moveGroups.filter(([letter]) => letter in DIAMOND_FACE_NAMES);
  return {
    ...notation,
    moveGroups,
    guide: { ...notation.guide, moves: listGuideMoves(moveGroups) },
  };
}

/** The sides of a corner that its sentence may follow, the easiest to see first. */
const FOLLOWED_FACE_CODES = ['U', 'F', 'R', 'D'];

/**
 * Returns the notation of `blocks` that turn about corners. A corner that points away seems to turn
 * the opposite way, so a sentence says where one of its sides goes instead of "clockwise".
 */
function createVertexNotation(geometry, { blocks, intro }) {
  const { axes, faces, facesByCode } = geometry;

  function describeMove(move) {
    const { block, stepCount } = splitMove(move);
    const { axisCode, name } = blocks[block];
    const { faceCodes, direction, turnOrder } = axes.find(({ code }) => code === axisCode);
    const source = facesByCode[FOLLOWED_FACE_CODES.find((code) => faceCodes.includes(code))];
    const angle = (-2 * Math.PI * stepCount) / turnOrder;
    const targetNormal = rotateVector(source.normal, direction, angle);
    const target = faces.find(({ normal }) => areVectorsEqual(normal, targetNormal));
    return `Turn ${name} so its ${source.name} side goes to the ${target.name}`;
  }

  return { ...createAxisNotation(geometry, { blocks, intro }), describeMove };
}

const CORNER_WORD_ORDER = ['U', 'D', 'F', 'B', 'L', 'R'];

function createCornerBlocks(geometry) {
  return createOuterBlocks(geometry, ({ faceCodes }) => {
    const codes = CORNER_WORD_ORDER.filter((code) => faceCodes.includes(code));
    return `the ${codes.map((code) => geometry.facesByCode[code].name).join(' ')} corner`;
  });
}

/** The notation of a corner-turning cube. */
export function createCornerNotation(geometry) {
  return createVertexNotation(geometry, {
    blocks: createCornerBlocks(geometry),
    intro: createIntro('corner', 'a third'),
  });
}

export function createSkewbNotation(geometry) {
  return createVertexNotation(geometry, {
    blocks: createCornerBlocks(geometry),
    intro:
      `${createIntro('corner', 'a third')} Half of the cube turns with the corner. ` +
      'Hold the top front right corner still throughout.',
  });
}

const PYRAMINX_CORNER_NAMES = { U: 'top', L: 'left', R: 'right', B: 'back' };

export function createPyraminxNotation(geometry) {
  const corners = Object.entries(PYRAMINX_CORNER_NAMES);
  return createVertexNotation(geometry, {
    blocks: Object.fromEntries([
      ...corners.map(([axisCode, name]) => [
        axisCode,
        { axisCode, lastLayer: 1, name: `the whole ${name} corner` },
      ]),
      ...corners.map(([axisCode, name]) => [
        axisCode.toLowerCase(),
        { axisCode, lastLayer: 0, name: `only the ${name} tip` },
      ]),
    ]),
    intro: `${createIntro('corner', 'a third')} A capital turns two layers, a small letter only the tip.`,
  });
}
