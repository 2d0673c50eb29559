import PuzzlePicture from '../../components/PuzzlePicture';
import Screen from '../../components/Screen';
import SolveStatus from '../../components/solving/SolveStatus';
import { useSolution } from '../../components/solving/useSolution';
import TopBar from '../../components/TopBar';
import { getPuzzle } from '../../puzzles/catalog';
import { formatSubtitle, getPlayerTitle } from './playerText';
import SolutionPlayer from './SolutionPlayer';

/**
 * Plays `params.solution`, or first solves `params.state` with `params.method`. The other params
 * are the optional props of SolutionPlayer.
 */
export default function PlayerScreen({ route }) {
  const { state, method, solution: givenSolution, ...options } = route.params;
  const solving = useSolution(givenSolution ? null : { state, method });
  const solution = givenSolution ?? solving.solution;
  if (solution) return <SolutionPlayer key={solution.id} solution={solution} {...options} />;

  const puzzle = getPuzzle(state.puzzleId);
  const title = getPlayerTitle(puzzle, method);
  return (
    <Screen header={<TopBar title={title} subtitle={formatSubtitle(puzzle, title)} />}>
      <SolveStatus
        solving={solving}
        picture={<PuzzlePicture puzzle={puzzle} state={state} size={180} shadow />}
      />
    </Screen>
  );
}
