import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../../components/AppText';
import { usePalette } from '../../../../theme/usePalette';
import { useIsCompact } from '../useIsCompact';
import { describeTurn } from './describeTurn';

function getPaintingHint({ hasHeights, hasTilts }) {
  if (hasTilts) return 'Colour gears by their middle tooth';
  return `Pick a ${hasHeights ? 'height' : 'colour'}, then tap or drag`;
}

/** Says how to hold the puzzle for `faceCode`, and how to get there from the face shown before. */
export default function HoldGuide({ puzzle, state, faceCode }) {
  const palette = usePalette(puzzle);
  const isCompact = useIsCompact();
  const [turn, setTurn] = useState({ fromCode: null, toCode: faceCode });
  if (turn.toCode !== faceCode) setTurn({ fromCode: turn.toCode, toCode: faceCode });

  return (
    <View accessible aria-live="polite" style={styles.guide}>
      <AppText variant={isCompact ? 'caption' : 'strong'}>
        {puzzle.describeHold(state, palette, faceCode)}
      </AppText>
      <AppText variant="secondary">
        {turn.fromCode
          ? describeTurn(puzzle.geometry, turn.fromCode, turn.toCode)
          : getPaintingHint(puzzle)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  // Three lines are reserved, so that the face below keeps its size when the text changes.
  guide: { flex: 1, minHeight: 54, justifyContent: 'center' },
});
