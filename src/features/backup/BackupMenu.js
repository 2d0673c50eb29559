import Button from '../../components/Button';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import Section from '../../components/Section';
import { formatCount } from '../../puzzles/text';
import { useAppStore } from '../../store/useAppStore';
import ActionCard from './ActionCard';

export default function BackupMenu({ onChooseFile, onExport }) {
  const isReady = useAppStore((store) => store.isHistoryLoaded);
  const solveCount = useAppStore((store) => store.times.length);
  const hasTimerSolves = useAppStore((store) =>
    store.times.some(({ source }) => source === 'timer'),
  );
  const timesText = isReady && solveCount > 0 ? formatCount(solveCount, 'solve') : 'times';
  const shareIcon = <Icon name="export-variant" size={20} color="mutedText" />;

  return (
    <>
      {!isReady && <Notice message="Opening your times. A long history takes a few seconds." />}
      <ActionCard
        icon="content-save-outline"
        title="Back up everything"
        description={`One file with your ${timesText}, progress and settings, to keep or move to a new phone.`}
      >
        <Button label="Save a backup" disabled={!isReady} onPress={() => onExport('backup')} />
      </ActionCard>
      <ActionCard
        icon="tray-arrow-down"
        title="Import or restore"
        description="A Quarterturn backup, or times from csTimer, Twisty Timer or CubeTime. Nothing here is replaced."
      >
        <Button
          variant="secondary"
          label="Choose a file"
          disabled={!isReady}
          onPress={onChooseFile}
        />
      </ActionCard>
      <Section title="Export times">
        <ListRow
          icon="timer-outline"
          label="For csTimer"
          description={hasTimerSolves ? 'Every session, as JSON' : 'No timer solves yet'}
          disabled={!isReady || !hasTimerSolves}
          onPress={() => onExport('csTimer')}
        >
          {shareIcon}
        </ListRow>
        <ListRow
          icon="table"
          label="For a spreadsheet"
          description={solveCount > 0 ? 'One solve a row, as CSV' : 'No solves yet'}
          disabled={!isReady || solveCount === 0}
          onPress={() => onExport('csv')}
        >
          {shareIcon}
        </ListRow>
      </Section>
    </>
  );
}
