import { useNavigation } from '@react-navigation/native';
import HubCard from '../../components/HubCard';
import { TILE_COLORS } from '../../theme/tokens';

export default function TimerTile() {
  const navigation = useNavigation();
  return (
    <HubCard
      title="Timer"
      description="Scrambles, penalties and averages"
      icon="timer-outline"
      color={TILE_COLORS.timer}
      onPress={() => navigation.navigate('Timer')}
    />
  );
}
