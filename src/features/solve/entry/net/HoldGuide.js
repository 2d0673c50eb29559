import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useIsCompact } from '../../../../components/useIsCompact';
import { usePalette } from '../../../../theme/usePalette';
import StepGuide from '../StepGuide';
import { describeTurn } from './describeTurn';

function getPaintingHint({ hasHeights, hasTilts }, isCompact) {
  if (hasTilts) return 'Colour gears by their middle tooth';
  if (isCompact && !hasHeights) return 'Tap or drag to colour';
  return `Pick a ${hasHeights ? 'height' : 'colour'}, then tap or drag`;
}

/** Says how to hold the puzzle for `faceCode`, and how to get there from the face shown before. */
export default function HoldGuide({ puzzle, state, faceCode }) {
  const palette = usePalette(puzzle);
  const isCompact = useIsCompact();
  const [turn, setTurn] = useState({ fromCode: null, toCode: faceCode });
  if (turn.toCode !== faceCode) setTurn({ fromCode: turn.toCode, toCode: faceCode });

  const hint = turn.fromCode
    ? describeTurn(puzzle.geometry, turn.fromCode, turn.toCode)
    : getPaintingHint(puzzle, isCompact);
  return (
    <StepGuide
      hold={puzzle.describeHold(state, palette, faceCode)}
      hint={hint}
      style={styles.guide}
    />
  );
}

const styles = StyleSheet.create({ guide: { flex: 1 } });
