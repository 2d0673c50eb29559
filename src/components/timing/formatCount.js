export function formatNumber(number) {
  return String(number).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Returns "1 solve" or "1,200 solves". */
export function formatCount(count, noun) {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}
