import { DARK_COLORS, LIGHT_COLORS, TONES } from '../tokens';

const MIN_TEXT_CONTRAST = 4.5;

const TEXT_PAIRS = [
  ...Object.values(TONES),
  ...['text', 'mutedText', 'primary', 'success', 'error'].flatMap((foreground) =>
    ['background', 'surface'].map((background) => ({ foreground, background })),
  ),
];

/** The relative luminance of WCAG 2. */
function getLuminance(hex) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hex.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstHex, secondHex) {
  const luminances = [firstHex, secondHex].map((hex) => getLuminance(hex) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s theme', (_, colors) => {
  it.each(TEXT_PAIRS)('keeps $foreground readable on $background', ({ foreground, background }) => {
    expect(getContrast(colors[foreground], colors[background])).toBeGreaterThan(MIN_TEXT_CONTRAST);
  });
});
