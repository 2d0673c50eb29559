import { getChannelDifference, getMedian, getSaturation } from './colorSpace';
import { CELL_INDICES, CENTER_CELL, getCellMiddle, GRID_SIZE, readPixel } from './faceGrid';

/** The distance between the points of a profile, as a ratio of the side of a cell. */
const STEP_LENGTH = 1 / 24;
/** A profile averages parallel lines at these step offsets, which removes sensor noise. */
const LINE_OFFSETS = [-4, -2, 0, 2, 4];
const SEAM_RADIUS_STEPS = 9;
const TEXTURE_RADIUS_STEPS = 5;
const HORIZONTAL = [1, 0];
const VERTICAL = [0, 1];
const MIN_SEAM_CONTRAST = 3;
/** The lowest contrast of a seam, as a ratio of the contrast inside the cells. */
const MIN_TEXTURE_RATIOS = { vivid: 0.8, pale: 1.5 };
/** Most surroundings have no color this saturated, and most faces have one. */
const MIN_VIVID_SATURATION = 0.55;

/** Returns the colors along the direction `dx`, `dy` through the point `x`, `y`. */
function readProfile(image, [x, y], [dx, dy], radiusSteps) {
  const profile = [];
  for (let step = -radiusSteps; step <= radiusSteps; step++) {
    const mean = [0, 0, 0];
    for (const offset of LINE_OFFSETS) {
      const rgb = readPixel(
        image,
        x + (step * dx + offset * dy) * STEP_LENGTH,
        y + (step * dy + offset * dx) * STEP_LENGTH,
      );
      for (let channel = 0; channel < 3; channel++) {
        mean[channel] += rgb[channel] / LINE_OFFSETS.length;
      }
    }
    profile.push(mean);
  }
  return profile;
}

/** Returns the largest change of a channel within two steps of `profile`. */
function getContrast(profile) {
  const changes = profile
    .slice(2)
    .map((rgb, index) =>
      Math.max(
        getChannelDifference(rgb, profile[index]),
        getChannelDifference(rgb, profile[index + 1]),
      ),
    );
  return Math.max(...changes);
}

/** Returns the typical contrast inside a cell. The center is left out, as it may have a logo. */
function getTextureContrast(image) {
  const contrasts = CELL_INDICES.filter((cell) => cell !== CENTER_CELL).map((cell) => {
    const profiles = [HORIZONTAL, VERTICAL].map((direction) =>
      readProfile(image, getCellMiddle(cell), direction, TEXTURE_RADIUS_STEPS),
    );
    return Math.max(...profiles.map(getContrast));
  });
  return getMedian(contrasts);
}

/** Returns the `[cell, direction]` of each border, which lies in that direction from the cell. */
function listBorders() {
  return CELL_INDICES.flatMap((cell) => [
    ...(cell % GRID_SIZE < GRID_SIZE - 1 ? [[cell, HORIZONTAL]] : []),
    ...(cell + GRID_SIZE < CELL_INDICES.length ? [[cell, VERTICAL]] : []),
  ]);
}

/**
 * Returns how many of the 12 borders between the cells of `image` are seams: edges that stand out
 * from the texture of the cells. A seam may be dark, white, or as faint as on a stickerless cube.
 * `samples` is the color of each cell.
 */
export function countSeams(image, samples) {
  const isVivid = samples.some((rgb) => getSaturation(rgb) >= MIN_VIVID_SATURATION);
  const textureRatio = MIN_TEXTURE_RATIOS[isVivid ? 'vivid' : 'pale'];
  const minContrast = Math.max(MIN_SEAM_CONTRAST, textureRatio * getTextureContrast(image));
  return listBorders().filter(([cell, direction]) => {
    const point = getCellMiddle(cell).map((value, axis) => value + direction[axis] / 2);
    return getContrast(readProfile(image, point, direction, SEAM_RADIUS_STEPS)) >= minContrast;
  }).length;
}
