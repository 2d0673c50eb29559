import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import IconButton from '../../../components/IconButton';
import Notice from '../../../components/Notice';
import Touchable from '../../../components/Touchable';
import { formatCaseTitle } from '../../../puzzles/lastLayerCases';
import { useAppStore } from '../../../store/useAppStore';
import { SPACING } from '../../../theme/tokens';
import { formatTime } from '../../../times/results';
import CaseDiagram from '../CaseDiagram';
import { formatRecord } from '../caseRecords';

/** The case of the latest attempt with its times, or the offer to undo its deletion. */
export default function AttemptCard({ attempt, onOpen, onDelete, onRestore }) {
  const { lastLayerCase, ms, isDeleted } = attempt;
  const record = useAppStore((store) => store.trainer.records[lastLayerCase.id]);
  if (isDeleted) {
    const message = `Deleted ${formatTime(ms)}`;
    return <Notice tone="neutral" message={message} actionLabel="Undo" onAction={onRestore} />;
  }

  const title = formatCaseTitle(lastLayerCase);
  const recordText = record ? formatRecord(record) : '';
  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={`Last case: ${title}, ${recordText}`}
        style={styles.summary}
        onPress={onOpen}
      >
        <CaseDiagram lastLayerCase={lastLayerCase} size={60} />
        <View style={styles.texts}>
          <AppText variant="label">Last case</AppText>
          <AppText variant="strong" numberOfLines={1}>
            {title} · {lastLayerCase.name}
          </AppText>
          <AppText variant="caption" color="primary" numberOfLines={1} adjustsFontSizeToFit>
            {recordText}
          </AppText>
        </View>
      </Touchable>
      <IconButton plain icon="trash-can-outline" label="Delete this time" onPress={onDelete} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: SPACING.smallGap },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  texts: { flex: 1 },
});
