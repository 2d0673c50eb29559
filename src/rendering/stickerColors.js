import { getDotProduct } from '../puzzles/geometry/vector';
import { PUZZLE_BODY_COLOR } from '../theme/tokens';

const LIGHT_PUZZLE_COLORS = { body: PUZZLE_BODY_COLOR, empty: '#b9bec8', dimmed: '#555962' };
// A black body on a glow stays distinct from both the dark background and a dark card.
const DARK_PUZZLE_COLORS = { body: '#000000', empty: '#5b606b', dimmed: '#43464f' };
const DARK_GLYPH_COLOR = '#101114';
const LIGHT_GLYPH_COLOR = '#ffffff';
const DARK_GLYPH_MIN_LUMA = 110;

/** The unit vector towards the light of a metallic shape, in view space. */
export const METAL_LIGHT = [-0.36, 0.8, 0.48];
export const METAL_AMBIENT_SHADE = 0.72;

/** Returns the colours of the body, an unentered sticker and a dimmed sticker. */
export function getPuzzleColors(isDark) {
  return isDark ? DARK_PUZZLE_COLORS : LIGHT_PUZZLE_COLORS;
}

/** Returns `[red, green, blue]`, each from 0 to 255, for `#rrggbb`. */
export function parseHex(hex) {
  return [1, 3, 5].map((start) => parseInt(hex.slice(start, start + 2), 16));
}

function mixHex(hex, otherHex, fraction) {
  const other = parseHex(otherHex);
  const channels = parseHex(hex).map((channel, index) =>
    Math.round(channel + (other[index] - channel) * fraction),
  );
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}

/** Returns the colour of a metallic sticker whose normal in view space is `viewNormal`. */
export function shadeMetal(hex, viewNormal) {
  const exposure = Math.max(0, getDotProduct(viewNormal, METAL_LIGHT));
  return mixHex(hex, '#000000', (1 - METAL_AMBIENT_SHADE) * (1 - exposure));
}

/** Returns the colour of a letter or mark that contrasts with a sticker of colour `hex`. */
export function getGlyphColor(hex) {
  const [red, green, blue] = parseHex(hex);
  const luma = 0.299 * red + 0.587 * green + 0.114 * blue;
  return luma < DARK_GLYPH_MIN_LUMA ? LIGHT_GLYPH_COLOR : DARK_GLYPH_COLOR;
}

/** Returns a function from a sticker of a shape to its `#rrggbb` colour. */
export function createStickerColorGetter({ codes, palette, puzzleColors, dimmedIndices }) {
  const dimmedSet = new Set(dimmedIndices);
  return (sticker) =>
    dimmedSet.has(sticker.index)
      ? puzzleColors.dimmed
      : (sticker.color ?? palette[codes[sticker.index]]?.hex ?? puzzleColors.empty);
}

/** Returns the palette entry whose letter a sticker of color `hex` shows, or undefined. */
export function getLetteredColor(palette, code, hex) {
  // A dimmed sticker, or one with a fixed color, does not show its code.
  return palette[code]?.hex === hex ? palette[code] : undefined;
}
