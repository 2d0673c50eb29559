import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Section from '../../components/Section';
import { AVERAGE_SIZES } from '../../times/statistics';
import AverageRow, { AVERAGE_KINDS } from './AverageRow';

/** The current and best average of each size. `onOpenAverage` receives `{ size, kind }`. */
export default function AverageTable({ averages, onOpenAverage }) {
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
          <AverageRow
            key={size}
            averages={averages[size]}
            size={size}
            onOpenAverage={onOpenAverage}
          />
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  column: { flex: 1 },
});
