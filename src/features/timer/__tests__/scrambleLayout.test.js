import { layOutScramble } from '../scrambleLayout';

const SMALL_PHONE = { width: 288, height: 225, maxFontSize: 19 };
const PHONE = { width: 358, height: 330, maxFontSize: 19 };
const MEGAMINX_ROW = `${'R++ D-- '.repeat(5)}U'`;
const MEGAMINX_MOVES = Array(7).fill(MEGAMINX_ROW.split(' ')).flat();

it('fits 100 wide moves on a small phone', () => {
  const moves = Array(25).fill(['3Rw2', "Uw'", 'F2', "3Lw'"]).flat();

  const { lines, lineHeight } = layOutScramble(moves, SMALL_PHONE);

  expect(lines.join(' ')).toBe(moves.join(' '));
  expect(lines.length * lineHeight).toBeLessThanOrEqual(SMALL_PHONE.height);
});

it('gives each row of a Megaminx scramble its own line', () => {
  const { lines } = layOutScramble(MEGAMINX_MOVES, PHONE);

  expect(lines).toEqual(Array(7).fill(MEGAMINX_ROW));
});

it('halves the rows of a Megaminx scramble to keep 14 pt on a small phone', () => {
  const { lines, fontSize } = layOutScramble(MEGAMINX_MOVES, SMALL_PHONE);

  expect(lines).toEqual(Array(7).fill(['R++ D-- R++ D-- R++ D--', "R++ D-- R++ D-- U'"]).flat());
  expect(fontSize).toBe(14);
});
