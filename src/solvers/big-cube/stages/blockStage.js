/**
 * On the 6x6 and 7x7, after the centers are sorted by axis: gives each center of a bar (see
 * barStage.js) the color of the inner-ring center beside it. Three-layer turns keep such blocks
 * together, so the edge pass that finishes the inner ring finishes the bars too.
 */
import { ALL_AXES, listBlockMoves, listMoveIndices, NO_AXES } from '../blockMoves';
import { listMoveImages } from '../rotations';
import { createOrbit } from '../slots';
import { buildCenterCoordinate, readCenterIndex } from '../tables/centerCoordinate';
import { buildPairCosts } from '../tables/pairCosts';
import { defineTableSet, readTables } from '../tables/tableSets';
import { createPairCostStage } from './createStage';

const MAX_DISTANCE = 9;
/** Only turns of this depth separate the outer ring from the inner one. */
const SEPARATING_DEPTH = 2;

/** Lists the orbits that must match on each axis. One of the axis's two colors determines both. */
function listMatches(size, axes) {
  const columnSets = [{ kind: 'X', outerColumns: [2, size - 3], innerColumn: 2 }];
  if (size === 7) columnSets.push({ kind: 'T', outerColumns: [3], innerColumn: 3 });
  return [...axes].flatMap((faceCodes) =>
    columnSets.map(({ kind, outerColumns, innerColumn }) => ({
      faceCodes,
      parts: [
        {
          name: `outer${faceCodes}${kind}`,
          orbits: outerColumns.map((column) => createOrbit(size, 1, column)),
        },
        { name: `inner${faceCodes}${kind}`, orbits: [createOrbit(size, 2, innerColumn)] },
      ],
      costsName: `costs${faceCodes}${kind}`,
    })),
  );
}

/** Once the front and back faces match, only turns about their own axis may separate the rings. */
function listStageMoves(axes) {
  return listBlockMoves([ALL_AXES, NO_AXES, NO_AXES]).filter(
    ({ depth, axis }) => axes.includes('F') || depth !== SEPARATING_DEPTH || axis === 'F',
  );
}

function createBuilders(size, axes) {
  const moves = listStageMoves(axes);
  const goalMoves = moves.filter(({ depth }) => depth !== SEPARATING_DEPTH);
  const options = { goalMoveIndices: listMoveIndices(moves, goalMoves), maxDistance: MAX_DISTANCE };
  const builders = {};
  for (const { faceCodes, parts, costsName } of listMatches(size, axes)) {
    for (const { name, orbits } of parts) {
      builders[name] = (job) => buildCenterCoordinate({ orbits, faceCodes, moves }, job);
    }
    const moveImages = listMoveImages(moves, faceCodes);
    builders[costsName] = (job, tables) =>
      buildPairCosts(getPair(tables, parts), { ...options, moveImages }, job);
  }
  return builders;
}

function getPair(tables, parts) {
  return parts.map(({ name }) => tables[name]);
}

function createBlockStage(size, axes, tables) {
  const matches = listMatches(size, axes);
  const terms = matches.map(({ parts, costsName }) => ({
    pair: getPair(tables, parts),
    costs: tables[costsName],
  }));
  return createPairCostStage({
    moves: listStageMoves(axes),
    coordinates: terms.flatMap(({ pair }) => pair),
    terms,
    readState: (stickers) =>
      matches.flatMap(({ faceCodes, parts }) =>
        parts.map(({ name, orbits }) => readCenterIndex(tables[name], stickers, orbits, faceCodes)),
      ),
  });
}

/** `axes` names the axes to match, such as "UR". The front and back faces must not come later. */
export function planBlockStage(size, axes) {
  const tableSet = defineTableSet({
    id: `blocks-${size}-${axes.toLowerCase()}`,
    version: 1,
    createBuilders: () => createBuilders(size, axes),
  });
  return {
    tableSets: [tableSet],
    createStage: () => createBlockStage(size, axes, readTables(tableSet)),
  };
}
