import { getCrossProduct, subtractVectors } from '../../puzzles/geometry/vector';
import { getMeshData } from '../meshData';

const L_SHAPE = [
  [2, 1, 0],
  [1, 1, 0],
  [1, 2, 0],
  [0, 2, 0],
  [0, 0, 0],
  [2, 0, 0],
];

it('fills a concave polygon with outward triangles that do not overlap', () => {
  const shape = { radius: 3, pieces: [{ bodyPolygons: [L_SHAPE], stickers: [] }] };

  const { indices } = getMeshData(shape);

  const areas = Array.from({ length: indices.length / 3 }, (_, triangle) => {
    const [a, b, c] = [0, 1, 2].map((corner) => L_SHAPE[indices[3 * triangle + corner]]);
    return getCrossProduct(subtractVectors(b, a), subtractVectors(c, a))[2] / 2;
  });
  expect(Math.min(...areas)).toBeGreaterThanOrEqual(0);
  expect(areas.reduce((sum, area) => sum + area)).toBeCloseTo(3);
});
