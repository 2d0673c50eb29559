const MIN_FONT_SIZE = 10;
const MIN_READABLE_FONT_SIZE = 14;
const LETTER_SPACING_RATIO = -0.03;
const CHARACTER_WIDTH_RATIO = 0.6 + LETTER_SPACING_RATIO;
const LOOSE_LINE_HEIGHT_RATIO = 1.5;
const MIN_LINE_GAP = 2;
// Text engines round glyph advances, so a line needs slightly more than its nominal width.
const USABLE_WIDTH_RATIO = 0.98;

// In the notation of Megaminx scrambles, a row of R++ and D-- turns ends with a turn of U.
const ROW_END_PATTERN = /(?:\+\+|--) U'?$/;
const HALF_ROW_LENGTH = 'R++ D++ R++ D++ R++ D++'.length;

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

function computeMaxLineLength(width, fontSize) {
  return (width * USABLE_WIDTH_RATIO) / (fontSize * CHARACTER_WIDTH_RATIO);
}

/**
 * Returns `{ lines, ...textStyle }` for the largest monospaced text in which `moves` fit. Breaking the
 * lines here keeps a move such as "R--" or "(1,-2)" in one piece. The rows of a Megaminx scramble
 * align in columns, and each takes one line, or two where one would be too small to read.
 */
export function layOutScramble(moves, { width, height, maxFontSize }) {
  const rows = wrapMoves(moves, Infinity);
  const rowLength = Math.max(...rows.map((row) => row.length));
  const fitsWholeRows = rowLength <= computeMaxLineLength(width, MIN_READABLE_FONT_SIZE);
  const rowLineLength = fitsWholeRows ? rowLength : HALF_ROW_LENGTH;
  const textAlign = rows.length > 1 ? 'left' : 'center';

  for (let fontSize = Math.round(maxFontSize); ; fontSize--) {
    const maxLineLength = computeMaxLineLength(width, fontSize);
    const lineLength = rows.length > 1 ? rowLineLength : maxLineLength;
    const lines = wrapMoves(moves, lineLength);
    const letterSpacing = fontSize * LETTER_SPACING_RATIO;
    const minLineHeight = fontSize + MIN_LINE_GAP;
    const lineHeight = Math.floor(
      Math.min(height / lines.length, fontSize * LOOSE_LINE_HEIGHT_RATIO),
    );
    const fits = lineLength <= maxLineLength && lineHeight >= minLineHeight;
    if (fits || fontSize <= MIN_FONT_SIZE) {
      return {
        lines,
        fontSize,
        letterSpacing,
        textAlign,
        lineHeight: Math.max(lineHeight, minLineHeight),
      };
    }
  }
}
