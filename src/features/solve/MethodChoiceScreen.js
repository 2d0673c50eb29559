import { StyleSheet, useWindowDimensions, View } from 'react-native';
import AppText from '../../components/AppText';
import PuzzlePicture from '../../components/PuzzlePicture';
import Screen from '../../components/Screen';
import TopBar from '../../components/TopBar';
import { getPuzzle } from '../../puzzles/catalog';
import MethodCard from './MethodCard';

// The picture's side as a fraction of the window's height.
const PICTURE_HEIGHT_SHARE = 0.24;

export default function MethodChoiceScreen({ navigation, route }) {
  const { state } = route.params;
  const puzzle = getPuzzle(state.puzzleId);
  const { height } = useWindowDimensions();

  return (
    <Screen scrollable header={<TopBar title="Choose a method" />}>
      <View style={styles.picture}>
        <PuzzlePicture shadow puzzle={puzzle} state={state} size={height * PICTURE_HEIGHT_SHARE} />
      </View>
      {puzzle.methods.map((method, index) => (
        <MethodCard
          key={method}
          state={state}
          method={method}
          isRecommended={index === 0}
          onOpen={(params) => navigation.navigate('Player', params)}
        />
      ))}
      <AppText variant="secondary" align="center">
        Tap a method to follow it move by move.
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({ picture: { alignItems: 'center' } });
