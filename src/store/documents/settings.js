import COLORS from '../../data/colors.json';
import COLOR_SCHEMES from '../../data/colorSchemes.json';
import { getDefaultColorIds } from '../../puzzles/palette';
import { isPlainObject, parseMap } from '../storedFormat';

export const HOLD_MS_RANGE = { min: 300, max: 1000, step: 50 };
export const MOVE_SECONDS_RANGE = { min: 0.25, max: 2, step: 0.25 };

function isBoolean(value) {
  return typeof value === 'boolean';
}

function isInRange(value, { min, max }) {
  return typeof value === 'number' && value >= min && value <= max;
}

function isValidColorChoice([colorSchemeId, colorIds]) {
  if (!Object.hasOwn(COLOR_SCHEMES, colorSchemeId) || !isPlainObject(colorIds)) return false;
  const chosenIds = COLOR_SCHEMES[colorSchemeId].faces.map(({ code }) => colorIds[code]);
  return (
    chosenIds.every((colorId) => Object.hasOwn(COLORS, colorId)) &&
    new Set(chosenIds).size === chosenIds.length
  );
}

const FIELDS = {
  // `{ [colorSchemeId]: { [code]: colorId } }`, for the schemes that the user changed.
  faceColours: {
    defaultValue: {},
    isValid: (value) => isPlainObject(value) && Object.entries(value).every(isValidColorChoice),
  },
  holdMs: { defaultValue: 500, isValid: (value) => isInRange(value, HOLD_MS_RANGE) },
  moveSeconds: { defaultValue: 1, isValid: (value) => isInRange(value, MOVE_SECONDS_RANGE) },
  colourNeutral: { defaultValue: true, isValid: isBoolean },
  theme: {
    defaultValue: 'system',
    isValid: (value) => ['system', 'light', 'dark'].includes(value),
  },
  showLetters: { defaultValue: false, isValid: isBoolean },
  useHaptics: { defaultValue: true, isValid: isBoolean },
  useInspection: { defaultValue: false, isValid: isBoolean },
};

const DEFAULT_SETTINGS = Object.fromEntries(
  Object.entries(FIELDS).map(([name, field]) => [name, field.defaultValue]),
);

/** Gives `code` the colour `colorId`; a face that had it takes the colour it replaces. */
function assignColor(colorIds, code, colorId) {
  const previousCode = Object.keys(colorIds).find((otherCode) => colorIds[otherCode] === colorId);
  return { ...colorIds, [previousCode ?? code]: colorIds[code], [code]: colorId };
}

export const settingsDocument = {
  key: 'settings',
  migrations: [],

  parse: (data, reportInvalid) => ({
    ...DEFAULT_SETTINGS,
    ...parseMap(data, (value, name) => FIELDS[name]?.isValid?.(value), reportInvalid),
  }),

  /** A setting that the user has changed stays; one at its default takes the imported value. */
  merge(current, imported) {
    const changedEntries = Object.entries(current).filter(
      ([name, value]) => value !== DEFAULT_SETTINGS[name],
    );
    return {
      ...imported,
      ...Object.fromEntries(changedEntries),
      faceColours: { ...imported.faceColours, ...current.faceColours },
    };
  },

  createActions: (updateValue) => ({
    updateSettings: (changes) => updateValue((settings) => ({ ...settings, ...changes })),

    setFaceColor: (colorSchemeId, code, colorId) =>
      updateValue((settings) => {
        const colorIds = settings.faceColours[colorSchemeId] ?? getDefaultColorIds(colorSchemeId);
        const faceColours = {
          ...settings.faceColours,
          [colorSchemeId]: assignColor(colorIds, code, colorId),
        };
        return { ...settings, faceColours };
      }),

    resetFaceColors: (colorSchemeId) =>
      updateValue((settings) => {
        const { [colorSchemeId]: removedColorIds, ...faceColours } = settings.faceColours;
        return { ...settings, faceColours };
      }),
  }),
};
