import { containsPoint, measurePolygon } from './polygons';

// Each face shrinks about its centre by this factor, which leaves room for the selection outline.
const FACE_SCALE = 0.9;

/**
 * Returns the net of `geometry`, centred in a view of `width` by `height`, in view points.
 * A face's `polygon` is its whole tappable area; its stickers lie a little inside it.
 */
export function createNetLayout(geometry, width, height, margin) {
  const { netWidth, netHeight } = geometry;
  const zoom = Math.min((width - 2 * margin) / netWidth, (height - 2 * margin) / netHeight);
  const toView = ([x, y]) => [
    width / 2 + (x - netWidth / 2) * zoom,
    height / 2 + (y - netHeight / 2) * zoom,
  ];

  const stickers = [];
  const faces = geometry.faces.map(({ code, netPolygon, stickerIndices }) => {
    const polygon = netPolygon.map(toView);
    const [centerX, centerY] = measurePolygon(polygon).center;
    for (const index of stickerIndices) {
      const sticker = geometry.stickers[index];
      const touchPolygon = (sticker.touchArea ?? sticker).netPolygon.map(toView);
      const drawnPolygon = sticker.netPolygon
        .map(toView)
        .map(([x, y]) => [
          centerX + (x - centerX) * FACE_SCALE,
          centerY + (y - centerY) * FACE_SCALE,
        ]);
      stickers.push({ index, polygon: drawnPolygon, touchPolygon });
    }
    return { code, polygon };
  });
  return { faces, stickers };
}

/** Returns the index of the sticker under `point`, or null. A gap counts as its outer sticker. */
export function findStickerIndex({ stickers }, point) {
  const sticker =
    stickers.find(({ polygon }) => containsPoint(polygon, point)) ??
    stickers.find(({ touchPolygon }) => containsPoint(touchPolygon, point));
  return sticker?.index ?? null;
}
