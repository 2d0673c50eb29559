import { useMemo } from 'react';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import { createTimeline, getMoveNumber } from '../../components/playback/timeline';
import PuzzlePicture from '../../components/PuzzlePicture';
import { getPuzzleNoun } from './playerText';

/** Asks whether to continue `savedPlayback`, a `{ solution, moveIndex }` of the same puzzle. */
export default function ResumePrompt({ puzzle, savedPlayback, pictureSize, onResume, onRestart }) {
  const { solution, moveIndex } = savedPlayback;
  const timeline = useMemo(
    () => createTimeline({ puzzle, state: solution.state, moves: solution.moves }),
    [puzzle, solution],
  );
  const moveNumber = getMoveNumber(timeline, moveIndex);
  const moveCount = timeline.moveCounts.at(-1);
  const noun = getPuzzleNoun(puzzle);
  return (
    <EmptyState
      picture={
        <PuzzlePicture
          shadow
          puzzle={puzzle}
          state={timeline.states[moveIndex]}
          size={pictureSize}
        />
      }
      title="Carry on solving?"
      message={`You got to move ${moveNumber} of ${moveCount}. Your ${noun} should look like this.`}
      actions={
        <>
          <Button label={`Continue from move ${moveNumber}`} onPress={onResume} />
          <Button variant="text" label="Start from the beginning" onPress={onRestart} />
        </>
      }
    />
  );
}
