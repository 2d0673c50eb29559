import { getPuzzle } from '../../puzzles/catalog';
import { appendArrows, getArrowArcs } from '../moveArrow';
import { containsPoint } from '../polygons';
import { createOrientation, createProjection } from '../projection';
import { createVertexList } from '../strokes';
import { measureTurnLayers } from '../turnLayers';

const cube = getPuzzle('333');
const state = cube.createSolvedState();
const shape = cube.getShape(state);
const view = { radius: shape.radius, orientation: createOrientation(cube.defaultView) };

const getLayers = (move) => measureTurnLayers(shape, cube.getMotions(state, move));

/** Returns the indices of the pieces that the viewer sees under `points`. */
function findPiecesUnder(points) {
  const { projectPoint } = createProjection({ width: 1, height: 1, ...view });
  const visibleStickers = cube.geometry.stickers.filter(({ faceCode }) => 'UFR'.includes(faceCode));
  return points.map(
    (point) =>
      visibleStickers.find(({ polygon }) => containsPoint(polygon.map(projectPoint), point))
        ?.pieceIndex,
  );
}

it.each(['U', 'D', 'R', 'L', 'F', 'B', 'M', 'Rw'])('lies on the visible part of %s', (move) => {
  const { pieceIndices } = cube.getMotions(state, move)[0];

  const piecesUnderArrow = findPiecesUnder(getArrowArcs(getLayers(move), view).flat());

  expect(pieceIndices).toEqual(expect.arrayContaining(piecesUnderArrow));
});

it.each([
  ['R', 'up', 1, -1],
  ["R'", 'down', 1, 1],
  ['U', 'left', 0, -1],
  ['D', 'right', 0, 1],
  ['F', 'right', 0, 1],
  ['B', 'left', 0, -1],
])('points %s %s', (move, _, coordinate, expectedSign) => {
  const [arc] = getArrowArcs(getLayers(move), view);

  expect(Math.sign(arc.at(-1)[coordinate] - arc[0][coordinate])).toBe(expectedSign);
});

it.each([
  ['R', 1],
  ['Rw', 2],
  ['x', 3],
])('gives %s %i arrows', (move, expectedCount) => {
  expect(getArrowArcs(getLayers(move), view)).toHaveLength(expectedCount);
});

it('adds a second head for a half turn', () => {
  function countVertices(move) {
    const vertices = createVertexList();
    appendArrows(vertices, getLayers(move), view);
    return vertices.count;
  }

  expect(countVertices('R2')).toBeGreaterThan(countVertices('R'));
});

it('circles a flat piece that is seen along its axis', () => {
  const hand = [
    [1, -0.1, 0],
    [1.4, 0, 0],
    [1, 0.1, 0],
  ];
  const clockShape = { radius: 2, pieces: [{ bodyPolygons: [hand], stickers: [] }] };
  const rotations = [{ axis: [0, 0, 1], angle: -Math.PI / 6, origin: [1, 0, 0] }];
  const layers = measureTurnLayers(clockShape, [{ pieceIndices: [0], rotations }]);

  const [arc] = getArrowArcs(layers, { radius: 2, orientation: [0, 0, 0, 1] });

  expect(arc[0][0]).toBeGreaterThan(0.5);
  expect(arc.at(-1)[0]).toBeGreaterThan(arc[0][0]);
});
