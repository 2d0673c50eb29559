import Badge from '../../components/Badge';
import { formatCount } from '../../puzzles/text';

export default function StreakBadge({ dayCount }) {
  return (
    <Badge
      tone={dayCount > 0 ? 'warning' : 'neutral'}
      icon="fire"
      label={`Streak: ${formatCount(dayCount, 'day')}`}
    />
  );
}
