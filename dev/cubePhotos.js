// Draws photos of a cube face for the simulated camera, the tests and the scan benchmark.

const STICKER_COLORS = {
  U: [222, 224, 222],
  R: [188, 32, 38],
  F: [28, 152, 78],
  D: [222, 204, 44],
  L: [232, 98, 30],
  B: [24, 74, 176],
};
const TABLE_COLOR = [112, 102, 92];
const LOGO_COLOR = [30, 60, 170];
const LOGO_RADIUS = 0.3;
const STICKER_CORNER_RADIUS = 0.12;

/** `getGapColor(stickerColor)` is the color between the stickers; `gapWidth` is in cells. */
export const BODIES = {
  black: { gapWidth: 0.1, getGapColor: () => [20, 20, 22] },
  white: { gapWidth: 0.1, getGapColor: () => [235, 235, 230] },
  stickerless: { gapWidth: 0.04, getGapColor: (rgb) => rgb.map((value) => 0.8 * value) },
};

/**
 * `tint` is the gain per channel. The variations are relative: of each photo's exposure and white
 * balance, and of the light across a photo. `noise` and `haze` are channel levels, and
 * `highlightRadius` is in cells.
 */
const EVEN_LIGHT = {
  tint: [1, 1, 1],
  exposureVariation: 0.05,
  balanceVariation: 0.02,
  shading: 0.03,
  noise: 8,
  haze: 0,
  highlightRadius: 0,
};
const ROOM_LIGHT = {
  ...EVEN_LIGHT,
  exposureVariation: 0.2,
  balanceVariation: 0.08,
  shading: 0.12,
  noise: 16,
  haze: 16,
  highlightRadius: 0.1,
};

export const LIGHTS = {
  even: EVEN_LIGHT,
  warm: { ...ROOM_LIGHT, tint: [1, 0.84, 0.6] },
  cool: { ...ROOM_LIGHT, tint: [0.78, 0.9, 1] },
  dim: { ...ROOM_LIGHT, tint: [0.55, 0.46, 0.35], exposureVariation: 0.3, balanceVariation: 0.15 },
  dark: { ...EVEN_LIGHT, tint: [0.18, 0.16, 0.14] },
  glare: { ...EVEN_LIGHT, highlightRadius: 0.2 },
};

/** Returns the color at `x`, `y`, which are in cells from the top left of the face. */
function getSurfaceColor(codes, x, y, { gapWidth, getGapColor }) {
  if (!codes || Math.min(x, y) < -0.04 || Math.max(x, y) > 3.04) return TABLE_COLOR;
  const [column, row] = [x, y].map((value) => Math.max(0, Math.min(2, Math.floor(value))));
  const [offsetX, offsetY] = [x - column - 0.5, y - row - 0.5];
  const straightExtent = 0.5 - gapWidth / 2 - STICKER_CORNER_RADIUS;
  const getExcess = (offset) => Math.max(Math.abs(offset) - straightExtent, 0);
  const code = codes[3 * row + column];
  const isGap = Math.hypot(getExcess(offsetX), getExcess(offsetY)) > STICKER_CORNER_RADIUS;
  if (isGap) return getGapColor(STICKER_COLORS[code]);

  const hasLogo = code === 'U' && row === 1 && column === 1;
  const isInLogo = Math.hypot(offsetX, offsetY) < LOGO_RADIUS && Math.abs(offsetX + offsetY) > 0.06;
  return hasLogo && isInLogo ? LOGO_COLOR : STICKER_COLORS[code];
}

/**
 * Returns an RGBA photo of side `size`, held by hand in `light`. `codes` are the face's nine
 * stickers, or null for an empty table. The face spans about `gridFraction` of the photo.
 */
export function drawCubePhoto(
  codes,
  { light, size, random, body = BODIES.black, gridFraction = 1 },
) {
  const getOffset = (range) => (2 * random() - 1) * range;
  const exposure = 1 + getOffset(light.exposureVariation);
  const gains = light.tint.map((gain) => gain * exposure * (1 + getOffset(light.balanceVariation)));
  const [shadingX, shadingY] = [getOffset(light.shading), getOffset(light.shading)];
  const [shiftX, shiftY, angle] = [getOffset(0.08), getOffset(0.08), getOffset(0.05)];
  const cellsPerPixel = (3 * (1 + getOffset(0.05))) / (size * gridFraction);
  const gap = { ...body, gapWidth: body.gapWidth * (1 + getOffset(0.4)) };
  const [highlightX, highlightY] = [random() < 0.5 ? -1 : 1, Math.floor(3 * random()) - 1];

  const data = new Uint8ClampedArray(4 * size * size).fill(255);
  for (let pixel = 0; pixel < size * size; pixel++) {
    const u = ((pixel % size) + 0.5 - size / 2) * cellsPerPixel;
    const v = (Math.floor(pixel / size) + 0.5 - size / 2) * cellsPerPixel;
    const x = u * Math.cos(angle) - v * Math.sin(angle) + shiftX;
    const y = u * Math.sin(angle) + v * Math.cos(angle) + shiftY;
    const isHighlight = codes && Math.hypot(x - highlightX, y - highlightY) < light.highlightRadius;
    const color = getSurfaceColor(codes, x + 1.5, y + 1.5, gap);
    const shade = 1 + shadingX * u + shadingY * v;
    for (let channel = 0; channel < 3; channel++) {
      const level = isHighlight ? 255 : (color[channel] + light.haze) * gains[channel] * shade;
      data[4 * pixel + channel] = level + getOffset(light.noise);
    }
  }
  return { width: size, height: size, data };
}
