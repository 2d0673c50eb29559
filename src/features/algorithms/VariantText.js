import AppText from '../../components/AppText';
import { findAlignmentTurn } from '../../puzzles/lastLayerCases';

/** A variant's moves, and its alignment turn if it starts at another angle than the diagram. */
export default function VariantText({ lastLayerCase, variantIndex }) {
  const [alignmentMove] = findAlignmentTurn(lastLayerCase, variantIndex);
  return (
    <>
      <AppText variant="notation">{lastLayerCase.variants[variantIndex]}</AppText>
      {alignmentMove && (
        <AppText variant="secondary">From the diagram, turn {alignmentMove} first</AppText>
      )}
    </>
  );
}
