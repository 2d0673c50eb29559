/** Returns "a", "a and b" or "a, b and c". */
export function joinWords(words) {
  return words.length < 2 ? words.join('') : `${words.slice(0, -1).join(', ')} and ${words.at(-1)}`;
}

/** Returns a `formatColorText` template that lists the colors of `codes`. */
export function joinColors(codes) {
  return joinWords(codes.map((code) => `{${code}}`));
}

const KIND_NAMES = { center: 'centre', axial: 'corner' };

/** Returns the user's word for a piece `kind`. */
export function getKindName(kind) {
  return KIND_NAMES[kind] ?? kind;
}

export function formatNumber(number) {
  return String(number).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Returns "1 solve" or "1,200 solves". */
export function formatCount(count, noun) {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}

export function formatMoveCount(moveCount) {
  return formatCount(moveCount, 'move');
}
