import { useNavigation } from '@react-navigation/native';
import Badge from '../../components/Badge';
import HubCard from '../../components/HubCard';
import { useAppStore } from '../../store/useAppStore';
import { TILE_COLORS } from '../../theme/tokens';

export default function FreePlayTile() {
  const navigation = useNavigation();
  const hasRace = useAppStore((store) =>
    Object.values(store.freePlay.cubes).some((cube) => cube.race !== null),
  );
  return (
    <HubCard
      title="Free play"
      description="Turn a 2×2 to 5×5 with a swipe"
      icon="gesture-swipe"
      color={TILE_COLORS.freePlay}
      onPress={() => navigation.navigate('FreePlay')}
    >
      {hasRace && <Badge icon="pause" label="Race paused" />}
    </HubCard>
  );
}
