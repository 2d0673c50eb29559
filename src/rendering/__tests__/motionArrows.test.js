import { getPuzzle } from '../../puzzles/catalog';
import { createPalette } from '../../puzzles/palette';
import { createFrameStore } from '../frameStore';
import { getArrowArcs } from '../moveArrow';
import { createOrientation, createProjection } from '../projection';
import { createPuzzleScene } from '../puzzleScene';
import { measureTurnLayers } from '../turnLayers';

function countArrowVertices(puzzle, move) {
  const puzzleScene = createPuzzleScene(puzzle, { palette: createPalette(puzzle.colorSchemeId) });
  const frameStore = createFrameStore({ state: puzzle.createSolvedState(), move, showArrow: true });
  puzzleScene.update(frameStore.getState(), createOrientation(puzzle.defaultView));
  return puzzleScene.scene.children.at(-1).geometry.drawRange.count;
}

it('draws an arrow on each turning layer of a Square-1', () => {
  const puzzle = getPuzzle('sq1');

  const separateCount = countArrowVertices(puzzle, '(3,0)') + countArrowVertices(puzzle, '(0,6)');

  expect(countArrowVertices(puzzle, '(3,6)')).toBe(separateCount);
});

it('points clockwise on the outer side of a bottom wheel of a Clock', () => {
  const puzzle = getPuzzle('clock');
  const state = puzzle.createSolvedState();
  const shape = puzzle.getShape(state, 'DL1+');
  const view = { radius: shape.radius, orientation: createOrientation(puzzle.defaultView) };
  const layers = measureTurnLayers(shape, puzzle.getMotions(state, 'DL1+'));
  const { projectPoint } = createProjection({ width: 1, height: 1, ...view });
  const [wheelX, wheelY] = projectPoint(layers.rings[0].center);

  const [arc] = getArrowArcs(layers, view);

  expect(arc.every(([x, y]) => x < wheelX && y > wheelY)).toBe(true);
  expect(arc.at(-1)[1]).toBeLessThan(arc[0][1]);
});

it('spans much of a Clock with the arrow of its flip', () => {
  const puzzle = getPuzzle('clock');
  const state = puzzle.createSolvedState();
  const shape = puzzle.getShape(state, 'y2');
  const view = { radius: shape.radius, orientation: createOrientation(puzzle.defaultView) };

  const [arc] = getArrowArcs(measureTurnLayers(shape, puzzle.getMotions(state, 'y2')), view);

  expect(arc[0][0] - arc.at(-1)[0]).toBeGreaterThan(0.35);
});
