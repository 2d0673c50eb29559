import { ScrollView, StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import AppText from './AppText';
import Icon from './Icon';

/** Fills a screen with a `picture` or `icon`, an explanation, and `actions` at the bottom. */
export default function EmptyState({ picture, icon, title, message, actions, children }) {
  const { colors } = useTheme();
  return (
    <ScrollView contentContainerStyle={styles.container} keyboardShouldPersistTaps="handled">
      <View style={styles.content}>
        {picture ?? (
          <View style={[styles.iconCircle, { backgroundColor: colors.primaryContainer }]}>
            <Icon name={icon} size={40} color="primary" />
          </View>
        )}
        <AppText role="heading" variant="headline" align="center">
          {title}
        </AppText>
        <AppText color="mutedText" align="center" style={styles.message}>
          {message}
        </AppText>
        {children}
      </View>
      <View style={styles.actions}>{actions}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, gap: SPACING.gap },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.smallGap },
  iconCircle: { padding: 22, marginBottom: SPACING.smallGap, borderRadius: RADII.pill },
  message: { maxWidth: 320 },
  actions: { gap: SPACING.smallGap },
});
