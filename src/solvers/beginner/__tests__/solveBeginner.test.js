import ALGORITHMS from '../../../data/beginnerAlgorithms.json';
import { createStateAfter } from '../../../puzzles/__tests__/support/states';
import { FACE_CODES } from '../../cube/cubeLayout';
import { CancellationError, createJob } from '../../search/job';
import { solveBeginner } from '../solveBeginner';
import { createRandomStates, LESSON_GOALS, puzzle } from './support/goals';

const { stickers: stickerGeometry, facesByCode } = puzzle.geometry;
const SOLUTIONS = createRandomStates(60, 1).map((state) => ({
  state,
  ...solveBeginner(state, 'U'),
}));

function getStateAt({ state, moves }, moveIndex) {
  return puzzle.applyMoves(state, moves.slice(0, moveIndex));
}

/** Returns, for each sticker after `moveIndex` moves, its index in the start state. */
function getStartIndicesAt({ moves }, moveIndex) {
  const state = { stickers: stickerGeometry.map((_, index) => index) };
  return getStateAt({ state, moves }, moveIndex).stickers;
}

function getCenterColor(state, faceCode) {
  return state.stickers[facesByCode[faceCode].centerStickerIndex];
}

function solveScramble(text) {
  return solveBeginner(createStateAfter(puzzle, text), 'U');
}

function listStages(namePattern) {
  return SOLUTIONS.flatMap((solution) =>
    solution.stages.filter(({ name }) => namePattern.test(name)).map((stage) => [solution, stage]),
  );
}

/** Returns the colors among the stage's stickers that are on their own face when it ends. */
function listMatchedColors(solution, stage) {
  const startIndices = getStartIndicesAt(solution, stage.end);
  const endState = getStateAt(solution, stage.end);
  return stage.stickerIndices
    .map((startIndex) => startIndices.indexOf(startIndex))
    .filter(
      (index) =>
        endState.stickers[index] === getCenterColor(endState, stickerGeometry[index].faceCode),
    )
    .map((index) => endState.stickers[index]);
}

function listNamedColors({ detail }) {
  return [...detail.matchAll(/\{(\w)\}/g)].map((match) => match[1]);
}

it('solves random cubes', () => {
  for (const { state, moves } of SOLUTIONS) {
    expect(puzzle.isSolved(puzzle.applyMoves(state, moves))).toBe(true);
  }
});

it('needs at most 105 moves on average', () => {
  const moveCount = puzzle.countMoves(SOLUTIONS.flatMap(({ moves }) => moves));

  expect(moveCount / SOLUTIONS.length).toBeLessThanOrEqual(105);
});

it('divides the moves into consecutive stages and flags the empty ones', () => {
  for (const { moves, stages } of SOLUTIONS) {
    expect([...stages.map(({ start }) => start), moves.length]).toEqual([
      0,
      ...stages.map(({ end }) => end),
    ]);
    expect(stages.every(({ start, end, skipped }) => skipped === (start === end))).toBe(true);
  }
});

it('solves the piece that a stage of the first two layers names', () => {
  for (const [solution, stage] of listStages(/^(Cross|Corner|Middle) \d/)) {
    expect(listMatchedColors(solution, stage)).toEqual(listNamedColors(stage));
  }
});

it('turns the named color of a corner upwards in each twist stage', () => {
  for (const [solution, stage] of listStages(/^Twist/)) {
    expect(listMatchedColors(solution, stage)).toContain(listNamedColors(stage).at(-1));
  }
});

it.each(Object.keys(LESSON_GOALS))('meets the goal of lesson "%s" after its stages', (lessonId) => {
  for (const solution of SOLUTIONS) {
    const { end } = solution.stages.findLast((stage) => stage.lessonId === lessonId);
    expect(LESSON_GOALS[lessonId](getStateAt(solution, end))).toBe(true);
  }
});

it('uses only setup turns and the algorithms of the lessons', () => {
  const algorithms = Object.values(ALGORITHMS).join('|');
  const stagePattern = new RegExp(`^((y['2]? )?([UD]['2]? )?(${algorithms}) )*([UD]['2]? )?$`);

  for (const [{ moves }, { start, end }] of listStages(/^(?!Hold)/)) {
    const stageMoves = moves.slice(start, end);
    expect(stageMoves.map((move) => `${move} `).join('')).toMatch(stagePattern);
  }
});

it.each([
  ['Cross', ['crossMiddleFront', 'crossMiddleRight', 'crossInBottom']],
  ['Corner', ['cornerInBottom']],
  ['Middle', ['middleMisplaced']],
])('lifts a piece in a %s stage only if none of the step is in the top layer', (name, liftIds) => {
  const liftStages = listStages(new RegExp(`^${name} \\d`)).filter(([, { caseIds }]) =>
    liftIds.includes(caseIds[0]),
  );

  expect(liftStages).not.toHaveLength(0);
  for (const [solution, { start }] of liftStages) {
    const topIndices = getStartIndicesAt(solution, start).slice(0, 9);
    const stepStages = solution.stages.filter((stage) => stage.name.startsWith(name));
    const stepIndices = stepStages.flatMap(({ stickerIndices }) => stickerIndices);
    expect(stepIndices.filter((index) => topIndices.includes(index))).toEqual([]);
  }
});

it.each(FACE_CODES)('builds the cross of crossColorCode %s on the bottom', (crossColorCode) => {
  const { state } = SOLUTIONS[0];
  const solution = { state, ...solveBeginner(state, crossColorCode) };

  const { end } = solution.stages.find(({ name }) => name === 'Cross 4');

  expect(getCenterColor(getStateAt(solution, end), 'D')).toBe(crossColorCode);
  expect(LESSON_GOALS.cross(getStateAt(solution, end))).toBe(true);
});

it('shows the rotation to the bottom as its first stage', () => {
  const { moves, stages } = SOLUTIONS[0];

  expect(stages[0].name).toBe('Hold');
  expect(moves.slice(0, stages[0].end)).toEqual(['z2']);
});

it('skips the stages that the cube has already passed', () => {
  for (const solution of SOLUTIONS.slice(0, 20)) {
    const { end } = solution.stages.find(({ name }) => name === 'Middle 4');
    const { stages } = solveBeginner(getStateAt(solution, end), 'U');

    const firstLayerStages = stages.filter(({ group }) => ['cross', 'f2l'].includes(group));
    expect(firstLayerStages.map(({ skipped }) => skipped)).toEqual(new Array(12).fill(true));
  }
});

it.each(['', 'y', 'y2', 'x'])('continues between two twists, after rotation "%s"', (rotation) => {
  const state = createStateAfter(
    puzzle,
    `z2 ${ALGORITHMS.twistFromRight} U' ${ALGORITHMS.twistFromFront} U ${ALGORITHMS.twistFromFront} ${rotation}`,
  );

  const { moves, stages } = solveBeginner(state, 'U');

  const lessonIds = stages
    .filter(({ name, skipped }) => name !== 'Hold' && !skipped)
    .map(({ lessonId }) => lessonId);
  expect(new Set(lessonIds)).toEqual(new Set(['last-corners']));
  expect(puzzle.isSolved(puzzle.applyMoves(state, moves))).toBe(true);
});

it('turns a misaligned first layer instead of rebuilding it', () => {
  expect(solveScramble('U').moves).toEqual(['z2', "D'"]);
});

it('returns no moves for a solved cube', () => {
  expect(solveScramble('').moves).toEqual([]);
});

it('stops when cancelled', () => {
  const job = createJob({ isCancelled: () => true });

  expect(() => solveBeginner(SOLUTIONS[0].state, 'U', job)).toThrow(CancellationError);
});
