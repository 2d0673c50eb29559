import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import Button from '../../components/Button';
import ConfirmDialog from '../../components/ConfirmDialog';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import SegmentedControl from '../../components/SegmentedControl';
import { openSolution } from '../../components/solving/openSolution';
import TopBar from '../../components/TopBar';
import { getPuzzle } from '../../puzzles/catalog';
import { listFreePlayPuzzles } from '../../store/documents/freePlay';
import { useAppStore } from '../../store/useAppStore';
import { SPACING } from '../../theme/tokens';
import ActionButton from './ActionButton';
import CubeArea from './CubeArea';
import { selectCube } from './game';
import GameStatus from './GameStatus';
import HintDialog from './HintDialog';
import ResultDialog from './ResultDialog';
import { useGame } from './useGame';
import { useSavedView } from './useSavedView';
import { useScrambleRequest } from './useScrambleRequest';

const DEFAULT_PUZZLE_ID = '333';
const END_RACE_WARNING = { title: 'End this race?', message: 'Its time will not be saved.' };
const LOST_TURNS_WARNING = { title: 'Start over?', message: 'Your turns so far will be lost.' };

export default function FreePlayScreen({ navigation }) {
  const puzzle = getPuzzle(
    useAppStore((store) => store.freePlay.lastPuzzleId) ?? DEFAULT_PUZZLE_ID,
  );
  const cube = useAppStore((store) => selectCube(store, puzzle.id));
  const hasSeenHint = useAppStore((store) => store.freePlay.hasSeenHint);
  const selectPuzzle = useAppStore((store) => store.selectFreePlayPuzzle);
  const dismissHint = useAppStore((store) => store.dismissFreePlayHint);
  const game = useGame(puzzle);
  const { state, resultEntry } = useStore(game.statusStore);
  const viewController = useSavedView(puzzle);
  const scrambleRequest = useScrambleRequest(puzzle.id);
  const [isHintOpen, setIsHintOpen] = useState(!hasSeenHint);
  const [confirmation, setConfirmation] = useState(null);

  const isSolved = puzzle.isSolved(state);
  const raceWarning = cube.race ? END_RACE_WARNING : null;
  const hasProgress = cube.moves.length > 0 && !isSolved;
  const replacementWarning = raceWarning ?? (hasProgress ? LOST_TURNS_WARNING : null);

  function runAction(action) {
    setConfirmation(null);
    scrambleRequest.cancel();
    game.endRace();
    action();
  }

  /** Ends any race and runs `action`, after asking first if there is a `warning`. */
  function requestAction(warning, confirmLabel, action) {
    if (warning) setConfirmation({ ...warning, confirmLabel, onConfirm: () => runAction(action) });
    else runAction(action);
  }

  function changeSize(puzzleId) {
    if (puzzleId === puzzle.id) return;
    requestAction(raceWarning, 'Change size', () => selectPuzzle(puzzleId));
  }

  function scrambleCube() {
    requestAction(replacementWarning, 'Scramble', () => scrambleRequest.start(game.scrambleCube));
  }

  function startRace() {
    game.dismissResult();
    requestAction(replacementWarning, 'Start race', () => scrambleRequest.start(game.startRace));
  }

  function solveCube() {
    requestAction(raceWarning, 'Solve this', () =>
      openSolution(navigation, { ...state, source: 'freeplay' }),
    );
  }

  function openStats() {
    game.dismissResult();
    navigation.navigate('Stats', { puzzleId: puzzle.id, initialTab: 'races' });
  }

  function closeHint() {
    setIsHintOpen(false);
    dismissHint();
  }

  const header = (
    <>
      <TopBar title="Free play">
        <IconButton
          icon="help-circle-outline"
          label="How to play"
          onPress={() => setIsHintOpen(true)}
        />
        <IconButton icon="camera-flip-outline" label="Reset view" onPress={viewController.reset} />
      </TopBar>
      <SegmentedControl
        label="Cube size"
        options={listFreePlayPuzzles().map(({ id, name }) => ({ value: id, label: name }))}
        value={puzzle.id}
        onChange={changeSize}
      />
    </>
  );
  const footer = (
    <>
      <View style={styles.actions}>
        <ActionButton icon="shuffle-variant" label="Scramble" onPress={scrambleCube} />
        <ActionButton
          icon="undo"
          label="Undo"
          disabled={cube.moves.length === 0}
          onPress={game.undoTurn}
        />
        <ActionButton
          icon="restore"
          label="Reset"
          onPress={() => requestAction(replacementWarning, 'Reset', game.resetCube)}
        />
        {cube.race ? (
          <ActionButton
            icon="flag-checkered"
            label="End race"
            onPress={() => requestAction(raceWarning, 'End race', game.endRace)}
          />
        ) : (
          <ActionButton icon="flag-checkered" label="Start race" onPress={startRace} />
        )}
      </View>
      <Button label="Solve this" disabled={isSolved} onPress={solveCube} />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <GameStatus game={game} cube={cube} isSolved={isSolved} scrambleRequest={scrambleRequest} />
      <CubeArea game={game} viewController={viewController} />
      {isHintOpen && <HintDialog puzzle={puzzle} onClose={closeHint} />}
      {confirmation && <ConfirmDialog {...confirmation} onCancel={() => setConfirmation(null)} />}
      {resultEntry && (
        <ResultDialog
          puzzle={puzzle}
          entry={resultEntry}
          onRaceAgain={startRace}
          onOpenStats={openStats}
          onClose={game.dismissResult}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row', gap: SPACING.smallGap } });
