import { getPuzzle } from '../../puzzles/catalog';

function describePlayback({ solution, moveIndex }) {
  const puzzle = getPuzzle(solution.puzzleId);
  const moveCount = puzzle.countMoves(solution.moves);
  const moveNumber = Math.min(puzzle.countMoves(solution.moves.slice(0, moveIndex)) + 1, moveCount);
  return {
    label: `${puzzle.name}, move ${moveNumber} of ${moveCount}`,
    route: 'Player',
    params: { solution, startIndex: moveIndex },
  };
}

function describeDraft({ state: { puzzleId } }) {
  return { label: `${getPuzzle(puzzleId).name} entry`, route: 'Input', params: { puzzleId } };
}

function isUnfinished({ state, isSubmitted }) {
  const blankState = getPuzzle(state.puzzleId).createEntryState();
  const hasEdits = Object.entries(blankState).some(
    ([field, blankValue]) => JSON.stringify(state[field]) !== JSON.stringify(blankValue),
  );
  return hasEdits && !isSubmitted;
}

/** Returns `[{ label, route, params }]` for the solution and the entry that can be continued. */
export function listUnfinishedTasks({ entry, playback }) {
  const draft = entry.drafts[entry.lastPuzzleId];
  return [
    ...(playback ? [describePlayback(playback)] : []),
    ...(draft && isUnfinished(draft) ? [describeDraft(draft)] : []),
  ];
}
