import { getPuzzle } from '../../puzzles/catalog';
import { createRotationPose, posePiece } from '../../puzzles/geometry/pose';
import { getCrossProduct, subtractVectors } from '../../puzzles/geometry/vector';
import { getMeshData, prepareMeshData } from '../meshData';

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

it.each([
  ['333', 1],
  ['777', 5],
])('prepares the mesh of %s in %i steps', (puzzleId, expectedStepCount) => {
  const shape = getPuzzle(puzzleId).getShape();

  let stepCount = 1;
  while (!prepareMeshData(shape)) stepCount++;

  expect(stepCount).toBe(expectedStepCount);
});

describe('a posed piece', () => {
  const template = {
    bodyPolygons: [L_SHAPE],
    stickers: [{ index: 0, polygon: L_SHAPE, normal: [0, 0, 1] }],
  };
  const pose = createRotationPose({ axis: [0, 1, 0], angle: Math.PI / 2, origin: [1, 0, 0] });
  const piece = posePiece(template, pose, [7]);
  const { bodyPolygons, stickers } = piece;
  const posedData = getMeshData({ radius: 3, pieces: [piece] });

  it.each(['positions', 'normals'])('has the %s of the same piece triangulated anew', (name) => {
    const expectedData = getMeshData({ radius: 3, pieces: [{ bodyPolygons, stickers }] });

    expect([...posedData[name]]).toEqual([...expectedData[name]].map((x) => expect.closeTo(x, 4)));
  });

  it('takes its own sticker indices', () => {
    expect(posedData.stickers[0].sticker.index).toBe(7);
  });
});
