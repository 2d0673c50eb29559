import { useMemo } from 'react';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import TopBar from '../../components/TopBar';
import { getCase } from '../../puzzles/lastLayerCases';
import { useAppStore } from '../../store/useAppStore';
import CaseDiagram from './CaseDiagram';
import { findCases } from './caseFilters';
import TrainingSession from './trainer/TrainingSession';

export default function TrainerScreen({ navigation }) {
  const caseIds = useAppStore((store) => store.trainer.caseIds);
  const cases = useMemo(() => findCases(caseIds), [caseIds]);
  const openCaseSelection = () => navigation.navigate('TrainerCases');

  if (cases.length > 0) return <TrainingSession cases={cases} onChooseCases={openCaseSelection} />;
  return (
    <Screen header={<TopBar title="Case trainer" />}>
      <EmptyState
        picture={<CaseDiagram lastLayerCase={getCase('PLL-T')} size={140} />}
        title="Practise OLL and PLL"
        message="Choose some cases. You get a scramble for one at a time, and the slow ones come up more often."
        actions={<Button label="Choose cases" onPress={openCaseSelection} />}
      />
    </Screen>
  );
}
