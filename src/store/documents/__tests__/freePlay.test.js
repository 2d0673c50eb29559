import { getPuzzle } from '../../../puzzles/catalog';
import { freePlayDocument, listFreePlayPuzzles, UNSCRAMBLED_CUBE } from '../freePlay';

const { parse, merge } = freePlayDocument;

function createCube(fields) {
  return { ...UNSCRAMBLED_CUBE, ...fields };
}

describe('parse', () => {
  it.each(listFreePlayPuzzles())('accepts a move only if the $name can make it', ({ id }) => {
    const moves = ['R', "U'", 'F2', 'Rw', "2L'", 'M', "E'", 'S2', 'x', '6R', 'Q', ''];
    const isAccepted = (move) =>
      id in parse({ cubes: { [id]: createCube({ moves: [move] }) } }, () => {}).cubes;

    const acceptedMoves = moves.filter(isAccepted);

    expect(acceptedMoves).toEqual(expect.arrayContaining(['R', "2L'", 'Rw']));
    expect(() => acceptedMoves.map(getPuzzle(id).getMovePermutation)).not.toThrow();
  });

  it.each([
    ['a size that free play lacks', { 777: createCube() }],
    ['a missing move list', { 333: createCube({ moves: undefined }) }],
    ['a negative race time', { 333: createCube({ race: { elapsedMs: -1 } }) }],
  ])('reports and discards %s', (_, cubes) => {
    const reportInvalid = jest.fn();

    expect(parse({ cubes }, reportInvalid).cubes).toEqual({});
    expect(reportInvalid).toHaveBeenCalled();
  });

  it('opens a document that has no orientations', () => {
    const data = { lastPuzzleId: '444', hasSeenHint: true, cubes: { 444: createCube() } };
    const reportInvalid = jest.fn();

    expect(parse(data, reportInvalid)).toEqual({ ...data, orientations: {} });
    expect(reportInvalid).not.toHaveBeenCalled();
  });

  it('discards an orientation that is not a unit quaternion', () => {
    const orientations = { 222: [0, 0, 0, 0], 333: [0, 1, 0, 0] };

    expect(parse({ orientations }, () => {}).orientations).toEqual({ 333: [0, 1, 0, 0] });
  });
});

describe('merge', () => {
  const current = parse({ lastPuzzleId: '333', cubes: { 333: createCube({ moves: ['R'] }) } });
  const imported = parse({
    lastPuzzleId: '444',
    cubes: {
      333: createCube({ moves: ['U'] }),
      444: createCube({ moves: ['2R'], race: { elapsedMs: 5000 } }),
    },
  });

  it('replaces nothing', () => {
    expect(merge(current, imported)).toMatchObject(current);
  });

  it('adds a missing size without its race', () => {
    expect(merge(current, imported).cubes[444]).toEqual(createCube({ moves: ['2R'] }));
  });

  it('changes nothing when repeated', () => {
    const merged = merge(current, imported);

    expect(merge(merged, imported)).toEqual(merged);
  });
});
