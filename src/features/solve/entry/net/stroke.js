import { containsPoint } from '../../../../rendering/polygons';

// In points. Within this distance of its start a touch is a tap, and paints one sticker.
const TAP_SLOP = 8;
// In points. Touch events are sparse on a fast drag, so the path between two is sampled.
const SAMPLE_SPACING = 3;

function samplePath([startX, startY], [endX, endY]) {
  const sampleCount = Math.ceil(Math.hypot(endX - startX, endY - startY) / SAMPLE_SPACING);
  return Array.from({ length: sampleCount }, (_, index) => {
    const fraction = (index + 1) / sampleCount;
    return [startX + (endX - startX) * fraction, startY + (endY - startY) * fraction];
  });
}

/**
 * Collects the stickers under one touch. `stickers` is `[{ index, polygon }]`. `getIndices()`
 * returns the same array until a sticker is added.
 */
export function createStrokeTracker() {
  let indices = [];
  let lastPoint = null;
  let isDragging = false;

  function addSticker(stickers, point) {
    const sticker = stickers.find(({ polygon }) => containsPoint(polygon, point));
    if (sticker && !indices.includes(sticker.index)) indices = [...indices, sticker.index];
  }

  return {
    getIndices: () => indices,

    beginStroke(stickers, point) {
      lastPoint = point;
      isDragging = false;
      addSticker(stickers, point);
    },

    extendStroke(stickers, point) {
      isDragging ||= Math.hypot(point[0] - lastPoint[0], point[1] - lastPoint[1]) > TAP_SLOP;
      if (!isDragging) return;
      for (const sample of samplePath(lastPoint, point)) addSticker(stickers, sample);
      lastPoint = point;
    },

    discardStroke() {
      indices = [];
    },

    /** Returns the stroke's indices once, so that a repeated end event paints nothing. */
    endStroke() {
      const strokeIndices = indices;
      indices = [];
      return strokeIndices;
    },
  };
}
