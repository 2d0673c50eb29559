import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import PuzzleGrid from '../../components/PuzzleGrid';
import Screen from '../../components/Screen';
import TopBar from '../../components/TopBar';
import { listPuzzles } from '../../puzzles/catalog';
import { useAppStore } from '../../store/useAppStore';
import FeaturedPuzzleCard from './FeaturedPuzzleCard';

const DEFAULT_PUZZLE_ID = '333';

export default function PuzzlePickerScreen({ navigation }) {
  const lastPuzzleId = useAppStore((store) => store.entry.lastPuzzleId);
  const puzzles = listPuzzles();
  const featuredPuzzle = puzzles.find(({ id }) => id === (lastPuzzleId ?? DEFAULT_PUZZLE_ID));
  const openScan = () => navigation.navigate('Scan');
  const openInput = (puzzleId) => navigation.navigate('Input', { puzzleId });

  return (
    <Screen scrollable header={<TopBar title="Choose a puzzle" />}>
      <FeaturedPuzzleCard
        label={lastPuzzleId ? 'Last used' : 'Classic'}
        puzzle={featuredPuzzle}
        onPress={() => openInput(featuredPuzzle.id)}
      >
        {featuredPuzzle.scannable && (
          <Button
            compact
            variant="secondary"
            icon="camera-outline"
            label="Scan"
            onPress={openScan}
          />
        )}
      </FeaturedPuzzleCard>
      {!featuredPuzzle.scannable && (
        <Card style={styles.scanCard}>
          <ListRow icon="camera-outline" label="Scan a 3×3" onPress={openScan} />
        </Card>
      )}
      <AppText variant="label">All puzzles</AppText>
      <PuzzleGrid puzzles={puzzles} onSelect={openInput} />
    </Screen>
  );
}

const styles = StyleSheet.create({ scanCard: { paddingVertical: 4 } });
