const MIN_FONT_SIZE = 10;
const CHARACTER_WIDTH_RATIO = 0.6;
const LOOSE_LINE_HEIGHT_RATIO = 1.5;
const TIGHT_LINE_HEIGHT_RATIO = 1.2;
// Text engines round glyph advances, so a line needs slightly more than its nominal width.
const USABLE_WIDTH_RATIO = 0.98;

function wrapMoves(moves, maxLineLength) {
  const lines = [];
  for (const move of moves) {
    const longerLine = `${lines.at(-1)} ${move}`;
    if (lines.length > 0 && longerLine.length <= maxLineLength)
      lines[lines.length - 1] = longerLine;
    else lines.push(move);
  }
  return lines;
}

/**
 * Returns `{ lines, fontSize, lineHeight }` for the largest monospaced text in which `moves` fit.
 * Breaking the lines here keeps a move such as "R--" or "(1,-2)" in one piece.
 */
export function layOutScramble(moves, { width, height, maxFontSize }) {
  for (let fontSize = Math.round(maxFontSize); ; fontSize--) {
    const maxLineLength = (width * USABLE_WIDTH_RATIO) / (fontSize * CHARACTER_WIDTH_RATIO);
    const lines = wrapMoves(moves, maxLineLength);
    const minLineHeight = fontSize * TIGHT_LINE_HEIGHT_RATIO;
    const lineHeight = Math.floor(
      Math.min(height / lines.length, fontSize * LOOSE_LINE_HEIGHT_RATIO),
    );
    if (lineHeight >= minLineHeight) return { lines, fontSize, lineHeight };
    if (fontSize <= MIN_FONT_SIZE) return { lines, fontSize, lineHeight: minLineHeight };
  }
}
