import { StyleSheet, View } from 'react-native';
import { RADII, STAGE_COLORS } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { countSolutionMoves, GROUP_NAMES, summarizeGroup } from './stageGroups';

export const STAGE_BAR_HEIGHT = 8;
// Every bar has one scale, on which a typical beginner's solution fills the width.
const FULL_WIDTH_MOVE_COUNT = 110;

/** A solution's stage groups as coloured segments, or one segment if it has no groups. */
export default function StageBar({ solution }) {
  const { colors } = useTheme();
  const totalCount = countSolutionMoves(solution);
  const groupSegments = Object.keys(GROUP_NAMES)
    .map((group) => ({ color: STAGE_COLORS[group], ...summarizeGroup(solution, group) }))
    .filter(({ moveCount }) => moveCount > 0);
  const segments =
    groupSegments.length > 0 ? groupSegments : [{ color: colors.primary, moveCount: totalCount }];
  const widthPercent = Math.min(100, (100 * totalCount) / FULL_WIDTH_MOVE_COUNT);

  return (
    <View style={[styles.bar, { width: `${widthPercent}%` }]}>
      {segments.map(({ color, moveCount }) => (
        <View key={color} style={[styles.segment, { flex: moveCount, backgroundColor: color }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: STAGE_BAR_HEIGHT, flexDirection: 'row', gap: 2 },
  segment: { borderRadius: RADII.pill },
});
