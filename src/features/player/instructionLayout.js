import { NOTATION_CHARACTER_WIDTH } from '../../components/playback/moveGridLayout';
import { MAX_COLUMN_WIDTH, MAX_FONT_SCALE, SPACING, TEXT_STYLES } from '../../theme/tokens';

export const CARD_PADDING = 10;

const CARD_INSET = CARD_PADDING + 1;
const TILE_PADDING = 10;
const MIN_NOTATION_FONT_SIZE = 18;
const MAX_NOTATION_FONT_SIZE = 36;
const NARROW_WINDOW_WIDTH = 360;
// The mean advance width of bold text in em, with an allowance for line breaks between words.
const TEXT_CHARACTER_WIDTH = 0.58;
const UPPERCASE_CHARACTER_WIDTH = 0.72;

function getMaxLength(texts) {
  return Math.max(0, ...texts.map((text) => text.length));
}

/**
 * Returns `{ tileWidth, textVariant, hasLongLabels, minHeight }` for the instruction card. They fit
 * the longest of `moves`, `sentences` and `labels`, so the 3D view above the card keeps its
 * size from move to move. `hasLongLabels` means that a label does not fit one line in uppercase.
 */
export function computeInstructionLayout({ moves, sentences, labels, windowWidth, fontScale }) {
  const isNarrow = windowWidth < NARROW_WINDOW_WIDTH;
  const tileHeight = isNarrow ? 52 : 62;
  const notationWidth = getMaxLength(moves) * MIN_NOTATION_FONT_SIZE * NOTATION_CHARACTER_WIDTH;
  const tileWidth = Math.max(tileHeight, Math.ceil(notationWidth) + TILE_PADDING);
  const textVariant = isNarrow ? 'caption' : 'strong';
  const scale = Math.min(fontScale, MAX_FONT_SCALE);

  const cardWidth = Math.min(windowWidth, MAX_COLUMN_WIDTH) - 2 * SPACING.screen;
  const textWidth = cardWidth - 2 * CARD_INSET - tileWidth - SPACING.gap;
  const countLines = (texts, { fontSize }, characterWidth = TEXT_CHARACTER_WIDTH) =>
    Math.max(1, Math.ceil((getMaxLength(texts) * fontSize * scale * characterWidth) / textWidth));
  const measureHeight = (texts, style) => countLines(texts, style) * style.lineHeight * scale;

  const textHeight =
    measureHeight(labels, TEXT_STYLES.label) + measureHeight(sentences, TEXT_STYLES[textVariant]);
  return {
    tileWidth,
    textVariant,
    hasLongLabels: countLines(labels, TEXT_STYLES.label, UPPERCASE_CHARACTER_WIDTH) > 1,
    minHeight: Math.max(tileHeight, textHeight) + 2 * CARD_INSET,
  };
}

/** Returns the largest font size at which `move` fits on one line of the tile. */
export function getNotationFontSize(move, tileWidth) {
  const fittingSize = (tileWidth - TILE_PADDING) / (move.length * NOTATION_CHARACTER_WIDTH);
  return Math.min(MAX_NOTATION_FONT_SIZE, Math.floor(fittingSize));
}
