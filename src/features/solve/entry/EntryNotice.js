import Notice from '../../../components/Notice';
import { useIsCompact } from '../../../components/useIsCompact';
import { EDITORS } from './editors';

function describeMarks(stickerCount) {
  return stickerCount === 1
    ? 'Check the highlighted sticker.'
    : `Check the ${stickerCount} highlighted stickers.`;
}

/** Shows the most urgent message about the draft, or nothing. */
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
    const summary = problem.isIncomplete
      ? 'Fill in the highlighted blanks.'
      : 'Check what is highlighted, or tap Solve for details.';
    const message = isCompact ? summary : problem.messages[0];
    return <Notice tone="error" message={message} onDismiss={onStopValidating} />;
  }
  if (isValidating) {
    return <Notice tone="success" message="All correct. Tap Solve." onDismiss={onStopValidating} />;
  }
  if (isSubmitted) {
    return (
      <Notice
        message="This is your last entry."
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
    const message = notice ?? describeMarks(flaggedIndices.length);
    return <Notice tone="warning" message={message} {...action} />;
  }
  if (notice) return <Notice message={notice} onDismiss={() => onUpdateDraft({ notice: null })} />;
  return null;
}
