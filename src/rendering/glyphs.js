import { createLinePath } from './polygons';

// Glyphs are polylines in units of a sticker's inradius, centred on the origin, with y up.

export const GLYPH_STROKE_WIDTH = 0.15;
const MIN_PATH_STROKE_WIDTH = 0.9;
const MARK_RADIUS = 0.66;
const MARK_SEGMENT_COUNT = 20;

// Capitals and the digits of heights on a grid of 6 by 8, y down. Each two digits are a point; a
// comma starts a new stroke.
const LETTER_STROKES = {
  1: '12 40 48',
  2: '01 10 50 61 63 07 08 68',
  3: '00 60 23 53 64 67 58 18 07',
  4: '58 50 06 66',
  5: '60 10 04 53 64 67 58 18 07',
  6: '50 20 03 07 18 58 67 65 54 04',
  A: '08 30 68, 15 55',
  B: '04 44 53 51 40 00 08 48 57 66 55 44',
  C: '62 51 40 20 11 02 06 17 28 48 57 66',
  D: '00 30 51 63 65 57 38 08 00',
  E: '60 00 08 68, 04 54',
  F: '60 00 08, 04 54',
  G: '62 51 40 20 11 02 06 17 28 48 57 66 64 34',
  H: '00 08, 60 68, 04 64',
  I: '30 38, 10 50, 18 58',
  J: '50 56 47 38 28 17 06',
  K: '00 08, 60 05, 23 68',
  L: '10 18 68',
  M: '08 00 35 60 68',
  N: '08 00 68 60',
  O: '20 40 51 62 66 57 48 28 17 06 02 11 20',
  P: '08 00 40 51 62 63 54 45 05',
  Q: '20 40 51 62 66 57 48 28 17 06 02 11 20, 46 68',
  R: '08 00 40 51 62 53 44 04, 34 68',
  S: '61 50 10 01 02 14 66 67 58 18 07',
  T: '00 60, 30 38',
  U: '00 06 17 28 48 57 66 60',
  V: '00 38 60',
  W: '00 18 33 58 60',
  X: '00 68, 60 08',
  Y: '00 34 60, 34 38',
  Z: '00 60 08 68',
};
const GRID_WIDTH = 6;
const GRID_HEIGHT = 8;
const LETTER_ADVANCE = 9.5;

/** Returns the strokes of `text`, one or two characters, scaled to fit a sticker. */
export function getTextStrokes(text) {
  const unit = text.length === 1 ? 0.1 : 0.075;
  const textWidth = GRID_WIDTH + (text.length - 1) * LETTER_ADVANCE;
  return [...text].flatMap((letter, letterIndex) =>
    LETTER_STROKES[letter]
      .split(',')
      .map((stroke) =>
        stroke
          .match(/\d\d/g)
          .map(([x, y]) => [
            (Number(x) + letterIndex * LETTER_ADVANCE - textWidth / 2) * unit,
            (GRID_HEIGHT / 2 - Number(y)) * unit,
          ]),
      ),
  );
}

/** Returns the strokes of the ring on a marked sticker. */
export function getMarkStrokes() {
  const ring = Array.from({ length: MARK_SEGMENT_COUNT + 1 }, (_, index) => {
    const angle = (2 * Math.PI * index) / MARK_SEGMENT_COUNT;
    return [MARK_RADIUS * Math.cos(angle), MARK_RADIUS * Math.sin(angle)];
  });
  return [ring];
}

/** Returns SVG path data for `strokes` on a sticker whose `center` and `inradius` are in points. */
export function createGlyphPath(strokes, { center: [centerX, centerY], inradius }) {
  const toView = ([x, y]) => [centerX + x * inradius, centerY - y * inradius];
  return strokes.map((stroke) => createLinePath(stroke.map(toView))).join('');
}

/** Returns the SVG attributes that stroke a glyph in `color` on stickers of about `inradius`. */
export function getGlyphAttributes(color, inradius) {
  return {
    fill: 'none',
    stroke: color,
    strokeWidth: Math.max(MIN_PATH_STROKE_WIDTH, GLYPH_STROKE_WIDTH * inradius),
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  };
}
