import { splitMove } from './suffixes';

const FACE_MOVE_PATTERN = /^(?:(?:([1-9])-)?([1-9]))?([URFDLB]w?|[urfdlb])$/;
const SLICE_AXIS_CODES = { M: 'L', E: 'D', S: 'F' };
const ROTATION_AXIS_CODES = { x: 'R', y: 'U', z: 'F' };

const NUMBER_WORDS = ['one', 'two', 'three', 'four', 'five', 'six', 'seven'];
const ORDINAL_WORDS = ['first', 'second', 'third', 'fourth', 'fifth', 'sixth', 'seventh'];
/** The clockwise and the counter-clockwise turn of each axis, as seen from the front. */
const DIRECTION_TEXTS = {
  U: ['to the left', 'to the right'],
  D: ['to the right', 'to the left'],
  R: ['upwards', 'downwards'],
  L: ['downwards', 'upwards'],
  F: ['clockwise', 'anticlockwise'],
  B: ['so the top goes to the left', 'so the top goes to the right'],
};
const SLICE_TEXTS = {
  L: 'the upright middle layer',
  D: 'the flat middle layer',
  F: 'the layer between front and back',
};

const GUIDE_INTRO =
  'Each letter names a face: Up, Down, Left, Right, Front or Back. Turn it a quarter turn ' +
  "clockwise, as if you were looking straight at it. A ' means anticlockwise and a 2 after the " +
  'letter means a half turn.';

function listGuideMoves(layerCounts) {
  const minLayerCount = Math.min(...layerCounts);
  if (minLayerCount !== Math.max(...layerCounts)) return ['U', "U'", 'U2', 'D', 'R2', 'F2'];
  return [
    ...['R', "R'", 'R2', 'L', 'U', 'D', 'F', 'B'],
    ...(minLayerCount === 3 ? ['r', 'M', 'E', 'S'] : []),
    ...(minLayerCount >= 4 ? ['Rw', '2R'] : []),
    ...(minLayerCount >= 6 ? ['3Rw', '3R'] : []),
    ...['x', 'y', 'z'],
  ];
}

const PRIMARY_AXIS_CODES = ['U', 'R', 'F'];

function formatOuterBlock(axisCode, depth) {
  if (depth === 1) return axisCode;
  return `${depth === 2 ? '' : depth}${axisCode}w`;
}

/** Lists the outer blocks up to half the puzzle. An exact half is listed for one side only. */
function listMoveGroups(faces, layerCounts) {
  return faces.flatMap(({ code, neighborCodes }) => {
    const isSquare = layerCounts[neighborCodes[0]] === layerCounts[neighborCodes[1]];
    const suffixes = isSquare ? ['', "'", '2'] : ['2'];
    const maxDepth = (layerCounts[code] - (PRIMARY_AXIS_CODES.includes(code) ? 0 : 1)) / 2;
    return Array.from({ length: Math.floor(maxDepth) }, (_, index) =>
      suffixes.map((suffix) => formatOuterBlock(code, index + 1) + suffix),
    );
  });
}

/**
 * Returns the notation of a cube or cuboid: `R`, wide `Rw`, `r`, `3Rw` and `2-3Rw`, inner `2R`,
 * slices `M E S` and rotations `x y z`, each with an optional `'`, `2` or `2'`.
 */
export function createCubeNotation({ axes, faces, facesByCode }) {
  const layerCounts = Object.fromEntries(axes.map(({ code, cuts }) => [code, cuts.length + 1]));

  function parseLayers(text) {
    if (Object.hasOwn(ROTATION_AXIS_CODES, text)) {
      const axisCode = ROTATION_AXIS_CODES[text];
      return { axisCode, firstLayer: 0, lastLayer: layerCounts[axisCode] - 1 };
    }
    if (Object.hasOwn(SLICE_AXIS_CODES, text)) {
      const axisCode = SLICE_AXIS_CODES[text];
      const layer = (layerCounts[axisCode] - 1) / 2;
      return Number.isInteger(layer) ? { axisCode, firstLayer: layer, lastLayer: layer } : null;
    }
    const match = FACE_MOVE_PATTERN.exec(text);
    if (!match) return null;
    const [, rangeStart, depth, letters] = match;
    const axisCode = letters[0].toUpperCase();
    const isWide = letters !== axisCode;
    const lastLayer = Number(depth ?? (isWide ? 2 : 1)) - 1;
    const firstLayer = Number(rangeStart ?? (isWide ? 1 : lastLayer + 1)) - 1;
    const isInRange = firstLayer <= lastLayer && lastLayer < layerCounts[axisCode];
    return isInRange ? { axisCode, firstLayer, lastLayer } : null;
  }

  function parseMove(move) {
    const { block, stepCount } = splitMove(move);
    const layers = parseLayers(block);
    return layers && { ...layers, stepCount };
  }

  function invertMove(move) {
    const { block, suffix } = splitMove(move);
    if (suffix.startsWith('2')) return `${block}2`;
    return suffix ? block : `${block}'`;
  }

  function describeLayers(move, { axisCode, firstLayer, lastLayer }) {
    const side = facesByCode[axisCode].name;
    if (Object.hasOwn(SLICE_AXIS_CODES, move[0])) return SLICE_TEXTS[axisCode];
    if (lastLayer === 0) return `the ${side} layer`;
    if (firstLayer === 0 && lastLayer === layerCounts[axisCode] - 1) return 'the whole cube';
    if (firstLayer === 0) return `the ${NUMBER_WORDS[lastLayer]} ${side} layers`;
    const first = ORDINAL_WORDS[firstLayer];
    if (firstLayer === lastLayer) return `only the ${first} layer from the ${side}`;
    return `the ${first} to ${ORDINAL_WORDS[lastLayer]} layers from the ${side}`;
  }

  function describeMove(move) {
    const turn = parseMove(move);
    const layers = describeLayers(move, turn);
    const direction = DIRECTION_TEXTS[turn.axisCode][turn.stepCount > 0 ? 0 : 1];
    if (Math.abs(turn.stepCount) === 1) return `Turn ${layers} ${direction}`;
    // Either direction completes a half turn, but "the whole cube" does not name an axis.
    const isRotation = turn.firstLayer === 0 && turn.lastLayer === layerCounts[turn.axisCode] - 1;
    return isRotation ? `Turn ${layers} ${direction} twice` : `Give ${layers} a half turn`;
  }

  return {
    parseMove,
    invertMove,
    describeMove,
    moveGroups: listMoveGroups(faces, layerCounts),
    guide: { intro: GUIDE_INTRO, moves: listGuideMoves(Object.values(layerCounts)) },
  };
}
