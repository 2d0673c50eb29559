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
 * Returns how a cube of `size` is reduced to a 3x3: `{ size, beamOptions, sectionNames, stages }`.
 * A stage is one beam search, `{ sectionIndex, tableSets, createStage() }`. A section is the stages
 * that the player shows as one.
 */
export function createReductionPlan(size) {
  const centerStages = [
    ...planCenterRound(size, FRONT_BACK_ROUND),
    ...planCenterRound(size, UP_DOWN_ROUND),
    ...planBlockStages(size),
  ];
  const edgeSections =
    size <= 5
      ? [{ name: 'Pair edges', stages: planEdgePass(size, 1) }]
      : [
          { name: 'Pair inner edges', stages: planEdgePass(size, 2) },
          { name: 'Pair outer edges', stages: planEdgePass(size, 1) },
        ];
  const sections = [{ name: 'Sort centres', stages: centerStages }, ...edgeSections];
  return {
    size,
    beamOptions: BEAM_OPTIONS_BY_SIZE[size],
    sectionNames: sections.map(({ name }) => name),
    stages: sections.flatMap(({ stages }, sectionIndex) =>
      stages.map((stage) => ({ ...stage, sectionIndex })),
    ),
  };
}
