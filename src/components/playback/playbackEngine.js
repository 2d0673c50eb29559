import { createStore } from 'zustand/vanilla';
import { clampValue } from '../../puzzles/clampValue';
import { createFrameStore } from '../../rendering/frameStore';
import { getMainRotation, listArrowMotions } from '../../rendering/motions';
import { easeTurn, getTurnDurationMs } from '../../rendering/turnTiming';

// A half turn then still fits in one move's time. The remainder shows the next move's arrow.
const QUARTER_TURN_SHARE = 0.6;
// Separates a move of several half turns, which exceeds one move's time, from the next.
const MIN_PAUSE_SHARE = 0.12;

/**
 * Plays a timeline. The puzzle and the move list both derive from one number, `position` (2.5 is
 * halfway through the third move), which runs towards the integer `targetIndex`.
 *
 * `frameStore` changes on every frame of a turn. `statusStore` changes only on a command or at
 * either end of a turn: `{ moveIndex, isPlaying, isTurning, isHighlighting }`, where `moveIndex`
 * is the move that is turning or comes next, and `moves.length` at the end.
 */
export function createPlaybackEngine({ timeline, startIndex = 0, getMoveMs, onTurnEnd }) {
  const { puzzle, moves, states } = timeline;
  let targetIndex = clampValue(startIndex, 0, moves.length);
  let position = targetIndex;
  let frameRequestId = null;
  let timeoutId = null;
  let isMotionReduced = false;

  const statusStore = createStore(() => ({
    moveIndex: targetIndex,
    isPlaying: false,
    isTurning: false,
    isHighlighting: true,
  }));
  const frameStore = createFrameStore({ state: states[targetIndex] });
  frameStore.setState(createFrame(targetIndex));

  function createFrame(moveIndex) {
    const { isHighlighting } = statusStore.getState();
    return {
      state: states[moveIndex],
      move: moves[moveIndex] ?? null,
      showArrow: moveIndex < moves.length,
      dimmedIndices: isHighlighting ? timeline.getDimmedIndices(moveIndex) : null,
    };
  }

  function setPosition(nextPosition) {
    position = nextPosition;
    const moveIndex = Math.floor(position);
    const isTurning = position !== targetIndex;
    const status = statusStore.getState();
    const isSameMove = moveIndex === status.moveIndex;
    const fraction = easeTurn(position - moveIndex);
    frameStore.setState(isSameMove ? { fraction } : { ...createFrame(moveIndex), fraction });
    if (!isSameMove || isTurning !== status.isTurning) {
      statusStore.setState({ moveIndex, isTurning });
    }
  }

  function getTurnMs(moveIndex) {
    if (isMotionReduced) return 0;
    const motions = listArrowMotions(puzzle.getMotions(states[moveIndex], moves[moveIndex]));
    const angles = motions.map((motion) => Math.abs(getMainRotation([motion]).angle));
    return getTurnDurationMs(Math.max(0, ...angles), getMoveMs() * QUARTER_TURN_SHARE);
  }

  function finishTurn(turnMs) {
    setPosition(targetIndex);
    onTurnEnd();
    if (!statusStore.getState().isPlaying) return;
    if (targetIndex === moves.length) return pausePlayback();
    const pauseMs = Math.max(getMoveMs() - turnMs, getMoveMs() * MIN_PAUSE_SHARE);
    timeoutId = setTimeout(() => animateToMove(targetIndex + 1), pauseMs);
  }

  /** Animates the last move on the way to `index`; a turn still running before it is completed. */
  function animateToMove(index) {
    if (index < 0 || index > moves.length) return;
    cancelAnimationFrame(frameRequestId);
    targetIndex = index;
    const startPosition = clampValue(position, index - 1, index + 1);
    if (startPosition === index) return finishTurn(0);

    const turnMs = getTurnMs(startPosition < index ? index - 1 : index);
    const durationMs = turnMs * Math.abs(index - startPosition);
    const startTime = performance.now();

    function advanceFrame() {
      const elapsedMs = performance.now() - startTime;
      if (elapsedMs >= durationMs) return finishTurn(turnMs);
      setPosition(startPosition + ((index - startPosition) * elapsedMs) / durationMs);
      frameRequestId = requestAnimationFrame(advanceFrame);
    }
    advanceFrame();
  }

  /** Lets the running turn finish, so that the puzzle never rests between two states. */
  function pausePlayback() {
    clearTimeout(timeoutId);
    if (statusStore.getState().isPlaying) statusStore.setState({ isPlaying: false });
  }

  function seekToMove(index) {
    pausePlayback();
    cancelAnimationFrame(frameRequestId);
    targetIndex = clampValue(index, 0, moves.length);
    setPosition(targetIndex);
  }

  function startPlayback() {
    if (moves.length === 0 || statusStore.getState().isPlaying) return;
    if (position === moves.length) seekToMove(0);
    statusStore.setState({ isPlaying: true });
    if (position >= targetIndex) animateToMove(targetIndex + 1);
  }

  function stepByMoves(moveCount) {
    pausePlayback();
    animateToMove(targetIndex + moveCount);
  }

  function toggleHighlighting() {
    statusStore.setState(({ isHighlighting }) => ({ isHighlighting: !isHighlighting }));
    frameStore.setState(createFrame(Math.floor(position)));
  }

  return {
    frameStore,
    statusStore,
    startPlayback,
    pausePlayback,
    seekToMove,
    toggleHighlighting,
    stepForward: () => stepByMoves(1),
    stepBack: () => stepByMoves(-1),
    /** Pauses and completes the running turn at once, which leaves nothing scheduled. */
    stopPlayback: () => seekToMove(targetIndex),
    setMotionReduced(isReduced) {
      isMotionReduced = isReduced;
    },
  };
}
