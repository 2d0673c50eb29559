import { getPuzzle } from '../../puzzles/catalog';
import { normalizeVector, scaleVector, subtractVectors } from '../../puzzles/geometry/vector';
import { createRandom } from '../../puzzles/random';
import { createOrientation, createProjection } from '../projection';

const orientation = createOrientation(getPuzzle('333').defaultView);

it('puts the camera above, in front of and to the right of a cube', () => {
  const { cameraPosition } = createProjection({ width: 300, height: 400, radius: 2, orientation });

  expect(cameraPosition.map(Math.sign)).toEqual([1, 1, 1]);
});

it('casts a ray through the point that projects to a position', () => {
  const projection = createProjection({ width: 300, height: 400, radius: 2, orientation });
  const point = [0.4, -1, 0.7];

  const { origin, direction } = projection.castRay(projection.projectPoint(point));

  const expected = normalizeVector(subtractVectors(point, origin));
  expect(direction).toEqual(expected.map((component) => expect.closeTo(component, 9)));
});

it.each([
  [320, 120],
  [120, 320],
])('fits the bounding sphere in a view of %i by %i', (width, height) => {
  const { projectPoint } = createProjection({ width, height, radius: 2, orientation });
  const random = createRandom(1);
  const createSpherePoint = () =>
    scaleVector(normalizeVector([random() - 0.5, random() - 0.5, random() - 0.5]), 2);

  const clippedPoints = Array.from({ length: 2000 }, createSpherePoint)
    .map(projectPoint)
    .filter(([x, y]) => !(x >= 0 && x <= width && y >= 0 && y <= height));

  expect(clippedPoints).toEqual([]);
});
