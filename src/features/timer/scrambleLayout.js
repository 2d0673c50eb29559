const MIN_FONT_SIZE = 10;
const CHARACTER_WIDTH_RATIO = 0.6;
const LOOSE_LINE_HEIGHT_RATIO = 1.5;
const TIGHT_LINE_HEIGHT_RATIO = 1.2;
// Text engines round glyph advances, so a line needs slightly more than its nominal width.
const USABLE_WIDTH_RATIO = 0.98;

// In the notation of Megaminx scrambles, a row of R++ and D-- turns ends with a turn of U.
const ROW_END_PATTERN = /(?:\+\+|--) U'?$/;

function wrapMoves(moves, maxLineLength) {
  const lines = [];
  for (const move of moves) {
    const line = lines.at(-1);
    const fits =
      line && !ROW_END_PATTERN.test(line) && line.length + 1 + move.length <= maxLineLength;
    if (fits) lines[lines.length - 1] = `${line} ${move}`;
    else lines.push(move);
  }
  return lines;
}

/**
 * Returns `{ lines, fontSize, lineHeight }` for the largest monospaced text in which `moves` fit.
 * Breaking the lines here keeps a move such as "R--" or "(1,-2)" in one piece.
 */
export function layOutScramble(moves, { width, height, maxFontSize }) {
  const rows = wrapMoves(moves, Infinity);
  for (let fontSize = Math.round(maxFontSize); ; fontSize--) {
    const maxLineLength = (width * USABLE_WIDTH_RATIO) / (fontSize * CHARACTER_WIDTH_RATIO);
    const lines = wrapMoves(moves, maxLineLength);
    const minLineHeight = fontSize * TIGHT_LINE_HEIGHT_RATIO;
    const lineHeight = Math.floor(
      Math.min(height / lines.length, fontSize * LOOSE_LINE_HEIGHT_RATIO),
    );
    const keepsRows = rows.length === 1 || lines.length === rows.length;
    if (keepsRows && lineHeight >= minLineHeight) return { lines, fontSize, lineHeight };
    if (fontSize <= MIN_FONT_SIZE) return { lines, fontSize, lineHeight: minLineHeight };
  }
}
