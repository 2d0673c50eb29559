import { StyleSheet, View } from 'react-native';
import Badge from '../../components/Badge';
import Button from '../../components/Button';
import Dialog from '../../components/Dialog';
import Figure from '../../components/timing/Figure';
import TimeDigits from '../../components/timing/TimeDigits';
import { formatNumber } from '../../puzzles/text';
import { useAppStore } from '../../store/useAppStore';
import { RADII, SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { formatEntry, formatTime, getResultMs } from '../../times/results';
import { useBestTime } from './useBestTime';

const DIGIT_SIZE = 56;

function formatTurnRate({ turnCount, ms }) {
  return ms > 0 ? ((1000 * turnCount) / ms).toFixed(2) : '–';
}

function describeRecord(entry, previousBestMs) {
  if (previousBestMs === null)
    return { tone: 'success', icon: 'trophy', label: 'First race, new best' };
  const marginMs = previousBestMs - getResultMs(entry);
  if (marginMs <= 0)
    return { tone: 'neutral', label: `Your best is ${formatTime(previousBestMs)}` };
  return { tone: 'success', icon: 'trophy', label: `New best by ${formatTime(marginMs)}` };
}

/** The result of the race that was saved as the time entry `entry`. */
export default function ResultDialog({ puzzle, entry, onRaceAgain, onOpenStats, onClose }) {
  const { colors } = useTheme();
  const isHistoryLoaded = useAppStore((store) => store.isHistoryLoaded);
  const previousBestMs = useBestTime(puzzle.id, entry.id);
  return (
    <Dialog
      title={`${puzzle.name} solved`}
      closesOnBackdrop={false}
      onClose={onClose}
      actions={
        <>
          <Button label="Race again" onPress={onRaceAgain} />
          <Button variant="text" label="Open Stats" onPress={onOpenStats} />
        </>
      }
    >
      <View style={styles.time}>
        <TimeDigits text={formatEntry(entry)} size={DIGIT_SIZE} />
        {isHistoryLoaded && <Badge {...describeRecord(entry, previousBestMs)} />}
      </View>
      <View style={[styles.figures, { backgroundColor: colors.surfaceVariant }]}>
        <Figure label="Turns" value={formatNumber(entry.turnCount)} align="center" />
        <Figure label="Turns per second" value={formatTurnRate(entry)} align="center" />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  time: { alignItems: 'center', gap: 4 },
  figures: {
    flexDirection: 'row',
    justifyContent: 'space-evenly',
    paddingVertical: SPACING.gap,
    borderRadius: RADII.card,
  },
});
