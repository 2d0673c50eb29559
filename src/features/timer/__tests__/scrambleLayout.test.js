import { layOutScramble } from '../scrambleLayout';

const SMALL_PHONE = { width: 288, height: 225, maxFontSize: 19 };

it('fits 100 wide moves on a small phone', () => {
  const moves = Array(25).fill(['3Rw2', "Uw'", 'F2', "3Lw'"]).flat();

  const { lines, lineHeight } = layOutScramble(moves, SMALL_PHONE);

  expect(lines.join(' ')).toBe(moves.join(' '));
  expect(lines.length * lineHeight).toBeLessThanOrEqual(SMALL_PHONE.height);
});

it('gives each row of a Megaminx scramble its own line', () => {
  const row = `${'R++ D-- '.repeat(5)}U'`;

  const { lines } = layOutScramble(Array(7).fill(row.split(' ')).flat(), SMALL_PHONE);

  expect(lines).toEqual(Array(7).fill(row));
});
