import decodeJpeg from 'jpeg-js/lib/decoder';

/** The side in pixels of a photo of the grid. Decoding runs in JavaScript, so it is small. */
export const PHOTO_SIZE = 72;

/** Returns the RGBA `{ width, height, data }` of a base64 JPEG. */
export function decodePhoto(base64) {
  const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
  // With `useTArray`, the decoder does not need Node's Buffer.
  return decodeJpeg(bytes, { useTArray: true });
}
