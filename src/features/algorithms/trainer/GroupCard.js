import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import { SPACING, TOUCH_TARGET_SIZE } from '../../../theme/tokens';
import CaseTile from './CaseTile';

const ICON_BY_CHECKED_STATE = {
  true: 'checkbox-marked',
  mixed: 'minus-box',
  false: 'checkbox-blank-outline',
};

/** The cases of a group. `onToggle` receives one case or all of them, as an array. */
export default function GroupCard({ group: { name, cases }, selectedIds, onToggle }) {
  const isSelected = ({ id }) => selectedIds.includes(id);
  const selectedCount = cases.filter(isSelected).length;
  const isPartlySelected = selectedCount > 0 && selectedCount < cases.length;
  const checkedState = isPartlySelected ? 'mixed' : selectedCount > 0;
  return (
    <Card style={styles.card}>
      <Touchable
        role="checkbox"
        aria-label={name}
        aria-checked={checkedState}
        style={styles.header}
        onPress={() => onToggle(cases)}
      >
        <Icon
          name={ICON_BY_CHECKED_STATE[checkedState]}
          color={selectedCount > 0 ? 'primary' : 'mutedText'}
        />
        <AppText variant="strong" style={styles.name}>
          {name}
        </AppText>
        <AppText variant="secondary">
          {selectedCount} of {cases.length}
        </AppText>
      </Touchable>
      <View style={styles.grid}>
        {cases.map((lastLayerCase) => (
          <View key={lastLayerCase.id} style={styles.cell}>
            <CaseTile
              lastLayerCase={lastLayerCase}
              isSelected={isSelected(lastLayerCase)}
              onPress={() => onToggle([lastLayerCase])}
            />
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 6, paddingTop: 0 },
  header: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.smallGap,
    padding: 6,
  },
  name: { flex: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '25%', padding: 3 },
});
