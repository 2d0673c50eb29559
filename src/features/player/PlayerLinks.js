import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { findStageIndex } from '../../components/playback/timeline';
import { useServices } from '../../services/ServicesContext';
import { useAppStore } from '../../store/useAppStore';
import { TOUCH_TARGET_SIZE } from '../../theme/tokens';
import MismatchDialog from './MismatchDialog';
import PlayerLink from './PlayerLink';
import { getPuzzleNoun } from './playerText';

/** The ways out of the player. `floating` puts them in the puzzle's bottom corners. */
export default function PlayerLinks({ playback, solution, isExample, offersReverse, floating }) {
  const navigation = useNavigation();
  const { createId } = useServices();
  const saveDraft = useAppStore((store) => store.saveDraft);
  const clearPlayback = useAppStore((store) => store.clearPlayback);
  const [isMismatchOpen, setIsMismatchOpen] = useState(false);
  const { moveIndex } = playback;
  const { puzzle, moves, stages, states } = playback.timeline;
  const { lessonId, caseIds } = stages[findStageIndex(stages, moveIndex)] ?? {};

  function openMismatch() {
    playback.engine.stopPlayback();
    setIsMismatchOpen(true);
  }

  function editExpectedState() {
    setIsMismatchOpen(false);
    saveDraft({ state: states[moveIndex] });
    clearPlayback(solution.id);
    navigation.popTo('Input', { puzzleId: puzzle.id }, { merge: true });
  }

  function playReverse() {
    const reverseSolution = {
      ...solution,
      id: createId(),
      state: states[moveIndex],
      moves: puzzle.invertMoves(moves.slice(0, moveIndex)),
      stages: [],
    };
    navigation.push('Player', { solution: reverseSolution, title: 'Back to solved', isExample });
  }

  return (
    <View style={[styles.row, floating && styles.floating]}>
      {!isExample && (
        <PlayerLink
          label={`My ${getPuzzleNoun(puzzle)} looks different`}
          shortLabel="Looks different?"
          icon="pencil-outline"
          narrow={floating}
          onPress={openMismatch}
        />
      )}
      {offersReverse && moveIndex > 0 && (
        <PlayerLink label="Back to solved" icon="undo" narrow={floating} onPress={playReverse} />
      )}
      {lessonId && (
        <PlayerLink
          label="Learn this stage"
          icon="school-outline"
          align="right"
          narrow={floating}
          onPress={() => navigation.navigate('Lesson', { lessonId, caseId: caseIds?.[0] })}
        />
      )}
      {isMismatchOpen && (
        <MismatchDialog
          puzzle={puzzle}
          state={states[moveIndex]}
          onEdit={editExpectedState}
          onClose={() => setIsMismatchOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  floating: { position: 'absolute', left: 0, right: 0, bottom: 4 },
});
