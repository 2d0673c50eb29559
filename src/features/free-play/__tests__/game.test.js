import { MAX_SOLVE_MS } from '../../../times/results';
import { createTestGame } from './support/games';

const READY_RACE = { scramble: ['R', 'U'], race: { elapsedMs: null } };
let nowMs;

beforeEach(() => {
  nowMs = 1000;
  jest.spyOn(performance, 'now').mockImplementation(() => nowMs);
});

afterEach(() => jest.restoreAllMocks());

function performTurns(game, moves, intervalMs = 0) {
  for (const move of moves) {
    nowMs += intervalMs;
    game.completeTurn(move, 0.5);
  }
}

describe('turning', () => {
  it('finishes a turn from the angle at which it was released', async () => {
    const { game, setProgress } = await createTestGame();

    game.completeTurn('R', 0.6);
    setProgress(0.5);

    expect(game.frameStore.getState()).toMatchObject({ move: 'R', fraction: 0.8 });
  });

  it('shows the new state once the animation ends', async () => {
    const { game, setProgress } = await createTestGame();

    game.completeTurn('R', 0.6);
    setProgress(1);

    const state = game.puzzle.applyMoves(game.puzzle.createSolvedState(), ['R']);
    expect(game.frameStore.getState()).toMatchObject({ state, move: null });
  });

  it('ticks for a completed turn but not for a cancelled one', async () => {
    const { game, playTick } = await createTestGame();

    game.completeTurn('R', 0.6);
    game.cancelTurn('U', 0.1);

    expect(playTick).toHaveBeenCalledTimes(1);
  });

  it('animates an undo as the inverse move', async () => {
    const { game, setProgress } = await createTestGame({ moves: ['R', 'M'] });

    game.undoTurn();
    setProgress(0.5);

    expect(game.frameStore.getState()).toMatchObject({ move: "M'", fraction: 0.5 });
  });

  it('stops undoing at the scramble', async () => {
    const { game } = await createTestGame({ scramble: ['F2'], moves: ['R'] });

    game.undoTurn();
    game.undoTurn();

    const state = game.puzzle.applyMoves(game.puzzle.createSolvedState(), ['F2']);
    expect(game.statusStore.getState().state).toEqual(state);
  });

  it('records nothing for a cube solved outside a race', async () => {
    const { game, getTimes } = await createTestGame({ scramble: ['R'] });

    performTurns(game, ["R'"]);

    expect(getTimes()).toEqual([]);
  });
});

describe('racing', () => {
  it('records the time from the first turn to the last', async () => {
    const { game, getTimes } = await createTestGame(READY_RACE);
    game.resumeRace();

    performTurns(game, ["U'", "R'"], 2500);

    expect(getTimes()).toMatchObject([
      { puzzleId: '333', source: 'freeplay', ms: 2500, turnCount: 2, scramble: 'R U' },
    ]);
  });

  it('stops when the cube is solved in another orientation', async () => {
    const { game, getCube } = await createTestGame(READY_RACE);

    performTurns(game, ["U'", "L'", "M'"]);

    expect(game.statusStore.getState().state).not.toEqual(game.puzzle.createSolvedState());
    expect(getCube().race).toBeNull();
  });

  it('leaves a pause out of the time', async () => {
    const { game, getTimes } = await createTestGame(READY_RACE);
    performTurns(game, ["U'"]);

    nowMs += 1000;
    game.pauseRace();
    nowMs += 60000;
    game.resumeRace();
    performTurns(game, ["R'"], 500);

    expect(getTimes()[0].ms).toBe(1500);
  });

  it('continues from the stored time after a restart', async () => {
    const { game, getTimes } = await createTestGame({ scramble: ['R'], race: { elapsedMs: 7000 } });

    game.resumeRace();
    performTurns(game, ["R'"], 500);

    expect(getTimes()[0].ms).toBe(7500);
  });

  it('limits the time to the longest that can be stored', async () => {
    const { game, getTimes } = await createTestGame(READY_RACE);

    performTurns(game, ["U'", "R'"], 2 * MAX_SOLVE_MS);

    expect(getTimes()[0].ms).toBe(MAX_SOLVE_MS);
  });

  it('records nothing after the race has been ended', async () => {
    const { game, getTimes } = await createTestGame(READY_RACE);
    performTurns(game, ["U'"]);

    game.endRace();
    performTurns(game, ["R'"]);

    expect(getTimes()).toEqual([]);
  });
});
