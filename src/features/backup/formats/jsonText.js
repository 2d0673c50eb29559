import { ImportError } from '../importErrors';

const KNOWN_KEY_PATTERN = /"(?:quarterturn|session\d+|properties)"/;
const SEARCHED_TEXT_LENGTH = 1000;

/** Parses the `text` of a whole JSON file. Throws an ImportError that names the likely cause. */
export function parseJsonFile(text) {
  try {
    return JSON.parse(text);
  } catch {
    const isKnown = KNOWN_KEY_PATTERN.test(text.slice(0, SEARCHED_TEXT_LENGTH));
    if (!isKnown) throw new ImportError('unrecognised');
    throw new ImportError(text.trimEnd().endsWith('}') ? 'damaged' : 'truncated');
  }
}

/** Parses a part of a recognised file. Throws an ImportError. */
export function parseJsonPart(text) {
  try {
    return JSON.parse(text);
  } catch {
    throw new ImportError('damaged');
  }
}
