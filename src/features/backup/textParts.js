export const PART_BYTE_COUNT = 64 * 1024;

function isContinuationByte(byte) {
  return (byte & 0xc0) === 0x80;
}

/**
 * Yields `{ text, fraction }` for consecutive parts of a picked UTF-8 file. Each part ends between
 * two characters, because Expo's TextDecoder is several times slower in streaming mode.
 */
export function* readTextParts({ size, readBytes }) {
  const decoder = new TextDecoder('utf-8', { ignoreBOM: true });
  for (let start = 0, length = 0; start < size; start += length) {
    const bytes = readBytes(start, Math.min(PART_BYTE_COUNT, size - start));
    if (bytes.length === 0) return;
    const lastCharacterStart = bytes.findLastIndex((byte) => !isContinuationByte(byte));
    const isLastPart = start + bytes.length === size;
    length = isLastPart || lastCharacterStart < 1 ? bytes.length : lastCharacterStart;
    yield { text: decoder.decode(bytes.subarray(0, length)), fraction: (start + length) / size };
  }
}

/** Yields `{ text, fraction }` for each line of the text in `parts`, trimmed, unless it is empty. */
export function* splitIntoLines(parts) {
  let openLine = '';
  for (const { text, fraction } of parts) {
    const lines = text.split('\n');
    lines[0] = openLine + lines[0];
    openLine = lines.pop();
    for (const line of lines) {
      if (line.trim() !== '') yield { text: line.trim(), fraction };
    }
  }
  if (openLine.trim() !== '') yield { text: openLine.trim(), fraction: 1 };
}

/** Steps that return the whole text of `parts`. */
export function* joinParts(parts) {
  const texts = [];
  for (const { text, fraction } of parts) {
    texts.push(text);
    yield fraction;
  }
  return texts.join('');
}
