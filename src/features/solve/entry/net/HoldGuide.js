import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { usePalette } from '../../../../theme/usePalette';
import StepGuide from '../StepGuide';
import { describeTurn } from './describeTurn';

function getPaintingHint({ hasHeights, hasTilts }) {
  if (hasTilts) return 'Colour gears by their middle tooth';
  return `Pick a ${hasHeights ? 'height' : 'colour'}, then tap or drag`;
}

/** Says how to hold the puzzle for `faceCode`, and how to get there from the face shown before. */
export default function HoldGuide({ puzzle, state, faceCode }) {
  const palette = usePalette(puzzle);
  const [turn, setTurn] = useState({ fromCode: null, toCode: faceCode });
  if (turn.toCode !== faceCode) setTurn({ fromCode: turn.toCode, toCode: faceCode });

  const hint = turn.fromCode
    ? describeTurn(puzzle.geometry, turn.fromCode, turn.toCode)
    : getPaintingHint(puzzle);
  return (
    <StepGuide
      hold={puzzle.describeHold(state, palette, faceCode)}
      hint={hint}
      style={styles.guide}
    />
  );
}

const styles = StyleSheet.create({ guide: { flex: 1 } });
