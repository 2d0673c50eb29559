import COLORS from '../data/colors.json';
import COLOR_SCHEMES from '../data/colorSchemes.json';
import HEIGHTS from '../data/heights.json';

/** Palettes that are not colours, which the user therefore cannot change. */
const FIXED_PALETTES = { heights: HEIGHTS };

/** Returns `{ [code]: colorId }` for the default colours of a scheme. */
export function getDefaultColorIds(colorSchemeId) {
  const { faces } = COLOR_SCHEMES[colorSchemeId];
  return Object.fromEntries(faces.map(({ code, colorId }) => [code, colorId]));
}

/**
 * Returns `{ [code]: { name, letter, hex } }`, in the order a palette lists its colours.
 * `colorIds` is the user's choice for this scheme.
 */
export function createPalette(colorSchemeId, colorIds) {
  if (Object.hasOwn(FIXED_PALETTES, colorSchemeId)) return FIXED_PALETTES[colorSchemeId];
  const { faces } = COLOR_SCHEMES[colorSchemeId];
  return Object.fromEntries(
    faces.map(({ code, colorId }) => [code, COLORS[colorIds?.[code] ?? colorId]]),
  );
}

/** Replaces each `{code}` placeholder with its colour's name and capitalises the result. */
export function formatColorText(template, palette) {
  const text = template.replace(/\{(\w+)\}/g, (_, code) => palette[code].name);
  return text.charAt(0).toUpperCase() + text.slice(1);
}
