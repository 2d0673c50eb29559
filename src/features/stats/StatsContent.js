import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import DialogWindow from '../../components/DialogWindow';
import Notice from '../../components/Notice';
import SegmentedControl from '../../components/SegmentedControl';
import { openSolution } from '../../components/solving/openSolution';
import { SPACING } from '../../theme/tokens';
import { findLowestIndex } from '../../times/averages';
import { getResultMs } from '../../times/results';
import { computeStatistics } from '../../times/statistics';
import AverageDialog from './AverageDialog';
import AverageTable from './AverageTable';
import ChartCard from './ChartCard';
import Distribution from './Distribution';
import { EMPTY_TITLE } from './EmptyStats';
import PracticeCalendar from './PracticeCalendar';
import SummaryGrid from './SummaryGrid';
import TimeDialog from './TimeDialog';
import TimeList from './TimeList';

const NO_ENTRIES = [];

/** The statistics of `solves` and the lists of them and of `races`. One of the two has entries. */
export default function StatsContent({
  initialTab = 'times',
  solves,
  races,
  streak,
  today,
  onDelete,
  onOpenTimer,
}) {
  const navigation = useNavigation();
  const statistics = useMemo(() => computeStatistics(solves), [solves]);
  const [chosenTab, setChosenTab] = useState(initialTab);
  const [openAverage, setOpenAverage] = useState(null);
  const [openEntryId, setOpenEntryId] = useState(null);

  const tabs = [
    solves.length > 0 && { value: 'times', label: 'Times', entries: solves },
    solves.length > 0 && { value: 'analysis', label: 'Analysis', entries: NO_ENTRIES },
    races.length > 0 && { value: 'races', label: 'Free play', entries: races },
  ].filter(Boolean);
  const tab = tabs.find(({ value }) => value === chosenTab) ?? tabs[0];
  const bestSolve = solves[statistics.bestIndex];
  const isOpenEntry = ({ id }) => id === openEntryId;
  const openEntry = openEntryId && (races.find(isOpenEntry) ?? solves.findLast(isOpenEntry));
  const average = openAverage && statistics.getAverages(openAverage.size)[openAverage.kind];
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
          <AverageTable statistics={statistics} onOpenAverage={setOpenAverage} />
          <Distribution results={statistics.results} />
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
        bestEntry={
          tab.value === 'races' ? races[findLowestIndex(races.map(getResultMs))] : bestSolve
        }
        today={today}
        header={header}
        onOpen={showEntry}
      />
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
              entries={solves.slice(average.startIndex, average.startIndex + openAverage.size)}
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
