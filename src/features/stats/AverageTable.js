import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Section from '../../components/Section';
import Touchable from '../../components/Touchable';
import { TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { getAverageName } from '../../times/averages';
import { formatTime } from '../../times/results';
import { AVERAGE_SIZES } from '../../times/statistics';

export const AVERAGE_KINDS = { current: 'Current', best: 'Best' };

/** The current and best average of each size. `onOpenAverage` receives `{ size, kind }`. */
export default function AverageTable({ statistics, onOpenAverage }) {
  const { colors } = useTheme();

  function renderCell(size, kind) {
    const average = statistics.getAverages(size)[kind];
    const text = formatTime(average?.ms ?? null);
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
    <Section title="Averages">
      <View style={styles.row}>
        <View style={styles.column} />
        {Object.values(AVERAGE_KINDS).map((label) => (
          <AppText key={label} variant="label" align="right" style={styles.column}>
            {label}
          </AppText>
        ))}
      </View>
      <View>
        {AVERAGE_SIZES.map((size) => (
          <View key={size} style={[styles.row, styles.ruled, { borderColor: colors.border }]}>
            <AppText style={styles.column}>{getAverageName(size)}</AppText>
            {Object.keys(AVERAGE_KINDS).map((kind) => renderCell(size, kind))}
          </View>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  ruled: { borderTopWidth: 1 },
  column: { flex: 1 },
  cell: { flex: 1, minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  time: { fontVariant: ['tabular-nums'] },
});
