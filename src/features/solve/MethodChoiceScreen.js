import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import PuzzlePicture from '../../components/PuzzlePicture';
import Screen from '../../components/Screen';
import SwitchRow from '../../components/SwitchRow';
import TopBar from '../../components/TopBar';
import { useSafeHeight } from '../../components/useSafeHeight';
import METHODS from '../../data/methods.json';
import { getPuzzle } from '../../puzzles/catalog';
import { useAppStore } from '../../store/useAppStore';
import { SPACING } from '../../theme/tokens';
import MethodCard from './MethodCard';
import { useMethodSolutions } from './useMethodSolutions';

// The picture takes the height that the bars and cards leave, and is dropped if that is too little.
const OCCUPIED_HEIGHT = 680;
const MIN_PICTURE_SIZE = 96;
const MAX_PICTURE_SIZE = 360;

export default function MethodChoiceScreen({ navigation, route }) {
  const { state } = route.params;
  const results = useMethodSolutions(state);
  const colourNeutral = useAppStore((store) => store.settings.colourNeutral);
  const updateSettings = useAppStore((store) => store.updateSettings);
  const pictureSize = Math.min(useSafeHeight() - OCCUPIED_HEIGHT, MAX_PICTURE_SIZE);

  function openPlayer({ method, solution }) {
    navigation.navigate('Player', solution ? { solution } : { state, method });
  }

  function openAnalysis() {
    const solutions = Object.fromEntries(results.map(({ method, solution }) => [method, solution]));
    navigation.navigate('SolveAnalysis', { state, solutions });
  }

  return (
    <Screen
      scrollable
      header={<TopBar title="Choose a method" />}
      footer={<Button variant="secondary" icon="table" label="Compare" onPress={openAnalysis} />}
      contentStyle={styles.content}
    >
      {pictureSize >= MIN_PICTURE_SIZE && (
        <View style={styles.picture}>
          <PuzzlePicture
            shadow
            puzzle={getPuzzle(state.puzzleId)}
            state={state}
            size={pictureSize}
          />
        </View>
      )}
      {results.map((solving, index) => (
        <MethodCard
          key={solving.method}
          solving={solving}
          isRecommended={index === 0}
          onPress={() => openPlayer(solving)}
        >
          {METHODS[solving.method].prefNames.includes('colourNeutral') && (
            <SwitchRow
              label="Colour neutral"
              value={colourNeutral}
              onChange={(value) => updateSettings({ colourNeutral: value })}
            />
          )}
        </MethodCard>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.smallGap },
  picture: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
