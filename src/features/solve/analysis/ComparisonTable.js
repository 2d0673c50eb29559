import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import METHODS from '../../../data/methods.json';
import { RADII, SPACING, STAGE_COLORS } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import { countSolutionMoves, GROUP_NAMES, markLowestCells, summarizeGroup } from '../stageGroups';
import CountCell, { SMALL_TEXT_PROPS } from './CountCell';
import PendingCell from './PendingCell';

const ROWS = [
  ...Object.entries(GROUP_NAMES).map(([group, name]) => ({
    name,
    color: STAGE_COLORS[group],
    summarize: (solution) => summarizeGroup(solution, group),
  })),
  {
    name: 'Total',
    isTotal: true,
    summarize: (solution) => ({ start: 0, moveCount: countSolutionMoves(solution) }),
  },
];

/** A column for each of `results`. `onOpen` receives a solution and the index of a move in it. */
export default function ComparisonTable({ results, onOpen }) {
  const { colors } = useTheme();

  function renderCells({ name, isTotal, summarize }) {
    const cells = markLowestCells(results.map(({ solution }) => solution && summarize(solution)));
    return results.map((solving, index) => {
      const { method, solution } = solving;
      if (isTotal && !solution) return <PendingCell key={method} solving={solving} />;
      return (
        <CountCell
          key={method}
          title={`${METHODS[method].name} ${name}`}
          cell={cells[index]}
          isTotal={isTotal}
          onPress={() => onOpen(solution, cells[index].start)}
        />
      );
    });
  }

  return (
    <Card style={styles.card}>
      <View style={styles.headingRow}>
        <View style={styles.rowHeading} />
        {results.map(({ method }) => (
          <AppText
            key={method}
            variant="caption"
            align="center"
            {...SMALL_TEXT_PROPS}
            style={styles.columnHeading}
          >
            {METHODS[method].name.replace(' ', '\n')}
          </AppText>
        ))}
      </View>
      {ROWS.map((row) => (
        <View key={row.name} style={[styles.row, { borderColor: colors.border }]}>
          <View style={styles.rowHeading}>
            <AppText variant="caption" {...SMALL_TEXT_PROPS}>
              {row.name}
            </AppText>
            {row.color && <View style={[styles.swatch, { backgroundColor: row.color }]} />}
          </View>
          {renderCells(row)}
        </View>
      ))}
      <View style={[styles.legend, { borderColor: colors.border }]}>
        <View
          style={[
            styles.lowestMark,
            { backgroundColor: colors.successContainer, borderColor: colors.success },
          ]}
        />
        <AppText variant="secondary">Fewest moves in the row</AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  headingRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.smallGap,
    paddingRight: 2,
  },
  row: { flexDirection: 'row', borderTopWidth: 1, paddingRight: 2 },
  rowHeading: { width: 54, maxHeight: 50, justifyContent: 'center', gap: 2, paddingLeft: 10 },
  columnHeading: { flex: 1, fontSize: 12, lineHeight: 15, letterSpacing: -0.2 },
  swatch: { width: 20, height: 4, borderRadius: RADII.pill },
  legend: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.smallGap,
    padding: 10,
    borderTopWidth: 1,
  },
  lowestMark: { width: 22, height: 14, borderWidth: 1, borderRadius: RADII.pill },
});
