import { getPuzzle, listPuzzles } from '../../../../../puzzles/catalog';
import { containsPoint } from '../../../../../rendering/polygons';
import { createFaceLayout } from '../faceLayout';

const SIZE = { width: 320, height: 190 };
const TOLERANCE = 0.01;
const VIEW_POLYGON = [
  [0, 0],
  [SIZE.width, 0],
  [SIZE.width, SIZE.height],
  [0, SIZE.height],
];
const NET_PUZZLE_IDS = listPuzzles()
  .filter(({ inputKind }) => inputKind === 'net')
  .map(({ id }) => id);

function createLayouts(puzzleId) {
  const { geometry } = getPuzzle(puzzleId);
  return geometry.faces.map((face) => ({ face, ...createFaceLayout(geometry, face, SIZE) }));
}

it('gives a 7×7 full-size touch targets on the narrowest phone', () => {
  const { geometry } = getPuzzle('777');

  const { stickers } = createFaceLayout(geometry, geometry.faces[0], { width: 320, height: 320 });

  expect(stickers[0].squareSize).toBeCloseTo(44);
});

describe.each(NET_PUZZLE_IDS)('%s', (puzzleId) => {
  it('has the centre of each sticker inside that sticker', () => {
    const stickers = createLayouts(puzzleId).flatMap((layout) => layout.stickers);

    expect(stickers.filter(({ polygon, center }) => !containsPoint(polygon, center))).toEqual([]);
  });

  it('has screen reader targets that do not overlap', () => {
    const isOverlapping = (first, second) =>
      [0, 1].every(
        (axis) =>
          2 * Math.abs(first.center[axis] - second.center[axis]) <
          first.squareSize + second.squareSize - TOLERANCE,
      );

    const overlappingStickers = createLayouts(puzzleId).flatMap(({ stickers }) =>
      stickers.filter((a) => stickers.some((b) => a !== b && isOverlapping(a, b))),
    );

    expect(overlappingStickers).toEqual([]);
  });

  it('has its neighbour marks outside the face and inside the view', () => {
    const misplacedPoints = createLayouts(puzzleId).flatMap(({ outline, neighborMarks }) =>
      neighborMarks
        .flatMap((mark) => mark.line)
        .filter((point) => containsPoint(outline, point) || !containsPoint(VIEW_POLYGON, point)),
    );

    expect(misplacedPoints).toEqual([]);
  });

  it('has a mark for every neighbour of a face', () => {
    const { stickers } = getPuzzle(puzzleId).geometry;

    for (const { face, neighborMarks } of createLayouts(puzzleId)) {
      const markedFaceCodes = neighborMarks.map(({ index }) => stickers[index].faceCode);
      expect(new Set(markedFaceCodes)).toEqual(new Set(face.neighborCodes));
    }
  });
});
