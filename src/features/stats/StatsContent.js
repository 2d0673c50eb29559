import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import DialogWindow from '../../components/DialogWindow';
import Notice from '../../components/Notice';
import SegmentedControl from '../../components/SegmentedControl';
import { openSolution } from '../../components/solving/openSolution';
import { useSteps } from '../../components/timing/useSteps';
import { SPACING } from '../../theme/tokens';
import AverageDialog from './AverageDialog';
import AverageTable from './AverageTable';
import ChartCard from './ChartCard';
import Distribution from './Distribution';
import { EMPTY_TITLE } from './EmptyStats';
import PracticeCalendar from './PracticeCalendar';
import { computeAnalysis } from './statsData';
import SummaryGrid from './SummaryGrid';
import TimeDialog from './TimeDialog';
import TimeList from './TimeList';
import UpdatingIndicator from './UpdatingIndicator';
import { useTimeEntry } from './useTimeEntry';

const NO_ENTRIES = [];

/** Shows a result of `computeStatsData` that has solves, races or both. */
export default function StatsContent({
  initialTab = 'times',
  data: { statistics, races, bestRace, streak },
  isUpdating,
  today,
  onDelete,
  onOpenTimer,
}) {
  const navigation = useNavigation();
  const { solves, bestSolve } = statistics;
  const [chosenTab, setChosenTab] = useState(initialTab);
  const [openAverage, setOpenAverage] = useState(null);
  const [openEntryId, setOpenEntryId] = useState(null);

  const tabs = [
    solves.length > 0 && { value: 'times', label: 'Times', entries: solves },
    solves.length > 0 && { value: 'analysis', label: 'Analysis', entries: NO_ENTRIES },
    races.length > 0 && { value: 'races', label: 'Free play', entries: races },
  ].filter(Boolean);
  const tab = tabs.find(({ value }) => value === chosenTab) ?? tabs[0];
  const createAnalysisSteps = useCallback(() => computeAnalysis(statistics), [statistics]);
  const analysis = useSteps(tab.value === 'analysis' ? createAnalysisSteps : null);
  const averages = { ...analysis.result?.averages, ...statistics.averages };
  const average = openAverage && averages[openAverage.size]?.[openAverage.kind];
  const openEntry = useTimeEntry(openEntryId);
  const showEntry = ({ id }) => setOpenEntryId(id);

  function closeDialogs() {
    setOpenEntryId(null);
    setOpenAverage(null);
  }

  function deleteEntry(entry) {
    closeDialogs();
    onDelete(entry);
  }

  function showSolution(state) {
    closeDialogs();
    openSolution(navigation, state);
  }

  const header = (
    <View style={styles.header}>
      {solves.length > 0 ? (
        <>
          <SummaryGrid
            statistics={statistics}
            streak={streak}
            onOpenBest={() => showEntry(bestSolve)}
            onOpenAverage={setOpenAverage}
          />
          <ChartCard statistics={statistics} />
          <SegmentedControl label="Show" options={tabs} value={tab.value} onChange={setChosenTab} />
        </>
      ) : (
        <Notice message={EMPTY_TITLE} actionLabel="Open the timer" onAction={onOpenTimer} />
      )}
      {tab.value === 'analysis' && (
        <>
          <AverageTable averages={averages} onOpenAverage={setOpenAverage} />
          {analysis.result && <Distribution bins={analysis.result.bins} />}
          <PracticeCalendar solves={solves} today={today} />
        </>
      )}
      {tab.value === 'races' && (
        <AppText variant="secondary">
          Free-play races do not count towards your statistics or streak.
        </AppText>
      )}
    </View>
  );

  return (
    <>
      <TimeList
        entries={tab.entries}
        bestEntry={tab.value === 'races' ? bestRace : bestSolve}
        today={today}
        header={header}
        onOpen={showEntry}
      />
      {(isUpdating || analysis.isPending) && <UpdatingIndicator />}
      {(openEntry || average) && (
        <DialogWindow>
          {openEntry ? (
            <TimeDialog
              entry={openEntry}
              today={today}
              onDelete={deleteEntry}
              onShowSolution={showSolution}
              onClose={() => setOpenEntryId(null)}
            />
          ) : (
            <AverageDialog
              kind={openAverage.kind}
              average={average}
              onOpenEntry={showEntry}
              onClose={() => setOpenAverage(null)}
            />
          )}
        </DialogWindow>
      )}
    </>
  );
}

const styles = StyleSheet.create({ header: { gap: SPACING.smallGap, paddingBottom: 4 } });
