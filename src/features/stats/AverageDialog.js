import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Dialog from '../../components/Dialog';
import Touchable from '../../components/Touchable';
import { SPACING, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { getAverageName, getDroppedIndices } from '../../times/averages';
import { formatEntry, formatTime } from '../../times/results';
import { AVERAGE_KINDS } from './AverageRow';

/** The solves of one average, with the dropped ones in parentheses. */
export default function AverageDialog({ kind, average: { ms, entries }, onOpenEntry, onClose }) {
  const { colors } = useTheme();
  const droppedIndices = getDroppedIndices(entries);
  const name = `${AVERAGE_KINDS[kind]} ${getAverageName(entries.length)}`;
  return (
    <Dialog title={`${name}: ${formatTime(ms)}`} onClose={onClose}>
      {droppedIndices.length > 0 && (
        <AppText variant="secondary">Times in parentheses do not count.</AppText>
      )}
      <View>
        {entries.map((entry, index) => {
          const isDropped = droppedIndices.includes(index);
          return (
            <Touchable
              key={entry.id}
              style={[styles.row, { borderColor: colors.border }]}
              onPress={() => onOpenEntry(entry)}
            >
              <AppText variant="secondary" style={styles.position}>
                {index + 1}
              </AppText>
              <AppText
                variant="strong"
                color={isDropped ? 'mutedText' : 'text'}
                style={styles.time}
              >
                {isDropped ? `(${formatEntry(entry)})` : formatEntry(entry)}
              </AppText>
              <AppText
                variant="notation"
                color="mutedText"
                numberOfLines={1}
                style={styles.scramble}
              >
                {entry.scramble}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.smallGap,
    borderTopWidth: 1,
  },
  position: { minWidth: 24 },
  time: { minWidth: '32%', fontVariant: ['tabular-nums'] },
  scramble: { flex: 1, fontSize: 14 },
});
