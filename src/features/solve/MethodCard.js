import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import SolveStatus from '../../components/solving/SolveStatus';
import { useSolution } from '../../components/solving/useSolution';
import Touchable from '../../components/Touchable';
import METHODS from '../../data/methods.json';
import { getPuzzle } from '../../puzzles/catalog';
import { SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import StageBar from './StageBar';

/** Solves `state` with `method` and shows the move count. `onOpen` receives the Player's params. */
export default function MethodCard({ state, method, isRecommended, onOpen }) {
  const { colors } = useTheme();
  const solving = useSolution({ state, method });
  const { solution } = solving;
  const { name, summary } = METHODS[method];
  const moveCount = solution && getPuzzle(state.puzzleId).countMoves(solution.moves);
  const unit = moveCount === 1 ? 'move' : 'moves';

  return (
    <Card style={[styles.card, isRecommended && { borderColor: colors.primary, borderWidth: 2 }]}>
      <Touchable
        aria-label={solution ? `${name}, ${moveCount} ${unit}` : name}
        accessibilityHint={summary}
        style={styles.button}
        onPress={() => onOpen(solution ? { solution } : { state, method })}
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
            <AppText variant="statistic" color={solution ? 'text' : 'mutedText'}>
              {moveCount ?? '–'}
            </AppText>
            <AppText variant="secondary">{unit}</AppText>
          </View>
        </View>
        {solution && <StageBar solution={solution} />}
      </Touchable>
      {!solution && (
        <View style={styles.status}>
          <SolveStatus compact solving={solving} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  button: { gap: SPACING.smallGap, padding: SPACING.card },
  summaryRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.smallGap },
  description: { flex: 1, gap: 2 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.smallGap,
  },
  count: { alignItems: 'center' },
  status: { paddingHorizontal: SPACING.card, paddingBottom: SPACING.card },
});
