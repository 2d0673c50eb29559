import { CELL_INDICES, CENTER_CELL, rotateCells } from './faceGrid';
import { findMissingColorPair, isSameFace } from './findDuplicateFace';
import { findPhotoProblem } from './findPhotoProblem';
import { getPaletteDistance, matchCenters, previewFace } from './matchPalette';
import { samplePhoto } from './samplePhoto';
import { getScanSteps } from './scanSteps';

// A session is `{ faces, step, previousStep, isReviewing, isOutOfOrder, problem }`.
// - `faces` has one face per step: `{ faceId, confirmed }`, and once captured also the CELL_FIELDS,
//   which list its nine cells as the user held them. `faceId` is the palette code of its center.
// - `previousStep` is the step that the user has just confirmed, or null.
// - `isOutOfOrder` is true while the face under review is not the one that the guide asked for.
// - `problem` is null, or `{ cause, face, duplicateId? }` while a retake prompt shows `face`.
const CELL_FIELDS = ['samples', 'colours', 'uncertainFlags', 'corrections'];

export function isCaptured(face) {
  return face.samples !== undefined;
}

/** Returns the face of each step: the one of `capturedFaces` with its center, or a blank one. */
function listFacesByStep(capturedFaces) {
  return getScanSteps().map(
    ({ faceId }) =>
      capturedFaces.find((face) => face.faceId === faceId) ?? { faceId, confirmed: false },
  );
}

export function selectStep({ faces }, step) {
  const isReviewing = isCaptured(faces[step]);
  return { faces, step, previousStep: null, isReviewing, isOutOfOrder: false, problem: null };
}

function selectUnconfirmedStep(faces) {
  const step = faces.findIndex((face) => !face.confirmed);
  return selectStep({ faces }, Math.max(step, 0));
}

/** Starts a session, or resumes the one that had `capturedFaces`. */
export function createSession(capturedFaces = []) {
  return selectUnconfirmedStep(listFacesByStep(capturedFaces));
}

function listOtherFaces({ faces, step }) {
  return faces.filter((face, index) => isCaptured(face) && index !== step);
}

function updateFace(session, changes) {
  const { faces, step } = session;
  return { ...session, faces: faces.toSpliced(step, 1, { ...faces[step], ...changes }) };
}

/**
 * Puts `face` at the step of its center's color, whichever step the guide asked for, and opens its
 * review. One of `otherFaces` that must give up its color moves too, and is reviewed again.
 */
function assignFace(face, otherFaces, palette) {
  const faces = [face, ...otherFaces];
  const faceIds = matchCenters(face, otherFaces, palette);
  const movedFaces = faces.map((item, index) => ({ ...item, faceId: faceIds[index] }));
  const assignedFaces = movedFaces.map((item, index) =>
    index > 0 && item.faceId === faces[index].faceId
      ? item
      : { ...item, ...previewFace(item, movedFaces, palette), confirmed: false },
  );
  const step = getScanSteps().findIndex(({ faceId }) => faceId === faceIds[0]);
  return selectStep({ faces: listFacesByStep(assignedFaces) }, step);
}

/** Like `assignFace`. A face that was being retaken keeps its photo if `face` is another one. */
function addFace(session, face, palette) {
  const nextSession = assignFace(face, listOtherFaces(session), palette);
  const faces = [...nextSession.faces, session.faces[session.step]].filter(isCaptured);
  const isOutOfOrder = nextSession.step !== session.step;
  return { ...nextSession, faces: listFacesByStep(faces), isOutOfOrder };
}

/** Prompts to retake a face if two of the six centers have one color. */
function checkCenters(session, palette) {
  const { faces } = session;
  const pair = faces.every(isCaptured) && findMissingColorPair(faces);
  if (!pair) return session;
  const [duplicate, face] = pair.sort(
    (a, b) => getPaletteDistance(a, palette) - getPaletteDistance(b, palette),
  );
  const problem = { cause: 'duplicate', face, duplicateId: duplicate.faceId };
  return { ...selectStep(session, faces.indexOf(face)), problem };
}

function findProblem(photo, face, otherFaces) {
  const cause = findPhotoProblem(photo);
  if (cause) return { cause, face };
  const duplicate = otherFaces.find(({ samples }) => isSameFace(face.samples, samples));
  return duplicate ? { cause: 'duplicate', face, duplicateId: duplicate.faceId } : null;
}

/** Reads the RGBA `image` of the grid, and opens the review of its face or a retake prompt. */
export function addPhoto(session, image, palette) {
  const photo = samplePhoto(image);
  const face = {
    faceId: session.faces[session.step].faceId,
    samples: photo.cells.map(({ rgb }) => rgb),
    corrections: CELL_INDICES.map(() => null),
  };
  const problem = findProblem(photo, face, listOtherFaces(session));
  if (problem) return { ...session, isReviewing: true, problem };
  return checkCenters(addFace(session, face, palette), palette);
}

/** Accepts the face that the retake prompt shows. */
export function dismissProblem(session, palette) {
  return addFace(session, session.problem.face, palette);
}

function setCorrection(face, cell, code) {
  return { ...face, corrections: face.corrections.toSpliced(cell, 1, code) };
}

/** A center identifies its face, so the face moves. The latest choice of `code` prevails. */
function correctCenter(session, code, palette) {
  const otherFaces = listOtherFaces(session).map((face) =>
    face.faceId === code ? setCorrection(face, CENTER_CELL, null) : face,
  );
  const face = setCorrection(session.faces[session.step], CENTER_CELL, code);
  return assignFace(face, otherFaces, palette);
}

export function correctSticker(session, cell, code, palette) {
  if (cell === CENTER_CELL) return correctCenter(session, code, palette);
  const face = session.faces[session.step];
  return updateFace(session, {
    ...setCorrection(face, cell, code),
    colours: face.colours.toSpliced(cell, 1, code),
    uncertainFlags: face.uncertainFlags.toSpliced(cell, 1, false),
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
  return { ...selectStep(session, session.step), isReviewing: false };
}

/** Confirms the current face and moves to the first unconfirmed one. */
export function confirmFace(session) {
  const { faces } = updateFace(session, { confirmed: true });
  return { ...selectUnconfirmedStep(faces), previousStep: session.step };
}

export function isComplete({ faces }) {
  return faces.every((face) => face.confirmed);
}
