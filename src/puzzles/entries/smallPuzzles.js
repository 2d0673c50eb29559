import CUBE_222 from '../../data/puzzles/222.json';
import TOWER from '../../data/puzzles/223.json';
import DINO from '../../data/puzzles/dino.json';
import IVY from '../../data/puzzles/ivy.json';
import PYRAMINX from '../../data/puzzles/pyraminx.json';
import SKEWB_DIAMOND from '../../data/puzzles/skewb-diamond.json';
import SKEWB from '../../data/puzzles/skewb.json';
import { createPuzzle } from '../createPuzzle';
import { describeCornerHold } from '../describeHold';
import { createIvyShape } from '../geometry/ivyShape';
import { memoizeFunction } from '../memoizeFunction';
import {
  createCornerNotation,
  createDiamondNotation,
  createPyraminxNotation,
  createSkewbNotation,
} from '../notation/axisNotation';
import { createCubeNotation } from '../notation/cubeNotation';
import { splitMove } from '../notation/suffixes';
import { checkCornerTwist, checkEdgeFlip, checkEvenOrbits } from '../validation/invariants';
import { checkSkewbTwist } from '../validation/skewbTwist';

/** Shows all four faces that solutions turn. */
const DIAMOND_VIEW = { yaw: -0.2, pitch: 0.62 };
/** The arrow's radius over the puzzle's. A face's inscribed circle has 0.41. */
const DIAMOND_ARROW_RATIO = 0.36;

/** `createOverrides(puzzle)` returns the members that differ from those of the geometry engine. */
function createEntry(definition, createNotation, invariants, createOverrides = () => ({})) {
  function createModel() {
    const puzzle = createPuzzle(definition, { createNotation, invariants });
    return { ...puzzle, ...createOverrides(puzzle) };
  }
  return { definition, create: createModel };
}

/** A Diamond is entered one face at a time, but turned with a corner towards the user. */
function createDiamondOverrides({ geometry, describeHold, getMotions }) {
  // The turning half includes parts of six other faces, so the arrow lies on the named one.
  const getFaceMotions = memoizeFunction((move) => {
    const { center } = geometry.facesByCode[splitMove(move).block];
    const arrowRing = { center, radius: DIAMOND_ARROW_RATIO * geometry.radius };
    return getMotions(null, move).map((motion) => ({ ...motion, arrowRing }));
  });
  return {
    defaultView: DIAMOND_VIEW,
    getMotions: (state, move) => getFaceMotions(move),
    describeHold: (state, palette, faceCode) =>
      faceCode
        ? describeHold(state, palette, faceCode)
        : describeCornerHold(geometry, state, palette),
  };
}

function createIvyOverrides({ getShape }) {
  const getIvyShape = memoizeFunction(() => createIvyShape(getShape()));
  return { getShape: () => getIvyShape() };
}

function createTowerOverrides({ notationGuide }) {
  const intro = `${notationGuide.intro} The four long faces take only half turns.`;
  return { notationGuide: { ...notationGuide, intro } };
}

/** Puzzles with few enough states to solve optimally. */
export const SMALL_PUZZLE_ENTRIES = [
  createEntry(CUBE_222, createCubeNotation, [checkCornerTwist]),
  createEntry(PYRAMINX, createPyraminxNotation, [checkEdgeFlip, checkEvenOrbits]),
  createEntry(SKEWB, createSkewbNotation, [checkEvenOrbits, checkSkewbTwist]),
  createEntry(
    SKEWB_DIAMOND,
    createDiamondNotation,
    [checkCornerTwist, checkEvenOrbits],
    createDiamondOverrides,
  ),
  createEntry(IVY, createCornerNotation, [checkEvenOrbits], createIvyOverrides),
  createEntry(DINO, createCornerNotation, [checkEvenOrbits]),
  // Every arrangement of a Tower's pieces is reachable.
  createEntry(TOWER, createCubeNotation, [], createTowerOverrides),
];
