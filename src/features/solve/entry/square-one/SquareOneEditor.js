import { useIsCompact } from '../../../../components/useIsCompact';
import StepButtons from '../StepButtons';
import LayerStep from './LayerStep';
import MiddleStep from './MiddleStep';
import SquareOneOverview from './SquareOneOverview';
import { STEPS } from './steps';

/** Enters the pieces one layer at a time. editors.js describes the props. */
export default function SquareOneEditor({ faceIndex, solveButton, onSelectFace, ...stepProps }) {
  const { puzzle, state, markedIndices } = stepProps;
  const isCompact = useIsCompact();
  const step = STEPS[faceIndex];
  const Step = step.layerName === 'middle' ? MiddleStep : LayerStep;

  return (
    <>
      {!isCompact && (
        <SquareOneOverview
          puzzle={puzzle}
          state={state}
          view={step.view}
          markedIndices={markedIndices}
        />
      )}
      <Step key={step.name} step={step} {...stepProps} />
      <StepButtons
        stepIndex={faceIndex}
        stepCount={STEPS.length}
        previousLabel="Previous layer"
        nextLabel="Next layer"
        onSelectStep={onSelectFace}
      >
        {solveButton}
      </StepButtons>
    </>
  );
}
