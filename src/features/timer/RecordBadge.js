import Badge from '../../components/Badge';
import { joinWords } from '../../puzzles/text';

/** Names the records that the latest solve beat: the puzzle's if any, otherwise the session's. */
export default function RecordBadge({ puzzleRecords, sessionRecords }) {
  if (puzzleRecords.length > 0) {
    return <Badge tone="success" icon="trophy" label={`New best ${joinWords(puzzleRecords)}`} />;
  }
  if (sessionRecords.length === 0) return null;
  return <Badge icon="star" label={`Session best ${joinWords(sessionRecords)}`} />;
}
