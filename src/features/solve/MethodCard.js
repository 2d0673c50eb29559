import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import IconButton from '../../components/IconButton';
import ProgressBar from '../../components/ProgressBar';
import SolveStatus from '../../components/solving/SolveStatus';
import Touchable from '../../components/Touchable';
import METHODS from '../../data/methods.json';
import { formatMoveCount } from '../../puzzles/text';
import { SPACING, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import StageBar, { STAGE_BAR_HEIGHT } from './StageBar';
import { countSolutionMoves } from './stageGroups';

/**
 * Shows one result of `useMethodSolutions`, above its options in `children`. Cancel and the progress
 * bar occupy the positions of the count and the stage bar, so an arriving result moves nothing.
 */
export default function MethodCard({ solving, isRecommended, onPress, children }) {
  const { colors } = useTheme();
  const { method, solution, status, progress, cancel } = solving;
  const { name, summary } = METHODS[method];
  const moveCount = solution && countSolutionMoves(solution);
  const isSolving = status === 'solving';

  return (
    <Card style={[styles.card, isRecommended && { borderColor: colors.primary, borderWidth: 2 }]}>
      <Touchable
        aria-label={solution ? `${name}, ${formatMoveCount(moveCount)}` : name}
        aria-busy={isSolving}
        accessibilityHint={summary}
        style={styles.button}
        onPress={onPress}
      >
        <View style={styles.summaryRow}>
          <View style={styles.description}>
            <View style={styles.titleRow}>
              <AppText variant="title">{name}</AppText>
              {isRecommended && <Badge label="Recommended" />}
            </View>
            <AppText variant="secondary">{summary}</AppText>
          </View>
          <View style={styles.count}>
            {solution && (
              <>
                <AppText variant="statistic" style={styles.countText}>
                  {moveCount}
                </AppText>
                <AppText variant="secondary">{moveCount === 1 ? 'move' : 'moves'}</AppText>
              </>
            )}
          </View>
        </View>
        {solution && <StageBar solution={solution} />}
        {isSolving && <ProgressBar label={name} fraction={progress} style={styles.progress} />}
      </Touchable>
      {isSolving && (
        <IconButton
          plain
          icon="close"
          label="Cancel"
          color="mutedText"
          accessibilityHint={`Stops ${name}`}
          style={styles.cancel}
          onPress={cancel}
        />
      )}
      {!solution && !isSolving && (
        <View style={styles.status}>
          <SolveStatus compact solving={solving} />
        </View>
      )}
      {children && <View style={styles.options}>{children}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  button: { gap: SPACING.smallGap, paddingHorizontal: SPACING.card, paddingVertical: SPACING.gap },
  summaryRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.smallGap },
  description: { flex: 1, gap: 2 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.smallGap,
  },
  count: { minWidth: TOUCH_TARGET_SIZE, minHeight: 48, alignItems: 'center' },
  countText: { lineHeight: 30 },
  progress: { height: STAGE_BAR_HEIGHT },
  cancel: { position: 'absolute', top: SPACING.gap, right: SPACING.card },
  status: { paddingHorizontal: SPACING.card, paddingBottom: SPACING.gap },
  options: { paddingHorizontal: SPACING.card, marginTop: -4 },
});
