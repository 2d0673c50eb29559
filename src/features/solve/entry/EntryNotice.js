import Notice from '../../../components/Notice';
import { useIsCompact } from '../../../components/useIsCompact';
import { EDITORS } from './editors';

function describeMarks(stickerCount, isCompact) {
  if (isCompact) return `${stickerCount} to check`;
  return stickerCount === 1
    ? 'Check the highlighted sticker.'
    : `Check the ${stickerCount} highlighted stickers.`;
}

/**
 * Shows the most urgent message about the draft, or nothing. On a short screen the texts fit one
 * line, because the editor loses the height that the notice takes.
 */
export default function EntryNotice({
  puzzle,
  draft,
  problem,
  isValidating,
  onStopValidating,
  onUpdateDraft,
  onShowStickers,
  onStartNewEntry,
}) {
  const isCompact = useIsCompact();
  const { faceIndex, flaggedIndices, notice, isSubmitted } = draft;

  function confirmFlags(confirmedIndices) {
    const remainingIndices = flaggedIndices.filter((index) => !confirmedIndices.includes(index));
    onUpdateDraft({ flaggedIndices: remainingIndices, notice: null });
    onShowStickers(remainingIndices);
  }

  if (problem) {
    const summary = problem.isIncomplete ? 'Fill in the blanks.' : 'Check the highlights.';
    const message = isCompact ? summary : problem.messages[0];
    return <Notice tone="error" message={message} onDismiss={onStopValidating} />;
  }
  if (isValidating) {
    return <Notice tone="success" message="All correct. Tap Solve." onDismiss={onStopValidating} />;
  }
  if (isSubmitted) {
    return (
      <Notice
        message={isCompact ? 'Last entry' : 'This is your last entry.'}
        actionLabel="New entry"
        onAction={onStartNewEntry}
      />
    );
  }
  if (flaggedIndices.length > 0) {
    const visibleIndices = EDITORS[puzzle.inputKind].getFaceIndices(puzzle, faceIndex);
    const action = flaggedIndices.some((index) => visibleIndices.includes(index))
      ? { actionLabel: 'Looks right', onAction: () => confirmFlags(visibleIndices) }
      : { actionLabel: 'Show', onAction: () => onShowStickers(flaggedIndices) };
    const message = notice ?? describeMarks(flaggedIndices.length, isCompact);
    return <Notice tone="warning" message={message} {...action} />;
  }
  if (notice) return <Notice message={notice} onDismiss={() => onUpdateDraft({ notice: null })} />;
  return null;
}
