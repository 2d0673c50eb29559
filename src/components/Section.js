import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/tokens';
import AppText from './AppText';
import Card from './Card';

/** A card of rows under a small heading. */
export default function Section({ title, children }) {
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="label">
        {title}
      </AppText>
      <Card style={styles.card}>{children}</Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.smallGap, marginTop: 4 },
  card: { gap: 4, paddingVertical: 10 },
});
