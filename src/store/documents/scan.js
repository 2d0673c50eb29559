import { FACE_CODES, STICKERS_PER_FACE } from '../../solvers/cube/cubeLayout';
import { parseList } from '../storedFormat';

const CHANNEL_COUNT = 3;

function isListOf(values, length, isValid) {
  return Array.isArray(values) && values.length === length && values.every(isValid);
}

function isValidFace(face) {
  const hasCells = (field, isValid) => isListOf(face[field], STICKERS_PER_FACE, isValid);
  const isCode = (code) => FACE_CODES.includes(code);
  const isBoolean = (value) => typeof value === 'boolean';
  return (
    isCode(face?.faceId) &&
    isBoolean(face.confirmed) &&
    hasCells('samples', (rgb) => isListOf(rgb, CHANNEL_COUNT, Number.isFinite)) &&
    hasCells('colours', isCode) &&
    hasCells('uncertainFlags', isBoolean) &&
    hasCells('corrections', (code) => code === null || isCode(code))
  );
}

/** Returns true if `scan` has a face, and a face that is still to be scanned or confirmed. */
export function isUnfinishedScan({ faces }) {
  return faces.length > 0 && faces.filter((face) => face.confirmed).length < FACE_CODES.length;
}

/**
 * `{ faces: [{ faceId, confirmed, samples, colours, uncertainFlags, corrections }] }`: the captured
 * faces of a scan that has not yet given a solvable cube.
 */
export const scanDocument = {
  key: 'scan',
  migrations: [],

  parse: (data, reportInvalid) => ({ faces: parseList(data?.faces, isValidFace, reportInvalid) }),

  /** The faces of two scans belong to different cubes, so they are never mixed. */
  merge: (current, imported) => (current.faces.length > 0 ? current : imported),

  createActions: (updateValue) => ({
    saveScanFaces: (faces) => updateValue(() => ({ faces })),
  }),
};
