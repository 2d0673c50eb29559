import { getPuzzle } from '../../puzzles/catalog';
import { isUnfinishedDraft } from '../../store/documents/entry';
import { isUnfinishedScan } from '../../store/documents/scan';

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

/** Returns `[{ label, route, params }]` for the solution, entry and scan that can be continued. */
export function listUnfinishedTasks({ entry, playback, scan }) {
  const draft = entry.drafts[entry.lastPuzzleId];
  return [
    ...(playback ? [describePlayback(playback)] : []),
    ...(draft && isUnfinishedDraft(draft) ? [describeDraft(draft)] : []),
    ...(isUnfinishedScan(scan) ? [{ label: '3×3 scan', route: 'Scan' }] : []),
  ];
}
