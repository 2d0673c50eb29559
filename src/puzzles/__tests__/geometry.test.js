import {
  addVectors,
  areVectorsEqual,
  getCrossProduct,
  getDotProduct,
  getLength,
  rotateVector,
  subtractVectors,
} from '../geometry/vector';
import REFERENCE_STATES from './fixtures/referenceStates.json';
import { PLANE_CUT_PUZZLES } from './support/planeCutPuzzles';

/** Returns the outward normal of a counter-clockwise `polygon`, with twice its area as length. */
function getAreaVector(polygon) {
  return polygon.map((point, i) => getCrossProduct(polygon.at(i - 1), point)).reduce(addVectors);
}

function getTotalArea(polygons, normal) {
  return polygons.reduce((sum, polygon) => sum + getDotProduct(getAreaVector(polygon), normal), 0);
}

function getDistance(a, b) {
  return getLength(subtractVectors(a, b));
}

describe.each(Object.entries(PLANE_CUT_PUZZLES))('%s', (id, puzzle) => {
  const { geometry } = puzzle;
  const solved = puzzle.createSolvedState();

  it('has the face and sticker counts of its definition', () => {
    expect(geometry.faces).toHaveLength(puzzle.faceCount);
    expect(geometry.stickers).toHaveLength(puzzle.stickerCount);
  });

  it('reaches the states of outside implementations', () => {
    for (const { moves, stickers } of REFERENCE_STATES.cases[id]) {
      const state = puzzle.applyMoves(solved, puzzle.parseMoves(moves));

      expect(state.stickers).toEqual(stickers.split(stickers.includes(' ') ? ' ' : ''));
    }
  });

  it('undoes a sequence with its inverse', () => {
    const moves = puzzle.parseMoves(REFERENCE_STATES.cases[id].map((c) => c.moves).join(' '));

    expect(puzzle.applyMoves(solved, [...moves, ...puzzle.invertMoves(moves)])).toEqual(solved);
  });

  it('covers each face with counter-clockwise stickers', () => {
    for (const { polygon, normal, stickerIndices } of geometry.faces) {
      const polygons = stickerIndices.map((index) => geometry.stickers[index].polygon);

      expect(getTotalArea(polygons, normal)).toBeCloseTo(getTotalArea([polygon], normal));
    }
  });

  it('closes every piece body with outward-facing polygons', () => {
    for (const { bodyPolygons } of puzzle.getShape(solved).pieces) {
      const areaVectors = bodyPolygons.map(getAreaVector);
      const volume = areaVectors.reduce(
        (sum, areaVector, index) => sum + getDotProduct(areaVector, bodyPolygons[index][0]) / 6,
        0,
      );

      expect(getLength(areaVectors.reduce(addVectors))).toBeCloseTo(0, 5);
      expect(volume).toBeGreaterThan(0);
    }
  });

  it('turns an intermediate frame towards the positions that the permutation gives', () => {
    const indexState = { stickers: geometry.stickers.map((_, index) => index) };
    for (const move of puzzle.moveGroups.flat()) {
      const [{ pieceIndices, rotations }] = puzzle.getMotions(solved, move);
      const [{ axis, angle }] = rotations;
      const { stickers: sourceIndices } = puzzle.applyMoves(indexState, [move]);

      const wrongIndices = sourceIndices.filter((sourceIndex, targetIndex) => {
        const { center: source, pieceIndex } = geometry.stickers[sourceIndex];
        const { center: target } = geometry.stickers[targetIndex];
        if (!pieceIndices.includes(pieceIndex)) return sourceIndex !== targetIndex;
        if (areVectorsEqual(source, target)) return false;
        const frame = rotateVector(source, axis, angle * 0.4);
        return getDistance(frame, target) >= getDistance(source, target);
      });

      expect({ move, wrongIndices }).toEqual({ move, wrongIndices: [] });
    }
  });

  it('is solved in every orientation', () => {
    const states = puzzle
      .getRotations()
      .map((rotation) => ({ stickers: rotation.map((index) => solved.stickers[index]) }));

    expect(states.every(puzzle.isSolved)).toBe(true);
  });
});

it.each([
  ['333', 24],
  ['223', 8],
  ['ivy', 12],
  ['pyraminx', 12],
  ['skewb-diamond', 24],
  ['megaminx', 60],
])('gives %s %i orientations', (id, rotationCount) => {
  expect(new Set(PLANE_CUT_PUZZLES[id].getRotations().map(String)).size).toBe(rotationCount);
});

it('lists the neighbors of a face in the order of its edges', () => {
  const { facePolygon, neighborCodes } = PLANE_CUT_PUZZLES[333].geometry.facesByCode.F;

  const midpointsByCode = Object.fromEntries(
    neighborCodes.map((code, index) => {
      const [start, end] = [facePolygon[index], facePolygon[(index + 1) % 4]];
      return [code, start.map((value, i) => expect.closeTo((value + end[i]) / 2))];
    }),
  );

  expect({ U: [0, -1], R: [1, 0], D: [0, 1], L: [-1, 0] }).toEqual(midpointsByCode);
});

it('lists the stickers of a corner clockwise', () => {
  const { stickers, pieces } = PLANE_CUT_PUZZLES[333].geometry;

  const { stickerIndices } = pieces[stickers[8].pieceIndex];

  expect(stickerIndices.map((index) => stickers[index].faceCode)).toEqual(['U', 'R', 'F']);
});
