import Badge from '../../components/Badge';
import { formatCount } from '../../components/timing/formatCount';

export default function StreakBadge({ dayCount }) {
  return (
    <Badge
      tone={dayCount > 0 ? 'warning' : 'neutral'}
      icon="fire"
      label={`Streak: ${formatCount(dayCount, 'day')}`}
    />
  );
}
