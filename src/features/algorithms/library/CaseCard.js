import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import SegmentedControl from '../../../components/SegmentedControl';
import Touchable from '../../../components/Touchable';
import { formatCaseTitle, getPreferredVariantIndex } from '../../../puzzles/lastLayerCases';
import { useAppStore } from '../../../store/useAppStore';
import { SPACING } from '../../../theme/tokens';
import { formatRecord } from '../caseRecords';
import CaseSummary from '../CaseSummary';
import { formatVariant } from '../variants';
import VariantRow from './VariantRow';

const MARK_BADGES = {
  learning: { label: 'Learning', icon: 'school-outline', tone: 'warning' },
  learned: { label: 'Learned', icon: 'check', tone: 'success' },
};
const MARK_OPTIONS = [
  { value: null, label: 'Not started' },
  ...Object.entries(MARK_BADGES).map(([value, { label }]) => ({ value, label })),
];

/** A case with its preferred variant or, when expanded, all its variants and its mark. */
export default function CaseCard({ lastLayerCase, isExpanded, onToggle, onResetTimes }) {
  const { id, name, group, variants } = lastLayerCase;
  const preferredIndex = useAppStore((store) =>
    getPreferredVariantIndex(lastLayerCase, store.algPrefs),
  );
  const mark = useAppStore((store) => store.algMarks[id] ?? null);
  const record = useAppStore((store) => store.trainer.records[id]);
  const setCaseMark = useAppStore((store) => store.setCaseMark);
  const badge = MARK_BADGES[mark];
  const labelParts = [
    formatCaseTitle(lastLayerCase),
    group,
    name,
    badge?.label,
    record && formatRecord(record),
  ];
  const accessory = badge ? (
    <Badge {...badge} />
  ) : (
    <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={20} color="mutedText" />
  );

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={labelParts.filter(Boolean).join(', ')}
        aria-expanded={isExpanded}
        style={styles.header}
        onPress={onToggle}
      >
        <CaseSummary lastLayerCase={lastLayerCase} accessory={accessory}>
          {!isExpanded && (
            <AppText variant="notation" style={styles.moves}>
              {formatVariant(lastLayerCase, preferredIndex)}
            </AppText>
          )}
        </CaseSummary>
      </Touchable>
      {isExpanded && (
        <View style={styles.details}>
          <View role="radiogroup" aria-label="Preferred variant" style={styles.variants}>
            {variants.map((variant, index) => (
              <VariantRow
                key={variant}
                lastLayerCase={lastLayerCase}
                variantIndex={index}
                isPreferred={index === preferredIndex}
              />
            ))}
          </View>
          <SegmentedControl
            label="Progress"
            options={MARK_OPTIONS}
            value={mark}
            onChange={(value) => setCaseMark(id, value)}
          />
          {record && (
            <Button compact variant="text" label="Reset trainer times" onPress={onResetTimes} />
          )}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  header: { padding: SPACING.gap },
  moves: { fontSize: 14, lineHeight: 20 },
  details: { gap: SPACING.smallGap, padding: SPACING.gap, paddingTop: 0 },
  variants: { gap: 6 },
});
