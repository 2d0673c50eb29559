import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Touchable from '../../components/Touchable';
import { TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { getAverageName } from '../../times/averages';
import { formatTime } from '../../times/results';

export const AVERAGE_KINDS = { current: 'Current', best: 'Best' };

/** The current and best average of `size`. `averages` is undefined while it is computed. */
export default function AverageRow({ averages, size, onOpenAverage }) {
  const { colors } = useTheme();

  function renderCell(kind) {
    const average = averages?.[kind];
    const text = averages ? formatTime(average?.ms ?? null) : '…';
    return (
      <Touchable
        key={kind}
        aria-label={`${AVERAGE_KINDS[kind]} ${getAverageName(size)}: ${text}`}
        disabled={!average}
        style={styles.cell}
        onPress={() => onOpenAverage({ size, kind })}
      >
        <AppText
          variant="strong"
          color={average ? 'primary' : 'text'}
          align="right"
          style={styles.time}
        >
          {text}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View style={[styles.row, { borderColor: colors.border }]}>
      <AppText style={styles.column}>{getAverageName(size)}</AppText>
      {Object.keys(AVERAGE_KINDS).map(renderCell)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', borderTopWidth: 1 },
  column: { flex: 1 },
  cell: { flex: 1, minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  time: { fontVariant: ['tabular-nums'] },
});
