import { StyleSheet, View } from 'react-native';
import Card from '../../components/Card';
import Figure from '../../components/timing/Figure';
import ScrambleDiagram from '../../components/timing/ScrambleDiagram';
import Touchable from '../../components/Touchable';
import { formatNumber } from '../../puzzles/text';
import { SPACING } from '../../theme/tokens';
import { formatTime } from '../../times/results';

/** The session's figures around the scramble's picture. `summary` is null while it loads. */
export default function SummaryCard({ summary, puzzle, state, isCompact, onPressPicture }) {
  const variant = isCompact ? 'strong' : 'title';
  const formatFigure = (name, formatValue) => (summary ? formatValue(summary[name]) : '…');
  return (
    <Card style={[styles.card, isCompact && styles.compactCard]}>
      <View style={styles.figures}>
        <Figure variant={variant} label="ao5" value={formatFigure('ao5Ms', formatTime)} />
        <Figure variant={variant} label="ao12" value={formatFigure('ao12Ms', formatTime)} />
      </View>
      <Touchable
        aria-label="Enlarge the scramble"
        disabled={!state}
        style={styles.picture}
        onPress={onPressPicture}
      >
        <ScrambleDiagram puzzle={puzzle} state={state} height={isCompact ? 76 : 112} />
      </Touchable>
      <View style={styles.figures}>
        <Figure
          variant={variant}
          align="right"
          label="Best"
          value={formatFigure('bestMs', formatTime)}
        />
        <Figure
          variant={variant}
          align="right"
          label="Solves"
          value={formatFigure('count', formatNumber)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: SPACING.smallGap, paddingVertical: SPACING.gap },
  compactCard: { paddingVertical: 6 },
  figures: { minWidth: 64, justifyContent: 'space-evenly' },
  picture: { flex: 1, justifyContent: 'center' },
});
