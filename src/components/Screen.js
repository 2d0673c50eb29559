import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_COLUMN_WIDTH, SPACING } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import StorageNotice from './StorageNotice';

/**
 * A centred column inside the safe area: `header`, then `children`, then `footer`.
 * With `scrollable`, the children scroll between the other two.
 */
export default function Screen({ header, footer, scrollable, contentStyle, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const screenStyle = {
    backgroundColor: colors.background,
    paddingTop: insets.top + SPACING.smallGap,
    paddingBottom: Math.max(insets.bottom, SPACING.gap),
  };
  return (
    <View style={[styles.screen, screenStyle]}>
      <View style={styles.column}>
        <View style={styles.fixedSection}>
          {header}
          <StorageNotice />
        </View>
        {scrollable ? (
          <ScrollView
            contentContainerStyle={[styles.content, styles.scrollContent, contentStyle]}
            keyboardShouldPersistTaps="handled"
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.content, styles.fixedContent, contentStyle]}>{children}</View>
        )}
        {footer && <View style={styles.fixedSection}>{footer}</View>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center' },
  column: { flex: 1, width: '100%', maxWidth: MAX_COLUMN_WIDTH, gap: SPACING.smallGap },
  fixedSection: { gap: SPACING.smallGap, paddingHorizontal: SPACING.screen },
  content: { gap: SPACING.smallGap, paddingHorizontal: SPACING.screen },
  scrollContent: { flexGrow: 1, gap: SPACING.gap },
  fixedContent: { flex: 1 },
});
