import { parseTime } from '../../../times/results';
import { createFieldError } from '../importErrors';

const INTEGER_PATTERN = /^\d+$/;
const GROUPED_INTEGER_PATTERN = /^\d{1,3}([,.'’\s])\d{3}(?:\1\d{3})*$/;
const ZERO_FRACTION_PATTERN = /[.,]00?$/;

/** Returns the whole number of "14345", "14,345" or "14345.0", or null for other text. */
export function parseInteger(text) {
  if (INTEGER_PATTERN.test(text)) return Number(text);
  const digits = text.replace(ZERO_FRACTION_PATTERN, '');
  const isInteger = INTEGER_PATTERN.test(digits) || GROUPED_INTEGER_PATTERN.test(digits);
  return isInteger ? Number(digits.replace(/\D/g, '')) : null;
}

/** Returns the milliseconds of clock text or seconds with any number of decimals. */
export function parseDuration(text) {
  const ms = parseTime(text) ?? parseTime(text.replace(/([.,]\d{3})\d+$/, '$1'));
  if (ms === null) throw createFieldError('time', text);
  return ms;
}

/** Returns the penalty that the Map `penaltiesByText` gives for `text`, in any letter case. */
export function parsePenalty(text, penaltiesByText) {
  const penalty =
    penaltiesByText.get(text.toLowerCase()) ?? penaltiesByText.get(String(parseInteger(text)));
  if (!penalty) throw createFieldError('penalty', text);
  return penalty;
}
