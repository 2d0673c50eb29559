// An entry is what a person can read from the puzzle: `{ colors, tilts }`. `colors` has one code per
// cell; on an edge cell that is the color of the middle tooth, which at least two of the three
// share. `tilts` has one value per slice. Either holds null where nothing is entered.

/** A gear's rotation from flat, in clockwise teeth seen from outside. */
export const TILTS = [0, 1, -1];

/** Returns a cell's teeth, clockwise around its face. `otherColor` is the gear's other half. */
function createTeeth(color, otherColor, tilt) {
  if (tilt === null) return [null, color, null];
  return [tilt === -1 ? otherColor : color, color, tilt === 1 ? otherColor : color];
}

/** Returns the six teeth of `gear` in the order of its `stickerIndices`. */
function createGearTeeth({ cellIndices }, colors, tilt) {
  const [first, second] = cellIndices.map((cellIndex) => colors[cellIndex]);
  return [...createTeeth(first, second, tilt), ...createTeeth(second, first, tilt)];
}

/** Returns the tilt that the teeth of `gear` show, or undefined unless exactly one fits. */
function readGearTilt(gear, colors, stickers) {
  const fittingTilts = TILTS.filter((tilt) =>
    createGearTeeth(gear, colors, tilt).every(
      (color, position) => color !== null && color === stickers[gear.stickerIndices[position]],
    ),
  );
  return fittingTilts.length === 1 ? fittingTilts[0] : undefined;
}

/**
 * Returns the entry that `state` shows. A slice with no complete gear takes its tilt from
 * `state.tilts`, which only an entered state has.
 */
export function readEntry({ cells, slices }, state) {
  const colors = cells.map(({ mainIndex }) => state.stickers[mainIndex]);
  const tilts = slices.map(({ gears }, sliceIndex) => {
    for (const gear of gears) {
      const tilt = readGearTilt(gear, colors, state.stickers);
      if (tilt !== undefined) return tilt;
    }
    return state.tilts?.[sliceIndex] ?? null;
  });
  return { colors, tilts };
}

/** Returns the 102 stickers of an entry. Outer teeth are null until their slice has a tilt. */
export function createStickers({ cells, slices }, { colors, tilts }) {
  const stickers = [];
  cells.forEach(({ mainIndex }, cellIndex) => {
    stickers[mainIndex] = colors[cellIndex];
  });
  slices.forEach(({ gears }, sliceIndex) => {
    for (const gear of gears) {
      createGearTeeth(gear, colors, tilts[sliceIndex]).forEach((color, position) => {
        stickers[gear.stickerIndices[position]] = color;
      });
    }
  });
  return stickers;
}

/** Returns `state` with the stickers and tilts of `entry`. */
export function writeEntry(geometry, state, entry) {
  return { ...state, stickers: createStickers(geometry, entry), tilts: entry.tilts };
}

/** Returns the methods through which the editor changes a state. */
export function createEntryMethods(geometry) {
  return {
    getTilts: (state) => readEntry(geometry, state).tilts,

    setTilt(state, sliceIndex, tilt) {
      const entry = readEntry(geometry, state);
      entry.tilts[sliceIndex] = tilt;
      return writeEntry(geometry, state, entry);
    },

    /** Colors the cells whose `mainIndex` is in `stickerIndices`. */
    paintStickers(state, stickerIndices, colorCode) {
      const { colors, tilts } = readEntry(geometry, state);
      const nextColors = geometry.cells.map(({ mainIndex }, cellIndex) =>
        stickerIndices.includes(mainIndex) ? colorCode : colors[cellIndex],
      );
      return writeEntry(geometry, state, { colors: nextColors, tilts });
    },

    /** A gear is drawn flat until its slice has a tilt. */
    getStickerCodes(state) {
      if (!state.tilts?.includes(null)) return state.stickers;
      const { colors, tilts } = readEntry(geometry, state);
      return createStickers(geometry, { colors, tilts: tilts.map((tilt) => tilt ?? 0) });
    },
  };
}
