import { ActivityIndicator, StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import { RADII, SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

/** Floats over figures that are being computed again, so that the layout does not move. */
export default function UpdatingIndicator() {
  const { colors } = useTheme();
  return (
    <Card style={[styles.card, { borderColor: colors.primary }]}>
      <ActivityIndicator aria-hidden color={colors.primary} />
      <AppText variant="strong">Updating…</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    bottom: SPACING.gap,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.smallGap,
    paddingVertical: SPACING.smallGap,
    borderRadius: RADII.pill,
    pointerEvents: 'none',
  },
});
