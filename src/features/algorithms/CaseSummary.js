import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import { formatCaseTitle } from '../../puzzles/lastLayerCases';
import { useAppStore } from '../../store/useAppStore';
import { SPACING } from '../../theme/tokens';
import CaseDiagram from './CaseDiagram';
import { formatRecord } from './caseRecords';

const DIAGRAM_SIZE = 76;

/** A case's diagram, names and trainer times. `accessory` ends the title row. */
export default function CaseSummary({ lastLayerCase, accessory, children }) {
  const record = useAppStore((store) => store.trainer.records[lastLayerCase.id]);
  return (
    <View style={styles.summary}>
      <CaseDiagram lastLayerCase={lastLayerCase} size={DIAGRAM_SIZE} />
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <AppText variant="title" style={styles.title}>
            {formatCaseTitle(lastLayerCase)}
          </AppText>
          {accessory}
        </View>
        <AppText variant="secondary">
          {lastLayerCase.group} · {lastLayerCase.name}
        </AppText>
        {children}
        {record && (
          <AppText variant="caption" color="primary" numberOfLines={1} adjustsFontSizeToFit>
            {formatRecord(record)}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  texts: { flex: 1, gap: 2 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 4 },
  title: { flexGrow: 1 },
});
