import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import Badge from '../../components/Badge';
import HubCard from '../../components/HubCard';
import { useFocusedTimes } from '../../components/timing/useFocusedTimes';
import { useSteps } from '../../components/timing/useSteps';
import { useAppStore } from '../../store/useAppStore';
import { TILE_COLORS } from '../../theme/tokens';
import { computeStreak } from '../../times/streak';
import StreakBadge from './StreakBadge';
import { useToday } from './useToday';

export default function StatsTile() {
  const navigation = useNavigation();
  const isHistoryLoaded = useAppStore((store) => store.isHistoryLoaded);
  const times = useFocusedTimes();
  const today = useToday();
  const createSteps = useCallback(() => computeStreak(times, today), [times, today]);
  const { result: streak } = useSteps(isHistoryLoaded ? createSteps : null);
  return (
    <HubCard
      title="Stats"
      description="Your best times and progress"
      icon="chart-line"
      color={TILE_COLORS.stats}
      onPress={() => navigation.navigate('Stats')}
    >
      {streak !== null ? (
        <StreakBadge dayCount={streak} />
      ) : (
        <Badge tone="neutral" icon="fire" label="Streak: …" />
      )}
    </HubCard>
  );
}
