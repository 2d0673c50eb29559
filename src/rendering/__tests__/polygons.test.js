import {
  containsPoint,
  createStickerCorners,
  flattenCorners,
  measurePolygon,
  mergePathsByFill,
} from '../polygons';

const SQUARE = [
  [0, 0],
  [100, 0],
  [100, 100],
  [0, 100],
];
// The corner sticker of an Ivy cube: concave, with two cusps.
const CUSPED_POLYGON = [
  [100, 100],
  ...Array.from({ length: 13 }, (_, index) => {
    const angle = (Math.PI / 2) * (index / 12);
    return [100 * Math.sin(angle), 100 * Math.cos(angle)];
  }),
];

const createOutline = (points, inset) => flattenCorners(createStickerCorners(points, inset));

function measureWidth(points) {
  const xs = points.map(([x]) => x);
  return Math.max(...xs) - Math.min(...xs);
}

it.each([
  ['counter-clockwise', SQUARE],
  ['clockwise', [...SQUARE].reverse()],
])('insets a %s square to 87 hundredths of its side', (_, points) => {
  expect(measureWidth(createOutline(points))).toBeCloseTo(87);
});

it('uses an explicit inset', () => {
  expect(measureWidth(createOutline(SQUARE, 10))).toBeCloseTo(80);
});

it('rounds the corners', () => {
  expect(containsPoint(createOutline(SQUARE, 0), [1, 1])).toBe(false);
});

it('keeps the outline of a concave polygon with cusps inside the polygon', () => {
  const outsidePoints = createOutline(CUSPED_POLYGON).filter(
    (point) => !containsPoint(CUSPED_POLYGON, point),
  );

  expect(outsidePoints).toEqual([]);
});

it('excludes the hollow of a concave polygon', () => {
  expect(containsPoint(CUSPED_POLYGON, [90, 90])).toBe(true);
  expect(containsPoint(CUSPED_POLYGON, [60, 60])).toBe(false);
});

it('measures the centroid and inradius', () => {
  expect(measurePolygon(SQUARE)).toMatchObject({ center: [50, 50], inradius: 50 });
});

it('merges the paths of one fill', () => {
  const items = [
    { fill: 'red', d: 'A' },
    { fill: 'blue', d: 'B' },
    { fill: 'red', d: 'C' },
  ];

  expect(
    mergePathsByFill(
      items,
      (item) => item.fill,
      (item) => item.d,
    ),
  ).toEqual([
    { fill: 'red', d: 'AC' },
    { fill: 'blue', d: 'B' },
  ]);
});
