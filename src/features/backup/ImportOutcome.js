import { useNavigation } from '@react-navigation/native';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import { formatCount } from '../../puzzles/text';

/** Every stage of `useImport` but the preview. */
export default function ImportOutcome({ importing }) {
  const navigation = useNavigation();
  const { stage, closeStage, chooseFile, chooseDateOrder } = importing;

  if (stage.name === 'dateOrder') {
    return (
      <EmptyState
        icon="calendar-question"
        title="Day or month first?"
        message={stage.message}
        actions={
          <>
            <Button
              variant="secondary"
              label="Day first, as in 31/12"
              onPress={() => chooseDateOrder('dayFirst')}
            />
            <Button
              variant="secondary"
              label="Month first, as in 12/31"
              onPress={() => chooseDateOrder('monthFirst')}
            />
          </>
        }
      />
    );
  }

  if (stage.name === 'failed') {
    return (
      <EmptyState
        icon="file-alert-outline"
        title="Nothing was imported"
        message={stage.message}
        actions={<Button label="Choose another file" onPress={chooseFile} />}
      />
    );
  }

  const { timeCount, isBackup, puzzleId } = stage;
  const addedText = `${formatCount(timeCount, 'solve')} added`;
  const openStats = () => navigation.navigate('Stats', { puzzleId }, { pop: true });
  return (
    <EmptyState
      icon="check"
      title={isBackup ? 'Backup restored' : addedText}
      message={
        isBackup
          ? `Your progress and settings are here. ${timeCount > 0 ? addedText : 'It had no new solves'}.`
          : 'Your records and streak now include them.'
      }
      actions={
        <>
          {timeCount > 0 && <Button icon="chart-line" label="See stats" onPress={openStats} />}
          <Button variant="secondary" label="Done" onPress={closeStage} />
        </>
      }
    />
  );
}
