import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { RADII, SPACING, TILE_COLORS } from '../theme/tokens';
import AppText from './AppText';
import Card from './Card';
import Icon from './Icon';
import Touchable from './Touchable';

const ICON_TILE_SIZE = 50;
// In a narrower window, or with larger text, a shortcut needs the card's whole width.
const MIN_INDENTED_WIDTH = 370;

/**
 * A full-width card that opens a feature. `children` is a status under the description.
 * `shortcut` is a second control; it is a sibling of the card's button, because nested touchables
 * behave differently across platforms.
 */
export default function HubCard({ title, description, icon, color, shortcut, onPress, children }) {
  const { width, fontScale } = useWindowDimensions();
  const isIndented = width / fontScale >= MIN_INDENTED_WIDTH;
  return (
    <Card style={styles.card}>
      <Touchable style={styles.button} onPress={onPress}>
        <View style={[styles.iconTile, { backgroundColor: color }]}>
          <Icon name={icon} size={28} color={TILE_COLORS.icon} />
        </View>
        <View style={styles.texts}>
          <AppText variant="title">{title}</AppText>
          <AppText variant="secondary">{description}</AppText>
          {children && <View style={styles.status}>{children}</View>}
        </View>
        <Icon name="chevron-right" color="mutedText" />
      </Touchable>
      {shortcut && <View style={[styles.shortcut, isIndented && styles.indented]}>{shortcut}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  button: { flexDirection: 'row', alignItems: 'center', gap: SPACING.card, padding: SPACING.card },
  iconTile: {
    width: ICON_TILE_SIZE,
    height: ICON_TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.card,
  },
  texts: { flex: 1, gap: 2 },
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.smallGap, marginTop: 4 },
  shortcut: {
    alignItems: 'flex-start',
    marginTop: -SPACING.smallGap,
    paddingLeft: SPACING.card,
    paddingRight: SPACING.smallGap,
    paddingBottom: 6,
  },
  indented: { marginTop: -SPACING.card, paddingLeft: ICON_TILE_SIZE + 2 * SPACING.card },
});
