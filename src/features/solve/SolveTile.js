import { useNavigation } from '@react-navigation/native';
import Chip from '../../components/Chip';
import HubCard from '../../components/HubCard';
import { listPuzzles } from '../../puzzles/catalog';
import { useAppStore } from '../../store/useAppStore';
import { TILE_COLORS } from '../../theme/tokens';
import { listUnfinishedTasks } from './unfinishedTasks';

export default function SolveTile() {
  const navigation = useNavigation();
  const entry = useAppStore((store) => store.entry);
  const playback = useAppStore((store) => store.playback);
  const scan = useAppStore((store) => store.scan);
  const tasks = listUnfinishedTasks({ entry, playback, scan });
  const continueChips = tasks.map(({ label, route, params }) => (
    <Chip
      key={route}
      tone="primary"
      icon="play"
      label={`Continue · ${label}`}
      onPress={() => navigation.navigate(route, params)}
    />
  ));
  return (
    <HubCard
      title="Solve"
      description={`Enter or scan any of ${listPuzzles().length} puzzles`}
      icon="cube-scan"
      color={TILE_COLORS.solve}
      shortcut={continueChips.length > 0 && continueChips}
      onPress={() => navigation.navigate('PuzzlePicker')}
    />
  );
}
