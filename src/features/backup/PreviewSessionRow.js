import { StyleSheet, View } from 'react-native';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import PuzzleIcon from '../../components/PuzzleIcon';
import { listPuzzles } from '../../puzzles/catalog';
import { formatCount, formatNumber } from '../../puzzles/text';
import { SPACING } from '../../theme/tokens';
import { needsPuzzle } from './importPlan';

const ICON_SIZE = 36;

function describeSession(session) {
  const { puzzleId, solveCount, newCount, isExcluded } = session;
  if (isExcluded) return `Left out · ${formatCount(solveCount, 'solve')}`;
  const puzzleName = listPuzzles().find(({ id }) => id === puzzleId)?.name;
  return [
    needsPuzzle(session) ? 'Which puzzle?' : puzzleName,
    formatCount(solveCount, 'solve'),
    newCount < solveCount && `${formatNumber(newCount)} new`,
  ]
    .filter(Boolean)
    .join(' · ');
}

export default function PreviewSessionRow({ session, onPress }) {
  const { name, puzzleId, isExcluded } = session;
  const color = needsPuzzle(session) ? 'warning' : 'mutedText';
  return (
    <View style={styles.row}>
      <View aria-hidden style={styles.icon}>
        {puzzleId && !isExcluded ? (
          <PuzzleIcon puzzleId={puzzleId} size={ICON_SIZE} />
        ) : (
          <Icon name={isExcluded ? 'cancel' : 'help-circle-outline'} size={28} color={color} />
        )}
      </View>
      <View style={styles.content}>
        <ListRow label={name} description={describeSession(session)} onPress={onPress} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  icon: { width: ICON_SIZE, alignItems: 'center' },
  content: { flex: 1 },
});
