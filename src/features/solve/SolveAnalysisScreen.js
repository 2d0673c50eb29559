import { useState } from 'react';
import AppText from '../../components/AppText';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import SegmentedControl from '../../components/SegmentedControl';
import SolveStatus from '../../components/solving/SolveStatus';
import TopBar from '../../components/TopBar';
import METHODS from '../../data/methods.json';
import { formatCount } from '../../puzzles/text';
import ComparisonTable from './analysis/ComparisonTable';
import StageRow from './analysis/StageRow';
import { useMethodSolutions } from './useMethodSolutions';

const COUNTING_RULE =
  'Any turn of one or two layers is one move, even a half turn. Turning the whole cube is not ' +
  'counted. Tap a number or a stage to watch it.';

/** Compares the methods on `params.state`. `params.solutions` holds any already computed, by method. */
export default function SolveAnalysisScreen({ navigation, route }) {
  const { state, solutions } = route.params;
  const results = useMethodSolutions(state, solutions);
  const [selectedMethod, setSelectedMethod] = useState('cfop');
  const selected = results.find(({ method }) => method === selectedMethod);
  const failedResults = results.filter(({ status }) => status === 'failed');
  const openPlayer = (solution, startIndex) =>
    navigation.navigate('Player', { solution, startIndex });

  return (
    <Screen scrollable header={<TopBar title="Solve analysis" subtitle="Moves per stage" />}>
      {failedResults.length > 0 && (
        <Notice
          tone="error"
          message={`The solver stopped on ${formatCount(failedResults.length, 'method')}.`}
          actionLabel="Try again"
          onAction={() => failedResults.forEach(({ retry }) => retry())}
        />
      )}
      <ComparisonTable results={results} onOpen={openPlayer} />
      <AppText variant="secondary">{COUNTING_RULE}</AppText>
      <SegmentedControl
        label="Method"
        options={results.map(({ method }) => ({
          value: method,
          label: METHODS[method].shortName ?? METHODS[method].name,
        }))}
        value={selectedMethod}
        onChange={setSelectedMethod}
      />
      <Section title={`${METHODS[selectedMethod].name}, stage by stage`}>
        {selected.solution ? (
          selected.solution.stages.map((stage, index) => (
            <StageRow
              key={index}
              solution={selected.solution}
              stage={stage}
              onPress={() => openPlayer(selected.solution, stage.start)}
            />
          ))
        ) : (
          <SolveStatus compact solving={selected} />
        )}
      </Section>
    </Screen>
  );
}
