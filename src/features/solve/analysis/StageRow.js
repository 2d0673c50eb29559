import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import { getPuzzle } from '../../../puzzles/catalog';
import { formatColorText } from '../../../puzzles/palette';
import { formatMoveCount } from '../../../puzzles/text';
import { RADII, SPACING, STAGE_COLORS, TOUCH_TARGET_SIZE } from '../../../theme/tokens';
import { usePalette } from '../../../theme/usePalette';
import { useTheme } from '../../../theme/useTheme';
import { countSolutionMoves } from '../stageGroups';

/** One stage of `solution`: its name, goal, moves and count. */
export default function StageRow({ solution, stage, onPress }) {
  const { colors } = useTheme();
  const palette = usePalette(getPuzzle(solution.puzzleId));
  const { name, detail, group, start, end, skipped } = stage;
  const moveCount = countSolutionMoves(solution, stage);

  return (
    <Touchable
      aria-label={`${name}, ${skipped ? 'skipped' : formatMoveCount(moveCount)}`}
      style={styles.row}
      onPress={onPress}
    >
      <View style={[styles.marker, { backgroundColor: STAGE_COLORS[group] ?? colors.primary }]} />
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <AppText variant="strong">{name}</AppText>
          {detail && <AppText variant="secondary">{formatColorText(detail, palette)}</AppText>}
        </View>
        {!skipped && (
          <AppText variant="notation">{solution.moves.slice(start, end).join(' ')}</AppText>
        )}
      </View>
      {skipped ? <Badge label="Skipped" /> : <AppText variant="strong">{moveCount}</AppText>}
      <Icon name="chevron-right" size={20} color="mutedText" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.smallGap,
    paddingVertical: 4,
  },
  marker: { width: 4, alignSelf: 'stretch', borderRadius: RADII.pill },
  texts: { flex: 1 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
});
