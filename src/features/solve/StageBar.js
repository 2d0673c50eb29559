import { StyleSheet, View } from 'react-native';
import { RADII, STAGE_COLORS } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

// Every bar has one scale, on which a typical beginner's solution fills the width.
const FULL_WIDTH_MOVE_COUNT = 110;

/** Returns `{ group, length }` for each run of consecutive stages in one group that has moves. */
function listSegments(stages) {
  const segments = [];
  for (const { group, start, end } of stages.filter((stage) => stage.end > stage.start)) {
    const previous = segments.at(-1);
    if (previous && previous.group === group) previous.length += end - start;
    else segments.push({ group, length: end - start });
  }
  return segments;
}

/** A solution's stage groups as coloured segments. */
export default function StageBar({ solution }) {
  const { colors } = useTheme();
  const widthPercent = Math.min(100, (100 * solution.moves.length) / FULL_WIDTH_MOVE_COUNT);
  return (
    <View style={[styles.bar, { width: `${widthPercent}%` }]}>
      {listSegments(solution.stages).map(({ group, length }, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            { flex: length, backgroundColor: STAGE_COLORS[group] ?? colors.primary },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2 },
  segment: { height: 8, borderRadius: RADII.pill },
});
