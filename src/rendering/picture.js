import { createGlyphPath, getGlyphAttributes, getTextStrokes } from './glyphs';
import { getVisibleLayers } from './pictureLayers';
import { createStickerOutline } from './planes';
import { createCornersPath, createPolygonPath, measurePolygon, mergePathsByFill } from './polygons';
import { createOrientation, createProjection } from './projection';
import { applyRotation } from './quaternions';
import {
  createStickerColorGetter,
  getGlyphColor,
  getLetteredColor,
  shadeMetal,
} from './stickerColors';

// The body's rounded stroke, as a part of the picture's side.
const BODY_STROKE_RATIO = 0.014;
const SHADOW_MARGIN_RATIO = 0.06;
// In points. The letter of a smaller sticker would be illegible.
const MIN_LETTER_INRADIUS = 5;

/** Returns the mapping that centres `points` in a square of side `size`, and their lowest y. */
function fitPoints(points, size, margin) {
  const xs = points.map((point) => point[0]);
  const ys = points.map((point) => point[1]);
  const [left, right] = [Math.min(...xs), Math.max(...xs)];
  const [top, bottom] = [Math.min(...ys), Math.max(...ys)];
  const zoom = (size - 2 * margin) / Math.max(right - left, bottom - top);
  const offsetX = (size - (left + right) * zoom) / 2;
  const offsetY = (size - (top + bottom) * zoom) / 2;
  return {
    fitPoint: (point) => [point[0] * zoom + offsetX, point[1] * zoom + offsetY],
    groundY: bottom * zoom + offsetY,
  };
}

/**
 * Returns a perspective drawing of a puzzle that fills a square of side `size`: `groundY`, and
 * `paths`, the attributes of SVG paths in painting order. Stickers of one colour share a path.
 * `showLetters` adds the letters of the stickers that are large enough.
 */
export function createPicture(puzzle, options) {
  const { state, size, move, fraction, shadow } = options;
  const { palette, puzzleColors, dimmedIndices, showLetters } = options;
  const shape = puzzle.getShape(state, move);
  const orientation = createOrientation(puzzle.defaultView);
  const { projectPoint, cameraPosition } = createProjection({
    width: 1,
    height: 1,
    radius: shape.radius,
    orientation,
  });
  const motions = move && fraction ? puzzle.getMotions(state, move) : [];
  const layers = getVisibleLayers(shape, motions, fraction, cameraPosition);
  const bodyOutlines = layers.map((layer) =>
    layer.bodyPolygons.map((polygon) => polygon.map(projectPoint)),
  );
  const strokeWidth = size * BODY_STROKE_RATIO;
  const margin = strokeWidth + (shadow ? size * SHADOW_MARGIN_RATIO : 0);
  const { fitPoint, groundY } = fitPoints(bodyOutlines.flat(2), size, margin);
  const codes = puzzle.getStickerCodes(state);
  const getBaseColor = createStickerColorGetter({ codes, palette, puzzleColors, dimmedIndices });
  const getColor = shape.isMetallic
    ? (sticker) => shadeMetal(getBaseColor(sticker), applyRotation(orientation, sticker.normal))
    : getBaseColor;

  function createProjectedStickerPath(sticker) {
    const { corners, toSpace } = createStickerOutline(sticker, shape);
    const toPicture = (point) => fitPoint(projectPoint(toSpace(point)));
    return createCornersPath(corners.map((corner) => corner.map(toPicture)));
  }

  function createLetterPaths(stickers) {
    const letters = stickers.flatMap((sticker) => {
      const color = getLetteredColor(palette, codes[sticker.index], getBaseColor(sticker));
      const disc = measurePolygon(sticker.polygon.map((vertex) => fitPoint(projectPoint(vertex))));
      return color && disc.inradius >= MIN_LETTER_INRADIUS ? { color, ...disc } : [];
    });
    return mergePathsByFill(
      letters,
      ({ color }) => getGlyphColor(color.hex),
      (letter) => createGlyphPath(getTextStrokes(letter.color.letter), letter),
    ).map(({ d, fill }) => ({ d, ...getGlyphAttributes(fill, letters[0].inradius) }));
  }

  const paths = layers.flatMap(({ stickers }, layerIndex) => {
    const bodyPath = {
      d: bodyOutlines[layerIndex].map((points) => createPolygonPath(points.map(fitPoint))).join(''),
      fill: puzzleColors.body,
      stroke: puzzleColors.body,
      strokeWidth,
      strokeLinejoin: 'round',
    };
    return [
      bodyPath,
      ...mergePathsByFill(stickers, getColor, createProjectedStickerPath),
      ...(showLetters ? createLetterPaths(stickers) : []),
    ];
  });
  return { paths, groundY };
}
