import { listPuzzles } from '../../puzzles/catalog';

function getPuzzleName(puzzleId) {
  return listPuzzles().find((puzzle) => puzzle.id === puzzleId).name;
}

function describePlayback({ solution, moveIndex }) {
  const position = `move ${moveIndex + 1} of ${solution.moves.length}`;
  return {
    label: `${getPuzzleName(solution.puzzleId)}, ${position}`,
    route: 'Player',
    params: { solution, startIndex: moveIndex },
  };
}

function describeDraft({ state: { puzzleId } }) {
  return { label: `${getPuzzleName(puzzleId)} entry`, route: 'Input', params: { puzzleId } };
}

/** Returns `[{ label, route, params }]` for the solution and the entry that can be continued. */
export function listUnfinishedTasks({ entry, playback }) {
  const draft = entry.drafts[entry.lastPuzzleId];
  const isDraftInPlayer = JSON.stringify(draft?.state) === JSON.stringify(playback?.solution.state);
  return [
    ...(playback ? [describePlayback(playback)] : []),
    ...(draft && !isDraftInPlayer ? [describeDraft(draft)] : []),
  ];
}
