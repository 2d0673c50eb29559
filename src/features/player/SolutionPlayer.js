import { useKeepAwake } from 'expo-keep-awake';
import MoveList from '../../components/playback/MoveList';
import PlaybackCard from '../../components/playback/PlaybackCard';
import StageChips from '../../components/playback/StageChips';
import { usePlayback } from '../../components/playback/usePlayback';
import Screen from '../../components/Screen';
import { useIsCompact } from '../../components/useIsCompact';
import { useScaledHeight } from '../../components/useScaledHeight';
import { getPuzzle } from '../../puzzles/catalog';
import InstructionCard from './InstructionCard';
import PlayerHeader from './PlayerHeader';
import PlayerLinks from './PlayerLinks';
import { getPlayerTitle } from './playerText';
import PuzzleArea from './PuzzleArea';
import { useSavedPosition } from './useSavedPosition';

// Below this height, the speed slider and the hold hint get no rows of their own.
const MIN_SHORT_LAYOUT_HEIGHT = 580;

/**
 * `startIndex` is the first move to show. `endLabel` replaces "Solved", and `offersReverse` adds
 * the way back from there. `isExample` marks an algorithm or pattern rather than the user's own
 * puzzle, so the position is not saved and its colours cannot be corrected.
 */
export default function SolutionPlayer({
  solution,
  startIndex = 0,
  title,
  endLabel,
  offersReverse = false,
  isExample = false,
}) {
  const { state, moves, stages } = solution;
  const puzzle = getPuzzle(state.puzzleId);
  const playback = usePlayback({ puzzle, state, moves, stages, startIndex, startsWithHold: true });
  const { timeline, moveIndex, isShowingHold } = playback;
  const isShortScreen = useIsCompact();
  const isVeryShortScreen = useScaledHeight() < MIN_SHORT_LAYOUT_HEIGHT;
  useSavedPosition(solution, moveIndex, !isExample);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  const header = (
    <PlayerHeader
      title={title ?? getPlayerTitle(puzzle, solution.method)}
      timeline={timeline}
      viewController={playback.viewController}
      onOpenHelp={playback.engine.pausePlayback}
    />
  );
  const puzzleSection = (
    <>
      {timeline.stages.length > 1 && <StageChips playback={playback} />}
      <PuzzleArea playback={playback} showsHold={isShowingHold && !isVeryShortScreen} />
      <PlayerLinks
        playback={playback}
        solution={solution}
        isExample={isExample}
        offersReverse={offersReverse}
        floating={isShortScreen && moves.length > 0}
      />
    </>
  );

  return (
    <Screen header={header}>
      {moves.length > 0 ? (
        <MoveList playback={playback} maxRowCount={isShortScreen ? 1 : 2}>
          {puzzleSection}
        </MoveList>
      ) : (
        puzzleSection
      )}
      <InstructionCard
        playback={playback}
        endLabel={endLabel}
        isExample={isExample}
        showsHold={isShowingHold && isVeryShortScreen}
      />
      {moves.length > 0 && <PlaybackCard playback={playback} singleRow={isVeryShortScreen} />}
    </Screen>
  );
}
