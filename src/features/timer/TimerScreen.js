import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import AppText from '../../components/AppText';
import IconButton from '../../components/IconButton';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import HoldSurface, { PHASE_COLORS } from '../../components/timing/HoldSurface';
import NoteDialog from '../../components/timing/NoteDialog';
import TimeDigits from '../../components/timing/TimeDigits';
import { useHoldTimer } from '../../components/timing/useHoldTimer';
import { useUndoableDelete } from '../../components/timing/useUndoableDelete';
import TopBar from '../../components/TopBar';
import { useLayoutSize } from '../../components/useLayoutSize';
import { useSafeHeight } from '../../components/useSafeHeight';
import { getPuzzle } from '../../puzzles/catalog';
import { DEFAULT_SESSION_NAME } from '../../store/times/sessions';
import { useAppStore } from '../../store/useAppStore';
import { SPACING, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { formatEntry, formatTime } from '../../times/results';
import ManualEntryDialog, { TOO_LONG_MESSAGE } from './ManualEntryDialog';
import RecordBadge from './RecordBadge';
import ScrambleDialog from './ScrambleDialog';
import ScrambleText from './ScrambleText';
import SessionDialog from './SessionDialog';
import SolveActions from './SolveActions';
import SummaryCard from './SummaryCard';
import { useScramble } from './useScramble';
import { useTimerSession } from './useTimerSession';

const COMPACT_BELOW_HEIGHT = 700;
// The scramble gets the height that the result and its controls leave.
const REGULAR_LAYOUT = { digitSize: 96, resultHeight: 250 };
const COMPACT_LAYOUT = { digitSize: 64, resultHeight: 150 };

export default function TimerScreen({ navigation, route }) {
  const windowSize = useWindowDimensions();
  const storedPuzzleId = useAppStore((store) => store.timer.puzzleId);
  const hasInspection = useAppStore((store) => store.settings.useInspection);
  const selectTimerPuzzle = useAppStore((store) => store.selectTimerPuzzle);
  const updateTime = useAppStore((store) => store.updateTime);
  const puzzle = getPuzzle(route.params?.puzzleId ?? storedPuzzleId);
  const scramble = useScramble(puzzle);
  const { session, summary, latestEntry, recordSolve, clearLatestEntry } = useTimerSession(
    puzzle.id,
  );
  const { deleteEntry, dismissUndo, undoNotice } = useUndoableDelete();
  const [dialogName, setDialogName] = useState(null);
  const [wasTooLong, setWasTooLong] = useState(false);
  const [areaSize, handleLayout] = useLayoutSize(windowSize);
  const isScramblePending = !scramble.moves && !scramble.hasFailed;
  const timer = useHoldTimer({
    disabled: isScramblePending,
    hasInspection,
    onStop: saveSolve,
    onTooLong() {
      clearLatestEntry();
      setWasTooLong(true);
    },
  });

  const isCompact = useSafeHeight() < COMPACT_BELOW_HEIGHT;
  const { digitSize, resultHeight } = isCompact ? COMPACT_LAYOUT : REGULAR_LAYOUT;
  const closeDialog = () => setDialogName(null);
  const notice = wasTooLong
    ? { tone: 'error', message: TOO_LONG_MESSAGE, onDismiss: () => setWasTooLong(false) }
    : undoNotice;
  const hasRecord = summary && summary.puzzleRecords.length + summary.sessionRecords.length > 0;
  const hint = !isScramblePending && (
    <AppText variant="secondary">
      {hasInspection ? 'Tap to start inspection' : 'Hold until green, then let go'}
    </AppText>
  );

  function saveSolve({ ms, penalty }) {
    recordSolve({ ms, penalty, scramble: scramble.moves?.join(' ') ?? '' });
    selectTimerPuzzle(puzzle.id);
    scramble.advance();
    dismissUndo();
    setWasTooLong(false);
  }

  function selectPuzzle(puzzleId) {
    selectTimerPuzzle(puzzleId);
    navigation.setParams({ puzzleId });
    dismissUndo();
    closeDialog();
  }

  const header = (
    <TopBar
      title={puzzle.name}
      subtitle={session?.name ?? DEFAULT_SESSION_NAME}
      onPressTitle={() => setDialogName('session')}
    >
      <IconButton icon="refresh" label="New scramble" onPress={scramble.advance} />
      <IconButton
        icon="chart-line"
        label="Stats"
        onPress={() => navigation.navigate('Stats', { puzzleId: puzzle.id }, { pop: true })}
      />
    </TopBar>
  );
  const footer = (
    <SummaryCard
      summary={summary}
      puzzle={puzzle}
      state={scramble.state}
      isCompact={isCompact}
      onPressPicture={() => setDialogName('scramble')}
    />
  );

  return (
    <>
      <HoldSurface timer={timer}>
        <Screen header={header} footer={footer} contentStyle={!isCompact && styles.regularContent}>
          <View style={styles.area} onLayout={handleLayout}>
            <ScrambleText
              scramble={scramble}
              width={areaSize.width}
              height={areaSize.height - resultHeight}
            />
            <View style={[styles.result, !isCompact && styles.regularResult]}>
              <View style={styles.status}>
                {hasRecord ? <RecordBadge {...summary} /> : isCompact && hint}
              </View>
              <TimeDigits
                text={latestEntry ? formatEntry(latestEntry) : formatTime(0)}
                size={digitSize}
                color={PHASE_COLORS[timer.phase]}
              />
              <View style={styles.actions}>
                {notice ? (
                  <Notice {...notice} />
                ) : (
                  <SolveActions
                    entry={latestEntry}
                    onPenaltyChange={(penalty) => updateTime(latestEntry.id, { penalty })}
                    onEditNote={() => setDialogName('note')}
                    onDelete={() => deleteEntry(latestEntry)}
                    onEnterTime={() => setDialogName('manualEntry')}
                  />
                )}
              </View>
              {!isCompact && <View style={styles.status}>{hint}</View>}
            </View>
          </View>
        </Screen>
      </HoldSurface>

      {dialogName === 'session' && (
        <SessionDialog
          puzzleId={puzzle.id}
          sessionId={session?.id}
          onSelectPuzzle={selectPuzzle}
          onClose={closeDialog}
        />
      )}
      {dialogName === 'manualEntry' && (
        <ManualEntryDialog onSave={(ms) => saveSolve({ ms })} onClose={closeDialog} />
      )}
      {dialogName === 'note' && <NoteDialog entry={latestEntry} onClose={closeDialog} />}
      {dialogName === 'scramble' && (
        <ScrambleDialog puzzle={puzzle} scramble={scramble} onClose={closeDialog} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  regularContent: { paddingTop: SPACING.gap },
  area: { flex: 1 },
  result: { flex: 1, justifyContent: 'center' },
  regularResult: { gap: SPACING.smallGap },
  status: { minHeight: 26, alignItems: 'center', justifyContent: 'center' },
  actions: { minHeight: TOUCH_TARGET_SIZE },
});
