import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import Badge from '../../components/Badge';
import HubCard from '../../components/HubCard';
import { useAppStore } from '../../store/useAppStore';
import { TILE_COLORS } from '../../theme/tokens';
import { computeStreak } from '../../times/streak';
import StreakBadge from './StreakBadge';
import { useFocusedTimes } from './useFocusedTimes';
import { useToday } from './useToday';

export default function StatsTile() {
  const navigation = useNavigation();
  const isHistoryLoaded = useAppStore((store) => store.isHistoryLoaded);
  const times = useFocusedTimes();
  const today = useToday();
  const streak = useMemo(() => computeStreak(times, today), [times, today]);
  return (
    <HubCard
      title="Stats"
      description="Your best times and progress"
      icon="chart-line"
      color={TILE_COLORS.stats}
      onPress={() => navigation.navigate('Stats')}
    >
      {isHistoryLoaded ? (
        <StreakBadge dayCount={streak} />
      ) : (
        <Badge tone="neutral" icon="fire" label="Streak: …" />
      )}
    </HubCard>
  );
}
