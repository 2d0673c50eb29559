import { StyleSheet, View } from 'react-native';
import AppText from '../../../../components/AppText';
import Card from '../../../../components/Card';
import ClockSide from '../../../../components/diagrams/ClockSide';
import { SPACING } from '../../../../theme/tokens';
import { useTheme } from '../../../../theme/useTheme';
import { STEPS } from './steps';

const THUMBNAIL_SIZE = 64;

/** A thumbnail of one side of the Clock, with the number of its dials that are set. */
export default function SideCard({ dials, sideIndex, isSelected, onPress }) {
  const { colors } = useTheme();
  const { name, indices } = STEPS[sideIndex];
  const enteredCount = indices.filter((index) => dials[index] !== null).length;
  const progress = `${enteredCount} of ${indices.length} set`;
  return (
    <Card
      aria-label={`${name}, ${progress}`}
      aria-selected={isSelected}
      style={[styles.card, isSelected && { borderColor: colors.primary }]}
      onPress={onPress}
    >
      <ClockSide dials={dials} sideIndex={sideIndex} size={THUMBNAIL_SIZE} />
      <View style={styles.texts}>
        <AppText variant="strong">{name}</AppText>
        <AppText variant="secondary">{progress}</AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.smallGap,
    padding: SPACING.smallGap,
  },
  texts: { flex: 1 },
});
