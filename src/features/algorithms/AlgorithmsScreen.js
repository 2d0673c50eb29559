import { useState } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import ConfirmDialog from '../../components/ConfirmDialog';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import SegmentedControl from '../../components/SegmentedControl';
import TextField from '../../components/TextField';
import TopBar from '../../components/TopBar';
import { formatCaseTitle, listCases } from '../../puzzles/lastLayerCases';
import { useAppStore } from '../../store/useAppStore';
import { filterCases, searchCases, SETS } from './caseFilters';
import CaseList from './CaseList';
import FilterChips from './FilterChips';
import CaseCard from './library/CaseCard';
import NoCases from './library/NoCases';
import TwoLookGuide from './library/TwoLookGuide';

export default function AlgorithmsScreen({ navigation }) {
  const algMarks = useAppStore((store) => store.algMarks);
  const setCaseRecord = useAppStore((store) => store.setCaseRecord);
  const [set, setSet] = useState(SETS[0]);
  const [filterId, setFilterId] = useState('all');
  // `query` is null while the search field is closed.
  const [query, setQuery] = useState(null);
  const [expandedIds, setExpandedIds] = useState([]);
  const [caseToReset, setCaseToReset] = useState(null);
  const isSearching = query !== null;
  const cases = filterCases(isSearching ? searchCases(query) : listCases(set), filterId, algMarks);
  const showsGuide = filterId === 'twoLook' && !isSearching;

  function toggleCase(caseId) {
    setExpandedIds((ids) =>
      ids.includes(caseId) ? ids.filter((id) => id !== caseId) : [...ids, caseId],
    );
  }

  function showAllCases() {
    setQuery(null);
    setFilterId('all');
  }

  function resetTimes() {
    setCaseRecord(caseToReset.id, undefined);
    setCaseToReset(null);
  }

  const header = (
    <>
      <TopBar title="Algorithms">
        <IconButton
          icon="target"
          label="Case trainer"
          onPress={() => navigation.navigate('Trainer')}
        />
        <IconButton
          icon={isSearching ? 'close' : 'magnify'}
          label={isSearching ? 'Close search' : 'Search'}
          onPress={() => setQuery(isSearching ? null : '')}
        />
      </TopBar>
      {isSearching ? (
        <TextField
          autoFocus
          label="Search OLL and PLL"
          placeholder="Number, letter, name or group"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          value={query}
          onChangeText={setQuery}
        />
      ) : (
        <SegmentedControl
          label="Set"
          options={SETS.map((value) => ({ value, label: `${value} · ${listCases(value).length}` }))}
          value={set}
          onChange={setSet}
        />
      )}
      <FilterChips isSelected={(id) => id === filterId} onSelect={setFilterId} />
    </>
  );

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <Screen header={header}>
        {cases.length === 0 ? (
          <NoCases hasQuery={Boolean(query)} filterId={filterId} onShowAll={showAllCases} />
        ) : (
          <CaseList
            // A new key starts each result at the top of the list.
            key={`${set} ${filterId} ${query}`}
            data={cases}
            extraData={expandedIds}
            ListHeaderComponent={showsGuide ? <TwoLookGuide set={set} /> : null}
            keyExtractor={({ id }) => id}
            renderCard={(lastLayerCase) => (
              <CaseCard
                lastLayerCase={lastLayerCase}
                isExpanded={expandedIds.includes(lastLayerCase.id)}
                onToggle={() => toggleCase(lastLayerCase.id)}
                onResetTimes={() => setCaseToReset(lastLayerCase)}
              />
            )}
          />
        )}
        {caseToReset && (
          <ConfirmDialog
            title={`Reset ${formatCaseTitle(caseToReset)}?`}
            message="Its best time and recent mean from the trainer will be deleted."
            confirmLabel="Reset times"
            onConfirm={resetTimes}
            onCancel={() => setCaseToReset(null)}
          />
        )}
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
