import { listStickerPositions } from '../../__tests__/support/shapes';
import { createScrambledState } from '../../__tests__/support/states';
import { getPuzzle } from '../../catalog';
import {
  addVectors,
  getCrossProduct,
  getLength,
  scaleVector,
  subtractVectors,
} from '../../geometry/vector';
import REFERENCE_STATES from './referenceStates.json';

const gear = getPuzzle('gear');
const solvedState = gear.createSolvedState();

function listDrawnStickers(state, motions) {
  const pieces = gear.getShape(state).pieces.map(({ stickers }) => ({
    stickers: stickers.map((sticker) => ({ ...sticker, color: state.stickers[sticker.index] })),
  }));
  return listStickerPositions(pieces, motions);
}

describe('moves', () => {
  it.each(REFERENCE_STATES.cases)(
    'match the reference state after $moves',
    ({ moves, stickers }) => {
      expect(gear.applyMoves(solvedState, gear.parseMoves(moves)).stickers.join('')).toBe(stickers);
    },
  );

  it('are undone by their inverse', () => {
    const moves = ['R', "U2'", 'F6', 'R5'];

    expect(gear.applyMoves(solvedState, [...moves, ...gear.invertMoves(moves)])).toEqual(
      solvedState,
    );
  });

  it.each(['L', 'R7', 'Rw'])('exclude %s', (move) => {
    expect(() => gear.parseMoves(move)).toThrow(`move "${move}" is not valid`);
  });

  it('explain a repeated turn as that many half turns', () => {
    expect(gear.describeMove("R3'")).toBe(
      'Hold the left layer still. Give the right layer three half turns downwards',
    );
  });

  it('turn the middle slice by half the angle of the face', () => {
    const [face, slice] = gear.getMotions(solvedState, 'U3');

    expect(slice.rotations[0].angle).toBe(face.rotations[0].angle / 2);
  });

  it.each(['U', "R'", 'F2'])(
    'roll each gear on both outer layers without slipping in %s',
    (move) => {
      // Bevel gears of 6 and 20 teeth touch where their pitch cones meet.
      const pitchRatio = 6 / 20;
      const [face, slice, ...gears] = gear.getMotions(solvedState, move);
      const [{ axis, angle: faceAngle }] = face.rotations;
      const [{ angle: sliceAngle }] = slice.rotations;

      const slipSpeeds = gears.flatMap(({ rotations: [spin] }) =>
        [
          { side: 1, layerAngle: faceAngle - sliceAngle },
          { side: -1, layerAngle: -sliceAngle },
        ].map(({ side, layerAngle }) => {
          const contactPoint = addVectors(spin.axis, scaleVector(axis, side * pitchRatio));
          const relativeSpin = subtractVectors(
            scaleVector(spin.axis, spin.angle),
            scaleVector(axis, layerAngle),
          );
          return getLength(getCrossProduct(relativeSpin, contactPoint));
        }),
      );

      expect(slipSpeeds).toEqual(new Array(8).fill(expect.closeTo(0)));
    },
  );

  it.each(['U', "R'", 'F2', "U5'"])('end the animation of %s in the next shape', (move) => {
    const state = createScrambledState(gear, 1);
    const nextState = gear.applyMoves(state, [move]);

    expect(listDrawnStickers(state, gear.getMotions(state, move))).toEqual(
      listDrawnStickers(nextState),
    );
  });
});

describe('entry', () => {
  const state = gear.applyMoves(solvedState, ['R', 'U2', 'F3']);

  function enterColors(entryState) {
    return gear.geometry.cells.reduce(
      (draft, { mainIndex }) => gear.paintStickers(draft, [mainIndex], state.stickers[mainIndex]),
      entryState,
    );
  }

  function enterTilts(entryState) {
    return gear
      .getTilts(state)
      .reduce((draft, tilt, sliceIndex) => gear.setTilt(draft, sliceIndex, tilt), entryState);
  }

  it('reads a clockwise tilt in the slice of one clockwise turn', () => {
    expect(gear.getTilts(gear.applyMoves(solvedState, ['R']))).toEqual([1, 0, 0]);
  });

  it('builds the 102 stickers from colors, then tilts', () => {
    expect(enterTilts(enterColors(gear.createEntryState())).stickers).toEqual(state.stickers);
  });

  it('keeps tilts that are chosen before any color', () => {
    expect(enterColors(enterTilts(gear.createEntryState())).stickers).toEqual(state.stickers);
  });

  it('asks for the tilts once the colors are complete', () => {
    expect(gear.validateState(enterColors(gear.createEntryState()))).toMatchObject([
      { code: 'unentered', message: expect.stringMatching(/tilted/) },
    ]);
  });

  it('draws whole gears before their tilt is chosen', () => {
    expect(gear.getStickerCodes(enterColors(gear.createEntryState()))).not.toContain(null);
  });
});
