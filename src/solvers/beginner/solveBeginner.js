/**
 * The layer-by-layer procedure of the lessons: set the cube up until it shows a known case, apply
 * that case's algorithm, and repeat. The lessons leave the order of a step's pieces open, so a beam
 * search chooses it. See docs/solvers/beginner.md.
 */
import { getPuzzle } from '../../puzzles/catalog';
import { findRotationToBottom } from '../cube/cubeOrientation';
import { createJob } from '../search/job';
import { joinStages } from '../solutionStages';
import { FIRST_LAYER_STEPS } from './firstLayerSteps';
import { LAST_LAYER_STEPS, TWIST_STEPS } from './lastLayerSteps';
import { applyMoves, listTurns } from './moves';
import { searchSteps } from './searchSteps';
import {
  BOTTOM_CORNERS,
  findLocation,
  getExpectedPiece,
  getStickerIndices,
  isSlotSolved,
  MIDDLE_EDGES,
  TOP_CORNERS,
  TOP_EDGES,
} from './slots';

const STEPS_BEFORE_TWIST = [...FIRST_LAYER_STEPS, ...LAST_LAYER_STEPS];
const ALL_STEPS = [...STEPS_BEFORE_TWIST, ...TWIST_STEPS];

function areSlotsSolved(stickers, slotNames) {
  return slotNames.every((slotName) => isSlotSolved(stickers, slotName));
}

/** Tests for scrambled lower layers under a top layer that has its corners and its edge order. */
function mayBeBetweenTwists(stickers) {
  const isInTopLayer = (slotName) =>
    findLocation(stickers, getExpectedPiece(stickers, slotName)).includes('U');
  return (
    !areSlotsSolved(stickers, [...BOTTOM_CORNERS, ...MIDDLE_EDGES]) &&
    TOP_CORNERS.every(isInTopLayer) &&
    listTurns('U').some((turn) => areSlotsSolved(applyMoves(stickers, turn), TOP_EDGES))
  );
}

/**
 * Returns the plans for a cube that is between two twists, or null for any other. The remaining
 * twists restore it only in the rotation in which the first was made.
 */
function planRemainingTwists(startStickers, job) {
  if (!mayBeBetweenTwists(startStickers)) return null;
  for (const rotation of listTurns('y')) {
    const { plans, stickers } = searchSteps(TWIST_STEPS, applyMoves(startStickers, rotation), job);
    if (!getPuzzle('333').isSolved({ stickers })) continue;
    const firstPlan = plans.find(({ moves }) => moves.length > 0);
    const skippedPlans = searchSteps(STEPS_BEFORE_TWIST, stickers, job).plans;
    return [...skippedPlans, ...plans].map((plan) =>
      plan === firstPlan ? { ...plan, moves: [...rotation, ...plan.moves] } : plan,
    );
  }
  return null;
}

function createHoldStage(crossColorCode, moves) {
  const detail = `{${crossColorCode}} centre to the bottom`;
  return { name: 'Hold', detail, group: 'cross', lessonId: 'cross', caseIds: [], moves };
}

function createPieceStage({ step, stageNumber, pieces, caseIds, moves }, startStickers) {
  return {
    name: step.isPerPiece ? `${step.name} ${stageNumber}` : step.name,
    detail: step.describe(pieces),
    group: step.group,
    lessonId: step.lessonId,
    caseIds,
    stickerIndices: pieces.flatMap((piece) =>
      getStickerIndices(findLocation(startStickers, piece)),
    ),
    moves,
  };
}

/** Returns `{ moves, stages }`. A stage also has `caseIds`, the cases that it met, in order. */
export function solveBeginner(state, crossColorCode, job = createJob()) {
  const isSolved = getPuzzle('333').isSolved(state);
  const holdMoves = isSolved ? [] : findRotationToBottom(state, crossColorCode);
  const holdStages = holdMoves.length > 0 ? [createHoldStage(crossColorCode, holdMoves)] : [];
  const stickers = applyMoves(state.stickers, holdMoves);
  const plans = planRemainingTwists(stickers, job) ?? searchSteps(ALL_STEPS, stickers, job).plans;
  const pieceStages = plans
    .filter(({ step, moves }) => !step.isAlignment || moves.length > 0)
    .map((plan) => createPieceStage(plan, state.stickers));
  return joinStages([...holdStages, ...pieceStages]);
}
