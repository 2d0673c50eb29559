import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import PuzzlePicture from '../../components/PuzzlePicture';
import StreakBadge from './StreakBadge';

const PICTURE_SIZE = 170;

export const EMPTY_TITLE = 'Do a solve to see stats';

export default function EmptyStats({ puzzle, streak, onOpenTimer }) {
  const navigation = useNavigation();
  const state = useMemo(() => puzzle.createSolvedState(), [puzzle]);
  return (
    <EmptyState
      picture={<PuzzlePicture shadow puzzle={puzzle} state={state} size={PICTURE_SIZE} />}
      title={EMPTY_TITLE}
      message="Your best times, averages and progress will appear here."
      actions={
        <>
          <Button icon="timer-outline" label="Open the timer" onPress={onOpenTimer} />
          <Button
            variant="secondary"
            label="Import times"
            onPress={() => navigation.navigate('Backup')}
          />
        </>
      }
    >
      <StreakBadge dayCount={streak} />
    </EmptyState>
  );
}
