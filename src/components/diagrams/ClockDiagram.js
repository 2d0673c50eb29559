import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/tokens';
import ClockSide from './ClockSide';

/** The side of a Clock that faces the user, and to its right the other side. */
export default function ClockDiagram({ state, width, height, markedIndices }) {
  const size = Math.min(height, (width - SPACING.smallGap) / 2);
  return (
    <View testID="clock-diagram" style={[styles.diagram, { width, height }]}>
      {[0, 1].map((sideIndex) => (
        <ClockSide
          key={sideIndex}
          dials={state.dials}
          sideIndex={sideIndex}
          size={size}
          markedIndices={markedIndices}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  diagram: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.smallGap,
  },
});
