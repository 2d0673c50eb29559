import { createCone } from '../geometry/createShape';
import { createRotationPose, posePiece } from '../geometry/pose';
import { memoizeFunction } from '../memoizeFunction';
import { readEntry } from './gearEntry';
import { TOOTH_ANGLE } from './outlines';

const STICKER_INSET = 0.022;
const STICKER_CORNER_RATIO = 0.12;
const CORE_RADIUS = 0.92;
const CORE_BAND_COUNT = 6;
const CORE_SECTOR_COUNT = 10;

/** Returns the ball that fills the gaps between the teeth. */
function createCore() {
  function getVertex(band, sector) {
    const polarAngle = (Math.PI * band) / CORE_BAND_COUNT;
    const azimuth = (2 * Math.PI * sector) / CORE_SECTOR_COUNT;
    const ringRadius = CORE_RADIUS * Math.sin(polarAngle);
    const height = CORE_RADIUS * Math.cos(polarAngle);
    return [ringRadius * Math.sin(azimuth), height, ringRadius * Math.cos(azimuth)];
  }

  const bodyPolygons = [];
  for (let band = 0; band < CORE_BAND_COUNT; band++) {
    for (let sector = 0; sector < CORE_SECTOR_COUNT; sector++) {
      bodyPolygons.push([
        getVertex(band, sector),
        getVertex(band + 1, sector),
        getVertex(band + 1, sector + 1),
        getVertex(band, sector + 1),
      ]);
    }
  }
  return { bodyPolygons, stickers: [], cellCenter: [0, 0, 0] };
}

/** Returns a piece at rest. Its sides taper to the center, as the teeth of bevel gears do. */
function createPiece({ cells, stickers, facesByCode }, { cellIndices, center }) {
  const pieceCells = cellIndices.map((cellIndex) => cells[cellIndex]);
  return {
    cellCenter: center,
    bodyPolygons: pieceCells.flatMap(({ outline }) => createCone(outline)),
    stickers: pieceCells.map(({ outline, mainIndex }) => ({
      index: mainIndex,
      polygon: outline,
      normal: facesByCode[stickers[mainIndex].faceCode].normal,
    })),
  };
}

/** Returns `getShape(state)`. There are 27 shapes, one for each combination of tilts. */
export function createShapeGetter(geometry) {
  const { pieces, slices, radius } = geometry;
  const getCore = memoizeFunction(createCore);
  const pieceGetters = pieces.map((piece) => {
    const getFlatPiece = memoizeFunction(() => createPiece(geometry, piece));
    return memoizeFunction((tilt) => {
      if (tilt === 0) return getFlatPiece();
      const pose = createRotationPose({ axis: piece.axle, angle: -tilt * TOOTH_ANGLE });
      return { ...posePiece(getFlatPiece(), pose), cellCenter: piece.center };
    });
  });

  const getTiltedShape = memoizeFunction((tiltText) => {
    const tilts = tiltText.split(',').map(Number);
    const getTilt = (piece) => tilts[slices.findIndex(({ gears }) => gears.includes(piece))] ?? 0;
    return {
      radius,
      stickerInset: STICKER_INSET,
      stickerCornerRatio: STICKER_CORNER_RATIO,
      hasMeshingPieces: true,
      pieces: [...pieces.map((piece, index) => pieceGetters[index](getTilt(piece))), getCore()],
    };
  });

  return (state) => {
    const { tilts } = readEntry(geometry, state);
    return getTiltedShape(tilts.map((tilt) => tilt ?? 0).join(','));
  };
}
