import { useState } from 'react';
import PuzzlePicture from '../../components/PuzzlePicture';
import Screen from '../../components/Screen';
import SolveStatus from '../../components/solving/SolveStatus';
import { useSolution } from '../../components/solving/useSolution';
import TopBar from '../../components/TopBar';
import { getPuzzle } from '../../puzzles/catalog';
import { isStartedFrom } from '../../store/documents/playback';
import { useAppStoreApi } from '../../store/useAppStore';
import { formatSubtitle, getPlayerTitle } from './playerText';
import ResumePrompt from './ResumePrompt';
import SolutionPlayer from './SolutionPlayer';

const PICTURE_SIZE = 180;

/** Returns the saved `playback` if opening the Player with `params` would start it over. */
function findResumablePlayback(playback, params) {
  if (params.isExample || params.startIndex !== undefined) return null;
  const { state, method } = params.solution ?? params;
  return isStartedFrom(playback, state) && playback.solution.method === method ? playback : null;
}

/**
 * Plays `params.solution`, or first solves `params.state` with `params.method`. The other params
 * are the optional props of SolutionPlayer.
 */
export default function PlayerScreen({ navigation, route }) {
  const { solution: givenSolution, ...options } = route.params;
  const { state, method } = givenSolution ?? options;
  const appStore = useAppStoreApi();
  const [resumablePlayback, setResumablePlayback] = useState(() =>
    findResumablePlayback(appStore.getState().playback, route.params),
  );
  const solving = useSolution(givenSolution || resumablePlayback ? null : { state, method });
  const solution = givenSolution ?? solving.solution;
  if (solution && !resumablePlayback) {
    return <SolutionPlayer key={solution.id} solution={solution} {...options} />;
  }

  function resumePlayback() {
    navigation.setParams({
      solution: resumablePlayback.solution,
      startIndex: resumablePlayback.moveIndex,
    });
    setResumablePlayback(null);
  }

  const puzzle = getPuzzle(state.puzzleId);
  const title = getPlayerTitle(puzzle, method);
  return (
    <Screen header={<TopBar title={title} subtitle={formatSubtitle(puzzle, title)} />}>
      {resumablePlayback ? (
        <ResumePrompt
          puzzle={puzzle}
          savedPlayback={resumablePlayback}
          pictureSize={PICTURE_SIZE}
          onResume={resumePlayback}
          onRestart={() => setResumablePlayback(null)}
        />
      ) : (
        <SolveStatus
          solving={solving}
          picture={<PuzzlePicture shadow puzzle={puzzle} state={state} size={PICTURE_SIZE} />}
        />
      )}
    </Screen>
  );
}
