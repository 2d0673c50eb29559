import { useState } from 'react';
import Button from '../../components/Button';
import Screen from '../../components/Screen';
import SegmentedControl from '../../components/SegmentedControl';
import TopBar from '../../components/TopBar';
import { listCases } from '../../puzzles/lastLayerCases';
import { formatCount } from '../../puzzles/text';
import { useAppStore } from '../../store/useAppStore';
import { filterCases, findCases, groupCases, listCaseIds, SETS } from './caseFilters';
import CaseList from './CaseList';
import FilterChips from './FilterChips';
import GroupCard from './trainer/GroupCard';

export default function TrainerCasesScreen({ navigation }) {
  const caseIds = useAppStore((store) => store.trainer.caseIds);
  const algMarks = useAppStore((store) => store.algMarks);
  const selectTrainerCases = useAppStore((store) => store.selectTrainerCases);
  const selectedCases = findCases(caseIds);
  const [set, setSet] = useState(selectedCases[0]?.set ?? SETS[0]);

  const listSelectedCases = (setName) => selectedCases.filter((item) => item.set === setName);
  const listFilteredCases = (filterId) => filterCases(listCases(set), filterId, algMarks);

  function toggleCases(cases) {
    const otherCases = selectedCases.filter((item) => !cases.includes(item));
    const areAllSelected = cases.every((item) => selectedCases.includes(item));
    selectTrainerCases(listCaseIds(areAllSelected ? otherCases : [...otherCases, ...cases]));
  }

  /** Replaces the selection within the visible set. */
  function selectFilter(filterId) {
    const otherCases = selectedCases.filter((item) => item.set !== set);
    selectTrainerCases(listCaseIds([...otherCases, ...listFilteredCases(filterId)]));
  }

  function isFilterSelected(filterId) {
    const filteredIds = listCaseIds(listFilteredCases(filterId));
    const selectedIds = listCaseIds(listSelectedCases(set));
    return filteredIds.length > 0 && filteredIds.join() === selectedIds.join();
  }

  const hasSelection = selectedCases.length > 0;
  const setOptions = SETS.map((value) => ({
    value,
    label: `${value} · ${listSelectedCases(value).length} of ${listCases(value).length}`,
  }));
  const header = (
    <>
      <TopBar title="Choose cases">
        <Button
          compact
          variant="text"
          label="Clear"
          disabled={!hasSelection}
          onPress={() => selectTrainerCases([])}
        />
      </TopBar>
      <SegmentedControl label="Set" options={setOptions} value={set} onChange={setSet} />
      <FilterChips
        isSelected={isFilterSelected}
        isDisabled={(filterId) => listFilteredCases(filterId).length === 0}
        onSelect={selectFilter}
      />
    </>
  );
  const footer = (
    <Button
      label={hasSelection ? `Train ${formatCount(selectedCases.length, 'case')}` : 'No case chosen'}
      disabled={!hasSelection}
      onPress={() => navigation.goBack()}
    />
  );

  return (
    <Screen header={header} footer={footer}>
      <CaseList
        key={set}
        data={groupCases(listCases(set))}
        extraData={caseIds}
        keyExtractor={({ name }) => name}
        renderCard={(group) => (
          <GroupCard group={group} selectedIds={caseIds} onToggle={toggleCases} />
        )}
      />
    </Screen>
  );
}
