import ICONS from '../data/puzzleIcons.json';

/**
 * Returns `{ colorSchemeId, size, paths }`, the stored picture of a solved puzzle. Computing all 19
 * takes several frames on a phone, so scripts/generatePuzzleIcons.js computes them ahead of time.
 */
export function getIcon(puzzleId) {
  return ICONS[puzzleId];
}

/** Returns the icon's `paths`, with each palette code and "body" replaced by its color. */
export function resolveIconColors({ paths }, palette, puzzleColors) {
  const resolveColor = (name) => palette[name]?.hex ?? puzzleColors[name] ?? name;
  return paths.map((path) => ({
    ...path,
    fill: resolveColor(path.fill),
    stroke: resolveColor(path.stroke),
  }));
}
