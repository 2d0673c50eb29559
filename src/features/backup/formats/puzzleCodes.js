/** csTimer's scramble types by puzzle id. The first is the one that an export uses. */
const SCRAMBLE_TYPES = {
  333: '333 333o 333noob 333oh 333ni 333bld 333fm 333fmc 333ft r3ni oll pll',
  222: '222so 222o 2223',
  444: '444wca 444m 444yj 444bld',
  555: '555wca 555bld',
  666: '666wca 666si 666p 666s',
  777: '777wca 777si 777p 777s',
  pyraminx: 'pyrso pyro pyrm',
  skewb: 'skbso skbo skb',
  megaminx: 'mgmp mgmc mgmo mgmso',
  clock: 'clkwca clkwcab clknf clk clko clkc clke',
  sq1: 'sqrs sq1h sq1t',
  kilominx: 'klmso klmp',
  gear: 'gearso gearo gear',
  ivy: 'ivyso ivyo ivy',
  dino: 'dinoso dinoo',
  223: '223',
  'skewb-diamond': 'dmdso',
  'mirror-333': 'mrbl',
  // csTimer has no Mirror 2×2. It scrambles like a 2×2, to which the code maps back.
  'mirror-222': '222so',
};

const TWISTY_TIMER_PUZZLE_IDS = new Map([
  ['pyra', 'pyraminx'],
  ['mega', 'megaminx'],
]);

export function getScrambleType(puzzleId) {
  return SCRAMBLE_TYPES[puzzleId].split(' ')[0];
}

/** Returns the puzzle id for our id, a csTimer or Twisty Timer code, or null for any other code. */
export function findPuzzleId(code) {
  const text = String(code).trim().toLowerCase();
  if (Object.hasOwn(SCRAMBLE_TYPES, text)) return text;
  return (
    TWISTY_TIMER_PUZZLE_IDS.get(text) ??
    Object.keys(SCRAMBLE_TYPES).find((id) => SCRAMBLE_TYPES[id].split(' ').includes(text)) ??
    null
  );
}
