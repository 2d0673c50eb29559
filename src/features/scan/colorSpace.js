// Shadows change brightness far more than hue, so brightness has a small weight.
const BRIGHTNESS_WEIGHT = 0.2;

/** Returns the hue of a color in sixths of a turn from red. */
function getHueSector([red, green, blue], maxChannel, chroma) {
  if (chroma === 0) return 0;
  if (maxChannel === red) return (green - blue) / chroma;
  return maxChannel === green ? 2 + (blue - red) / chroma : 4 + (red - green) / chroma;
}

export function getBrightness([red, green, blue]) {
  return Math.max(red, green, blue);
}

function getChroma(rgb) {
  return getBrightness(rgb) - Math.min(...rgb);
}

export function getSaturation(rgb) {
  return getChroma(rgb) / Math.max(getBrightness(rgb), 1);
}

/** Returns `[saturation * cos(hue), saturation * sin(hue), weighted log of brightness]`. */
export function getColorPoint(rgb) {
  const maxChannel = getBrightness(rgb);
  const hue = (getHueSector(rgb, maxChannel, getChroma(rgb)) * Math.PI) / 3;
  const saturation = getSaturation(rgb);
  return [
    saturation * Math.cos(hue),
    saturation * Math.sin(hue),
    BRIGHTNESS_WEIGHT * Math.log(Math.max(maxChannel, 1)),
  ];
}

export function getDistance(a, b) {
  return Math.hypot(a[0] - b[0], a[1] - b[1], a[2] - b[2]);
}

export function getChannelDifference(a, b) {
  return Math.max(Math.abs(a[0] - b[0]), Math.abs(a[1] - b[1]), Math.abs(a[2] - b[2]));
}

export function getMedian(values) {
  return Float64Array.from(values).sort()[values.length >> 1];
}

export function getMedianColor(colors) {
  return [0, 1, 2].map((channel) => getMedian(colors.map((rgb) => rgb[channel])));
}

export function findMinimumIndex(values) {
  return values.indexOf(Math.min(...values));
}
