import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import { formatCount } from '../../puzzles/text';
import { SPACING, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { formatEntry } from '../../times/results';
import { COLUMN_COUNT } from './timeRows';

const MARK_SIZE = 15;

/** One row of the time list. `onOpen` receives an entry. */
export default function TimeRow({ entries, bestEntry, onOpen }) {
  function renderEntry(entry) {
    const isDnf = entry.penalty === 'dnf';
    const isBest = entry === bestEntry && !isDnf;
    const turns = entry.turnCount !== undefined && formatCount(entry.turnCount, 'turn');
    const descriptions = [formatEntry(entry), turns, isBest && 'best', entry.note && 'has a note'];
    return (
      <Card
        aria-label={descriptions.filter(Boolean).join(', ')}
        style={styles.card}
        onPress={() => onOpen(entry)}
      >
        <AppText
          adjustsFontSizeToFit
          variant="strong"
          numberOfLines={1}
          color={(isDnf && 'error') || (isBest && 'success') || 'text'}
          style={styles.time}
        >
          {formatEntry(entry)}
        </AppText>
        {turns && <AppText variant="secondary">{turns}</AppText>}
        <View style={styles.marks}>
          {isBest && <Icon name="trophy" size={MARK_SIZE} color="success" />}
          {entry.note ? <Icon name="note-text" size={MARK_SIZE} color="mutedText" /> : null}
        </View>
      </Card>
    );
  }

  return (
    <View style={styles.row}>
      {Array.from({ length: COLUMN_COUNT }, (_, index) => (
        <View key={index} style={styles.cell}>
          {entries[index] && renderEntry(entries[index])}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.smallGap, paddingBottom: SPACING.smallGap },
  cell: { flex: 1 },
  card: {
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 4,
  },
  // On the card's edge, the marks leave its whole width to a long time.
  marks: { position: 'absolute', top: -7, right: 0, flexDirection: 'row' },
  time: { maxWidth: '100%', fontVariant: ['tabular-nums'] },
});
