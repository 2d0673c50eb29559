import { planPairStage, planTripleStage } from './stages/barStage';
import { planBlockStage } from './stages/blockStage';
import { FRONT_BACK_ROUND, UP_DOWN_ROUND } from './stages/centerSorting';
import { createEdgePass } from './stages/edgePass';
import { planFourEdgeStage } from './stages/fourEdgeStage';
import { planLastEdgesStage } from './stages/lastEdgesStage';
import { planOrientStage } from './stages/orientStage';
import { planRingStage } from './stages/ringStage';

/** More of either shortens the solution and takes longer. `pathLimit` counts candidates. */
const BEAM_OPTIONS_BY_SIZE = {
  4: { width: 1000, pathLimit: 700 },
  5: { width: 2400, pathLimit: 100 },
  6: { width: 1800, pathLimit: 100 },
  7: { width: 1400, pathLimit: 100 },
};

const CENTERS_TEXT = { name: 'Centres', detail: 'Sort the centre colours onto opposite sides' };
const EDGES_TEXT = { name: 'Edges', detail: 'Pair the edges and finish the centres' };
const INNER_EDGES_TEXT = { name: 'Inner edges', detail: 'Pair the inner pieces of each edge' };
const OUTER_EDGES_TEXT = { name: 'Outer edges', detail: 'Finish the edges and the centres' };

function planCenterRound(size, round) {
  const outerRingStage = planRingStage(round, size, 1);
  if (size === 6) return [planPairStage(round), outerRingStage];
  if (size === 7) return [planRingStage(round, size, 2), planTripleStage(round), outerRingStage];
  return [outerRingStage];
}

function planBlockStages(size) {
  if (size === 6) return [planBlockStage(size, 'URF')];
  // All three axes at once are too much for the beam on the 7x7.
  if (size === 7) return [planBlockStage(size, 'F'), planBlockStage(size, 'UR')];
  return [];
}

function planEdgePass(size, layer) {
  const pass = createEdgePass(size, layer);
  return [planOrientStage(pass), planFourEdgeStage(pass), planLastEdgesStage(pass)];
}

/**
 * Returns how a cube of `size` is reduced to a 3x3: `{ size, beamOptions, sections, stages }`.
 * A section is what the player shows as one stage, `{ name, detail }`. A stage is one beam search,
 * `{ sectionIndex, tableSets, createStage() }`.
 */
export function createReductionPlan(size) {
  const centerStages = [
    ...planCenterRound(size, FRONT_BACK_ROUND),
    ...planCenterRound(size, UP_DOWN_ROUND),
    ...planBlockStages(size),
  ];
  const edgeSections =
    size <= 5
      ? [{ text: EDGES_TEXT, stages: planEdgePass(size, 1) }]
      : [
          { text: INNER_EDGES_TEXT, stages: planEdgePass(size, 2) },
          { text: OUTER_EDGES_TEXT, stages: planEdgePass(size, 1) },
        ];
  const sections = [{ text: CENTERS_TEXT, stages: centerStages }, ...edgeSections];
  return {
    size,
    beamOptions: BEAM_OPTIONS_BY_SIZE[size],
    sections: sections.map(({ text }) => text),
    stages: sections.flatMap(({ stages }, sectionIndex) =>
      stages.map((stage) => ({ ...stage, sectionIndex })),
    ),
  };
}
