import { CELL_INDICES, rotateCells } from './faceGrid';
import { findPhotoProblem, isSameFace } from './findPhotoProblem';
import { previewFace } from './matchPalette';
import { samplePhoto } from './samplePhoto';
import { getScanSteps } from './scanSteps';

// A session is `{ faces, step, isReviewing }`; `step` is 6 once every face is confirmed. A face is
// `{ faceId, confirmed }`, and after its photo also a `problem` and the CELL_FIELDS, which list its
// nine cells as the user holds them.
const CELL_FIELDS = ['samples', 'colours', 'uncertainFlags', 'corrections'];

export function createSession() {
  const faces = getScanSteps().map(({ faceId }) => ({ faceId, confirmed: false }));
  return { faces, step: 0, isReviewing: false };
}

export function isCaptured(face) {
  return face.samples !== undefined;
}

function updateFace(session, changes) {
  const faces = session.faces.map((face, step) =>
    step === session.step ? { ...face, ...changes } : face,
  );
  return { ...session, faces };
}

function findProblem(photo, samples, otherFaces) {
  const cause = findPhotoProblem(photo);
  if (cause) return { cause };
  const duplicate = otherFaces.find((face) => isSameFace(samples, face.samples));
  return duplicate ? { cause: 'duplicate', faceId: duplicate.faceId } : null;
}

/** Reads the RGBA `image` of the grid as the current face and opens its review. */
export function addPhoto(session, image, palette) {
  const photo = samplePhoto(image);
  const samples = photo.cells.map(({ rgb }) => rgb);
  const otherFaces = session.faces.filter((face, step) => face.confirmed && step !== session.step);
  const face = {
    faceId: session.faces[session.step].faceId,
    samples,
    corrections: CELL_INDICES.map(() => null),
    problem: findProblem(photo, samples, otherFaces),
    confirmed: false,
  };
  const preview = previewFace(face, otherFaces, palette);
  return { ...updateFace(session, { ...face, ...preview }), isReviewing: true };
}

export function dismissProblem(session) {
  return updateFace(session, { problem: null });
}

export function correctSticker(session, cell, code) {
  const { colours, uncertainFlags, corrections } = session.faces[session.step];
  return updateFace(session, {
    colours: colours.toSpliced(cell, 1, code),
    uncertainFlags: uncertainFlags.toSpliced(cell, 1, false),
    corrections: corrections.toSpliced(cell, 1, code),
  });
}

/** Rotates the current face a quarter turn clockwise. */
export function rotateFace(session) {
  const face = session.faces[session.step];
  const entries = CELL_FIELDS.map((field) => [field, rotateCells(face[field])]);
  return updateFace(session, Object.fromEntries(entries));
}

/** Returns to the camera. The face keeps its photo until the next one replaces it. */
export function startRetake(session) {
  return { ...session, isReviewing: false };
}

export function selectStep(session, step) {
  return { ...session, step, isReviewing: isCaptured(session.faces[step]) };
}

/** Confirms the current face and moves to the first unconfirmed one. */
export function confirmFace(session) {
  const nextSession = updateFace(session, { confirmed: true });
  const step = nextSession.faces.findIndex((face) => !face.confirmed);
  return step === -1
    ? { ...nextSession, step: session.faces.length }
    : selectStep(nextSession, step);
}

export function isComplete({ faces, step }) {
  return step === faces.length;
}
