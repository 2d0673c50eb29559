import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import { RADII, SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

/** An icon tile and an explanation, above the button in `children`. */
export default function ActionCard({ icon, title, description, children }) {
  const { colors } = useTheme();
  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <View style={[styles.iconTile, { backgroundColor: colors.primaryContainer }]}>
          <Icon name={icon} size={26} color="primary" />
        </View>
        <View style={styles.texts}>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          <AppText variant="secondary">{description}</AppText>
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.card },
  summary: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.gap },
  iconTile: { padding: 11, borderRadius: RADII.card },
  texts: { flex: 1, gap: 2 },
});
